import { randomUUID } from 'node:crypto';
import { request } from 'undici';
import { z } from 'zod';
import { createHyperswitch } from '../gateways/hyperswitch';
import { createHyperswitchClient, type HyperswitchSettings } from '../gateways/hyperswitchClient';
import { newReference } from '../payments/reference';
import { CheckError, type Check } from './check';

const HEALTH_TIMEOUT_MS = 15_000;
const SDK_SCRIPT_PATTERN = /src="([^"]*HyperLoader\.js[^"]*)"/;

// The switch leaves `vault` out while it uses its mock.
const healthResponse = z.object({ vault: z.boolean().optional() });

async function requireRealVault(settings: HyperswitchSettings): Promise<void> {
  const signal = AbortSignal.timeout(HEALTH_TIMEOUT_MS);
  const health = await createHyperswitchClient(settings)('GET', '/health/ready', { signal });
  if (!healthResponse.parse(health).vault) {
    throw new CheckError(
      'The switch has no real vault. Its mock stores whole card numbers unencrypted.',
      'Run hyperswitch-card-vault, and under [locker] set host and mock_locker = false.',
    );
  }
}

/** Returns the body at `url`, which a customer's browser must be able to load. */
async function loadPublicResource(name: string, url: string, fix: string): Promise<string> {
  const response = url.startsWith('https://') ? await request(url).catch(() => null) : null;
  if (response?.statusCode !== 200) {
    throw new CheckError(`${name} does not load over https from "${url}".`, fix);
  }
  return response.body.text();
}

async function checkCards(settings: HyperswitchSettings, returnUrl: string): Promise<string> {
  await requireRealVault(settings);
  const gateway = createHyperswitch(settings);
  const reference = newReference('pay');
  const customerId = randomUUID();
  try {
    const pageHtml = await loadPublicResource(
      'The card page',
      await gateway.openCardPage({
        reference,
        customerId,
        returnUrl,
        language: 'es',
        validSeconds: 60,
      }),
      "Set base_url under [multitenancy.tenants.public] to the switch's public https address.",
    );
    await loadPublicResource(
      'The web SDK',
      SDK_SCRIPT_PATTERN.exec(pageHtml)?.[1] ?? '',
      'Host hyperswitch-web over https, and set sdk_url under [payment_link] to its HyperLoader.js.',
    );
  } finally {
    await gateway.deleteCustomer(customerId);
  }
  return 'The vault is real, a processor takes cards, and the card page and its SDK load.';
}

export const createCardsCheck = (settings: HyperswitchSettings, publicUrl: string): Check => ({
  name: 'Card switch',
  run: () => checkCards(settings, publicUrl),
  defaultFix: 'Start the switch at HYPERSWITCH_URL, and set it up as in docs/cards.md.',
});
