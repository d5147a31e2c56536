import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useCall, useCallControls } from '../../hooks/orders/useCall';
import { useNow } from '../../hooks/shared/useNow';
import type { CallPhase, ShownCall } from '../../state/call';
import { palette, size, space } from '../../theme';
import { MapMark } from '../map';
import { AppText, CodeTicket, Column, Row } from '../shared';
import { CallActions } from './CallActions';

const MARK = 104;
const FAREWELL_MS = 2_000;

/** Covers the whole app while a call rings or runs. Mount it once, while someone is signed in. */
export function CallOverlay() {
  const { t } = useTranslation('call');
  const call = useCall();
  const { close } = useCallControls();
  if (!call) {
    return null;
  }
  // iOS will not present a modal over an open sheet, and a call cannot wait its turn.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <CallScreen call={call} />
    </FullWindowOverlay>
  ) : (
    <Modal
      aria-label={t('title')}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => call.phase.status === 'over' && close()}
    >
      <CallScreen call={call} />
    </Modal>
  );
}

function CallScreen({ call }: { call: ShownCall }) {
  const { t } = useTranslation('call');
  const { close } = useCallControls();
  const { top, bottom } = useSafeAreaInsets();
  const { parties, phase } = call;
  const hasEndedWell = phase.status === 'over' && phase.ending === 'hung_up';

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const timer = hasEndedWell ? setTimeout(close, FAREWELL_MS) : undefined;
    return () => clearTimeout(timer);
  }, [hasEndedWell, close]);

  return (
    <ScrollView
      // Takes the first focus, so that a key meant for another field cannot decline the call.
      tabIndex={-1}
      style={styles.screen}
      contentContainerStyle={[
        styles.content,
        { paddingTop: top + space.xl, paddingBottom: bottom + space.xxl },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <Row gap="sm" style={styles.centred}>
        <Lock size={size.inlineIcon} color={palette.handle} />
        <AppText variant="caption" color="handle">
          {t('private')}
        </AppText>
      </Row>
      <Column gap="md" style={[styles.centred, styles.party]}>
        <View style={styles.mark}>
          <MapMark kind={parties.other.role} size={MARK} rimmed />
        </View>
        <AppText variant="tag" color="handle" caps>
          {t(`role.${parties.other.role}`)}
        </AppText>
        <AppText role="heading" variant="amount" color="white" align="center">
          {parties.other.name}
        </AppText>
        <CodeTicket code={parties.orderCode} />
        <CallStatus phase={phase} />
      </Column>
      <CallActions call={call} />
    </ScrollView>
  );
}

function CallStatus({ phase }: { phase: CallPhase }) {
  const { t } = useTranslation('call');
  if (phase.status === 'talking') {
    return <CallClock since={phase.since} />;
  }
  return (
    <AppText
      role="status"
      aria-live="polite"
      variant="title"
      weight="medium"
      color="white"
      align="center"
    >
      {phase.status !== 'over' && t(`status.${phase.status}`)}
      {phase.status === 'over' &&
        (phase.ending === 'refused' ? phase.message : t(`ending.${phase.ending}`))}
    </AppText>
  );
}

function CallClock({ since }: { since: number }) {
  const seconds = Math.max(0, Math.floor((useNow(1000) - since) / 1000));
  return (
    <AppText role="timer" variant="title" weight="medium" color="white">
      {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.ink },
  content: { flexGrow: 1, gap: space.xl, paddingHorizontal: space.xl },
  centred: { alignItems: 'center', justifyContent: 'center' },
  party: { flexGrow: 1 },
  mark: { marginBottom: space.md },
});
