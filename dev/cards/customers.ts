import { randomBytes } from 'node:crypto';
import { requireRecord, SwitchError } from './errors';
import type { Records } from './records';

function rejectRedacted(customer: Records['customers'][string] | undefined): void {
  if (customer?.isRedacted) {
    throw new SwitchError(400, 'IR_11', 'Customer has already been redacted');
  }
}

/** A payment creates its customer if there is none. */
export function ensureCustomer(records: Records, customerId: string) {
  rejectRedacted(records.customers[customerId]);
  return (records.customers[customerId] ??= { createdAt: new Date().toISOString() });
}

export function createCustomer(records: Records, customerId: string) {
  if (records.customers[customerId]) {
    throw new SwitchError(400, 'IR_12', 'Customer with the given `customer_id` already exists');
  }
  return ensureCustomer(records, customerId);
}

export const listCards = (records: Records, customerId: string) =>
  Object.entries(records.cards)
    .filter(([, card]) => card.customerId === customerId)
    .map(([id, card]) => ({ id, ...card }));

export function deleteCustomer(records: Records, customerId: string): void {
  const customer = requireRecord(records.customers[customerId], 'Customer');
  rejectRedacted(customer);
  customer.isRedacted = true;
  listCards(records, customerId).forEach(card => deleteCard(records, card.id));
}

/** Returns the new card's id. */
export function insertCard(records: Records, customerId: string, number: string): string {
  const id = `pm_${randomBytes(10).toString('hex')}`;
  ensureCustomer(records, customerId);
  records.cards[id] = { customerId, number };
  return id;
}

/** A card that the customer has already saved keeps its id and its mandate. Returns the id. */
export const saveCard = (records: Records, customerId: string, number: string): string =>
  listCards(records, customerId).find(card => card.number === number)?.id ??
  insertCard(records, customerId, number);

export function deleteCard(records: Records, cardId: string): void {
  requireRecord(records.cards[cardId], 'Payment method');
  delete records.cards[cardId];
}
