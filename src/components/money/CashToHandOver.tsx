import {
  formatPesos,
  formatPesosShort,
  type Earnings,
  type Handover,
  type Holding,
} from '@huacal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTown } from '../../hooks/shared/useTown';
import { withdrawHandover } from '../../services/money/money.service';
import { useIsOnline } from '../../state/link';
import { AppText, Banner, Button, Row, Tag } from '../shared';
import { CashCard, CashSlip } from './CashCard';
import { ConfirmedCashAction } from './ConfirmedCashAction';

interface CashToHandOverProps {
  standing: Earnings;
  onHandOver: (holding: Holding) => void;
}

/** What a driver holds for each store, and the handovers that are still open. */
export function CashToHandOver({ standing, onHandOver }: CashToHandOverProps) {
  const { t } = useTranslation(['money', 'cash']);
  const town = useTown();
  const isOnline = useIsOnline();
  const { cashHeldCents, cashLimitCents, deliveriesToFullLimit, holdings, handovers } = standing;
  const limit = t('cash.limit', { limit: formatPesosShort(cashLimitCents) });
  const nextLimit = t('cash:limitRises', {
    count: deliveriesToFullLimit,
    limit: formatPesosShort(town.cashLimitCents),
  });

  if (holdings.length + handovers.length === 0) {
    return <Banner tone="green" message={t('cash.allClear')} />;
  }
  return (
    <CashCard
      label={t('cash.title')}
      cents={cashHeldCents}
      detail={deliveriesToFullLimit > 0 ? `${limit} ${nextLimit}` : limit}
    >
      {holdings.map(holding => (
        <CashSlip key={holding.storeId}>
          <StoreAmount name={holding.storeName} cents={holding.heldCents}>
            <Button
              compact
              label={t('cash.handOver')}
              spokenLabel={t('cash.handOverTo', { store: holding.storeName })}
              disabled={!isOnline}
              onPress={() => onHandOver(holding)}
            />
          </StoreAmount>
        </CashSlip>
      ))}
      {handovers.map(handover => (
        <OpenHandover key={handover.id} handover={handover} />
      ))}
    </CashCard>
  );
}

function OpenHandover({ handover }: { handover: Handover }) {
  const { t } = useTranslation(['money', 'cash']);
  const { id, storeName, amountCents, status, note, isSuperseded } = handover;
  const amount = formatPesos(amountCents);
  return (
    <CashSlip>
      <StoreAmount name={storeName} cents={amountCents}>
        {status === 'disputed' ? (
          <Tag tone="red" label={t('cash.disputed')} />
        ) : (
          <Tag tone="neutral" label={t('cash.pending')} />
        )}
      </StoreAmount>
      {status === 'disputed' && (
        <AppText variant="caption" color="muted">
          {note ? `“${note}”\n` : ''}
          {t(isSuperseded ? 'cash:superseded' : 'cash.stillOwed')}
        </AppText>
      )}
      <ConfirmedCashAction
        send={() => withdrawHandover(id)}
        label={t('cash:withdraw.action')}
        spokenLabel={t('cash:withdraw.spoken', { amount, store: storeName })}
        title={t('cash:withdraw.ask', { amount })}
        message={t('cash:withdraw.detail')}
        confirmLabel={t('cash:withdraw.confirm')}
        successMessage={t('cash:withdraw.done')}
      />
    </CashSlip>
  );
}

interface StoreAmountProps {
  name: string;
  cents: number;
  /** Shown beside the amount, or under it when large text leaves no room. */
  children: ReactNode;
}

function StoreAmount({ name, cents, children }: StoreAmountProps) {
  return (
    <>
      <AppText variant="caption" color="muted">
        {name}
      </AppText>
      <Row spread wrap>
        <AppText variant="title">{formatPesos(cents)}</AppText>
        {children}
      </Row>
    </>
  );
}
