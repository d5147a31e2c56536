import { searchMenu, type Product, type StoreDetail } from '@huacal/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../hooks/shared/useAndroidBack';
import { useSectionScroll } from '../../hooks/customer/useSectionScroll';
import type { useStorefront } from '../../hooks/customer/useStorefront';
import { palette, space } from '../../theme';
import { shelve, type ShelfRow } from '../../services/customer/shelves';
import { AppText, EmptyState, List, QueryView, Screen, usePullToRefresh } from '../shared';
import { CartPill, CAPSULE_CLEARANCE } from './CartPill';
import { SECTION_CHIPS_HEIGHT, SectionChips } from './SectionChips';
import { ShelfRowView, ShelvesSkeleton } from './ShelfRowView';
import { StoreHero } from './StoreHero';
import { STORE_BAR_HEIGHT, StoreTopBar } from './StoreTopBar';

export interface LoadedStorefront extends Omit<ReturnType<typeof useStorefront>, 'store'> {
  store: StoreDetail;
}

interface StoreMenuProps extends LoadedStorefront {
  onOpen: (product: Product) => void;
  onAddOne: (product: Product) => void;
}

/** A store's searchable product list. Memoized, because each render measures every mounted row. */
export const StoreMenu = memo(function StoreMenuBody({
  store,
  menu,
  isOutOfReach,
  refresh,
  onOpen,
  onAddOne,
}: StoreMenuProps) {
  const { t } = useTranslation(['shopping', 'common', 'order']);
  const { top, bottom } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(refresh);

  const [search, setSearch] = useState<string>();
  const isSearching = search !== undefined;
  useAndroidBack(isSearching, () => setSearch(undefined));
  const deferredSearch = useDeferredValue(search ?? '');
  const sections = menu.data?.sections;
  const { rows, starts } = useMemo(
    () => shelve(searchMenu(sections ?? [], deferredSearch)),
    [sections, deferredSearch],
  );
  const { list, current, isPinned, onScroll, scrollToSection } = useSectionScroll(
    starts,
    top + STORE_BAR_HEIGHT + SECTION_CHIPS_HEIGHT,
  );
  useEffect(() => list.current?.scrollToTop(), [list, deferredSearch, isSearching]);

  const renderRow = useCallback(
    ({ item }: { item: ShelfRow }) => (
      <ShelfRowView row={item} category={store.category} onOpen={onOpen} onAddOne={onAddOne} />
    ),
    [store.category, onOpen, onAddOne],
  );

  const chips = starts.length > 0 && (
    <SectionChips sections={starts} current={current} onChoose={scrollToSection} />
  );

  return (
    <Screen
      header={null}
      scroll={false}
      offlineBanner={false}
      statusBar={store.coverUrl && !isPinned && !isSearching ? 'light' : 'dark'}
      overlay={<CartPill lift={bottom} />}
    >
      <StoreTopBar
        name={store.name}
        slug={store.slug}
        isSolid={isPinned || isSearching}
        search={search}
        onSearch={setSearch}
      >
        {isPinned && !isSearching && chips}
      </StoreTopBar>
      <List
        ref={list}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        renderItem={renderRow}
        ListHeaderComponent={
          isSearching ? null : (
            <>
              <StoreHero store={store} isOutOfReach={isOutOfReach} />
              {chips && <View style={styles.chipsSlot}>{!isPinned && chips}</View>}
            </>
          )
        }
        ListEmptyComponent={
          <QueryView query={menu} skeleton={<ShelvesSkeleton label={t('common:loading')} />}>
            {() =>
              isSearching ? (
                <EmptyState
                  icon={SearchX}
                  title={t('home.noMatch')}
                  message={t('home.noMatchHint')}
                />
              ) : (
                <EmptyState
                  icon={BookOpen}
                  title={t('store.emptyMenu')}
                  message={t('store.emptyMenuHint')}
                />
              )
            }
          </QueryView>
        }
        ListFooterComponent={
          rows.length > 0 ? (
            <AppText variant="caption" color="muted" align="center" style={styles.taxNote}>
              {t('order:bill.taxIncluded')}
            </AppText>
          ) : null
        }
        maintainVisibleContentPosition={{ disabled: isSearching }}
        onScroll={onScroll}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + CAPSULE_CLEARANCE }}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  taxNote: { padding: space.sm },
  chipsSlot: { height: SECTION_CHIPS_HEIGHT, backgroundColor: palette.white },
});
