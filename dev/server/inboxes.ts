import type { Clock } from '@huacal/server/core/context';
import type { PushMessage } from '@huacal/server/gateways/push';
import type { SmsOutcome } from '@huacal/server/gateways/sms';

export function smsInbox(clock: Clock) {
  const texts: { to: string; text: string; sentAt: string }[] = [];
  return {
    async send({ to, text }: { to: string; text: string }): Promise<SmsOutcome> {
      texts.push({ to, text, sentAt: clock.now().toISOString() });
      return 'accepted';
    },
    /** Newest first; everyone's unless a number is given. */
    read: (phone?: string) => texts.filter(({ to }) => !phone || to === phone).reverse(),
  };
}

export function pushInbox() {
  const sent: PushMessage[] = [];
  return {
    sent,
    async send(message: PushMessage): Promise<void> {
      sent.push(message);
    },
  };
}
