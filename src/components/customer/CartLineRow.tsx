import { formatPesos, limits, type StoreCategory } from '@huacal/contract';
import { StyleSheet } from 'react-native';
import { setLineQuantity } from '../../state/cart';
import { space } from '../../theme';
import { getQuantity, type CartLine } from '../../services/customer/cart';
import { getWeightStepperProps } from '../../services/customer/weights';
import { AppText, Column, Picture, Row, Stepper } from '../shared';

export function CartLineRow({ line, category }: { line: CartLine; category: StoreCategory }) {
  const options = line.options.map(option => option.name).join(', ');
  const label = [line.name, options, line.note].filter(Boolean).join(', ');
  return (
    <Row role="listitem" aria-label={label} gap="md">
      <Picture
        path={line.photoUrl}
        category={category}
        size={space.huge}
        thumbnail
        style={styles.photo}
      />
      <Column grow gap="xxs">
        <AppText weight="bold">{line.name}</AppText>
        {options ? (
          <AppText variant="caption" color="muted">
            {options}
          </AppText>
        ) : null}
        {line.note ? <AppText variant="caption" color="amber">{`“${line.note}”`}</AppText> : null}
        <AppText>{formatPesos(line.unitPriceCents * line.qty)}</AppText>
      </Column>
      <Stepper
        compact
        label={label}
        value={getQuantity(line)}
        min={0}
        max={limits.quantity.max}
        {...(line.weight && getWeightStepperProps(line.weight.stepGrams))}
        onChange={qty => setLineQuantity(line.key, qty)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { alignSelf: 'flex-start' },
});
