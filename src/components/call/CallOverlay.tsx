import Lock from 'lucide-react-native/icons/lock';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useCall, useCallControls } from '../../hooks/orders/useCall';
import type { ShownCall } from '../../state/call';
import { palette, size, space } from '../../theme';
import { MapMark } from '../map';
import { AppText, CodeTicket, Column, IconButton, Row } from '../shared';
import { CallActions } from './CallActions';
import { CallBar, CallBarInset } from './CallBar';
import { CallStatus } from './CallStatus';

const MARK = 104;
const FAREWELL_MS = 2_000;

/** Shows the call that rings or runs over `children`. Mount it once, while someone is signed in. */
export function CallOverlay({ children }: { children: ReactNode }) {
  const call = useCall();
  const [isMinimized, setMinimized] = useState(false);
  const canMinimize = call && call.phase.status !== 'incoming' && call.phase.status !== 'over';

  if (isMinimized && !canMinimize) {
    setMinimized(false);
  }
  return (
    <>
      <CallBarInset hasBar={isMinimized}>{children}</CallBarInset>
      {call && isMinimized && <CallBar phase={call.phase} onPress={() => setMinimized(false)} />}
      {call && !isMinimized && (
        <CallWindow call={call} onMinimize={canMinimize ? () => setMinimized(true) : undefined} />
      )}
    </>
  );
}

interface CallScreenProps {
  call: ShownCall;
  onMinimize?: () => void;
}

function CallWindow({ call, onMinimize }: CallScreenProps) {
  const { t } = useTranslation('call');
  const { close } = useCallControls();
  const screen = <CallScreen call={call} onMinimize={onMinimize} />;
  // iOS will not present a modal over an open sheet, and a call cannot wait its turn.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{screen}</FullWindowOverlay>
  ) : (
    <Modal
      aria-label={t('title')}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={call.phase.status === 'over' ? close : onMinimize}
    >
      {screen}
    </Modal>
  );
}

function CallScreen({ call, onMinimize }: CallScreenProps) {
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
        { paddingTop: top + space.sm, paddingBottom: bottom + space.xxl },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <Row gap="sm" style={styles.header}>
        <Lock size={size.inlineIcon} color={palette.handle} />
        <AppText variant="caption" color="handle" grow>
          {t('private')}
        </AppText>
        {onMinimize && <IconButton icon={Minimize2} label={t('minimize')} onPress={onMinimize} />}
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

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.ink },
  content: { flexGrow: 1, gap: space.xl, paddingHorizontal: space.xl },
  header: { minHeight: size.touch },
  centred: { alignItems: 'center', justifyContent: 'center' },
  party: { flexGrow: 1 },
  mark: { marginBottom: space.md },
});
