import type { NearbyStore, StoreCategory } from '@huacal/contract';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import StoreIcon from 'lucide-react-native/icons/store';
import { useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BasketCapsule, CAPSULE_CLEARANCE } from '../../components/customer/BasketCapsule';
import { CategoryTiles } from '../../components/customer/CategoryTiles';
import { FOLD_SCROLL, HomeBand } from '../../components/customer/HomeBand';
import { NoLocation } from '../../components/customer/NoLocation';
import { StoreCard } from '../../components/customer/StoreCard';
import {
  Column,
  EmptyState,
  QueryView,
  RuledHeading,
  Screen,
  useBottomInset,
  usePullToRefresh,
  Wordmark,
} from '../../components/shared';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useHomeScroll } from '../../hooks/useHomeScroll';
import { useNearbyStores } from '../../hooks/useNearbyStores';
import { useOrigin } from '../../hooks/useOrigin';
import { useLostAnswerWatch } from '../../hooks/usePlacing';
import { useTown } from '../../hooks/useTown';
import type { ScreenProps } from '../../navigation/routes';
import { useIsOnline } from '../../state/link';
import { useTabBar } from '../../state/tabBar';
import { space } from '../../theme';

const renderStore: ListRenderItem<NearbyStore> = ({ item, index }) => (
  <StoreCard store={item} showsCover={index === 0} />
);

export function NearbyStoresScreen({ navigation }: ScreenProps<'NearbyStores'>) {
  const { t } = useTranslation('shopping');
  const town = useTown();
  const isOnline = useIsOnline();
  const { origin, address, trouble } = useOrigin();
  const [category, setCategory] = useState<StoreCategory>();
  const [search, setSearch] = useState('');
  const stores = useNearbyStores(origin, useDeferredValue(category), search);
  const shown = (trouble ? undefined : stores.data) ?? [];
  useLostAnswerWatch();

  const list = useRef<FlashListRef<NearbyStore>>(null);
  const [bandHeight, setBandHeight] = useState(0);
  const { scrolled, isFolded, onScroll } = useHomeScroll(FOLD_SCROLL);
  const refreshControl = usePullToRefresh(stores.refetch, bandHeight);
  const tabBarHeight = useBottomInset();
  const { bottom } = useSafeAreaInsets();
  const isTucked = useTabBar(bar => bar.isTucked);
  useEffect(() => list.current?.scrollToTop(), [search, origin.name]);

  const changePlace = useCallback(
    () => navigation.navigate(address ? 'AddressBook' : 'AddressEditor', { choosing: true }),
    [navigation, address],
  );
  // A hidden screen can report a `height` of 0.
  const updateBandHeight = useCallback(
    (height: number) => setBandHeight(previous => height || previous),
    [],
  );
  const showAll = () => {
    setSearch('');
    setCategory(undefined);
  };
  const isSearching = search.trim() !== '';
  const isFiltered = isSearching || category !== undefined;
  const isLoading = !stores.data && !stores.error && isOnline;
  const hasList = !trouble && (isLoading || isFiltered || shown.length > 0);
  // During a search the tiles would push the results behind the keyboard.
  const showsCategories = hasList && (!isSearching || category !== undefined);
  useAndroidBack(isFiltered, showAll);

  const noStores = () =>
    isFiltered ? (
      <EmptyState
        icon={SearchX}
        title={t('home.noMatch')}
        message={t(search.trim() ? 'home.noMatchHint' : 'home.noneOfKind')}
        action={{ label: t('home.showAll'), onPress: showAll }}
      />
    ) : (
      <EmptyState
        icon={StoreIcon}
        title={t('home.noStores')}
        message={t('home.noStoresHint', { town: town.name })}
        action={{ label: t('home.changeAddress'), onPress: changePlace }}
      />
    );

  return (
    <Screen
      header={null}
      scroll={false}
      offlineBanner={false}
      statusBar={isFolded ? 'dark' : 'light'}
      overlay={<BasketCapsule lift={isTucked ? bottom : tabBarHeight} />}
    >
      <HomeBand
        title={address ? t('home.deliverTo', { label: address.label }) : t('home.whereTo')}
        place={address?.text ?? t(trouble ? 'home.addAddress' : 'home.here')}
        onChangePlace={changePlace}
        search={search}
        onSearch={setSearch}
        scrolled={scrolled}
        isFolded={isFolded}
        onHeight={updateBandHeight}
      />
      {bandHeight > 0 && (
        <FlashList
          ref={list}
          data={shown}
          keyExtractor={store => store.id}
          renderItem={renderStore}
          ListHeaderComponent={
            <Column gap="md" style={[styles.head, { paddingTop: bandHeight + space.lg }]}>
              {showsCategories && <CategoryTiles chosen={category} onChange={setCategory} />}
              {hasList && <RuledHeading title={t(isSearching ? 'home.results' : 'home.nearby')} />}
            </Column>
          }
          ListEmptyComponent={
            <Column style={styles.gutter}>
              {trouble ? (
                <NoLocation onTypeAddress={changePlace} />
              ) : (
                <QueryView query={stores}>{noStores}</QueryView>
              )}
            </Column>
          }
          ListFooterComponent={shown.length > 0 ? <Wordmark /> : null}
          maintainVisibleContentPosition={{ disabled: true }}
          onScroll={onScroll}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: tabBarHeight + CAPSULE_CLEARANCE }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  gutter: { paddingHorizontal: space.lg },
});
