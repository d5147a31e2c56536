import { formatPesos, type Standing } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { useHandoverForm } from '../../hooks/money/useHandovers';
import { getOtherPartyName } from '../../services/money/parties';
import { useIsOnline } from '../../state/link';
import { size } from '../../theme';
import { AppText, Button, Column, InitialDisc, Row } from '../shared';
import { CashCard, CashSlip } from './CashCard';
import { HandoverSheet } from './HandoverSheet';

/** What each driver holds of a store's cash. */
export function CashWithDrivers({ standing }: { standing: Standing }) {
  const { t } = useTranslation(['money', 'cash']);
  const isOnline = useIsOnline();
  const form = useHandoverForm('store');
  return (
    <CashCard
      label={t('payouts.withDrivers')}
      cents={standing.cashHeldCents}
      detail={t('payouts.withDriversDetail')}
    >
      {standing.holdings.map(holding => {
        const name = getOtherPartyName(holding, 'store');
        return (
          <CashSlip key={holding.driverId}>
            <Row gap="md">
              <InitialDisc name={name} variant="driver" size={size.chip} />
              <Column grow>
                <AppText variant="caption" color="muted">
                  {name}
                </AppText>
                <Row spread wrap>
                  <AppText variant="title">{formatPesos(holding.heldCents)}</AppText>
                  <Button
                    compact
                    variant="quiet"
                    label={t('cash:receipt.action')}
                    spokenLabel={t('cash:receipt.spoken', { driver: name })}
                    disabled={!isOnline}
                    onPress={() => form.open(holding)}
                  />
                </Row>
              </Column>
            </Row>
          </CashSlip>
        );
      })}
      <HandoverSheet form={form} />
    </CashCard>
  );
}
