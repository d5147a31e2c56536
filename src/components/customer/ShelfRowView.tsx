import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { PRODUCTS_PER_ROW, type ShelfRow } from '../../services/customer/shelves';
import { AppText, Column, Skeleton } from '../shared';
import { ProductTile } from './ProductTile';

const COLUMNS = Array.from({ length: PRODUCTS_PER_ROW }, (_, column) => column);

type ShelfRowViewProps = { row: ShelfRow } & Omit<ComponentProps<typeof ProductTile>, 'product'>;

export function ShelfRowView({ row, ...tile }: ShelfRowViewProps) {
  if (row.kind === 'heading') {
    return (
      <AppText role="heading" variant="title" style={styles.heading}>
        {row.name}
      </AppText>
    );
  }
  // Keyed by column, so that the list reuses tiles as it recycles rows.
  return (
    <View style={styles.row}>
      {COLUMNS.map(column => {
        const product = row.products[column];
        return (
          <Column key={column} grow>
            {product && <ProductTile product={product} {...tile} />}
          </Column>
        );
      })}
    </View>
  );
}

export function ShelvesSkeleton({ label }: { label: string }) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.skeleton}>
      {[0, 1].map(row => (
        <View key={row} style={styles.row}>
          {COLUMNS.map(column => (
            <Column key={column} grow gap="sm">
              <Skeleton height={110} />
              <Skeleton width="80%" height={space.lg} />
              <Skeleton width="40%" height={space.xl} />
            </Column>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingVertical: space.md },
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  skeleton: { paddingTop: space.lg },
});
