import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { getPorts } from '../../services/core/ports';
import { gradients, palette, radius, space } from '../../theme';
import { Column, Screen, useBottomInset } from '../shared';

interface SignInFrameProps {
  /** Stays in the top left corner. */
  corner?: ReactNode;
  /** Pinned above the keyboard. */
  actions: ReactNode;
  children: ReactNode;
}

/** The cream ground of the three sign-in steps. */
export function SignInFrame({ corner, actions, children }: SignInFrameProps) {
  const { Gradient } = getPorts().surfaces;
  const bottom = useBottomInset();
  const page = useRef<ScrollView>(null);
  const lastHeight = useRef(0);

  // The keyboard leaves a small phone room for the fields or the headline, not both.
  function keepFieldsInView({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height < lastHeight.current) {
      page.current?.scrollToEnd();
    }
    lastHeight.current = layout.height;
  }

  return (
    <View style={styles.ground}>
      <Gradient colors={gradients.signIn} />
      <View style={[styles.circle, styles.sun]} />
      <View style={[styles.circle, styles.moon]} />
      <Screen ground="clear" scroll={false}>
        <ScrollView
          ref={page}
          onLayout={keepFieldsInView}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.page}
        >
          <View style={styles.corner}>{corner}</View>
          <Column gap="xl" style={styles.form}>
            {children}
          </Column>
        </ScrollView>
        <Column gap="xs" style={[styles.actions, { paddingBottom: Math.max(bottom, space.md) }]}>
          {actions}
        </Column>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: radius.round, backgroundColor: palette.brand },
  sun: { top: -100, right: -60, width: 300, height: 300, opacity: 0.08 },
  moon: { bottom: 130, left: -80, width: 200, height: 200, opacity: 0.05 },
  page: { flexGrow: 1, paddingHorizontal: space.xl, paddingTop: space.lg },
  corner: { alignItems: 'flex-start' },
  form: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.lg },
  actions: { paddingHorizontal: space.xl, paddingTop: space.sm },
});
