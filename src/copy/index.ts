import { languages, type Language } from '@huacal/contract';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './account';
import { amend } from './amend';
import { call } from './call';
import { cancellation } from './cancellation';
import { cash } from './cash';
import { catalog } from './catalog';
import { chat } from './chat';
import { common } from './common';
import { door } from './door';
import { driver } from './driver';
import { ending } from './ending';
import { help } from './help';
import { identity } from './identity';
import { kitchen } from './kitchen';
import { map } from './map';
import { money } from './money';
import { notices } from './notices';
import { order } from './order';
import { pastOrders } from './pastOrders';
import { pickup } from './pickup';
import { phone } from './phone';
import { problem } from './problem';
import { shopping } from './shopping';
import { signIn } from './signIn';
import { staff } from './staff';
import { storefront } from './storefront';
import { tracking } from './tracking';
import { update } from './update';
import { weight } from './weight';

const topics = {
  account,
  amend,
  call,
  cancellation,
  cash,
  catalog,
  chat,
  common,
  door,
  driver,
  ending,
  help,
  identity,
  kitchen,
  map,
  money,
  notices,
  order,
  pastOrders,
  pickup,
  phone,
  problem,
  shopping,
  signIn,
  staff,
  storefront,
  tracking,
  update,
  weight,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Topic in keyof typeof topics]: (typeof topics)[Topic]['es'] };
  }
}

const wordsIn = (language: Language) =>
  Object.fromEntries(Object.entries(topics).map(([topic, words]) => [topic, words[language]]));

export const translator = createInstance();

/**
 * Keys are type-checked, so a missing one was built from a value that only a newer server knows.
 * It reads as its group's `unknown` entry (`status.unknown` for `status.held`), or as a general hint.
 */
function translateMissingKey(namespacedKey: string, defaultValue?: string): string {
  const [namespace = '', key = ''] = namespacedKey.split(':');
  const fallbackKey = key.replace(/[^.]*$/, 'unknown');
  return (
    defaultValue ??
    translator.getResource(translator.language, namespace, fallbackKey) ??
    translator.t('update:unknownValue')
  );
}

void translator.use(initReactI18next).init({
  resources: Object.fromEntries(languages.map(language => [language, wordsIn(language)])),
  lng: 'es',
  fallbackLng: 'es',
  defaultNS: 'common',
  initAsync: false,
  appendNamespaceToMissingKey: true,
  parseMissingKeyHandler: translateMissingKey,
  // React Native draws text as text, so HTML escaping would only garble names.
  interpolation: { escapeValue: false },
});
