import { formatPesos, type Handover } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { useTownTime } from '../../hooks/shared/useTownTime';
import { getOtherPartyName } from '../../services/money/parties';
import type { Tone } from '../../theme';
import { AppText, Card, Column, Row, Tag, Well } from '../shared';

const STATUS_TONES: Record<Handover['status'], Tone> = {
  pending: 'amber',
  confirmed: 'green',
  disputed: 'red',
  settled: 'brand',
  withdrawn: 'neutral',
};

/** One handover in the history, with its dates and the operator's ruling. */
export function HandoverRecord({
  handover,
  role,
}: {
  handover: Handover;
  role: 'driver' | 'store';
}) {
  const { t } = useTranslation('cash');
  const townTime = useTownTime();
  const { status, answeredAt, note, ruling, recordedBy, staffName } = handover;
  const statusLabel = t(`history.status.${status}`);
  return (
    <Card accessible>
      <Column gap="xxs">
        <Row spread wrap>
          <AppText variant="title" color={status === 'withdrawn' ? 'muted' : 'ink'}>
            {formatPesos(handover.amountCents)}
          </AppText>
          <Tag tone={STATUS_TONES[status]} label={statusLabel} />
        </Row>
        <AppText weight="medium">{getOtherPartyName(handover, role)}</AppText>
        <AppText variant="caption" color="muted">
          {t(`history.recordedBy.${recordedBy}`, {
            time: townTime(handover.createdAt, 'dayAndTime'),
          })}
        </AppText>
        {answeredAt && recordedBy === 'driver' ? (
          <AppText variant="caption" color="muted">
            {[statusLabel, staffName, townTime(answeredAt, 'dayAndTime')]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        ) : null}
        {note ? <AppText variant="caption">“{note}”</AppText> : null}
      </Column>
      {status === 'settled' && (
        <Well>
          <AppText variant="caption" weight="bold">
            {t(`history.ruling.${handover.receivedBy}`, {
              amount: formatPesos(handover.receivedCents ?? 0),
            })}
          </AppText>
          {ruling ? <AppText variant="caption">{ruling}</AppText> : null}
        </Well>
      )}
    </Card>
  );
}
