import type { OrderProblem } from '@huacal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTownTime } from '../../hooks/shared/useTownTime';
import { AppText, Column, Row, Rule, Tag, Well } from '../shared';

interface ProblemCardProps {
  problem: OrderProblem;
  /** What the problem means for the reader's money. */
  children?: ReactNode;
}

export function ProblemCard({ problem, children }: ProblemCardProps) {
  const { t } = useTranslation('problem');
  const townTime = useTownTime();
  const { kind, reason, reporterRole, isOwn, note, settledAt, resolution } = problem;
  const kindTitles: Record<string, string> = t('kind', { returnObjects: true });
  const title = reason ? t(`reason.${reason}`) : (kindTitles[kind] ?? t('kind.unknown'));
  const source = t(`source.${isOwn ? 'own' : (reporterRole ?? 'rule')}`);

  return (
    <Well role="group" aria-label={title}>
      <Row spread wrap>
        <Tag label={t(settledAt ? 'settled' : 'inReview')} tone={settledAt ? 'green' : 'amber'} />
        <AppText variant="caption" color="muted">
          {townTime(settledAt ?? problem.openedAt, 'dayAndTime')}
        </AppText>
      </Row>
      <Column gap="xxs">
        <AppText weight="bold">{title}</AppText>
        <AppText variant="caption" color="muted">
          {source}
        </AppText>
      </Column>
      {note ? <AppText variant="caption">“{note}”</AppText> : null}
      {children}
      {!settledAt && <AppText variant="caption">{t('open')}</AppText>}
      {resolution ? (
        <>
          <Rule />
          <Column gap="xxs">
            <AppText variant="caption" color="muted">
              {t(isOwn || !reporterRole ? 'answer' : `answerTo.${reporterRole}`)}
            </AppText>
            <AppText>{resolution}</AppText>
          </Column>
        </>
      ) : null}
    </Well>
  );
}
