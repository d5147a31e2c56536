/** Playwright cannot undo these calls, so a page that received one is not reused. */
const listIrreversibleMethods = page => [
  [page, ['addInitScript', 'addLocatorHandler', 'exposeBinding', 'exposeFunction']],
  [page.context(), ['addInitScript', 'exposeBinding', 'exposeFunction', 'newCDPSession']],
  [page.clock, ['fastForward', 'install', 'pauseAt', 'runFor', 'setFixedTime', 'setSystemTime']],
];

function onIrreversibleCall(page, listener) {
  for (const [target, methodNames] of listIrreversibleMethods(page)) {
    for (const methodName of methodNames) {
      const method = target[methodName].bind(target);
      target[methodName] = (...args) => {
        listener();
        return method(...args);
      };
    }
  }
}

/** Opens a page in a context of its own. `devTools` is its Chrome DevTools Protocol session. */
export async function createPage(browser, contextOptions) {
  const context = await browser.newContext(contextOptions);
  const page = await context.newPage();
  return Object.assign(page, { devTools: await context.newCDPSession(page) });
}

async function resetPage(page) {
  const context = page.context();
  page.removeAllListeners();
  const popups = context.pages().filter(other => other !== page);
  await Promise.all(popups.map(popup => popup.close()));
  await page.goto('about:blank');
  await Promise.all([
    page.unrouteAll({ behavior: 'ignoreErrors' }),
    context.unrouteAll({ behavior: 'ignoreErrors' }),
    context.clearCookies(),
    context.clearPermissions(),
    context.setOffline(false),
    page.emulateMedia({ colorScheme: null, reducedMotion: null }),
    page.devTools.send('Emulation.setCPUThrottlingRate', { rate: 1 }),
    // Outside the viewport, so that nothing in the next document is hovered.
    page.mouse.move(-1, -1),
  ]);
}

/**
 * Reuses pages, each with its own context and renderer process. Such a process keeps the app's
 * compiled code, and launches the app with a third of the CPU time of a new one.
 */
export function createPagePool(browser) {
  const entries = new Map();
  return {
    async acquirePage(contextOptions) {
      const key = JSON.stringify(contextOptions);
      for (const [page, entry] of entries) {
        if (entry.isIdle && entry.key === key) {
          entry.isIdle = false;
          return page;
        }
      }
      const page = await createPage(browser, contextOptions);
      entries.set(page, { key, isIdle: false });
      onIrreversibleCall(page, () => entries.delete(page));
      return page;
    },

    async releasePage(page) {
      if (entries.has(page) && !page.isClosed()) {
        await resetPage(page);
        entries.get(page).isIdle = true;
      } else {
        await page.context().close();
      }
    },
  };
}
