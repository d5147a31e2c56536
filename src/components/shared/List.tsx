import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useCallback, type Ref } from 'react';
import { TapScope } from './TapScope';

type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/**
 * The app's FlashList. After `data` shrinks, FlashList still measures the rows past its end, and
 * passes an undefined item for them. A row that changes its index ignores taps for a moment.
 */
export function List<Item>({ renderItem, getItemType, keyExtractor, ...rest }: ListProps<Item>) {
  const renderRow = useCallback(
    (row: ListRenderItemInfo<Item>) =>
      row.item === undefined ? null : <TapScope resetKey={row.index}>{renderItem?.(row)}</TapScope>,
    [renderItem],
  );
  const getRowType = useCallback(
    (item: Item | undefined, index: number) =>
      item === undefined ? undefined : getItemType?.(item, index),
    [getItemType],
  );
  const getRowKey = useCallback(
    (item: Item | undefined, index: number) =>
      item === undefined || !keyExtractor ? String(index) : keyExtractor(item, index),
    [keyExtractor],
  );
  return (
    <FlashList
      {...rest}
      keyExtractor={keyExtractor && getRowKey}
      renderItem={renderRow}
      getItemType={getRowType}
    />
  );
}
