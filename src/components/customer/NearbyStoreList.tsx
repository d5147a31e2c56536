import type { NearbyStore, StoreCategory } from '@huacal/contract';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import StoreIcon from 'lucide-react-native/icons/store';
import { memo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { useAndroidBack } from '../../hooks/shared/useAndroidBack';
import type { useNearbyStores } from '../../hooks/customer/useNearbyStores';
import { useTown } from '../../hooks/shared/useTown';
import { useIsOnline } from '../../state/link';
import { space } from '../../theme';
import {
  Banner,
  Column,
  EmptyState,
  List,
  QueryView,
  RuledHeading,
  useBottomInset,
  usePullToRefresh,
  Wordmark,
} from '../shared';
import { AttemptNotice } from './AttemptNotice';
import { CAPSULE_CLEARANCE } from './CartPill';
import { CategoryTiles } from './CategoryTiles';
import { DriverAvailabilityBanner } from './DriverAvailabilityBanner';
import { NoLocation } from './NoLocation';
import { StoreCard } from './StoreCard';

const renderStore: ListRenderItem<NearbyStore> = ({ item, index }) => (
  <StoreCard store={item} showsCover={index === 0} />
);

const getBestAvailability = (stores: NearbyStore[]) =>
  (['available', 'busy', 'none'] as const).find(availability =>
    stores.some(store => store.openNow && store.driverAvailability === availability),
  );

interface NearbyStoreListProps extends Pick<ScrollViewProps, 'onScroll'> {
  listRef: Ref<FlashListRef<NearbyStore>>;
  stores: ReturnType<typeof useNearbyStores>;
  hasLocationError: boolean;
  category: StoreCategory | undefined;
  isSearching: boolean;
  /** The height in dp of the band that covers the top of the list. */
  bandHeight: number;
  onChangeCategory: (category: StoreCategory | undefined) => void;
  onClearFilters: () => void;
  onChangeAddress: () => void;
}

/** Home's list. Memoized, because each render measures every mounted row. */
export const NearbyStoreList = memo(function NearbyStoreListBody({
  listRef,
  stores,
  hasLocationError,
  category,
  isSearching,
  bandHeight,
  onChangeCategory,
  onClearFilters,
  onChangeAddress,
  onScroll,
}: NearbyStoreListProps) {
  const { t } = useTranslation(['shopping', 'storefront']);
  const town = useTown();
  const isOnline = useIsOnline();
  const refreshControl = usePullToRefresh(stores.refetch, bandHeight);
  const tabBarHeight = useBottomInset();

  const listedStores = (hasLocationError ? undefined : stores.data) ?? [];
  const isFiltered = isSearching || category !== undefined;
  const isLoading = !stores.data && !stores.error && isOnline;
  const hasList = !hasLocationError && (isLoading || isFiltered || listedStores.length > 0);
  // During a search the tiles would push the results behind the keyboard.
  const showsCategories = hasList && (!isSearching || category !== undefined);
  useAndroidBack(isFiltered, onClearFilters);

  const renderEmptyState = () =>
    isFiltered ? (
      <EmptyState
        icon={SearchX}
        title={t('home.noMatch')}
        message={t(isSearching ? 'home.noMatchHint' : 'home.noneOfKind')}
        action={{ label: t('home.showAll'), onPress: onClearFilters }}
      />
    ) : (
      <EmptyState
        icon={StoreIcon}
        title={t('home.noStores')}
        message={t('home.noStoresHint', { town: town.name })}
        action={{ label: t('home.changeAddress'), onPress: onChangeAddress }}
      />
    );

  return (
    <List
      ref={listRef}
      data={listedStores}
      keyExtractor={store => store.id}
      renderItem={renderStore}
      ListHeaderComponent={
        <Column gap="md" style={[styles.header, { paddingTop: bandHeight + space.lg }]}>
          <AttemptNotice />
          {showsCategories && <CategoryTiles chosen={category} onChange={onChangeCategory} />}
          {isOnline && (
            <DriverAvailabilityBanner availability={getBestAvailability(listedStores)} />
          )}
          {isSearching && !isOnline && (
            <Banner tone="neutral" message={t('storefront:offlineSearch')} />
          )}
          {hasList && <RuledHeading title={t(isSearching ? 'home.results' : 'home.nearby')} />}
        </Column>
      }
      ListEmptyComponent={
        <Column style={styles.gutter}>
          {hasLocationError ? (
            <NoLocation onTypeAddress={onChangeAddress} />
          ) : (
            <QueryView query={stores}>{renderEmptyState}</QueryView>
          )}
        </Column>
      }
      ListFooterComponent={listedStores.length > 0 ? <Wordmark /> : null}
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={onScroll}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: tabBarHeight + CAPSULE_CLEARANCE }}
    />
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  gutter: { paddingHorizontal: space.lg },
});
