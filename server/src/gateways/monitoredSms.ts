import type { Logger } from 'pino';
import { Counter, type Registry } from 'prom-client';
import type { SmsGateway } from './sms';

/** Counts each outcome of `gateway` in `registry`, and logs those that its callers take for sent. */
export function monitorSms(gateway: SmsGateway, log: Logger, registry: Registry): SmsGateway {
  const messageCount = new Counter({
    name: 'huacal_sms_total',
    help: 'SMS messages handed to the gateway',
    labelNames: ['outcome'],
    registers: [registry],
  });
  // Prometheus sees no increase in a series that first appears at 1.
  for (const outcome of ['accepted', 'queued', 'unconfirmed', 'failed']) {
    messageCount.inc({ outcome }, 0);
  }
  return {
    async send(message) {
      const outcome = await gateway.send(message).catch(error => {
        messageCount.inc({ outcome: 'failed' });
        throw error;
      });
      messageCount.inc({ outcome });
      if (outcome === 'queued') {
        log.error('the SMS gateway queued a message: its carrier link is down');
      } else if (outcome === 'unconfirmed') {
        log.warn('the SMS gateway did not confirm a message, which it may still deliver');
      }
      return outcome;
    },
  };
}
