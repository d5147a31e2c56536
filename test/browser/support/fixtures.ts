import { test as base, expect } from '@playwright/test';
import { tileRoutes } from '../../../dev/town/tiles';
import { serveBuiltEntry } from '../../../dev/web';
import { startTestServer } from '../../support/server';
import { launchChromium } from './chromium';
import { createPagePool } from './pagePool';
import { openPooledPhone } from './phone';

export { expect };
export { sizes } from './phone';

const V8_FLAGS = [
  // A test's document lives for seconds, too briefly to repay the optimizing compilers.
  '--no-maglev --no-opt',
  // A pooled page has the bundle's bytecode already, but streaming would parse it again.
  '--no-flush-bytecode --no-script-streaming',
  // Fewer garbage collections. Sizes are in MB.
  '--min-semi-space-size=32 --initial-old-space-size=400',
];
const LOW_CPU_ARGS = [`--js-flags=${V8_FLAGS.join(' ')}`, '--in-process-gpu'];

export const test = base.extend({
  browser: [
    async ({ headless }, provide) => {
      const browser = await launchChromium({ headless, args: LOW_CPU_ARGS });
      await provide(browser);
      await browser.close();
    },
    { scope: 'worker' },
  ],

  pagePool: [({ browser }, provide) => provide(createPagePool(browser)), { scope: 'worker' }],

  /** Promises that the worker awaits before it exits. */
  pendingCleanups: [
    async ({}, provide) => {
      const pendingCleanups = [];
      await provide(pendingCleanups);
      await Promise.all(pendingCleanups);
    },
    { scope: 'worker' },
  ],

  /** For `startTestServer`; set them with `test.use`. */
  serverOptions: [{}, { option: true }],

  /** Each test has a server, a database and a clock of its own. */
  async server({ serverOptions, pendingCleanups }, provide) {
    const server = await startTestServer({ routers: [tileRoutes()], ...serverOptions });
    await provide(server);
    // Dropping a database waits for a checkpoint, so the next test starts meanwhile.
    pendingCleanups.push(server.close());
  },

  async webUrl({ server }, provide) {
    const web = await serveBuiltEntry(process.env.HUACAL_BUILT_DIR, {
      port: 0,
      apiUrl: server.url,
    });
    await provide(web.url);
    await web.close();
  },

  /** `openPhone(person, options)`. A console error on any phone fails the test. */
  async openPhone({ pagePool, server, webUrl }, provide) {
    const phones = [];
    await provide(async (person, options) => {
      // On a loaded machine, a click can miss a control in a sheet that is still sliding in.
      const phoneOptions = { reducedMotion: 'reduce', ...options };
      const phone = await openPooledPhone(pagePool, { server, webUrl }, person, phoneOptions);
      phones.push(phone);
      return phone;
    });
    const errors = phones.flatMap(phone => phone.errors);
    await Promise.all(phones.map(pagePool.releasePage));
    expect(errors, 'console errors').toEqual([]);
  },
});
