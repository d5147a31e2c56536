import { useTranslation } from 'react-i18next';
import { useMinutesLeft } from '../../hooks/shared/useMinutesLeft';
import { Banner } from '../shared';
import { CancelOrder } from './CancelOrder';

/** Offers to cancel until `deadlineAt`, after amendments that removed most of the order. */
export function WithdrawalPrompt({ orderId, deadlineAt }: { orderId: string; deadlineAt: string }) {
  const { t } = useTranslation('amend');
  const minutes = useMinutesLeft(deadlineAt);
  if (minutes === 0) {
    return null;
  }
  return (
    <Banner title={t('withdrawal.title')} message={t('withdrawal.message', { minutes })}>
      <CancelOrder
        orderId={orderId}
        action="withdrawOrder"
        message={t('withdrawal.confirmation')}
      />
    </Banner>
  );
}
