import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  type ScrollView,
  StatusBar,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardUp } from '../../hooks/shared/useIsKeyboardUp';
import { useShiftDetector } from '../../hooks/shared/useTapGuard';
import { useIsOnline } from '../../state/link';
import { depth, palette, space } from '../../theme';
import { ActionBar, useActionBarItem } from './ActionBar';
import { OfflineBanner } from './Banner';
import { DeferredContent } from './DeferredContent';
import { FormScroll } from './FormScroll';
import { TapScope } from './TapScope';

/** The height in dp of the tab bar or the home indicator; 0 while the keyboard covers them. */
export function useBottomInset(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return useIsKeyboardUp() ? 0 : (tabBarHeight ?? bottom);
}

/** A list's `refreshControl`, which spins only for a pull and never for a background refetch. */
export function usePullToRefresh(refresh?: () => unknown, coveredAtTop = 0) {
  const isOnline = useIsOnline();
  const [isRefreshing, setRefreshing] = useState(false);
  if (!refresh) {
    return undefined;
  }
  const pull = async () => {
    setRefreshing(true);
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  };
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={pull}
      progressViewOffset={coveredAtTop}
      colors={[palette.brand]}
      tintColor={palette.brand}
    />
  );
}

interface ScreenProps {
  /** It pads the status bar itself. Pass null where the content runs under the status bar. */
  header?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Floats over the content. */
  overlay?: ReactNode;
  /** False for a screen that brings its own list or map. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => unknown;
  /** `light` under the orange band. */
  statusBar?: 'light' | 'dark';
  ground?: 'page' | 'white' | 'clear';
  /** False for a screen that places `OfflineBanner` and `ActionBar` itself. */
  offlineBanner?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, offline banner, scrolling body and footer. */
export function Screen({
  header,
  footer,
  overlay,
  scroll = true,
  scrollRef,
  onRefresh,
  statusBar = 'dark',
  ground = 'page',
  offlineBanner = true,
  contentStyle,
  children,
}: ScreenProps) {
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const isOverTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = usePullToRefresh(onRefresh);
  const footerClearance = isOverTabs ? bottom + space.md : Math.max(bottom, space.md);
  const { shiftedAt, reportOffset } = useShiftDetector();
  const content = (
    <TapScope shiftedAt={shiftedAt}>
      <DeferredContent>{children}</DeferredContent>
    </TapScope>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: palette[ground] }]}
    >
      <FocusedStatusBar look={statusBar} />
      <ScreenTapScope>
        {header === undefined ? <View style={{ height: top }} /> : header}
        {offlineBanner && <OfflineBanner />}
        {offlineBanner && <ActionBar />}
        <View
          style={styles.fill}
          onLayout={({ nativeEvent }) => reportOffset(nativeEvent.layout.y)}
        >
          {scroll ? (
            <FormScroll
              ref={scrollRef}
              tabIndex={0}
              refreshControl={refreshControl}
              contentContainerStyle={[
                styles.content,
                !footer && { paddingBottom: bottom + space.lg },
                contentStyle,
              ]}
            >
              {content}
            </FormScroll>
          ) : (
            content
          )}
          {overlay}
        </View>
        {footer ? (
          <View style={[styles.footer, { paddingBottom: footerClearance }]}>{footer}</View>
        ) : null}
      </ScreenTapScope>
    </KeyboardAvoidingView>
  );
}

/** A screen's controls reappear when it regains the focus, and move with the bars above them. */
function ScreenTapScope({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const actionKey = useActionBarItem()?.key;
  return <TapScope resetKey={`${isFocused} ${isOnline} ${actionKey}`}>{children}</TapScope>;
}

/** Tabs and stacked screens stay mounted, so only the one in front may set the status bar. */
function FocusedStatusBar({ look }: { look: 'light' | 'dark' }) {
  return useIsFocused() ? <StatusBar barStyle={`${look}-content`} /> : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    backgroundColor: palette.white,
    ...depth.sheet,
  },
});
