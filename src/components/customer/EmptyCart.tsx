import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useTranslation } from 'react-i18next';
import { openTab } from '../../navigation/shortcuts';
import { EmptyState, GlassHeader, Screen } from '../shared';

export function EmptyCart() {
  const { t } = useTranslation('shopping');
  return (
    <Screen header={<GlassHeader title={t('cart.title')} />} ground="white">
      <EmptyState
        icon={ShoppingBasket}
        title={t('cart.empty')}
        message={t('cart.emptyHint')}
        action={{ label: t('cart.browse'), onPress: () => openTab('NearbyStores') }}
      />
    </Screen>
  );
}
