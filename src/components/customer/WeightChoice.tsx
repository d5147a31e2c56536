import { formatGrams } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { listCommonWeights } from '../../services/customer/weights';
import { AppText, Chip, ChipRow, Column } from '../shared';

interface WeightChoiceProps {
  stepGrams: number;
  grams: number;
  onChange: (grams: number) => void;
}

/** Shortcuts to the usual weights. The sheet's stepper reaches all the others. */
export function WeightChoice({ stepGrams, grams, onChange }: WeightChoiceProps) {
  const { t } = useTranslation('weight');
  return (
    <Column gap="xs">
      <AppText weight="bold">{t('commonWeights')}</AppText>
      <ChipRow label={t('commonWeights')}>
        {listCommonWeights(stepGrams).map(choice => (
          <Chip
            key={choice}
            grow
            label={formatGrams(choice)}
            selected={choice === grams}
            onPress={() => onChange(choice)}
          />
        ))}
      </ChipRow>
      <AppText variant="caption" color="muted">
        {t('promise')}
      </AppText>
    </Column>
  );
}
