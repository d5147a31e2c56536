import { expect } from '@playwright/test';

/** For `openPhone`: animations run. */
export const WITH_MOTION = { reducedMotion: 'no-preference' };

/**
 * Stops the page's clock once `control` has been at rest for a while, so that intervals are exact
 * on a loaded machine. The returned finger stays at the control's present position.
 */
export async function aimAt(phone, control) {
  await control.click({ trial: true });
  await phone.set({ simulatesPauses: false });
  await phone.clock.install();
  await expect(async () =>
    phone.clock.pauseAt(await phone.evaluate(() => Date.now() + 1000)),
  ).toPass();
  await phone.clock.runFor(1000);
  const { x, y, width, height } = await control.boundingBox();

  return {
    async tapAfter(delayMs) {
      await phone.clock.runFor(delayMs);
      // Right of the center, where an Add button gives way to a stepper's plus.
      await phone.mouse.click(x + width * 0.7, y + height / 2);
    },

    /** Waits for `locator` while the clock creeps, so that timers with no delay run. */
    waitFor: locator =>
      expect
        .poll(async () => {
          await phone.clock.runFor(1);
          return locator.isVisible();
        })
        .toBe(true),
  };
}
