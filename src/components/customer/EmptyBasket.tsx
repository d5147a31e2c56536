import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useTranslation } from 'react-i18next';
import { openTab } from '../../navigation/shortcuts';
import { EmptyState, GlassHeader, Screen } from '../shared';

export function EmptyBasket() {
  const { t } = useTranslation('shopping');
  return (
    <Screen header={<GlassHeader title={t('basket.title')} />} ground="white">
      <EmptyState
        icon={ShoppingBasket}
        title={t('basket.empty')}
        message={t('basket.emptyHint')}
        action={{ label: t('basket.browse'), onPress: () => openTab('NearbyStores') }}
      />
    </Screen>
  );
}
