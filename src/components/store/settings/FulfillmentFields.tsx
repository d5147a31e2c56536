import { limits } from '@huacal/contract';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StoreControl } from '../../../hooks/store/useStoreForm';
import { depth } from '../../../theme';
import { AppText, Column, FormPesoField, RuledHeading, Stepper, ToggleRow } from '../../shared';

const DISTANCE_STEP_METERS = 500;

/** The fee by distance and pickup. An application leaves both off. */
export function FulfillmentFields({ control }: { control: StoreControl }) {
  const { t } = useTranslation('pickup');
  const feePerKmCents = useWatch({ control, name: 'feePerKmCents' });
  const { field: includedMeters } = useController({ control, name: 'includedMeters' });
  const { field: allowsPickup } = useController({ control, name: 'allowsPickup' });
  return (
    <Column gap="lg">
      <RuledHeading title={t('settings.title')} />
      <FormPesoField
        control={control}
        name="feePerKmCents"
        label={t('settings.perKm')}
        hint={t('settings.perKmHint')}
      />
      {feePerKmCents > 0 && (
        <Column gap="sm">
          <AppText weight="bold">{t('settings.included')}</AppText>
          <Stepper
            label={t('settings.included')}
            value={includedMeters.value}
            min={0}
            max={limits.includedMeters}
            step={DISTANCE_STEP_METERS}
            format={meters => `${meters / 1_000} km`}
            onChange={includedMeters.onChange}
          />
        </Column>
      )}
      <ToggleRow
        icon={ShoppingBag}
        label={t('settings.allow')}
        detail={t('settings.allowHint')}
        value={allowsPickup.value}
        onChange={allowsPickup.onChange}
        style={depth.card}
      />
    </Column>
  );
}
