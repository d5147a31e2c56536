export type SmsOutcome =
  /** The gateway passed it to the carrier, which is no proof of delivery. */
  | 'accepted'
  /** The carrier link is down. The gateway keeps the message until the link returns. */
  | 'queued'
  /** The request was sent and no response came, so the message may still be delivered. */
  | 'unconfirmed';

export interface SmsGateway {
  /** Rejects only if the gateway did not take the text. One older than `validMinutes` is dropped. */
  send(message: { to: string; text: string; validMinutes: number }): Promise<SmsOutcome>;
}
