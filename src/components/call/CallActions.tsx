import MessageCircle from 'lucide-react-native/icons/message-circle';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Settings from 'lucide-react-native/icons/settings';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useCallControls } from '../../hooks/orders/useCall';
import { openChat } from '../../navigation/shortcuts';
import { getPorts } from '../../services/core/ports';
import type { ShownCall } from '../../state/call';
import { Button, Column, Row } from '../shared';
import { CallKey } from './CallKey';

/** What can be done in the call's present phase. */
export function CallActions({
  call: { parties, phase, isMuted, isOnSpeaker },
}: {
  call: ShownCall;
}) {
  const { t } = useTranslation(['call', 'common']);
  const { start, answer, close, setMuted, setSpeaker } = useCallControls();

  if (phase.status === 'incoming') {
    return (
      <Row top>
        <CallKey icon={PhoneOff} label={t('decline')} fill="redFill" onPress={close} />
        <CallKey icon={Phone} label={t('answer')} fill="green" onPress={answer} />
      </Row>
    );
  }

  if (phase.status !== 'over') {
    return (
      <Row top>
        <CallKey
          icon={MicOff}
          label={t('mute')}
          isOn={isMuted}
          onPress={() => setMuted(!isMuted)}
        />
        <CallKey icon={PhoneOff} label={t('hangUp')} fill="redFill" onPress={close} />
        <CallKey
          icon={Volume2}
          label={t('speaker')}
          isOn={isOnSpeaker}
          onPress={() => setSpeaker(!isOnSpeaker)}
        />
      </Row>
    );
  }

  const canReachThem = phase.ending !== 'delivery_over';
  const writeInstead = () => {
    close();
    openChat(parties.orderId, parties.ownRole);
  };
  return (
    <Column gap="xl">
      {canReachThem && <Button label={t('chat')} icon={MessageCircle} onPress={writeInstead} />}
      <Row top>
        <CallKey icon={X} label={t('common:close')} onPress={close} />
        {phase.ending === 'no_microphone' && (
          <CallKey
            icon={Settings}
            label={t('common:openSettings')}
            onPress={() => getPorts().device.openSettings()}
          />
        )}
        {canReachThem && (
          <CallKey icon={Phone} label={t('again')} fill="green" onPress={() => start(parties)} />
        )}
      </Row>
    </Column>
  );
}
