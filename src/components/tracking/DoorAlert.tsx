import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useOrderAction } from '../../hooks/useOrderAction';
import { useTownTime } from '../../hooks/useTownTime';
import { showFailure } from '../../services/core/showFailure';
import { useIsOnline } from '../../state/link';
import { showToast } from '../../state/toasts';
import { atTime } from '../../utils/arrival';
import { Banner, Button } from '../shared';

/** The driver reported nobody at the door, and the order is cancelled unless the customer answers. */
export function DoorAlert({ orderId, deadline }: { orderId: string; deadline: string }) {
  const { t } = useTranslation('tracking');
  const townTime = useTownTime();
  const isOnline = useIsOnline();
  const answer = useOrderAction('answerDoor', orderId);

  return (
    <>
      <Banner
        tone="red"
        icon={BellRing}
        title={t('door.title')}
        message={t('door.message', atTime(townTime(deadline)))}
      />
      <Button
        label={t('door.answer')}
        busy={answer.isPending}
        disabled={!isOnline}
        onPress={() => answer.mutateAsync().then(() => showToast(t('door.answered')), showFailure)}
      />
    </>
  );
}
