export interface PushMessage {
  /** What the phone's push channel answered when it registered. */
  token: string;
  title: string;
  body: string;
  isUrgent: boolean;
  /** Short values that the app reads and does not show. */
  data: Record<string, string>;
}

export interface PushGateway {
  /** Resolves once the gateway holds the message, which is no proof that a phone has it. */
  send(message: PushMessage): Promise<void>;
}
