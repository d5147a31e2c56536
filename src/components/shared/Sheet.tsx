import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDragToDismiss } from '../../hooks/shared/useDragToDismiss';
import { useIsKeyboardUp } from '../../hooks/shared/useIsKeyboardUp';
import { useShiftDetector } from '../../hooks/shared/useTapGuard';
import { palette, radius, size, space } from '../../theme';
import { AppText } from './AppText';
import { DiscardDialog } from './DiscardGuard';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Stacks';
import { TapScope } from './TapScope';

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** A picture above the title. The two scroll away with the body. */
  hero?: ReactElement;
  footer?: ReactNode;
  /** Asks before closing, so that typed text is not lost to a stray tap. */
  dirty?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A bottom sheet whose body scrolls and whose footer stays above the keyboard. */
export function Sheet({ visible, onClose, dirty, ...panel }: SheetProps) {
  const [isAsking, setAsking] = useState(false);
  const close = dirty ? () => setAsking(true) : onClose;

  return (
    <Overlay visible={visible} label={panel.title} place="foot" onClose={close}>
      <SheetPanel {...panel} onClose={close} />
      <DiscardDialog
        visible={isAsking}
        onKeep={() => setAsking(false)}
        onDiscard={() => {
          setAsking(false);
          onClose();
        }}
      />
    </Overlay>
  );
}

/** Mounted only while the sheet is open, so that a closed one holds no listener or animation. */
function SheetPanel({
  onClose,
  title,
  hero,
  footer,
  scrollRef,
  children,
}: Omit<SheetProps, 'visible' | 'dirty'>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardUp() ? space.md : Math.max(bottom, space.lg);
  const { dragHandlers, dragStyle } = useDragToDismiss(onClose);
  const { shiftedAt, reportOffset } = useShiftDetector();
  const closeButton = <IconButton icon={X} label={t('close')} onPress={onClose} />;
  const heading = (
    <AppText role="heading" variant="heading" grow numberOfLines={hero ? undefined : 3}>
      {title}
    </AppText>
  );

  return (
    <Animated.View
      style={[styles.sheet, { paddingBottom }, dragStyle]}
      onLayout={({ nativeEvent }) => reportOffset(nativeEvent.layout.y)}
    >
      {/* The panel grows upward, which moves everything except the footer. */}
      <TapScope shiftedAt={shiftedAt}>
        <View {...dragHandlers}>
          <SheetHandle />
          {!hero && (
            <Row style={styles.heading}>
              {heading}
              {closeButton}
            </Row>
          )}
        </View>
        <FormScroll ref={scrollRef} style={styles.scroll} contentContainerStyle={styles.body}>
          {hero}
          {hero && <Row style={styles.underHero}>{heading}</Row>}
          {children}
        </FormScroll>
        {hero && <View style={styles.overHero}>{closeButton}</View>}
      </TapScope>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

/** The short grey bar atop a sheet, also for the panels that lie over a map. */
export function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.white,
  },
  handle: {
    alignSelf: 'center',
    width: size.disc,
    height: space.xs,
    marginTop: space.sm,
    marginBottom: space.xs,
    borderRadius: radius.round,
    backgroundColor: palette.handle,
  },
  heading: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  underHero: { marginBottom: -space.md },
  overHero: { position: 'absolute', top: space.xl + space.xs, right: size.icon },
  scroll: { flexGrow: 0 },
  body: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
});
