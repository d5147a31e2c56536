import { randomUUID } from 'node:crypto';
import { payAtPickup } from '../../support/money';
import { act, addProduct, orderAt } from '../../support/orders';

/** Each gives the lines to order, and what is done to the first so that they end at `cents`. */
const AMENDMENTS = [
  cents => ({ lines: [{ product: { priceCents: cents } }] }),
  cents => ({
    lines: [{ product: { priceCents: 1_234 } }, { product: { priceCents: cents } }],
    amendment: { qty: 0 },
  }),
  cents => ({ lines: [{ product: { priceCents: cents }, qty: 2 }], amendment: { qty: 1 } }),
  cents => ({
    lines: [{ product: { priceCents: 2 * cents, soldBy: 'weight' }, grams: 600 }],
    amendment: { grams: 500 },
  }),
  cents => ({
    lines: [{ product: { priceCents: cents, soldBy: 'weight' }, grams: 1_000 }],
    amendment: { grams: 1_080 },
  }),
  cents => ({ lines: [{ product: { priceCents: cents + 777 } }], replacementCents: cents }),
  cents => ({ lines: [{ product: { priceCents: cents } }], replacementCents: cents + 777 }),
];

/** An order that was picked up at `subtotalCents`, after the amendment that `index` selects. */
export async function pickUpAmendedOrder(
  server,
  index,
  { subtotalCents, isPaidAtPickup, ...options },
) {
  const { lines, amendment, replacementCents } =
    AMENDMENTS[index % AMENDMENTS.length](subtotalCents);
  for (const line of lines) {
    line.product = await addProduct(options.shop, line.product);
  }
  const { order, owner, customer, driver } = await orderAt(server, 'claimed', {
    ...options,
    lines,
  });
  const itemId = order.items[0].id;
  if (amendment) {
    await act(owner, 'amendOrder', order, { items: [{ id: itemId, ...amendment }] });
  }
  if (replacementCents) {
    const { id: productId } = await addProduct(options.shop, { priceCents: replacementCents });
    const id = randomUUID();
    await act(owner, 'proposeReplacement', order, { id, itemId, productId });
    await act(customer, 'answerReplacement', order, { proposalId: id, accept: true });
  }
  if (isPaidAtPickup) {
    await payAtPickup({ owner, driver, order: { ...order, subtotalCents } });
  }
  return act(driver, 'pickUpOrder', order);
}
