import type { Message, Order } from '@huacal/contract';
import { onServerEvent } from '../core/connection';
import { leaveThread, refreshUnread, rememberMessage } from './chat.service';

/** Receives messages until the returned function is called. */
export function followChat(myId: string): () => void {
  function hear(message: Message) {
    rememberMessage(message);
    if (message.senderId !== myId) {
      void refreshUnread();
    }
  }

  // A driver joins a thread that may already have messages.
  const countOnJoining = (order: Order) => order.driverId === myId && refreshUnread();

  const stops = [
    onServerEvent('chat:message', hear),
    onServerEvent('order:changed', countOnJoining),
    onServerEvent('order:gone', ({ orderId }) => leaveThread(orderId)),
  ];
  return () => stops.forEach(stop => stop());
}
