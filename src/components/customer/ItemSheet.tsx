import {
  formatPesosShort,
  formatProductPrice,
  isOrderable,
  limits,
  priceLine,
  type Product,
} from '@huacal/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { useCartFiller } from '../../hooks/customer/useCartFiller';
import { getPorts } from '../../services/core/ports';
import { radius, size } from '../../theme';
import { lineOf, type CartLine, type CartStore } from '../../services/customer/cart';
import { getWeightStepperProps, roundToStep } from '../../services/customer/weights';
import {
  AppText,
  Banner,
  Button,
  Column,
  Field,
  Picture,
  RegularPrice,
  Row,
  Sheet,
  Stepper,
} from '../shared';
import { ClearCartDialog } from './ClearCartDialog';
import { OptionGroupChoice } from './OptionGroupChoice';
import { WeightChoice } from './WeightChoice';

/** A longer amount fits beside the stepper only in the compact button. */
const MAX_FULL_SIZE_AMOUNT_LENGTH = 7;

interface ItemSheetProps {
  store: CartStore;
  product: Product;
  /** The cart line to edit. With none, the sheet adds a line. */
  line?: CartLine;
  visible: boolean;
  onClose: () => void;
}

/** One product with its options, note and quantity. */
export function ItemSheet({ store, product, line, visible, onClose }: ItemSheetProps) {
  const { t } = useTranslation(['shopping', 'weight']);
  const { fill, question } = useCartFiller();
  const [qty, setQty] = useState(line?.qty ?? 1);
  const [note, setNote] = useState(line?.note ?? '');
  const [chosenIds, setOptionIds] = useState(line?.options.map(({ id }) => id) ?? []);
  // An option that is sold out or has left the menu has no control with which to deselect it.
  const optionIds = priceLine(product, chosenIds).options.map(({ id }) => id);
  const [insists, setInsists] = useState(false);
  const [chosenGrams, setGrams] = useState(line?.weight?.grams);
  const { stepGrams } = product;
  const grams = product.soldBy === 'weight' ? roundToStep(stepGrams, chosenGrams) : undefined;
  const [tooMany, setTooMany] = useState<string>();
  const scroll = useRef<ScrollView>(null);
  const groupTops = useRef<Record<string, number>>({});
  const { unitPriceCents, faults } = priceLine(product, optionIds, grams);
  const amount = formatPesosShort(unitPriceCents * (grams ? 1 : qty));
  const actionLabel = t(line ? 'cart.saveLine' : 'product.addToCart');

  function add() {
    const unmet = faults.find(fault => fault.kind !== 'gone');
    if (unmet) {
      setInsists(true);
      getPorts().device.haptic('error');
      scroll.current?.scrollTo({ y: (groupTops.current[unmet.groupId] ?? 0) - size.header });
    } else if (visible) {
      // A second tap while the sheet slides away must not add the line again.
      fill({
        store,
        lines: [lineOf(product, { qty, grams, optionIds, note })],
        editedKey: line?.key,
        onDone: onClose,
        onTooMany: setTooMany,
      });
    }
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={product.name}
      dirty={note.trim() !== (line?.note ?? '')}
      scrollRef={scroll}
      hero={
        product.photoUrl ? (
          <Picture
            path={product.photoUrl}
            category={store.category}
            thumbnail
            style={styles.photo}
          />
        ) : undefined
      }
      footer={
        <>
          {tooMany ? <Banner message={tooMany} /> : null}
          {grams !== undefined && (
            <Stepper
              label={t('weight:weight')}
              value={grams}
              min={stepGrams}
              {...getWeightStepperProps(stepGrams)}
              onChange={setGrams}
            />
          )}
          <Row>
            {grams === undefined && (
              <Stepper
                label={t('product.quantity')}
                value={qty}
                {...limits.quantity}
                onChange={setQty}
              />
            )}
            <Button
              variant="green"
              label={isOrderable(product) ? actionLabel : t('product.soldOut')}
              amount={amount}
              compact={amount.length > MAX_FULL_SIZE_AMOUNT_LENGTH}
              disabled={!isOrderable(product)}
              onPress={add}
              style={styles.add}
            />
          </Row>
        </>
      }
    >
      <Column gap="xs">
        {product.description ? <AppText color="muted">{product.description}</AppText> : null}
        <Row wrap>
          <AppText variant="title" color="brandText">
            {formatProductPrice(product)}
          </AppText>
          <RegularPrice cents={product.regularPriceCents} />
        </Row>
      </Column>
      {grams !== undefined && (
        <WeightChoice stepGrams={stepGrams} grams={grams} onChange={setGrams} />
      )}
      {product.optionGroups.map(group => (
        <OptionGroupChoice
          key={group.id}
          group={group}
          optionIds={optionIds}
          onChange={setOptionIds}
          insists={insists}
          onLayout={event => {
            groupTops.current[group.id] = event.nativeEvent.layout.y;
          }}
        />
      ))}
      <Field
        label={t('product.note')}
        placeholder={t(
          store.category === 'restaurant' ? 'product.dishNoteHint' : 'product.noteHint',
        )}
        value={note}
        onChangeText={setNote}
        maxLength={limits.lineNote}
        showCount
        multiline
      />
      <ClearCartDialog {...question} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9, borderRadius: radius.card },
  add: { flex: 1 },
});
