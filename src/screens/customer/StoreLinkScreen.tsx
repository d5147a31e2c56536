import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { GlassHeader, QueryView, Screen } from '../../components/shared';
import { useStoreLink } from '../../hooks/customer/useStoreLink';
import type { ScreenProps } from '../../navigation/routes';

/** Looks up the store of a shared link, and is then replaced by its menu. */
export function StoreLinkScreen({ route, navigation }: ScreenProps<'StoreLink'>) {
  const { t } = useTranslation('shopping');
  const query = useStoreLink(route.params.slug);
  const storeId = query.data?.storeId;

  useEffect(() => {
    if (storeId) {
      navigation.replace('StoreMenu', { storeId });
    }
  }, [navigation, storeId]);

  return (
    <Screen header={<GlassHeader title={t('store.title')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
