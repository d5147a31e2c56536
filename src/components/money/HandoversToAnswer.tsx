import { formatPesos, type Handover } from '@huacal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StableList } from '../shared';
import { HandoverToAnswer } from './HandoverToAnswer';

interface HandoversToAnswerProps {
  handovers: Handover[];
  emptyState?: ReactNode;
}

export function HandoversToAnswer({ handovers, emptyState }: HandoversToAnswerProps) {
  const { t } = useTranslation('money');
  return (
    <StableList
      items={handovers}
      renderItem={handover => <HandoverToAnswer handover={handover} />}
      getRemovalReason={({ amountCents }) => ({
        message: t('handover.settled', { amount: formatPesos(amountCents) }),
        tone: 'green',
      })}
      emptyState={emptyState}
    />
  );
}
