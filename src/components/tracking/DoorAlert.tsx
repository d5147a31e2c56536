import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useOrderStep } from '../../hooks/orders/useOrderStep';
import { useTownTime } from '../../hooks/shared/useTownTime';
import { atTime } from '../../services/orders/eta';
import { Banner, Button } from '../shared';

/** The driver reported nobody at the door, and the order is cancelled unless the customer answers. */
export function DoorAlert({ orderId, deadline }: { orderId: string; deadline: string }) {
  const { t } = useTranslation('tracking');
  const townTime = useTownTime();
  const answer = useOrderStep('answerDoor', orderId, { done: t('door.answered') });

  return (
    <>
      <Banner
        tone="red"
        icon={BellRing}
        title={t('door.title')}
        message={t('door.message', atTime(townTime(deadline)))}
      />
      <Button label={t('door.answer')} {...answer.button} onPress={() => answer.take()} />
    </>
  );
}
