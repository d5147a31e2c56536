import { formatPesos, type Movement, type Standing } from '@huacal/contract';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { useTownTime } from '../../hooks/shared/useTownTime';
import { balanceWord } from '../../services/money/statement';
import { MissingClabeBanner } from '../identity/MissingClabeBanner';
import { AppText, Card, Column, IconDisc, Row, Rule } from '../shared';
import { Headline } from './Headline';

interface BalanceCardProps {
  holder: 'driver' | 'store';
  summary: Pick<Standing, 'balanceCents' | 'paymentRequest'>;
  movements?: Movement[];
}

/** The balance with the platform, and what the operator recorded in the period shown. */
export function BalanceCard({ holder, summary, movements = [] }: BalanceCardProps) {
  const { balanceCents: cents, paymentRequest } = summary;
  const { t } = useTranslation('money');
  const owed = cents > 0 ? 'green' : undefined;
  return (
    <Card large>
      <Row spread wrap>
        <Headline label={t(balanceWord(cents))} cents={Math.abs(cents)} color={owed} />
        <IconDisc icon={Landmark} tone={owed ?? 'neutral'} square />
      </Row>
      <AppText variant="caption" color="muted">
        {t(holder === 'store' && cents < 0 ? 'balance.storeOwing' : `balance.${holder}`)}
      </AppText>
      {cents > 0 && <MissingClabeBanner />}
      {cents < 0 && !paymentRequest && (
        <AppText variant="caption" color="muted">
          {t('request.notYet')}
        </AppText>
      )}
      {movements.length > 0 && <Rule dashed />}
      {movements.map(movement => (
        <MovementRow key={movement.id} holder={holder} movement={movement} />
      ))}
    </Card>
  );
}

interface MovementRowProps extends Pick<BalanceCardProps, 'holder'> {
  movement: Movement;
}

function MovementRow({ holder, movement }: MovementRowProps) {
  const { kind, amountCents, orderCode, note, at } = movement;
  const { t } = useTranslation('money');
  const townTime = useTownTime();
  // A transfer's label gives its direction. Its sign on the balance would read as the opposite.
  const isTransfer = kind === 'payout' || kind === 'payment_received';
  const isCredit = !isTransfer && amountCents > 0;
  return (
    <Column accessible>
      <Row spread wrap gap="xs">
        <AppText weight="medium">
          {t(
            holder === 'store' && kind === 'refund' ? 'balance.netRefund' : `balance.kind.${kind}`,
          )}
        </AppText>
        <AppText weight="bold" color={isCredit ? 'green' : 'ink'}>
          {isCredit ? '+' : ''}
          {formatPesos(isTransfer ? Math.abs(amountCents) : amountCents)}
        </AppText>
      </Row>
      <AppText variant="caption" color="muted">
        {[townTime(at, 'day'), orderCode && `#${orderCode}`, note].filter(Boolean).join(' · ')}
      </AppText>
    </Column>
  );
}
