import { request } from 'undici';
import type { PushGateway } from './push';

export interface NtfySettings {
  url: string;
  /** Of an ntfy user who may write to the topics `up*`. */
  token: string;
}

const TIMEOUT_MS = 5_000;
const PRIORITY = { usual: 3, urgent: 5 };

/** A phone's token is its secret topic. */
export function createNtfy({ url, token }: NtfySettings): PushGateway {
  return {
    async send(message) {
      // JSON and not headers, which garble accents.
      const response = await request(url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({
          topic: message.token,
          title: message.title,
          message: message.body,
          priority: message.isUrgent ? PRIORITY.urgent : PRIORITY.usual,
          // ntfy has no field for an app's own data, so it travels as `name=value` tags.
          tags: Object.entries(message.data).map(([name, value]) => `${name}=${value}`),
        }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const answer = await response.body.text();
      if (response.statusCode >= 300) {
        throw new Error(`ntfy answered ${response.statusCode}: ${answer}`);
      }
    },
  };
}
