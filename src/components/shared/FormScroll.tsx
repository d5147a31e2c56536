import { createContext, useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '../../theme';

/** Where a `Field` leaves its frame while it has the focus. */
export const FocusedField = createContext<RefObject<View | null>>({ current: null });

/** A scroll view that brings the focused field back into sight when the keyboard shortens it. */
export function FormScroll({ ref, ...rest }: ScrollViewProps & { ref?: Ref<ScrollView | null> }) {
  const scroll = useRef<ScrollView>(null);
  const focused = useRef<View>(null);
  const offset = useRef(0);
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
      />
    </FocusedField>
  );
}
