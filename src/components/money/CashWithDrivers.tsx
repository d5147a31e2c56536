import { formatPesos, type Standing } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { size } from '../../theme';
import { AppText, InitialDisc } from '../shared';
import { CashCard, CashSlip } from './CashCard';

/** What each driver holds of a store's cash. */
export function CashWithDrivers({ standing }: { standing: Standing }) {
  const { t } = useTranslation(['money', 'order']);
  return (
    <CashCard
      label={t('payouts.withDrivers')}
      cents={standing.cashHeldCents}
      detail={t('payouts.withDriversDetail')}
    >
      {standing.holdings.map(({ driverId, driverName, heldCents }) => {
        const name = driverName ?? t('order:deletedPerson');
        return (
          <CashSlip key={driverId} accessible>
            <InitialDisc name={name} variant="driver" size={size.chip} />
            <AppText grow numberOfLines={2}>
              {name}
            </AppText>
            <AppText weight="bold">{formatPesos(heldCents)}</AppText>
          </CashSlip>
        );
      })}
    </CashCard>
  );
}
