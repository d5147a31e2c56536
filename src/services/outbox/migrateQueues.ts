import type { AccountEntry, AttemptState, OutboxEntry } from '../../state/outbox';
import { accountStorage } from '../core/accountStorage';
import { cachedOpenOrders } from '../orders/orderCache';

const CODES_BY_REASON = {
  closed: 'chat_closed',
  left: 'not_found',
  full: 'too_many_messages',
  refused: 'invalid_input',
} as const;

/** The three queues of storage format 1, by storage name. */
interface Version1Queues {
  delivery: { unsent?: { orderId: string; handoff: OutboxEntry<'delivery'>['body'] } | null };
  unsentMessages: {
    items: { id: string; orderId: string; body: string; reason?: keyof typeof CODES_BY_REASON }[];
  };
  storeEdits: {
    queue: (Pick<OutboxEntry<'storeEdit'>, 'edit' | 'subject' | 'draft'> & {
      key: string;
      refusal?: string;
    })[];
  };
}

const readQueue = <Name extends keyof Version1Queues>(
  name: Name,
): Version1Queues[Name] | undefined => JSON.parse(accountStorage.getItem(name) ?? '{}').state;

function readDeliveries(): AccountEntry[] {
  const unsent = readQueue('delivery')?.unsent;
  if (!unsent) {
    return [];
  }
  const { orderId, handoff } = unsent;
  const orderCode = cachedOpenOrders().find(order => order.id === orderId)?.code ?? '';
  return [{ id: orderId, kind: 'delivery', orderId, orderCode, body: handoff }];
}

const readMessages = (): AccountEntry[] =>
  (readQueue('unsentMessages')?.items ?? []).map(({ id, orderId, body, reason }) => {
    const rejection = reason && { code: CODES_BY_REASON[reason], message: '' };
    return { id, kind: 'message', orderId, body, rejection };
  });

const readEdits = (): AccountEntry[] =>
  (readQueue('storeEdits')?.queue ?? []).map(({ key, edit, subject, draft, refusal }) => {
    const rejection: AttemptState['rejection'] = refusal
      ? { code: 'invalid_input', message: refusal }
      : undefined;
    return { id: key, kind: 'storeEdit', edit, subject, draft, rejection };
  });

/**
 * Moves the queues of storage format 1 into version 1 of the stored outbox. Call it after the
 * queries are restored and before the slices are. It is safe to interrupt and repeat.
 */
export async function migrateQueuesToOutbox(): Promise<void> {
  const entries = [...readMessages(), ...readDeliveries(), ...readEdits()];
  if (entries.length > 0 && accountStorage.getItem('outbox') === null) {
    await accountStorage.setItem('outbox', JSON.stringify({ state: { entries }, version: 1 }));
  }
  const obsoleteNames = ['unsentMessages', 'storeEdits'].filter(accountStorage.getItem);
  await Promise.all(obsoleteNames.map(accountStorage.removeItem));
}
