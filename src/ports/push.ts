import type { Notice } from '@huacal/contract';

export interface PushChannel {
  /** Asks for permission and returns the token for the server, or null when it is refused. */
  register(): Promise<string | null>;
  /** Stops listening, forgets the token and clears what is shown. */
  unregister(): Promise<void>;
  onMessage(handler: (notice: Notice) => void): () => void;
  display(title: string, body: string, notice?: Notice): Promise<void>;
  /** A tap on a shown notification, including the one that started the app. */
  onOpen(handler: (notice: Notice) => void): () => void;
}
