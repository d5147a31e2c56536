import { formatPesos, type PickupDebt } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { usePickupDebts } from '../../hooks/money/useCashRecords';
import { confirmPickupRepayment } from '../../services/money/money.service';
import { getOtherPartyName } from '../../services/money/parties';
import { AppText, Column } from '../shared';
import { AmberCard } from './CashCard';
import { ConfirmedCashAction } from './ConfirmedCashAction';

interface PickupDebtsProps {
  role: 'driver' | 'store';
  /** Shows only this order's. */
  orderId?: string;
}

/** What a store owes back to drivers who paid at pickup and then did not deliver. */
export function PickupDebts({ role, orderId }: PickupDebtsProps) {
  const { data: debts = [] } = usePickupDebts();
  return debts
    .filter(debt => !orderId || debt.orderId === orderId)
    .map(debt => <PickupDebtCard key={debt.id} role={role} debt={debt} />);
}

function PickupDebtCard({ role, debt }: Pick<PickupDebtsProps, 'role'> & { debt: PickupDebt }) {
  const { t } = useTranslation('cash');
  const values = { name: getOtherPartyName(debt, role), amount: formatPesos(debt.amountCents) };
  const title = t(`debt.${role}`, values);
  return (
    <AmberCard role="group" aria-label={title}>
      <Column gap="xs">
        <AppText weight="bold">{title}</AppText>
        <AppText variant="caption" color="amber">
          {t(`debt.detail.${role}`, { code: debt.orderCode })}
        </AppText>
      </Column>
      {role === 'driver' && (
        <ConfirmedCashAction
          send={() => confirmPickupRepayment(debt.id)}
          label={t('debt.action')}
          title={t('debt.ask', values)}
          message={t('debt.askDetail')}
          confirmLabel={t('pickup.confirm')}
          successMessage={t('debt.done')}
        />
      )}
    </AmberCard>
  );
}
