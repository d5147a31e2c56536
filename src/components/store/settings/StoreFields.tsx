import { limits } from '@huacal/contract';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StoreControl } from '../../../hooks/store/useStoreForm';
import { useTown } from '../../../hooks/shared/useTown';
import { depth } from '../../../theme';
import { CategoryTiles } from '../../customer/CategoryTiles';
import { AppText, Column, FormField, FormPesoField, RuledHeading, ToggleRow } from '../../shared';
import { HoursEditor } from './HoursEditor';
import { StorePinField } from './StorePinField';

/** What the application asks, and the settings change. */
export function StoreFields({ control }: { control: StoreControl }) {
  const { t } = useTranslation('catalog');
  const { takesCards } = useTown();
  const { field: category } = useController({ control, name: 'category' });
  const { field: hours } = useController({ control, name: 'hours' });
  const { field: acceptsCard } = useController({ control, name: 'acceptsCard' });

  return (
    <Column gap="lg">
      <FormField
        control={control}
        name="name"
        label={t('settings.name')}
        autoCapitalize="words"
        maxLength={limits.storeName}
      />
      <Column gap="sm">
        <AppText weight="bold">{t('settings.category')}</AppText>
        <CategoryTiles
          chosen={category.value}
          onChange={chosen => chosen && category.onChange(chosen)}
        />
      </Column>
      <FormField
        control={control}
        name="addressText"
        label={t('settings.address')}
        hint={t('settings.addressHint')}
        maxLength={limits.addressText}
      />
      <StorePinField control={control} />

      <RuledHeading title={t('hours.title')} />
      <HoursEditor hours={hours.value} onChange={hours.onChange} />

      <RuledHeading title={t('settings.orders')} />
      <FormPesoField
        control={control}
        name="deliveryFeeCents"
        label={t('settings.fee')}
        hint={t('settings.feeHint')}
      />
      <FormPesoField
        control={control}
        name="minOrderCents"
        label={t('settings.minimum')}
        hint={t('settings.minimumHint')}
      />
      {takesCards && (
        <ToggleRow
          icon={CreditCard}
          label={t('settings.card')}
          detail={t('settings.cardHint')}
          value={acceptsCard.value}
          onChange={acceptsCard.onChange}
          style={depth.card}
        />
      )}
    </Column>
  );
}
