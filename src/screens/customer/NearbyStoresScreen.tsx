import type { NearbyStore, StoreCategory } from '@huacal/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CartPill } from '../../components/customer/CartPill';
import { FOLD_SCROLL, HomeBand } from '../../components/customer/HomeBand';
import { NearbyStoreList } from '../../components/customer/NearbyStoreList';
import { Screen, useBottomInset } from '../../components/shared';
import { useHomeScroll } from '../../hooks/customer/useHomeScroll';
import { useNearbyStores } from '../../hooks/customer/useNearbyStores';
import { useOrigin } from '../../hooks/customer/useOrigin';
import { usePositionRefresh } from '../../hooks/customer/usePositionRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { useTabBar } from '../../state/tabBar';

export function NearbyStoresScreen({ navigation }: ScreenProps<'NearbyStores'>) {
  const { t } = useTranslation('shopping');
  const { origin, address, trouble: locationError } = useOrigin();
  const [category, setCategory] = useState<StoreCategory>();
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);
  const stores = useNearbyStores(origin, useDeferredValue(category), deferredSearch);
  usePositionRefresh(origin);

  const listRef = useRef<FlashListRef<NearbyStore>>(null);
  const [bandHeight, setBandHeight] = useState(0);
  const { scrolled, isFolded, onScroll } = useHomeScroll(FOLD_SCROLL);
  const tabBarHeight = useBottomInset();
  const { bottom } = useSafeAreaInsets();
  const isTucked = useTabBar(bar => bar.isTucked);
  useEffect(() => listRef.current?.scrollToTop(), [deferredSearch, origin.name]);

  const changeAddress = useCallback(
    () => navigation.navigate(address ? 'AddressBook' : 'AddressEditor', { choosing: true }),
    [navigation, address],
  );
  // A hidden screen can report a `height` of 0.
  const updateBandHeight = useCallback(
    (height: number) => setBandHeight(previous => height || previous),
    [],
  );
  const clearFilters = useCallback(() => {
    setSearch('');
    setCategory(undefined);
  }, []);

  return (
    <Screen
      header={null}
      scroll={false}
      offlineBanner={false}
      statusBar={isFolded ? 'dark' : 'light'}
      overlay={<CartPill lift={isTucked ? bottom : tabBarHeight} />}
    >
      <HomeBand
        title={address ? t('home.deliverTo', { label: address.label }) : t('home.whereTo')}
        place={address?.text ?? t(locationError ? 'home.addAddress' : 'home.here')}
        onChangePlace={changeAddress}
        search={search}
        onSearch={setSearch}
        scrolled={scrolled}
        isFolded={isFolded}
        onHeight={updateBandHeight}
      />
      {bandHeight > 0 && (
        <NearbyStoreList
          listRef={listRef}
          stores={stores}
          hasLocationError={locationError !== undefined}
          category={category}
          isSearching={deferredSearch.trim() !== ''}
          bandHeight={bandHeight}
          onChangeCategory={setCategory}
          onClearFilters={clearFilters}
          onChangeAddress={changeAddress}
          onScroll={onScroll}
        />
      )}
    </Screen>
  );
}
