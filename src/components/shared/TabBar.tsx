import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { useContext, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { getPorts } from '../../services/core/ports';
import { useTabBar } from '../../state/tabBar';
import { motion, palette, radius, size, space } from '../../theme';
import { AppText } from './AppText';
import { MemoizedIcon } from './MemoizedIcon';
import { Tappable } from './Tappable';

const BORDER_WIDTH = 1;

/** Makes a tab's `tabBarIcon` option. */
export const tabIcon =
  (icon: LucideIcon) =>
  ({ focused, color }: { focused: boolean; color: string }) => (
    <MemoizedIcon icon={icon} size={size.tabIcon} color={color} strokeWidth={focused ? 2.5 : 2} />
  );

/** The frosted bar that floats over a tab's content. It reads `title`, `tabBarIcon` and `tabBarBadge`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { Frost } = getPorts().surfaces;
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const paddingBottom = Math.max(insets.bottom - space.sm, 0);
  // Computed, because a measured height arrives after the screens' bodies and renders them again.
  const height = BORDER_WIDTH + size.tabBar + paddingBottom;
  useLayoutEffect(() => reportHeight?.(height), [reportHeight, height]);
  const isTucked = useTabBar(bar => bar.isTucked);
  const drop = isTucked ? size.tabBar + insets.bottom + space.sm : 0;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(drop, { duration: motion.calmMs }) }],
  }));

  return (
    <View style={styles.dock}>
      <Animated.View role="tablist" style={[styles.bar, { paddingBottom }, slide]}>
        <Frost blur={20} />
        {state.routes.map((route, index) => {
          const {
            title = route.name,
            tabBarIcon,
            tabBarBadge,
          } = descriptors[route.key]?.options ?? {};
          const focused = index === state.index;
          const open = () => {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!focused && !event.defaultPrevented) {
              navigation.navigate(route.name, route.params);
            }
          };
          return (
            <Tappable
              key={route.key}
              role="tab"
              label={tabBarBadge ? `${title}, ${tabBarBadge}` : title}
              aria-selected={focused}
              onPress={open}
              style={styles.tab}
            >
              {tabBarIcon?.({
                focused,
                size: size.tabIcon,
                color: focused ? palette.brand : palette.muted,
              })}
              <AppText
                variant="tag"
                weight={focused ? 'bold' : 'medium'}
                color={focused ? 'brandText' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {title}
              </AppText>
              {tabBarBadge ? (
                <View style={styles.badge}>
                  <AppText variant="tag" color="white" numberOfLines={1} allowFontScaling={false}>
                    {tabBarBadge}
                  </AppText>
                </View>
              ) : null}
            </Tappable>
          );
        })}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  bar: { flexDirection: 'row', borderTopWidth: BORDER_WIDTH, borderTopColor: palette.chip },
  tab: { flex: 1, height: size.tabBar, alignItems: 'center', gap: space.xs },
  badge: {
    position: 'absolute',
    top: space.xxs,
    left: '50%',
    marginLeft: space.xs,
    minWidth: size.icon,
    height: size.icon,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: palette.white,
    backgroundColor: palette.button,
  },
});
