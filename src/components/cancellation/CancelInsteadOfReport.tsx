import {
  canReportCannotPrepare,
  canReportRefusal,
  type Order,
  type ProblemReason,
} from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { useReturnTerms } from '../../hooks/driver/useReturnTerms';
import { useOrderStep } from '../../hooks/orders/useOrderStep';
import { Banner, Button } from '../shared';

interface CancelInsteadOfReportProps {
  order: Order;
  reason?: ProblemReason;
  onDone: () => void;
}

/** In the report sheet: offers the cancellation that `reason` allows, since a report alone ends nothing. */
export function CancelInsteadOfReport({ order, reason, onDone }: CancelInsteadOfReportProps) {
  const { t } = useTranslation('cancellation');
  const returnTerms = useReturnTerms(order);
  const isRefusal = reason === 'refuses_to_pay' && canReportRefusal(order);
  const refusal = useOrderStep('reportRefusalToPay', order.id, { inModal: true, onDone });
  const cannotPrepare = useOrderStep('reportCannotPrepare', order.id, { inModal: true, onDone });
  const { button, failure } = isRefusal ? refusal : cannotPrepare;
  if (!isRefusal && !(reason === 'cannot_prepare' && canReportCannotPrepare(order))) {
    return null;
  }
  const terms = isRefusal ? returnTerms : t('cannotPrepare.message');
  return (
    <Banner tone={failure ? 'red' : 'amber'} message={failure ?? terms}>
      <Button
        compact
        variant="quietDanger"
        label={t(isRefusal ? 'startReturn.confirm' : 'cannotPrepare.confirm')}
        onPress={() => (isRefusal ? refusal.take() : cannotPrepare.take({}))}
        {...button}
      />
    </Banner>
  );
}
