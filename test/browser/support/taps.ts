import { expect } from '@playwright/test';

/** For `openPhone`: animations run. */
export const WITH_MOTION = { reducedMotion: 'no-preference' };

/** Stops the page's clock, so that the intervals between taps are exact on a loaded machine. */
export async function pauseClock(phone) {
  await phone.set({ simulatesPauses: false });
  await phone.clock.install();
  await expect(async () =>
    phone.clock.pauseAt(await phone.evaluate(() => Date.now() + 1000)),
  ).toPass();
  await phone.clock.runFor(1000);
}

/** Pauses the clock once `control` is at rest. The returned finger stays at that position. */
export async function aimAt(phone, control) {
  await control.click({ trial: true });
  await pauseClock(phone);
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
