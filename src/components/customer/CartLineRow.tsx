import { formatPesos, limits, type StoreCategory } from '@huacal/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { setLineQuantity } from '../../state/cart';
import { size, space } from '../../theme';
import { getQuantity, type CartLine } from '../../services/customer/cart';
import { getWeightStepperProps } from '../../services/customer/weights';
import { AppText, Picture, Row, Stepper, Tappable } from '../shared';

interface CartLineRowProps {
  line: CartLine;
  category: StoreCategory;
  /** Its product is being fetched for `onEdit`. */
  isLoading: boolean;
  disabled: boolean;
  onEdit: (line: CartLine) => void;
}

/** Memoized, because the Cart stays mounted under Checkout and renders with it. */
export const CartLineRow = memo(function CartLineRowBody({
  line,
  category,
  isLoading,
  disabled,
  onEdit,
}: CartLineRowProps) {
  const { t } = useTranslation(['shopping', 'common']);
  const quantity = getQuantity(line);
  const options = line.options.map(option => option.name).join(', ');
  const label = [line.name, options, line.note].filter(Boolean).join(', ');
  const price = formatPesos(line.unitPriceCents * line.qty);
  const actionLabel = t(isLoading ? 'common:loading' : 'cart.edit');
  return (
    <Row role="listitem" aria-label={label} gap="md" wrap style={styles.row}>
      <Picture
        path={line.photoUrl}
        category={category}
        size={space.huge}
        thumbnail
        style={styles.photo}
      />
      <Tappable
        label={`${label}, ${price}, ${actionLabel}`}
        feedback="dim"
        disabled={disabled}
        onPress={() => onEdit(line)}
        style={styles.details}
      >
        <AppText weight="bold">{line.name}</AppText>
        {options ? (
          <AppText variant="caption" color="muted">
            {options}
          </AppText>
        ) : null}
        {line.note ? <AppText variant="caption" color="amber">{`“${line.note}”`}</AppText> : null}
        <Row wrap>
          <AppText>{price}</AppText>
          <AppText variant="caption" weight="bold" color="brandText">
            {actionLabel}
          </AppText>
        </Row>
      </Tappable>
      <Stepper
        compact
        label={label}
        value={quantity}
        min={0}
        max={limits.quantity.max}
        {...(line.weight && getWeightStepperProps(line.weight.stepGrams))}
        {...(disabled && { min: quantity, max: quantity })}
        onChange={qty => setLineQuantity(line.key, qty)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', rowGap: space.none },
  photo: { alignSelf: 'flex-start' },
  // With large text, a weight's wider stepper wraps to its own row.
  details: { flex: 1, minWidth: 110, gap: space.xxs, minHeight: size.touch },
});
