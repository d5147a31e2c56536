import axe from 'axe-core';
import { shelfOf } from '../../../dev/browser/handset';
import { signInByInbox } from '../../../dev/server/apiClient';
import { createPage } from './pagePool';

export const sizes = {
  large: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
};

const HARMLESS = [
  // react-native-modal and react-native-ratings, in a browser.
  /element\.ref|useNativeDriver/,
  // The proxy returns 502 for every request, images included, while a test has the server stopped.
  /status of 502 .*\/api\//,
  // Chromium logs each API error response. An error response for an image still fails the test.
  /status of (4\d\d|503) .*\/api\/(?!.*\.(png|jpe?g|webp)$)/,
  /WebSocket connection to .* failed/,
];

/** A list that grows with each error that the page logs or throws. */
export function consoleErrorsOf(page) {
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    const line = `${message.text()} ${message.location().url}`;
    if (message.type() === 'error' && !HARMLESS.some(pattern => pattern.test(line))) {
      errors.push(line);
    }
  });
  return errors;
}

/** A sign-in of the phone's own, since a refresh token cannot be shared with the test's client. */
async function secretsOf(server, { phone, language, deviceKey }) {
  const { connection } = await signInByInbox(server.url, phone, { language, deviceKey });
  return { tokens: JSON.stringify(connection.tokens), ...(deviceKey && { deviceKey }) };
}

/** Replaces the local storage of `webUrl` with `items`, from a page that does not start the app. */
async function replaceStorage(page, webUrl, items) {
  await page.goto(`${webUrl}/elsewhere.html`, { waitUntil: 'commit' });
  await page.evaluate(newItems => {
    globalThis.localStorage.clear();
    newItems.forEach(({ name, value }) => globalThis.localStorage.setItem(name, value));
  }, items);
}

/**
 * A Playwright page that shows the app, signed in as `person` or, with null, freshly installed.
 * `stored` is an earlier result of `stored()`, and `controls` are those of dev/browser/handset.ts.
 * `beforeLaunch` receives the page before the app starts.
 */
export async function openPooledPhone(
  { acquirePage },
  { server, webUrl },
  person,
  {
    language = person?.language ?? 'en',
    size = sizes.large,
    timeZone,
    reducedMotion,
    beforeLaunch,
    stored = {},
    ...controls
  } = {},
) {
  const state = {
    languageTag: language === 'en' ? 'en-US' : 'es-MX',
    position: server.ctx.town.center,
    headsUp: false,
    simulatesPauses: true,
    ...controls,
  };
  const secrets = Object.entries(person ? await secretsOf(server, person) : {});
  const localStorage = [
    { name: shelfOf('test', 'handset'), value: JSON.stringify({ state, version: 0 }) },
    ...secrets.map(([name, value]) => ({ name: `${shelfOf('test', 'secrets')}/${name}`, value })),
    ...Object.entries(stored).map(([name, value]) => ({ name, value })),
  ];
  const page = await acquirePage({ deviceScaleFactor: size.scale, timezoneId: timeZone });
  const errors = consoleErrorsOf(page);
  await replaceStorage(page, webUrl, localStorage);
  await Promise.all([
    page.setViewportSize({ width: size.width, height: size.height }),
    page.emulateMedia({ reducedMotion }),
    page.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: size.insets ?? {} }),
    beforeLaunch?.(page),
  ]);
  await page.goto(`${webUrl}/phone.html?phone=test`);

  return Object.assign(page, {
    errors,
    /** Changes the phone: `airplane`, `position`, `answers`. */
    set: change => page.evaluate(next => globalThis.remote.handset.setState(next), change),
    /** What the app has done to the phone: `notifications`, `ringing`, `keptAliveFor` and more. */
    read: () => page.evaluate(() => globalThis.remote.handset.getState()),
    tapNotification: id => page.evaluate(shown => globalThis.remote.tapNotification(shown), id),
    /** All that the app has in storage and in the Keychain, by key. */
    stored: () =>
      page.evaluate(() =>
        Object.fromEntries(
          Object.entries(globalThis.localStorage).filter(([key]) => !key.endsWith('/handset')),
        ),
      ),
    /** Returns axe's serious and critical violations in the topmost modal, or else the page. */
    async accessFaults() {
      if (await page.evaluate(() => !globalThis.axe)) {
        await page.evaluate(axe.source);
      }
      const violations = await page.evaluate(async () => {
        const { document } = globalThis;
        const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
        return (await globalThis.axe.run(root, { resultTypes: ['violations'] })).violations;
      });
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
    },
  });
}

/** Like `openPooledPhone`, in a new context with empty caches. The caller closes that context. */
export const openPhoneIn = (browser, ...args) =>
  openPooledPhone({ acquirePage: contextOptions => createPage(browser, contextOptions) }, ...args);
