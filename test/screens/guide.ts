import { refusalMessage, routes } from '@huacal/contract';

const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'switch'].map(role => `[role=${role}]`);

const isCallTo = (name, request) =>
  request.method().toLowerCase() === routes[name].method &&
  new RegExp(`^/api${routes[name].path.replace(/:\w+/g, '[^/]+')}$`).test(
    new URL(request.url()).pathname,
  );

/** Keeps the named routes waiting, until `fail` refuses them or `release` lets them through. */
export async function holdCalls(context, names, language) {
  let decide;
  const verdict = new Promise(resolve => (decide = resolve));
  const error = { code: 'unavailable', message: refusalMessage('unavailable', language) };
  let isReleased = false;
  await context.route('**/api/**', async route => {
    if (!names.some(name => isCallTo(name, route.request()))) {
      return route.fallback();
    }
    await verdict;
    return isReleased ? route.fallback() : route.fulfill({ status: 503, json: { error } });
  });
  return {
    fail: () => decide(),
    release() {
      isReleased = true;
      decide();
    },
  };
}

/** What a tour does with a phone. A control is found by how its label starts. */
export function guideFor(page, { t, language, shoot }) {
  const front = async () =>
    (await page.getByRole('dialog').count()) > 0 ? page.getByRole('dialog').last() : page;
  const labelled = (kinds, label) =>
    `:is(${kinds})[aria-label^=${JSON.stringify(label)}]:not([aria-hidden=true] *):visible`;
  const control = label => page.locator(labelled(CONTROLS, label));

  const phone = {
    page,
    shoot,
    set: page.set,
    control,
    tap: label => control(label).first().click(),
    /** In the topmost sheet or dialog. */
    pick: async label => (await front()).locator(labelled(CONTROLS, label)).first().click(),
    tab: name => page.locator(labelled('[role=tab]', t(`account:tab.${name}`))).click(),
    back: () => phone.tap(t('back')),
    type: (label, text) => page.locator(labelled('input, textarea', label)).first().fill(text),
    see: words => page.getByText(words).filter({ visible: true }).first().waitFor(),
    hold: (...names) => holdCalls(page.context(), names, language),
    scrollTo: label =>
      control(label)
        .first()
        .evaluate(element => element.scrollIntoView({ block: 'center' })),

    /** Shoots once the words are on the screen. */
    async shootAt(words, scene) {
      await phone.see(words);
      await shoot(scene);
    },

    /** Leaves the topmost sheet or dialog by one of its buttons. */
    async leave(label = t('close')) {
      const modals = page.locator('[aria-modal=true]');
      const count = await modals.count();
      await phone.pick(label);
      await modals.nth(count - 1).waitFor({ state: 'detached' });
    },

    /** Opens a sheet or a dialog, shoots it and leaves it. */
    async peek(opener, scene, closer) {
      await phone.tap(opener);
      await page.getByRole('dialog').waitFor();
      await shoot(scene);
      await phone.leave(closer);
    },

    /** Takes a screen whose calls are held through loading, error and offline, to its content. */
    async shootWaiting(held, scene) {
      await page.getByRole('progressbar').first().waitFor();
      await shoot(`${scene}-loading`);
      held.fail();
      await phone.shootAt(t('failed.title'), `${scene}-error`);
      await phone.offline(async () => {
        await shoot(`${scene}-no-signal`);
        held.release();
      });
    },

    async offline(visit) {
      await page.set({ airplane: true });
      await phone.see(t('link.noInternet'));
      await visit();
      await page.set({ airplane: false });
      for (const status of ['noInternet', 'unreachable']) {
        await page
          .getByText(t(`link.${status}`))
          .first()
          .waitFor({ state: 'detached' });
      }
    },
  };
  return phone;
}
