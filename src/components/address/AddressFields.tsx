import { limits } from '@huacal/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AddressFormState } from '../../hooks/customer/useAddressForm';
import { Chip, ChipRow, FormField } from '../shared';

export function AddressFields({ form: { control, setFocus } }: { form: AddressFormState }) {
  const { t } = useTranslation('map');
  const { field: label } = useController({ control, name: 'label' });
  const usualLabels: string[] = [t('editor.home'), t('editor.work')];
  const [isOwnLabel, setOwnLabel] = useState(!usualLabels.includes(label.value));

  return (
    <>
      <ChipRow label={t('editor.saveAs')}>
        {usualLabels.map(usual => (
          <Chip
            key={usual}
            grow
            label={usual}
            selected={!isOwnLabel && label.value === usual}
            onPress={() => {
              setOwnLabel(false);
              label.onChange(usual);
            }}
          />
        ))}
        <Chip
          grow
          label={t('editor.other')}
          selected={isOwnLabel}
          onPress={() => {
            setOwnLabel(true);
            label.onChange(isOwnLabel ? label.value : '');
          }}
        />
      </ChipRow>
      {isOwnLabel && (
        <FormField
          control={control}
          name="label"
          label={t('editor.label')}
          placeholder={t('editor.labelExample')}
          maxLength={limits.addressLabel}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('text')}
        />
      )}
      <FormField
        control={control}
        name="text"
        label={t('editor.text')}
        placeholder={t('editor.textExample')}
        maxLength={limits.addressText}
        autoCapitalize="words"
        autoComplete="street-address"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('reference')}
      />
      <FormField
        control={control}
        name="reference"
        label={t('editor.reference')}
        placeholder={t('editor.referenceExample')}
        maxLength={limits.addressReference}
        multiline
        showCount
      />
    </>
  );
}
