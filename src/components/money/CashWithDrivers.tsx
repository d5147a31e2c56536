import { formatPesos, type Holding, type Standing } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../hooks/shared/useSheet';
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
  const sheet = useSheet<Holding>();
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
                    onPress={() => sheet.open(holding)}
                  />
                </Row>
              </Column>
            </Row>
          </CashSlip>
        );
      })}
      {sheet.subject && (
        <HandoverSheet
          key={sheet.key}
          role="store"
          holding={sheet.subject}
          visible={sheet.visible}
          onClose={sheet.close}
        />
      )}
    </CashCard>
  );
}
