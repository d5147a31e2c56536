import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useCallback, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useShiftDetector } from '../../hooks/shared/useTapGuard';
import { TapScope } from './TapScope';

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'ListHeaderComponent'> {
  ref?: Ref<FlashListRef<Item>>;
  ListHeaderComponent?: ReactNode;
}

/**
 * The app's FlashList. After `data` shrinks, FlashList still measures the rows past its end, and
 * passes an undefined item for them. A row ignores taps for a moment after it changes its index,
 * or the header changes its height.
 */
export function List<Item>({
  renderItem,
  getItemType,
  keyExtractor,
  ListHeaderComponent: header,
  ...rest
}: ListProps<Item>) {
  const { shiftedAt, reportOffset } = useShiftDetector();
  const renderRow = useCallback(
    (row: ListRenderItemInfo<Item>) =>
      row.item === undefined ? null : (
        <TapScope resetKey={row.index} shiftedAt={shiftedAt}>
          {renderItem?.(row)}
        </TapScope>
      ),
    [renderItem, shiftedAt],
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
      ListHeaderComponent={
        header ? (
          <View onLayout={({ nativeEvent }) => reportOffset(nativeEvent.layout.height)}>
            {header}
          </View>
        ) : null
      }
      keyExtractor={keyExtractor && getRowKey}
      renderItem={renderRow}
      getItemType={getRowType}
    />
  );
}
