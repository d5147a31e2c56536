import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { translator } from '../../src/copy';
import { openPhoneIn, sizes } from '../browser/support/phone';
import { castOf } from './cast';
import { serveCopyOf } from './demo';
import { guideFor, holdCalls } from './guide';
import { layoutFaults, scaleText, settle } from './inPage';
import { tours } from './tours';

export const views = {
  '360x640': sizes.small,
  '390x844': sizes.large,
  'text-130': { ...sizes.small, textScale: 1.3 },
  'text-200': { ...sizes.small, textScale: 2 },
};

const keysOf = (words, path = []) =>
  typeof words === 'string'
    ? [path.join('.').replace(/_(one|other)$/, '')]
    : Object.entries(words).flatMap(([key, inner]) => keysOf(inner, [...path, key]));

// A key of one plain word, such as "open", cannot be told from English.
const copyKeys = Object.values(translator.getDataByLanguage('es'))
  .flatMap(topic => keysOf(topic))
  .filter(key => /[.A-Z]/.test(key));

async function showAs(page, devTools, { width, height, insets, textScale = 1 }) {
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await page.evaluate(scaleText, textScale);
  await page.evaluate(settle);
}

/**
 * Walks one tour on its own copy of the demo, checking each scene in every view, and returns the
 * faults. With `outDir`, it also writes <language>/<view>/<tour>-<number>-<scene>.png.
 */
export async function runTour(name, { browser, demo, builtDir, language, ...options }) {
  const { viewNames, outDir, pixelRatio, isWanted = () => true } = options;
  const stage = await serveCopyOf(demo, builtDir);
  const t = translator.getFixedT(language);
  const home = { ...views[viewNames[0]], textScale: 1, scale: pixelRatio };
  const faults = [];
  const pages = [];
  let count = 0;

  async function shoot(page, devTools, scene) {
    const file = `${name}-${String(++count).padStart(2, '0')}-${scene}.png`;
    const note = (found, where = language) =>
      faults.push(...found.map(fault => `${name}/${scene} (${where}): ${fault}`));
    if (!isWanted(scene)) {
      return page.evaluate(settle);
    }
    for (const view of viewNames) {
      await showAs(page, devTools, views[view]);
      note(await page.evaluate(layoutFaults, copyKeys), `${language}, ${view}`);
      if (outDir) {
        await page.screenshot({ path: join(outDir, language, view, file) });
      }
      if (view === viewNames[0]) {
        note(await page.accessFaults());
      }
    }
    note(page.errors.splice(0));
    if (viewNames.length > 1 || views[viewNames[0]].textScale) {
      await showAs(page, devTools, home);
    }
  }

  /** Puts down the last phone and opens `person`'s. The routes in `hold` wait from the start. */
  async function open(person, { hold, ...controls } = {}) {
    await pages.at(-1)?.context().close();
    let held;
    async function newContext(settings) {
      const context = await browser.newContext({ ...settings, reducedMotion: 'reduce' });
      held = hold && (await holdCalls(context, hold, language));
      return context;
    }
    const page = await openPhoneIn({ newContext }, stage, person, {
      language,
      size: home,
      ...controls,
    });
    pages.push(page);
    const devTools = await page.context().newCDPSession(page);
    const guide = guideFor(page, { t, language, shoot: scene => shoot(page, devTools, scene) });
    return { ...guide, held };
  }

  try {
    const { server } = stage;
    await tours[name]({ ...(await castOf(server, language)), server, language, t, open });
  } catch (error) {
    faults.push(`${name} (${language}) stopped after scene ${count}: ${error.stack}`);
    if (outDir) {
      await mkdir(outDir, { recursive: true });
      await pages.at(-1)?.screenshot({ path: join(outDir, `stopped-${name}-${language}.png`) });
    }
  } finally {
    await pages.at(-1)?.context().close();
    await stage.close();
  }
  const lateErrors = pages.flatMap(page => page.errors);
  return [...faults, ...lateErrors.map(error => `${name} (${language}): ${error}`)];
}
