import { formatProductPrice, priceReplacement, type OrderItem } from '@huacal/contract';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { ReplacementDraft } from '../../../hooks/store/useAmendmentForm';
import { getWeightStepperProps } from '../../../services/customer/weights';
import { OptionGroupChoice } from '../../customer/OptionGroupChoice';
import { AppText, Column, IconButton, Row, Stepper, Well } from '../../shared';

interface ReplacementFieldsProps {
  item: OrderItem;
  draft: ReplacementDraft;
  isSubmitted: boolean;
  onChange: (draft?: ReplacementDraft) => void;
}

/** The chosen replacement, with its quantity or weight and its options. */
export function ReplacementFields({ item, draft, isSubmitted, onChange }: ReplacementFieldsProps) {
  const { t } = useTranslation('amend');
  const { product } = draft;
  const line = priceReplacement(item, product, draft);
  const orderedQty = (item.original ?? item).qty;

  return (
    <>
      <Well>
        <Row>
          <Column grow>
            <AppText weight="bold">{product.name}</AppText>
            <AppText variant="caption" color="muted">
              {`${product.sectionName} · ${formatProductPrice(product)}`}
            </AppText>
          </Column>
          <IconButton icon={X} label={t('replace.other')} onPress={() => onChange()} />
        </Row>
      </Well>
      {line.grams !== null && (
        <Stepper
          label={t('sheet.mode.weight')}
          value={line.grams}
          min={product.stepGrams}
          {...getWeightStepperProps(product.stepGrams)}
          onChange={grams => onChange({ ...draft, grams })}
        />
      )}
      {line.grams === null && orderedQty > 1 && (
        <Stepper
          label={t('sheet.mode.quantity')}
          value={line.qty}
          min={1}
          max={orderedQty}
          onChange={qty => onChange({ ...draft, qty })}
        />
      )}
      {product.optionGroups.map(group => (
        <OptionGroupChoice
          key={group.id}
          group={group}
          optionIds={draft.optionIds ?? []}
          onChange={optionIds => onChange({ ...draft, optionIds })}
          insists={isSubmitted}
        />
      ))}
      <AppText variant="caption" color="muted">
        {t('replace.rule')}
      </AppText>
    </>
  );
}
