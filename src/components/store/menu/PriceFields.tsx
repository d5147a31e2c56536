import { DEFAULT_STEP_GRAMS, formatGrams, soldBy } from '@huacal/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProductControl } from '../../../hooks/store/useProductForm';
import { AppText, Chip, ChipRow, Column, FormPesoField, Row, Toggle } from '../../shared';

const COMMON_STEPS = [50, 100, 250, 500, 1_000];

/** A product's regular and sale prices, whether they are for a piece or a kilo, and the step of a weight. */
export function PriceFields({ control }: { control: ProductControl }) {
  const { t } = useTranslation(['weight', 'catalog', 'storefront']);
  const { field: measure } = useController({ control, name: 'soldBy' });
  const { field: step } = useController({ control, name: 'stepGrams' });
  const { field: sale } = useController({ control, name: 'isOnSale' });
  const isWeighed = measure.value === 'weight';
  const stepGrams = step.value ?? DEFAULT_STEP_GRAMS;
  // The API accepts any step, so the initial one is always among the choices.
  const [stepChoices] = useState([...new Set([...COMMON_STEPS, stepGrams])].sort((a, b) => a - b));

  return (
    <>
      <Column gap="xs">
        <AppText weight="bold">{t('soldBy.label')}</AppText>
        <ChipRow label={t('soldBy.label')}>
          {soldBy.options.map(option => (
            <Chip
              key={option}
              grow
              label={t(`soldBy.${option}`)}
              selected={option === measure.value}
              onPress={() => measure.onChange(option)}
            />
          ))}
        </ChipRow>
      </Column>
      <FormPesoField
        control={control}
        name="priceCents"
        label={t(isWeighed ? 'kiloPrice' : 'catalog:product.price')}
      />
      <Row>
        <Column grow>
          <AppText weight="bold">{t('storefront:sale.toggle')}</AppText>
          <AppText variant="caption" color="muted">
            {t('storefront:sale.hint')}
          </AppText>
        </Column>
        <Toggle label={t('storefront:sale.toggle')} value={sale.value} onChange={sale.onChange} />
      </Row>
      {sale.value && (
        <FormPesoField control={control} name="salePriceCents" label={t('storefront:sale.price')} />
      )}
      {isWeighed && (
        <Column gap="xs">
          <AppText weight="bold">{t('step')}</AppText>
          <ChipRow label={t('step')}>
            {stepChoices.map(grams => (
              <Chip
                key={grams}
                grow
                label={formatGrams(grams)}
                selected={grams === stepGrams}
                onPress={() => step.onChange(grams)}
              />
            ))}
          </ChipRow>
          <AppText variant="caption" color="muted">
            {t('stepExample', {
              weights: [1, 2, 3].map(count => formatGrams(count * stepGrams)).join(', '),
            })}
          </AppText>
        </Column>
      )}
    </>
  );
}
