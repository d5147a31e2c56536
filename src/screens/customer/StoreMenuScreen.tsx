import { searchMenu, type Product, type StoreDetail } from '@huacal/contract';
import { FlashList } from '@shopify/flash-list';
import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BasketCapsule, CAPSULE_CLEARANCE } from '../../components/customer/BasketCapsule';
import { ClearBasketDialog } from '../../components/customer/ClearBasketDialog';
import { ItemSheet } from '../../components/customer/ItemSheet';
import { SECTION_CHIPS_HEIGHT, SectionChips } from '../../components/customer/SectionChips';
import { ShelfRowView, ShelvesSkeleton } from '../../components/customer/ShelfRowView';
import { StoreHero } from '../../components/customer/StoreHero';
import { STORE_BAR_HEIGHT, StoreTopBar } from '../../components/customer/StoreTopBar';
import {
  EmptyState,
  GlassHeader,
  QueryView,
  Screen,
  usePullToRefresh,
} from '../../components/shared';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useBasketFiller } from '../../hooks/useBasketFiller';
import { useSectionScroll } from '../../hooks/useSectionScroll';
import { useStorefront } from '../../hooks/useStorefront';
import type { ScreenProps } from '../../navigation/routes';
import { palette } from '../../theme';
import { lineOf } from '../../utils/basket';
import { shelve, type ShelfRow } from '../../utils/shelves';

export function StoreMenuScreen({ route: { params } }: ScreenProps<'StoreMenu'>) {
  const { t } = useTranslation('shopping');
  const { store, ...rest } = useStorefront(params.storeId);

  if (store.data) {
    return (
      <Storefront
        key={params.storeId}
        store={store.data}
        soughtProductId={params.productId}
        {...rest}
      />
    );
  }
  return (
    <Screen header={<GlassHeader title={t('store.title')} />}>
      <QueryView query={store}>{() => null}</QueryView>
    </Screen>
  );
}

interface StorefrontProps extends Omit<ReturnType<typeof useStorefront>, 'store'> {
  store: StoreDetail;
  /** Found by a search on Home. Its sheet opens as soon as the menu is in. */
  soughtProductId: string | undefined;
}

function Storefront({ store, menu, isOutOfReach, refresh, soughtProductId }: StorefrontProps) {
  const { t } = useTranslation(['shopping', 'common']);
  const { top, bottom } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(refresh);
  const { fill, question } = useBasketFiller();

  const [search, setSearch] = useState<string>();
  const isSearching = search !== undefined;
  useAndroidBack(isSearching, () => setSearch(undefined));
  const sought = useDeferredValue(search ?? '');
  const sections = menu.data?.sections;
  const { rows, starts } = useMemo(
    () => shelve(searchMenu(sections ?? [], sought)),
    [sections, sought],
  );
  const { list, current, isPinned, onScroll, scrollToSection } = useSectionScroll(
    starts,
    top + STORE_BAR_HEIGHT + SECTION_CHIPS_HEIGHT,
  );
  useEffect(() => list.current?.scrollToTop(), [list, sought, isSearching]);

  // Each opening is counted, so that the sheet starts afresh.
  const [sheet, setSheet] = useState({ productId: soughtProductId, visible: true, opening: 0 });
  const sheetProduct = useMemo(
    () => sections?.flatMap(section => section.products).find(({ id }) => id === sheet.productId),
    [sections, sheet.productId],
  );

  const open = useCallback(
    ({ id }: Product) =>
      setSheet(({ opening }) => ({ productId: id, visible: true, opening: opening + 1 })),
    [],
  );
  const addOne = useCallback(
    (product: Product) =>
      product.optionGroups.some(group => group.min > 0)
        ? open(product)
        : fill({ store, lines: [lineOf(product)] }),
    [store, open, fill],
  );
  const renderRow = useCallback(
    ({ item }: { item: ShelfRow }) => (
      <ShelfRowView row={item} category={store.category} onOpen={open} onAddOne={addOne} />
    ),
    [store.category, open, addOne],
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
      overlay={<BasketCapsule lift={bottom} />}
    >
      <StoreTopBar
        name={store.name}
        isSolid={isPinned || isSearching}
        search={search}
        onSearch={setSearch}
      >
        {isPinned && !isSearching && chips}
      </StoreTopBar>
      <FlashList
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
        maintainVisibleContentPosition={{ disabled: isSearching }}
        onScroll={onScroll}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + CAPSULE_CLEARANCE }}
      />
      {sheetProduct && (
        <ItemSheet
          key={sheet.opening}
          store={store}
          product={sheetProduct}
          visible={sheet.visible}
          onClose={() => setSheet(shown => ({ ...shown, visible: false }))}
        />
      )}
      <ClearBasketDialog {...question} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chipsSlot: { height: SECTION_CHIPS_HEIGHT, backgroundColor: palette.white },
});
