import { openTown, TownError } from '@huacal/town';
import type { DestinationStream } from 'pino';
import type { Environment } from '../core/context';
import { createLog } from '../core/log';
import { StartupError } from '../core/startupError';
import { coturnRelay } from '../gateways/coturn';
import { createHyperswitch } from '../gateways/hyperswitch';
import { createKannel } from '../gateways/kannel';
import { createNtfy } from '../gateways/ntfy';
import { readSettings } from './settings';

/** Reads the settings in `env`, and builds the real clock, town and gateways from them. */
export async function loadProduction(env: NodeJS.ProcessEnv, logTo?: DestinationStream) {
  const settings = readSettings(env);
  const { HYPERSWITCH_URL: cardsUrl, HYPERSWITCH_API_KEY: apiKey } = settings;
  const town = await openTown(settings.TOWN_DIR).catch(error => {
    throw error instanceof TownError ? new StartupError(`TOWN_DIR: ${error.message}`) : error;
  });
  const environment: Environment = {
    databaseUrl: settings.DATABASE_URL,
    secret: settings.SECRET,
    publicUrl: settings.PUBLIC_URL,
    photoDir: settings.PHOTO_DIR,
    appUrls: { android: settings.ANDROID_APP_URL, ios: settings.IOS_APP_URL },
    appSigners: {
      androidFingerprints: settings.ANDROID_CERT_SHA256,
      appleTeamId: settings.APPLE_TEAM_ID,
    },
    operator: {
      name: settings.OPERATOR_NAME,
      contact: settings.OPERATOR_CONTACT,
      phone: settings.OPERATOR_PHONE,
      publicPhone: settings.OPERATOR_PUBLIC_PHONE,
      address: settings.OPERATOR_ADDRESS,
      clabe: settings.OPERATOR_CLABE,
      terms: settings.TERMS_FILE,
    },
    rules: settings.rules,
    town,
    clock: { now: () => new Date() },
    gateways: {
      sms: createKannel({
        url: settings.KANNEL_URL,
        username: settings.KANNEL_USERNAME,
        password: settings.KANNEL_PASSWORD,
      }),
      push: createNtfy({ url: settings.NTFY_URL, token: settings.NTFY_TOKEN }),
      relay: coturnRelay({ urls: settings.TURN_URLS, secret: settings.TURN_SECRET }),
      cards: cardsUrl && apiKey ? createHyperswitch({ url: cardsUrl, apiKey }) : null,
    },
    log: createLog(settings.LOG_LEVEL, logTo),
  };
  return { settings, environment };
}
