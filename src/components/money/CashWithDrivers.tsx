import { formatPesos, type Standing } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { size } from '../../theme';
import { AppText, Column, InitialDisc, Row } from '../shared';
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
            <Row gap="md">
              <InitialDisc name={name} variant="driver" size={size.chip} />
              <Column grow>
                <AppText variant="caption" color="muted">
                  {name}
                </AppText>
                <AppText variant="title">{formatPesos(heldCents)}</AppText>
              </Column>
            </Row>
          </CashSlip>
        );
      })}
    </CashCard>
  );
}
