export interface SmsGateway {
  /** Rejects unless the gateway took the whole text. One that is older than `validMinutes` is dropped. */
  send(message: { to: string; text: string; validMinutes: number }): Promise<void>;
}
