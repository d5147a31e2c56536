import { join } from 'node:path';
import { openPooledPhone, sizes } from '../browser/support/phone';
import { serveDemoCopy } from './demoServer';
import { signInDemoUsers } from './demoUsers';
import { findViolations } from './findViolations';
import { flows } from './flows';
import { createPageObject } from './pageObject';
import { setFontScale, waitForIdle, waitForStableLayout } from './pageScripts';
import { pauseRequests } from './pauseRequests';
import { createStrictTranslate } from './translations';

export const viewports = {
  '360x640': sizes.small,
  '390x844': sizes.large,
  'large-text': { ...sizes.small, fontScale: 2 },
};

async function applyViewport(page, { width, height, insets, fontScale = 1 }) {
  await page.setViewportSize({ width, height });
  // In a browser the safe area frame is measured when the insets change, so they change last.
  await page.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.evaluate(setFontScale, fontScale);
  await page.evaluate(waitForStableLayout);
}

/**
 * Runs the flow `flowName` on its own copy of `demo`, checks each screen in every viewport of
 * `viewportNames`, and returns the violations. With `outputDirectory`, it also writes
 * <language>/<viewport>/<flow>-<number>-<screen>.png there.
 */
export async function runFlow(
  flowName,
  { pagePool, demo, buildDirectory, language, viewportNames, outputDirectory, pixelRatio },
) {
  const demoCopy = await serveDemoCopy(demo, buildDirectory);
  const t = createStrictTranslate(language);
  const baseViewport = { ...viewports[viewportNames[0]], fontScale: 1, scale: pixelRatio };
  const violations = [];
  let page;
  let screenCount = 0;

  const addViolations = (location, messages) =>
    violations.push(...messages.map(message => `${language}/${location}: ${message}`));

  async function captureScreen(screenName) {
    const fileName = `${flowName}-${String(++screenCount).padStart(2, '0')}-${screenName}`;
    await page.evaluate(waitForIdle);
    for (const viewportName of viewportNames) {
      await applyViewport(page, viewports[viewportName]);
      const location = `${viewportName}/${fileName}`;
      addViolations(location, await findViolations(page));
      if (outputDirectory) {
        await page.screenshot({ path: join(outputDirectory, language, `${location}.png`) });
      }
      // The axe results do not depend on the viewport.
      if (viewportName === viewportNames[0]) {
        addViolations(location, await page.accessFaults());
      }
    }
    await applyViewport(page, baseViewport);
  }

  async function closePhone() {
    if (page) {
      addViolations(flowName, page.errors);
      await pagePool.releasePage(page);
      page = undefined;
    }
  }

  /** Replaces the open phone with one signed in as `user`, with `pausedRoutes` paused at launch. */
  async function openPhone(user, { pausedRoutes, ...controls } = {}) {
    await closePhone();
    let pausedRequests;
    async function beforeLaunch(newPage) {
      pausedRequests =
        pausedRoutes && (await pauseRequests(newPage.context(), pausedRoutes, language));
    }
    const defaults = { language, size: baseViewport, reducedMotion: 'reduce', beforeLaunch };
    page = await openPooledPhone(pagePool, demoCopy, user, { ...defaults, ...controls });
    return { ...createPageObject(page, { t, language, captureScreen }), pausedRequests };
  }

  try {
    const { server } = demoCopy;
    const users = await signInDemoUsers(server, language);
    await flows[flowName]({ ...users, server, language, t, openPhone });
  } catch (error) {
    addViolations(flowName, [`failed after screen ${screenCount}: ${error.stack}`]);
    if (outputDirectory) {
      await page?.screenshot({ path: join(outputDirectory, `failed-${flowName}-${language}.png`) });
    }
  } finally {
    await closePhone();
    await demoCopy.close();
  }
  return violations;
}
