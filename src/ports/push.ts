import type { Notice } from '@huacal/contract';

export interface PushChannel {
  /** Asks for permission and returns the token for the server, or null when it is refused. */
  register(): Promise<string | null>;
  /** Answers without asking. */
  isAllowed(): Promise<boolean>;
  /** Stops listening, forgets the token and clears what is shown. */
  unregister(): Promise<void>;
  onMessage(handler: (notice: Notice) => void): () => void;
  /** Rejects while notifications are not allowed. */
  display(title: string, body: string, notice?: Notice): Promise<void>;
  /** A tap on a shown notification, including the one that started the app. */
  onOpen(handler: (notice: Notice) => void): () => void;
}

/** The phone's own notifications, through which any channel shows what it hears. */
export interface NotificationTray extends Pick<PushChannel, 'isAllowed' | 'display' | 'onOpen'> {
  ask(): Promise<boolean>;
  clear(): Promise<void>;
}
