import type { MenuSection } from '@huacal/contract';
import type { FlashListRef } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSheet } from '../../../hooks/shared/useSheet';
import { useEditQueue } from '../../../hooks/store/useEditQueue';
import type { MenuEditor } from '../../../hooks/store/useMenuEditor';
import { useOwnStore } from '../../../hooks/store/useOwnStore';
import type { ProductStart } from '../../../hooks/store/useProductForm';
import { space } from '../../../theme';
import type { EditorRow } from '../../../services/store/editorRows';
import { findProduct } from '../../../services/store/storeEdit';
import { Button, Column, EmptyState, List, useBottomInset, usePullToRefresh } from '../../shared';
import { UnsentEdits } from '../UnsentEdits';
import { AddProductRow } from './AddProductRow';
import { MenuFilters } from './MenuFilters';
import { OptionSwitchesSheet } from './OptionSwitchesSheet';
import { ProductRow } from './ProductRow';
import { SectionRow } from './SectionRow';

interface MenuListProps {
  editor: MenuEditor;
  /** Without these two, the list has only its sold-out switches. */
  onProduct?: (start: ProductStart) => void;
  onSection?: (start: { section?: MenuSection }) => void;
}

// Left on, the list would scroll after a row that is moved.
const STAY_PUT = { disabled: true };

export function MenuList({ editor, onProduct, onSection }: MenuListProps) {
  const { t } = useTranslation('catalog');
  const { marks, retry } = useEditQueue();
  const category = useOwnStore().data?.category;
  const paddingBottom = useBottomInset() + space.lg;
  const { search, filter, sorting } = editor.view;
  const list = useRef<FlashListRef<EditorRow>>(null);
  const optionsSheet = useSheet<string>();
  const optionsProduct = optionsSheet.subject
    ? findProduct(editor.sections, optionsSheet.subject)
    : undefined;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search, filter, sorting]);

  const { restockedIds, changeSection, setAvailable, moveProduct } = editor;
  const openOptions = optionsSheet.open;
  const renderRow = useCallback(
    (row: EditorRow) => {
      switch (row.kind) {
        case 'section':
          return (
            <SectionRow
              section={row.section}
              marks={marks.get(row.key)}
              rank={sorting === 'sections' ? row.rank : undefined}
              onOpen={onSection}
              onMove={changeSection}
            />
          );
        case 'product':
          return (
            <ProductRow
              product={row.product}
              category={category}
              marks={marks.get(row.key)}
              rank={sorting && row.rank}
              isRestocked={restockedIds.includes(row.key)}
              onOpen={onProduct}
              onSwitch={setAvailable}
              onOpenOptions={openOptions}
              onMove={moveProduct}
              onRetry={retry}
            />
          );
        case 'add':
          return onProduct && <AddProductRow section={row.section} onOpen={onProduct} />;
      }
    },
    [
      marks,
      sorting,
      category,
      restockedIds,
      onSection,
      onProduct,
      changeSection,
      setAvailable,
      openOptions,
      moveProduct,
      retry,
    ],
  );
  // Stable, so that opening a sheet over the list renders none of its rows.
  const renderItem = useCallback(
    ({ item }: { item: EditorRow }) => <View style={styles.gutter}>{renderRow(item)}</View>,
    [renderRow],
  );

  return (
    <>
      <View style={styles.filters}>
        <MenuFilters editor={editor} />
      </View>
      <List
        ref={list}
        data={editor.rows}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        renderItem={renderItem}
        maintainVisibleContentPosition={STAY_PUT}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(editor.query.refetch)}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <Column gap="sm" style={[styles.gutter, styles.notices]}>
            <UnsentEdits onCorrect={onProduct && (id => onProduct(editor.correctionOf(id)))} />
          </Column>
        }
        ListEmptyComponent={
          search.trim() ? (
            <EmptyState
              icon={SearchX}
              title={t('menu.notFound')}
              message={t('menu.notFoundHint')}
            />
          ) : (
            <EmptyState
              icon={CircleCheck}
              tone="green"
              title={t('menu.noneSoldOut')}
              message={t('menu.noneSoldOutHint')}
            />
          )
        }
        ListFooterComponent={
          onSection && editor.rows.at(-1)?.kind === 'add' ? (
            <View style={styles.gutter}>
              <Button
                variant="quiet"
                icon={Plus}
                label={t('section.add')}
                onPress={() => onSection({})}
              />
            </View>
          ) : null
        }
      />
      {optionsProduct && (
        <OptionSwitchesSheet
          key={optionsSheet.key}
          product={optionsProduct}
          visible={optionsSheet.visible}
          onSwitch={editor.setOptionAvailable}
          onClose={optionsSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: space.lg },
  filters: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  notices: { paddingTop: space.xs },
});
