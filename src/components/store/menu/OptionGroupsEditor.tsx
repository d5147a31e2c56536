import { limits } from '@huacal/contract';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ProductControl } from '../../../hooks/store/useProductForm';
import { NARROW_MAX_FONT_SCALE, space } from '../../../theme';
import {
  AppText,
  Button,
  Column,
  FieldError,
  FormField,
  FormPesoField,
  IconButton,
  Row,
  Rule,
  Stepper,
  Well,
} from '../../shared';

const BLANK_OPTION = { name: '', priceCents: 0 };

interface GroupProps {
  control: ProductControl;
  index: number;
  onRemove: () => void;
}

function OptionGroupFields({ control, index, onRemove }: GroupProps) {
  const { t } = useTranslation('catalog');
  const group = `optionGroups.${index}` as const;
  const options = useFieldArray({ control, name: `${group}.options` });
  const { field: min, fieldState } = useController({ control, name: `${group}.min` });
  const { field: max } = useController({ control, name: `${group}.max` });
  const count = options.fields.length;

  function setRange(least: number, most: number) {
    min.onChange(least);
    max.onChange(most);
  }

  function removeOption(place: number) {
    options.remove(place);
    setRange(Math.min(min.value, count - 1), Math.min(max.value, count - 1));
  }

  return (
    <Well role="group" aria-label={t('options.group', { number: index + 1 })} style={styles.group}>
      <FormField
        control={control}
        name={`${group}.name`}
        label={t('options.groupName')}
        placeholder={t('options.groupExample')}
        maxLength={limits.optionName}
      />
      {options.fields.map((option, place) => (
        <Row key={option.id} top>
          <FormField
            control={control}
            name={`${group}.options.${place}.name`}
            label={t('options.option', { number: place + 1 })}
            maxLength={limits.optionName}
            style={styles.optionName}
          />
          <FormPesoField
            control={control}
            name={`${group}.options.${place}.priceCents`}
            label={t('options.extra')}
            aria-label={t('options.extraOf', { number: place + 1 })}
            trailing={null}
            maxFontSizeMultiplier={NARROW_MAX_FONT_SCALE}
            style={styles.optionPrice}
          />
          <IconButton
            icon={X}
            variant="plain"
            label={t('options.remove', { number: place + 1 })}
            disabled={count === 1}
            onPress={() => removeOption(place)}
            style={styles.remove}
          />
        </Row>
      ))}
      {count < limits.optionsPerGroup && (
        <Button
          variant="dashed"
          compact
          icon={Plus}
          label={t('options.add')}
          onPress={() => options.append(BLANK_OPTION)}
        />
      )}
      <Rule />
      <Row>
        <Column grow>
          <AppText weight="bold">{t('options.min')}</AppText>
          <AppText variant="caption" color="muted">
            {t(min.value > 0 ? 'options.required' : 'options.optional')}
          </AppText>
        </Column>
        <Stepper
          label={t('options.min')}
          value={min.value}
          min={0}
          max={count}
          onChange={least => setRange(least, Math.max(least, max.value))}
        />
      </Row>
      <Row>
        <AppText weight="bold" grow>
          {t('options.max')}
        </AppText>
        <Stepper
          label={t('options.max')}
          value={max.value}
          min={1}
          max={count}
          onChange={most => setRange(Math.min(min.value, most), most)}
        />
      </Row>
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
      <Button variant="quietDanger" compact label={t('options.removeGroup')} onPress={onRemove} />
    </Well>
  );
}

export function OptionGroupsEditor({ control }: { control: ProductControl }) {
  const { t } = useTranslation('catalog');
  const groups = useFieldArray({ control, name: 'optionGroups' });
  return (
    <Column gap="sm">
      <Column>
        <AppText weight="bold">{t('options.title')}</AppText>
        <AppText variant="caption" color="muted">
          {t('options.hint')}
        </AppText>
      </Column>
      {groups.fields.map((group, index) => (
        <OptionGroupFields
          key={group.id}
          control={control}
          index={index}
          onRemove={() => groups.remove(index)}
        />
      ))}
      {groups.fields.length < limits.optionGroups && (
        <Button
          variant="dashed"
          compact
          icon={Plus}
          label={t('options.addGroup')}
          onPress={() => groups.append({ name: '', min: 0, max: 1, options: [BLANK_OPTION] })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.md },
  optionName: { flex: 3 },
  optionPrice: { flex: 2 },
  remove: { marginTop: space.xxl + space.xxs, marginHorizontal: -space.sm },
});
