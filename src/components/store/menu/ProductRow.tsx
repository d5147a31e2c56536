import {
  countSoldOutOptions,
  formatProductPrice,
  type Product,
  type StoreCategory,
} from '@huacal/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NARROW_MAX_FONT_SCALE, size, space } from '../../../theme';
import type { Rank } from '../../../services/store/editorRows';
import type { Marks } from '../../../services/store/editQueue';
import {
  AppText,
  Button,
  Card,
  Column,
  describeRegularPrice,
  Picture,
  RegularPrice,
  Row,
  Tag,
  Tappable,
  Toggle,
} from '../../shared';
import { PhotoProgress } from '../PhotoProgress';
import { EditMark } from './EditMark';
import { MoveButtons } from './MoveButtons';

interface ProductRowProps {
  product: Product;
  category?: StoreCategory;
  marks?: Marks;
  /** Given while sorting. */
  rank?: Rank;
  /** The row is about to leave the sold-out list. */
  isRestocked: boolean;
  onOpen?: (start: { product: Product }) => void;
  onSwitch: (product: Product, available: boolean) => void;
  onOpenOptions: (productId: string) => void;
  onMove: (product: Product, position: number) => void;
  onRetry: (productId: string) => void;
}

export const ProductRow = memo(function ProductRowContent(props: ProductRowProps) {
  const { product, category, marks, rank, onOpen, onSwitch, onMove, onRetry } = props;
  const { t } = useTranslation(['catalog', 'storefront']);
  const { name, available, optionGroups } = product;
  const price = formatProductPrice(product);
  const optionsNote = available && optionGroups.length > 0 && t('menu.withOptions');
  const soldOut = !available && t('menu.soldOutTag');
  const spoken = [
    name,
    price,
    describeRegularPrice(product.regularPriceCents),
    optionsNote,
    soldOut,
    marks?.text && t(`queue.mark.${marks.text}`),
  ];
  const soldOutCount = countSoldOutOptions(product);

  const summary = (
    <>
      <Picture
        path={product.photoUrl}
        category={category}
        size={size.logo}
        thumbnail
        faded={!available}
      />
      <Column grow gap="xs">
        <AppText
          weight="bold"
          color={available ? 'ink' : 'muted'}
          numberOfLines={3}
          {...(rank && { maxFontSizeMultiplier: NARROW_MAX_FONT_SCALE })}
        >
          {name}
        </AppText>
        <Row wrap style={styles.facts}>
          <AppText weight="medium" color={available ? 'ink' : 'muted'}>
            {price}
          </AppText>
          <RegularPrice cents={product.regularPriceCents} />
          {optionsNote && (
            <AppText variant="caption" color="muted">
              {optionsNote}
            </AppText>
          )}
          {soldOut && <Tag label={soldOut} />}
          {props.isRestocked && <Tag tone="green" label={t('menu.restocked')} />}
          {marks?.text && <EditMark mark={marks.text} />}
        </Row>
      </Column>
    </>
  );

  return (
    <Card style={styles.card}>
      <Row>
        {onOpen ? (
          <Tappable
            label={spoken.filter(Boolean).join(', ')}
            accessibilityHint={t('product.edit')}
            feedback="dim"
            onPress={() => onOpen({ product })}
            style={styles.body}
          >
            {summary}
          </Tappable>
        ) : (
          <Row accessible style={styles.body}>
            {summary}
          </Row>
        )}
        {rank ? (
          <MoveButtons name={name} {...rank} onMove={position => onMove(product, position)} />
        ) : (
          <Toggle
            label={t('menu.available', { name })}
            value={available}
            onChange={value => onSwitch(product, value)}
          />
        )}
      </Row>
      {optionsNote && !rank && (
        <Button
          variant={soldOutCount > 0 ? 'quietDanger' : 'link'}
          compact
          style={soldOutCount === 0 && styles.optionsLink}
          label={
            soldOutCount > 0
              ? t('storefront:options.soldOut', { count: soldOutCount })
              : t('storefront:options.open')
          }
          onPress={() => props.onOpenOptions(product.id)}
        />
      )}
      <PhotoProgress mark={marks?.photo} name={name} onRetry={() => onRetry(product.id)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.sm, paddingRight: space.md, marginBottom: space.sm },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  // The link's touch target overlaps the card's gap and padding.
  optionsLink: { marginVertical: -space.sm },
  facts: { rowGap: space.xs },
});
