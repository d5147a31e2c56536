import { createContext, useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { LayoutShiftContext, useLayoutShiftMonitor } from '../../hooks/shared/useLayoutShift';
import { space } from '../../theme';

/** Where a `Field` leaves its frame while it has the focus. */
export const FocusedField = createContext<RefObject<View | null>>({ current: null });

/** A scroll view that brings the focused field back into sight when the keyboard shortens it. */
export function FormScroll({
  ref,
  children,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView | null> }) {
  const scroll = useRef<ScrollView>(null);
  const focused = useRef<View>(null);
  const offset = useRef(0);
  const { monitor, originRef } = useLayoutShiftMonitor();
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroll.current);

  function revealFocused() {
    focused.current?.measureInWindow((_left, fieldTop, _width, fieldHeight) =>
      scroll.current?.getNativeScrollRef()?.measureInWindow((_x, top, _across, height) => {
        const hidden = fieldTop + fieldHeight + space.md - (top + height);
        if (hidden > 0) {
          scroll.current?.scrollTo({ y: offset.current + hidden });
        }
      }),
    );
  }

  return (
    <FocusedField value={focused}>
      <ScrollView
        {...rest}
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => {
          offset.current = event.nativeEvent.contentOffset.y;
        }}
        onLayout={revealFocused}
        onContentSizeChange={monitor.scheduleChecks}
      >
        <View ref={originRef} style={styles.origin} />
        <LayoutShiftContext value={monitor}>{children}</LayoutShiftContext>
      </ScrollView>
    </FocusedField>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 0 },
});
