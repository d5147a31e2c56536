import { pauseRequests } from './pauseRequests';

const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'switch'].map(role => `[role=${role}]`);

/** Selects the visible elements that match `selectors` and whose label starts with `label`. */
const buildSelector = (selectors, label) =>
  `:is(${selectors})[aria-label^=${JSON.stringify(label)} i]:not([aria-hidden=true] *):visible`;

/** The actions that a flow performs on the app. */
export function createPageObject(page, { t, language, captureScreen }) {
  const modals = page.locator('[aria-modal=true]');
  const getControl = label => page.locator(buildSelector(CONTROLS, label)).first();

  const phone = {
    page,
    captureScreen,
    getControl,
    tapControl: label => getControl(label).click(),
    tapModalControl: label => modals.last().locator(buildSelector(CONTROLS, label)).first().click(),
    openTab: name => page.locator(buildSelector('[role=tab]', t(`account:tab.${name}`))).click(),
    goBack: () => phone.tapControl(t('back')),
    fillField: (label, text) =>
      page.locator(buildSelector('input, textarea', label)).first().fill(text),
    waitForText: text => page.getByText(text).filter({ visible: true }).first().waitFor(),
    pauseRequests: (...routeNames) => pauseRequests(page.context(), routeNames, language),
    scrollToControl: label =>
      getControl(label).evaluate(element => element.scrollIntoView({ block: 'center' })),

    async captureAfterText(text, screenName) {
      await phone.waitForText(text);
      await captureScreen(screenName);
    },

    /** Taps `label` in the topmost modal, and waits until that modal unmounts. */
    async closeModal(label = t('close')) {
      const modal = await modals.last().elementHandle();
      await phone.tapModalControl(label);
      await modal.waitForElementState('hidden');
    },

    async captureModal(openLabel, screenName, closeLabel) {
      await phone.tapControl(openLabel);
      await page.getByRole('dialog').waitFor();
      await captureScreen(screenName);
      await phone.closeModal(closeLabel);
    },

    /** Captures the loading, error and offline states, then resumes `pausedRequests`. */
    async captureLoadStates(pausedRequests, screenName) {
      await page.getByRole('progressbar').first().waitFor();
      await captureScreen(`${screenName}-loading`);
      pausedRequests.failRequests();
      await phone.captureAfterText(t('failed.title'), `${screenName}-error`);
      await phone.runOffline(async () => {
        await captureScreen(`${screenName}-offline-uncached`);
        pausedRequests.resumeRequests();
      });
    },

    /** Runs `callback` in airplane mode, then waits until the app has reconnected. */
    async runOffline(callback) {
      await page.set({ airplane: true });
      await phone.waitForText(t('link.noInternet'));
      await callback();
      await page.set({ airplane: false });
      for (const status of ['noInternet', 'unreachable']) {
        const banner = page.getByText(t(`link.${status}`)).first();
        await banner.waitFor({ state: 'detached' });
      }
    },
  };
  return phone;
}
