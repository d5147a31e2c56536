import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Modal, { type ModalProps } from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTapGuard } from '../../hooks/shared/useTapGuard';
import { motion, palette, space } from '../../theme';

interface OverlayFrameProps extends Partial<Omit<ModalProps, 'children'>> {
  place: 'foot' | 'centre';
  onClose: () => void;
  /** Hides `children` from screen readers while `foreground` has a modal of its own. */
  isCovered?: boolean;
  /** Drawn over `children`, in the frame of the whole window. */
  foreground?: ReactNode;
  children: ReactNode;
}

/** The scrim, motion and keyboard handling under sheets and dialogs. */
export function OverlayFrame({
  place,
  onClose,
  isCovered,
  foreground,
  children,
  ...modalProps
}: OverlayFrameProps) {
  const { width, height } = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  const slides = !useReducedMotion() && place === 'foot';

  return (
    <Modal
      {...modalProps}
      onBackButtonPress={onClose}
      animationIn={slides ? 'slideInUp' : 'fadeIn'}
      animationOut={slides ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={slides ? motion.calmMs : motion.quickMs}
      animationOutTiming={motion.quickMs}
      backdropTransitionOutTiming={motion.quickMs}
      backdropOpacity={1}
      customBackdrop={<Scrim onPress={onClose} />}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        aria-hidden={isCovered}
        style={[styles.content, styles[place], { paddingTop: top + space.lg }]}
      >
        {children}
      </KeyboardAvoidingView>
      {foreground}
    </Modal>
  );
}

function Scrim({ onPress }: { onPress: () => void }) {
  const { acceptTap } = useTapGuard('close');
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={event => acceptTap(event) && onPress()}
      style={styles.scrim}
    />
  );
}

const styles = StyleSheet.create({
  modal: { margin: space.none },
  scrim: { flex: 1, backgroundColor: palette.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
  foot: { justifyContent: 'flex-end' },
  centre: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: space.xl },
});
