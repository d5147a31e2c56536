import { filterByKind, type OutboxEntry } from '../../state/outbox';
import { EDIT_LANES, selectNextEdit } from '../store/editQueue';

const isReady = (entry: OutboxEntry) => !entry.isStalled && !entry.rejection;

/** Messages go in order, and before Delivered, which closes the chat. A stalled one lets it pass. */
function selectNextForOrder(orderEntries: OutboxEntry[]): OutboxEntry | undefined {
  const message = filterByKind(orderEntries, 'message').find(entry => !entry.rejection);
  return message && isReady(message)
    ? message
    : filterByKind(orderEntries, 'delivery').find(isReady);
}

/** The entry that each lane may send now. Lanes are independent of each other. */
export function selectNextByLane(entries: OutboxEntry[]): Map<string, OutboxEntry> {
  const nextByLane = new Map<string, OutboxEntry>();
  const setNext = (lane: string, entry?: OutboxEntry) => entry && nextByLane.set(lane, entry);

  const orderEntries = entries.filter(entry => 'orderId' in entry);
  for (const id of new Set(orderEntries.map(entry => entry.orderId))) {
    setNext(`order/${id}`, selectNextForOrder(orderEntries.filter(entry => entry.orderId === id)));
  }
  for (const lane of EDIT_LANES) {
    setNext(`store/${lane}`, selectNextEdit(filterByKind(entries, 'storeEdit'), lane));
  }
  setNext('signOut', filterByKind(entries, 'signOut').find(isReady));
  return nextByLane;
}
