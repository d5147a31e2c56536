import { formatPesosShort, isOptionAvailable, type OptionGroup } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';
import { palette, space } from '../../theme';
import { AppText, ChoiceMark, Column, FieldError, Row, Tag, Tappable } from '../shared';

interface OptionGroupChoiceProps extends Pick<ViewProps, 'onLayout'> {
  group: OptionGroup;
  /** Chosen across all of the product's groups. */
  optionIds: string[];
  onChange: (optionIds: string[]) => void;
  /** The customer tried to add the product, so a missing choice is now a fault. */
  insists: boolean;
}

export function OptionGroupChoice({
  group,
  optionIds,
  onChange,
  insists,
  onLayout,
}: OptionGroupChoiceProps) {
  const { t } = useTranslation('shopping');
  const { name, min, max, options } = group;
  const elsewhere = optionIds.filter(id => !options.some(option => option.id === id));
  const count = optionIds.length - elsewhere.length;
  const isRadio = min === 1 && max === 1;
  const looseRule = min === 0 ? 'options.upTo' : 'options.between';

  function toggle(id: string) {
    if (!optionIds.includes(id)) {
      onChange([...(max === 1 ? elsewhere : optionIds), id]);
    } else if (!isRadio) {
      onChange(optionIds.filter(other => other !== id));
    }
  }

  return (
    <Column role={isRadio ? 'radiogroup' : 'group'} aria-label={name} onLayout={onLayout}>
      <Row style={styles.heading}>
        <Column grow>
          <AppText variant="title">{name}</AppText>
          {insists && count < min ? (
            <FieldError message={t('options.missing', { min, group: name })} />
          ) : (
            <AppText variant="caption" color="muted">
              {t(min === max ? 'options.exactly' : looseRule, { min, max })}
            </AppText>
          )}
        </Column>
        {min > 0 &&
          (count < min ? (
            <Tag tone="brand" label={t('options.required')} />
          ) : (
            <Tag tone="green" label={t('options.done')} />
          ))}
      </Row>
      {options.map(option => {
        const isChosen = optionIds.includes(option.id);
        const isSoldOut = !isOptionAvailable(option);
        const disabled = !isChosen && (isSoldOut || (max > 1 && count >= max));
        const price = option.priceCents > 0 ? `+${formatPesosShort(option.priceCents)}` : '';
        const detail = isSoldOut ? t('product.soldOut') : price;
        return (
          <Tappable
            key={option.id}
            role={isRadio ? 'radio' : 'checkbox'}
            label={detail ? `${option.name}, ${detail}` : option.name}
            aria-checked={isChosen}
            disabled={disabled}
            feedback="dim"
            onPress={() => toggle(option.id)}
            style={[styles.option, disabled && styles.disabled]}
          >
            <ChoiceMark selected={isChosen} tick={!isRadio} />
            <AppText grow>{option.name}</AppText>
            <AppText color="muted">{detail}</AppText>
          </Tappable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: space.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  disabled: { opacity: 0.45 },
});
