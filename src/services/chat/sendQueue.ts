import { translator } from '../../copy';
import {
  useOpenThread,
  useUnsentMessages,
  type NotSentReason,
  type UnsentMessage,
} from '../../state/chat';
import { showToast } from '../../state/toasts';
import { api } from '../core/api';
import { ApiError } from '../core/ApiError';
import { getPorts } from '../core/ports';
import { rememberMessage } from './chat.service';

/** The refusals that no retry will change. */
const FINAL: Partial<Record<ApiError['code'], NotSentReason>> = {
  chat_closed: 'closed',
  not_found: 'left',
  too_many_messages: 'full',
  invalid_input: 'refused',
  message_id_taken: 'refused',
};

const nextWaiting = () =>
  useUnsentMessages.getState().items.find(item => item.status === 'waiting');

function giveUp(message: UnsentMessage, reason: NotSentReason) {
  useUnsentMessages.setState(({ items }) => ({
    items: items.map(item =>
      item.id === message.id ? { ...item, status: 'failed', reason } : item,
    ),
  }));
  if (useOpenThread.getState().orderId !== message.orderId) {
    showToast(`${translator.t('chat:title')} · ${translator.t(`chat:notSent.${reason}`)}`, 'red');
  }
}

/** False when it has to wait for another try. */
async function trySending(message: UnsentMessage): Promise<boolean> {
  const { id, orderId, body } = message;
  try {
    rememberMessage(await api('sendMessage', { params: { id: orderId }, body: { id, body } }));
    return true;
  } catch (error) {
    const reason = error instanceof ApiError ? FINAL[error.code] : undefined;
    if (reason) {
      giveUp(message, reason);
    }
    return reason !== undefined;
  }
}

let isSending = false;

/** One at a time, so that they arrive in order. Their ids make a repeat harmless. */
export async function sendWaitingMessages(): Promise<void> {
  if (isSending) {
    return;
  }
  isSending = true;
  let next = nextWaiting();
  while (next && (await trySending(next))) {
    next = nextWaiting();
  }
  isSending = false;
}

export function queueMessage(orderId: string, body: string): void {
  const message: UnsentMessage = {
    id: getPorts().device.randomId(),
    orderId,
    body,
    status: 'waiting',
  };
  useUnsentMessages.setState(({ items }) => ({ items: [...items, message] }));
  void sendWaitingMessages();
}
