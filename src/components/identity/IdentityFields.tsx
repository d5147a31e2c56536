import { getBankName, isValidClabe, removeSeparators } from '@huacal/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { IdentityControl } from '../../hooks/account/useIdentityForm';
import { useTown } from '../../hooks/shared/useTown';
import { AppText, FormField, RuledHeading } from '../shared';

function ClabeField({ control }: { control: IdentityControl }) {
  const { t } = useTranslation('identity');
  const digits = removeSeparators(useWatch({ control, name: 'clabe' }) ?? '');
  const bank = isValidClabe(digits) && getBankName(digits);
  return (
    <FormField
      control={control}
      name="clabe"
      label={t('clabe')}
      hint={bank ? t('bank', { bank }) : t('clabeHint')}
      inputMode="numeric"
      autoComplete="off"
    />
  );
}

interface IdentityFieldsProps {
  control: IdentityControl;
  role: 'store' | 'driver';
}

export function IdentityFields({ control, role }: IdentityFieldsProps) {
  const { t } = useTranslation('identity');
  const operator = useTown().operator.name;
  return (
    <>
      <RuledHeading title={t('heading.payee')} />
      <AppText variant="caption" color="muted">
        {t('privacy', { operator })}
      </AppText>
      <FormField
        control={control}
        name="legalName"
        label={t('legalName')}
        hint={t(`legalNameHint.${role}`)}
        autoCapitalize="words"
        autoComplete="name"
      />
      <ClabeField control={control} />
      {role === 'driver' && (
        <>
          <RuledHeading title={t('heading.emergency')} />
          <FormField
            control={control}
            name="emergencyName"
            label={t('emergencyName')}
            autoCapitalize="words"
            autoComplete="off"
          />
          <FormField
            control={control}
            name="emergencyPhone"
            label={t('emergencyPhone')}
            inputMode="tel"
            autoComplete="off"
          />
        </>
      )}
      <RuledHeading title={t('heading.tax')} />
      {(['rfc', 'curp'] as const).map(name => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(name)}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ))}
      <FormField control={control} name="fiscalAddress" label={t('fiscalAddress')} />
    </>
  );
}
