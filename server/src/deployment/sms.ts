import type { SmsGateway } from '../gateways/sms';
import { CheckError, type Check } from './check';

const TEST_TEXT = 'Huacal: mensaje de prueba. ¿Se leen bien á, é, í, ó, ú y ñ?';

async function checkSms(gateway: SmsGateway, phone: string): Promise<string> {
  const outcome = await gateway.send({ to: phone, text: TEST_TEXT, validMinutes: 5 });
  if (outcome === 'queued') {
    throw new CheckError(
      'Kannel queued the message, because its carrier link is down.',
      "Check the modem or the carrier's account, the smsc group in kannel.conf, and bearerbox.log.",
    );
  }
  if (outcome === 'unconfirmed') {
    throw new CheckError('Kannel did not respond.', 'Restart bearerbox and smsbox together.');
  }
  return 'Kannel passed a message to the carrier. See that it reaches OPERATOR_PHONE with its accents.';
}

export const createSmsCheck = (gateway: SmsGateway, phone: string): Check => ({
  name: 'SMS',
  run: () => checkSms(gateway, phone),
  defaultFix:
    'Start smsbox, and match KANNEL_URL, KANNEL_USERNAME and KANNEL_PASSWORD to kannel.conf.',
});
