import { spanOf, type BusinessDay, type Period } from '@huacal/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/shared/useLanguage';
import { formatSpan } from '../../services/money/statement';
import { AppText, Column, IconButton, Row } from '../shared';

interface PeriodStepperProps {
  period: Period;
  today: BusinessDay;
  ago: number;
  onChange: (ago: number) => void;
}

export function PeriodStepper({ period, today, ago, onChange }: PeriodStepperProps) {
  const { t } = useTranslation('money');
  const span = spanOf(period, ago, today);
  const dates = formatSpan(span, useLanguage());
  const name = [t(`period.current.${period}`), t(`period.last.${period}`)][ago];
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label={t('period.earlier')}
        repeatKey="earlierPeriod"
        onPress={() => onChange(ago + 1)}
      />
      <Column grow accessible aria-live="polite">
        <AppText weight="bold" align="center">
          {name ?? dates}
        </AppText>
        <AppText variant="caption" color="muted" align="center">
          {name ? dates : span.to.slice(0, 4)}
        </AppText>
      </Column>
      <IconButton
        icon={ChevronRight}
        label={t('period.later')}
        repeatKey="laterPeriod"
        disabled={ago === 0}
        onPress={() => onChange(ago - 1)}
      />
    </Row>
  );
}
