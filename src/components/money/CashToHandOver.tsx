import { formatPesos, formatPesosShort, type Holding, type Standing } from '@huacal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTown } from '../../hooks/shared/useTown';
import { useIsOnline } from '../../state/link';
import { AppText, Banner, Button, Row, Tag } from '../shared';
import { CashCard, CashSlip } from './CashCard';

interface CashToHandOverProps {
  standing: Standing;
  onHandOver: (holding: Holding) => void;
}

/** What a driver holds for each store, and the handovers that are still open. */
export function CashToHandOver({ standing, onHandOver }: CashToHandOverProps) {
  const { t } = useTranslation('money');
  const { cashLimitCents } = useTown();
  const isOnline = useIsOnline();
  const { cashHeldCents, holdings, handovers } = standing;

  if (holdings.length + handovers.length === 0) {
    return <Banner tone="green" message={t('cash.allClear')} />;
  }
  return (
    <CashCard
      label={t('cash.title')}
      cents={cashHeldCents}
      detail={t('cash.limit', { limit: formatPesosShort(cashLimitCents) })}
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
      {handovers.map(({ id, storeName, amountCents, status, note }) => (
        <CashSlip key={id} accessible>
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
              {t('cash.stillOwed')}
            </AppText>
          )}
        </CashSlip>
      ))}
    </CashCard>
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
