import {
  formatBusinessDay,
  formatPesos,
  getBankName,
  type BusinessDay,
  type PaymentRequest,
} from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/shared/useLanguage';
import { useTown } from '../../hooks/shared/useTown';
import { AppText, Banner, Card, Column, Well } from '../shared';

interface PaymentRequestCardProps {
  request: PaymentRequest;
  today: BusinessDay;
}

/** What a bank's app asks for. Each value can be selected and copied. */
export function PaymentRequestCard({ request, today }: PaymentRequestCardProps) {
  const { amountCents, dueOn, payee, clabe, reference } = request;
  const { t } = useTranslation('money');
  const { contact } = useTown().operator;
  const date = formatBusinessDay(dueOn, useLanguage());
  const isOverdue = dueOn < today;
  const details = [
    ['payee', payee],
    ['bank', clabe && getBankName(clabe)],
    ['clabe', clabe],
    ['reference', reference],
  ] as const;

  return (
    <Card large>
      <Banner
        tone={isOverdue ? 'red' : 'amber'}
        title={t('request.title', { amount: formatPesos(amountCents) })}
        message={t(isOverdue ? 'request.overdue' : 'request.due', { date })}
      />
      <Well>
        {details
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <Column key={name}>
              <AppText variant="caption" color="muted">
                {t(`request.${name}`)}
              </AppText>
              <AppText weight="bold" selectable>
                {value}
              </AppText>
            </Column>
          ))}
      </Well>
      <AppText variant="caption" color="muted">
        {clabe ? t('request.alreadyPaid') : t('request.noAccount', { contact })}
      </AppText>
    </Card>
  );
}
