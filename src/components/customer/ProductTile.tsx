import {
  formatProductPrice,
  isOrderable,
  limits,
  type Product,
  type StoreCategory,
} from '@huacal/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getWeightStepperProps } from '../../services/customer/weights';
import { takeOneOut, useQuantityInCart } from '../../state/cart';
import { size, space } from '../../theme';
import {
  AddControl,
  AppText,
  Card,
  Column,
  describeRegularPrice,
  Picture,
  RegularPrice,
  Row,
  Tag,
  Tappable,
} from '../shared';

/** The largest font scale at which a long word fits a tile on a 360 dp screen. */
const MAX_FONT_SCALE = 1.3;

interface ProductTileProps {
  product: Product;
  category: StoreCategory;
  onOpen: (product: Product) => void;
  onAddOne: (product: Product) => void;
}

export const ProductTile = memo(function ProductTileBody({
  product,
  category,
  onOpen,
  onAddOne,
}: ProductTileProps) {
  const { t } = useTranslation('shopping');
  const { id, name, description, regularPriceCents } = product;
  const available = isOrderable(product);
  const quantity = useQuantityInCart(id);
  const price = formatProductPrice(product);
  const color = available ? 'ink' : 'muted';

  return (
    <Card style={[styles.tile, !available && styles.flat]}>
      <Tappable
        label={[
          name,
          description,
          ...(available
            ? [price, describeRegularPrice(regularPriceCents)]
            : [t('product.soldOut')]),
        ]
          .filter(Boolean)
          .join(', ')}
        disabled={!available}
        feedback="dim"
        onPress={() => onOpen(product)}
        style={styles.face}
      >
        <Picture
          path={product.photoUrl}
          category={category}
          thumbnail
          faded={!available}
          style={styles.photo}
        />
        <Column style={styles.words}>
          <AppText
            weight="bold"
            color={color}
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {name}
          </AppText>
          {description ? (
            <AppText
              variant="caption"
              color="muted"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {description}
            </AppText>
          ) : null}
        </Column>
      </Tappable>
      <Row spread wrap gap="none" style={styles.foot}>
        <Column>
          <RegularPrice cents={regularPriceCents} />
          <AppText
            variant={price.length > 5 ? 'body' : 'title'}
            weight="bold"
            color={color}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {price}
          </AppText>
        </Column>
        {available ? (
          <AddControl
            name={name}
            addLabel={t('product.add')}
            value={quantity}
            max={Math.max(quantity, limits.quantity.max)}
            {...(product.soldBy === 'weight' && getWeightStepperProps(product.stepGrams))}
            onChange={next => (next > quantity ? onAddOne(product) : takeOneOut(id))}
          />
        ) : (
          <Tag label={t('product.soldOut')} />
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: { flex: 1, gap: space.none, padding: space.sm, paddingBottom: space.xxs },
  flat: { boxShadow: 'none' },
  face: { flexGrow: 1, justifyContent: 'flex-start', gap: 6 },
  photo: { aspectRatio: 5 / 3 },
  words: { paddingHorizontal: space.xs },
  foot: {
    minHeight: size.touch,
    alignContent: 'center',
    columnGap: space.xs,
    paddingLeft: space.xs,
  },
});
