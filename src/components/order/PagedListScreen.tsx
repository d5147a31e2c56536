import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { GlassHeader, List, QueryView, Screen, useBottomInset, usePullToRefresh } from '../shared';
import { loadNextPage, NextPageFooter } from './NextPageFooter';

interface PagedListScreenProps<Item> {
  title: string;
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactNode;
}

// Otherwise a new item is inserted above the first row, out of sight.
const showNewRows = { disabled: true };

/** A screen of cards, newest first, that loads older pages as it scrolls. */
export function PagedListScreen<Item extends { id: string }>({
  title,
  query,
  renderItem,
  emptyState,
}: PagedListScreenProps<Item>) {
  const refreshControl = usePullToRefresh(query.refetch);
  const paddingBottom = useBottomInset() + space.sm;
  const footer = (
    <QueryView query={query}>
      {items => (items.length === 0 ? emptyState : <NextPageFooter query={query} />)}
    </QueryView>
  );

  return (
    <Screen header={<GlassHeader title={title} />} scroll={false}>
      <List
        tabIndex={0}
        data={query.data}
        renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
        keyExtractor={item => item.id}
        maintainVisibleContentPosition={showNewRows}
        onEndReached={() => loadNextPage(query)}
        refreshControl={refreshControl}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.row}
        contentContainerStyle={{ paddingTop: space.md, paddingBottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
