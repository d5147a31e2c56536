import type { Message, Order } from '@huacal/contract';
import { useLink } from '../../state/link';
import { onConnected, onServerEvent } from '../core/connection';
import { leaveThread, refreshUnread, rememberMessage } from './chat.service';
import { sendWaitingMessages } from './sendQueue';

const RETRY_MS = 5_000;

/** Receives messages and sends the waiting ones, until the returned function is called. */
export function followChat(myId: string): () => void {
  function hear(message: Message) {
    rememberMessage(message);
    if (message.senderId !== myId) {
      void refreshUnread();
    }
  }

  // A driver joins a thread that may already have messages.
  const countOnJoining = (order: Order) => order.driverId === myId && refreshUnread();

  const retries = setInterval(
    () => useLink.getState().status === 'online' && sendWaitingMessages(),
    RETRY_MS,
  );
  const stops = [
    () => clearInterval(retries),
    onConnected(sendWaitingMessages),
    onServerEvent('chat:message', hear),
    onServerEvent('order:changed', countOnJoining),
    onServerEvent('order:gone', ({ orderId }) => leaveThread(orderId)),
  ];
  void sendWaitingMessages();
  return () => stops.forEach(stop => stop());
}
