import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useTabBar } from '../../state/tabBar';

/** A thumb at rest moves a little, and that should not toggle the tab bar. */
const DELIBERATE_SCROLL = 12;

/** Follows Home's list, to fold its band and to tuck the tab bar away on the way down. */
export function useHomeScroll(foldScroll: number) {
  const scrolled = useSharedValue(0);
  const lastTurn = useRef(0);
  const [isFolded, setFolded] = useState(false);

  useFocusEffect(useCallback(() => () => useTabBar.setState({ isTucked: false }), []));

  const onScroll = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const { y } = nativeEvent.contentOffset;
      scrolled.set(y);
      setFolded(y > foldScroll / 2);
      if (Math.abs(y - lastTurn.current) > DELIBERATE_SCROLL) {
        useTabBar.setState({ isTucked: y > foldScroll && y > lastTurn.current });
        lastTurn.current = y;
      }
    },
    [scrolled, foldScroll],
  );

  return { scrolled, isFolded, onScroll };
}
