import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { LayoutShiftContext } from '../../hooks/shared/useLayoutShift';
import { useTapGuard } from '../../hooks/shared/useTapGuard';
import { motion, palette, space } from '../../theme';

const createStage = () => createStore<{ holder?: string }>(() => ({}));
const Stage = createContext(createStage());

/**
 * iOS drops a modal that opens while a sibling is up or still leaving, so siblings take turns.
 * A modal nested in another has that one as its own stage.
 */
function useTurn(isWanted: boolean) {
  const id = useId();
  const stage = useContext(Stage);
  const holder = useStore(stage, state => state.holder);

  const leave = useCallback(() => {
    if (stage.getState().holder === id) {
      stage.setState({ holder: undefined });
    }
  }, [stage, id]);

  useEffect(() => {
    if (isWanted && !stage.getState().holder) {
      stage.setState({ holder: id });
    }
  }, [isWanted, holder, stage, id]);
  useEffect(() => leave, [leave]);

  // One that is no longer wanted when its turn comes never opens, so it never reports hiding.
  const hasTurn = holder === id;
  const hasOpened = useRef(false);
  useEffect(() => {
    hasOpened.current = hasTurn && (isWanted || hasOpened.current);
    if (hasTurn && !hasOpened.current) {
      leave();
    }
  }, [hasTurn, isWanted, leave]);

  return { hasTurn, leave };
}

interface OverlayProps {
  visible: boolean;
  label: string;
  place: 'foot' | 'centre';
  /** Called for the scrim and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** The scrim, motion and keyboard handling under sheets and dialogs. */
export function Overlay({ visible, label, place, onClose, children }: OverlayProps) {
  const { hasTurn, leave } = useTurn(visible);
  const [ownStage] = useState(createStage);
  const { width, height } = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  const slides = !useReducedMotion() && place === 'foot';

  if (!hasTurn) {
    return null;
  }
  return (
    <Modal
      isVisible={visible}
      aria-label={label}
      onModalHide={leave}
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
        style={[styles.room, styles[place], { paddingTop: top + space.lg }]}
      >
        <Stage value={ownStage}>
          <LayoutShiftContext value={undefined}>{children}</LayoutShiftContext>
        </Stage>
      </KeyboardAvoidingView>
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
  room: { flex: 1, pointerEvents: 'box-none' },
  foot: { justifyContent: 'flex-end' },
  centre: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: space.xl },
});
