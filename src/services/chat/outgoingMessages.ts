import { translator } from '../../copy';
import { useOpenThread } from '../../state/chat';
import type { OutboxEntry } from '../../state/outbox';
import { api } from '../core/api';
import type { ApiError } from '../core/ApiError';
import { isInForeground } from '../core/foreground';
import { getPorts } from '../core/ports';
import { alertUser } from '../outbox/alertUser';
import { addEntry, removeEntries } from '../outbox/entries';
import type { EntryHandler } from '../outbox/OutboxWorker';
import { rememberMessage } from './chat.service';

type NotSentReason = 'closed' | 'left' | 'full' | 'refused';

export type UnsentMessage = { id: string; body: string } & (
  { status: 'waiting' } | { status: 'failed'; reason: NotSentReason }
);

const REASONS_BY_CODE: Partial<Record<ApiError['code'], NotSentReason>> = {
  chat_closed: 'closed',
  not_found: 'left',
  too_many_messages: 'full',
};

const getReason = (code: ApiError['code']) => REASONS_BY_CODE[code] ?? 'refused';

export const toUnsentMessage = ({ id, body, rejection }: OutboxEntry<'message'>): UnsentMessage =>
  rejection
    ? { id, body, status: 'failed', reason: getReason(rejection.code) }
    : { id, body, status: 'waiting' };

export function queueMessage(orderId: string, body: string): void {
  addEntry({ id: getPorts().device.randomId(), kind: 'message', orderId, body });
}

export const discardMessage = (id: string): void => removeEntries([{ id }]);

export const messageHandler: EntryHandler<'message'> = {
  async send({ id, orderId, body }) {
    rememberMessage(await api('sendMessage', { params: { id: orderId }, body: { id, body } }));
  },
  onRejected({ orderId, body }, { code }) {
    if (useOpenThread.getState().orderId !== orderId || !isInForeground()) {
      const reason = translator.t(`chat:notSent.${getReason(code)}`);
      alertUser(`${translator.t('chat:title')} · ${reason}`, body);
    }
  },
};
