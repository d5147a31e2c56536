import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { SectionStart, ShelfRow } from '../../services/customer/shelves';

/** A heading this near the pinned chips already counts as reached. */
const REACH = 24;

/** Ties a menu's list to its section chips. `covered` is the height of what is pinned over it. */
export function useSectionScroll(sections: SectionStart[], covered: number) {
  const list = useRef<FlashListRef<ShelfRow>>(null);
  const [current, setCurrent] = useState(0);
  const [isPinned, setPinned] = useState(false);

  function onScroll({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    const rows = list.current;
    if (!rows) {
      return;
    }
    const readingAt = contentOffset.y + covered - rows.getFirstItemOffset();
    const passed = sections.filter(
      ({ row }) => (rows.getLayout(row)?.y ?? Infinity) <= readingAt + REACH,
    );
    const reached = Math.max(passed.length - 1, 0);
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - REACH;
    setPinned(contentOffset.y > 0 && readingAt >= -1);
    // The last sections may be too short to reach the top, yet a tapped one should stay chosen.
    setCurrent(chosen => (isAtEnd ? Math.max(chosen, reached) : reached));
  }

  const scrollToSection = useCallback(
    async (sectionIndex: number) => {
      await list.current?.scrollToIndex({
        index: sections[sectionIndex]?.row ?? 0,
        viewOffset: -covered,
      });
      setCurrent(sectionIndex);
    },
    [sections, covered],
  );

  return { list, current, isPinned, onScroll, scrollToSection };
}
