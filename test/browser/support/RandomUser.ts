import { formatPesos } from '@huacal/contract';
import { expect } from '@playwright/test';
import { pauseClock } from './taps';
import {
  listControls,
  readAncestorTexts,
  recordRequests,
  scrollAtPoint,
  tapPoint,
  waitForLayout,
} from './tapScripts';

/** The pause between gestures, which is long enough to read a new screen. */
const READING_TIME_MS = 800;
const FRAME_MS = 17;

/** These would end the session, or leave the role or the language under test. */
const EXCLUDED_LABELS = /^(Sign out|Request data deletion|Customer$|Español|Leave )/;
/** Controls that are meant to count every tap of a burst. */
const REPEATABLE_LABELS = /^(Add .|More: |Less: |Earlier period|Later period)/;
/** Writes that the app makes with no tap. */
const AUTOMATIC_PATHS =
  /^\/(auth\/refresh|orders\/(quote|resolve)|drivers\/me|me\/push-token|notices\/.*|.*\/messages\/read)$/;

const isCommand = ({ method, path }) => method !== 'GET' && !AUTOMATIC_PATHS.test(path);

/** Makes hurried gestures on a phone whose clock is paused, and asserts what each one may cause. */
export class RandomUser {
  /** One line for each gesture and command, for the failure report. */
  history = [];
  commandCount = 0;
  #isOffline = false;
  /** A `readAncestorTexts` result for each control that was aimed at. */
  #targets = [];

  constructor(server, phone, preferredLabels) {
    Object.assign(this, { server, phone, preferredLabels });
  }

  async start() {
    await this.phone.evaluate(recordRequests);
    await pauseClock(this.phone);
    await this.waitUntilIdle();
  }

  /** Waits for every response and the layout that follows, in a few frames of the page's time. */
  async waitUntilIdle() {
    const getPendingCount = () => this.phone.evaluate(() => globalThis.requestLog.pendingCount);
    do {
      await expect.poll(getPendingCount, { intervals: [10] }).toBe(0);
      await this.phone.clock.runFor(1);
      await this.phone.evaluate(waitForLayout);
      await this.phone.clock.runFor(FRAME_MS);
    } while ((await getPendingCount()) > 0);
  }

  async readScreen() {
    await this.phone.clock.runFor(READING_TIME_MS);
    await this.waitUntilIdle();
  }

  /** Chooses among the matches of the first `preferredLabels` pattern, from `firstTier`, with any. */
  async chooseControl({ fraction, firstTier }) {
    const reachable = await this.phone.evaluate(listControls);
    const allowed = reachable.filter(({ label }) => !EXCLUDED_LABELS.test(label));
    const tiers = this.preferredLabels.map(pattern =>
      allowed.filter(({ label }) => pattern.test(label)),
    );
    const controls = tiers.slice(firstTier).find(tier => tier.length > 0) ?? allowed;
    return controls[Math.floor(fraction * controls.length)];
  }

  /** `interrupt` runs while the finger is on its way. Returns whether the tap had an effect. */
  async tap(control, interrupt) {
    const target = await this.phone.evaluate(readAncestorTexts, control);
    await interrupt?.();
    const { hasChangedScreen, requests } = await this.#tapPoint(control, 'tap');
    this.#targets.push(target);
    await this.#expectCommandsOnTargets(requests, [target]);
    return hasChangedScreen || requests.length > 0;
  }

  async doubleTap(control, intervalMs) {
    if (!(await this.tap(control))) {
      return;
    }
    await this.waitUntilIdle();
    await this.phone.clock.runFor(intervalMs);
    const { label, hasChangedScreen, requests } = await this.#tapPoint(control, 'second tap');
    if (!REPEATABLE_LABELS.test(control.label) || !REPEATABLE_LABELS.test(label)) {
      expect(
        { hasChangedScreen, requests },
        `the second half of a double tap on "${control.label}" acted on "${label}"`,
      ).toEqual({ hasChangedScreen: false, requests: [] });
    }
  }

  /** As Android's back button does, which also works while a request is in flight. */
  async goBack() {
    this.history.push('back');
    if ((await this.phone.locator('[role=dialog]').count()) > 0) {
      await this.phone.keyboard.press('Escape');
    } else {
      await this.phone.evaluate(() => globalThis.remote.goBack());
    }
  }

  async scroll(control, fraction) {
    this.history.push('scroll');
    await this.phone.evaluate(scrollAtPoint, { ...control, fraction });
  }

  async disconnect() {
    this.history.push('disconnect');
    this.#isOffline = true;
    await this.phone.set({ airplane: true });
  }

  async reconnect() {
    if (!this.#isOffline) {
      return;
    }
    this.history.push('reconnect');
    this.#isOffline = false;
    await this.phone.set({ airplane: false });
    const countBanners = async () => {
      await this.phone.clock.runFor(FRAME_MS);
      return this.phone.locator('[role=status]', { hasText: /^Offline/ }).count();
    };
    await expect.poll(countBanners, { intervals: [10] }).toBe(0);
  }

  /** Reconnects, and checks the commands that were still queued. */
  async finish() {
    await this.reconnect();
    await this.readScreen();
    const requests = await this.phone.evaluate(() => globalThis.requestLog.requests);
    await this.#expectCommandsOnTargets(requests, this.#targets);
  }

  async #tapPoint(point, description) {
    const result = await this.phone.evaluate(tapPoint, point);
    // A retried or queued command may stem from any earlier tap.
    await this.#expectCommandsOnTargets(result.earlierRequests, this.#targets);
    this.history.push(`${description}: ${result.label}`);
    return result;
  }

  /** A command's order, product or handover must be the one named nearest to one of `targets`. */
  async #expectCommandsOnTargets(requests, targets) {
    for (const { method, path } of requests.filter(isCommand)) {
      this.history.push(`  ${method} ${path}`);
      this.commandCount += 1;
      for (const records of await this.#listRecordsByKind()) {
        const subject = records.find(({ id }) => path.includes(id));
        if (subject) {
          const nearestTexts = targets.map(texts =>
            texts.find(text => records.some(({ name }) => text.includes(name))),
          );
          expect(nearestTexts.join('\n'), `${method} ${path} was not tapped`).toContain(
            subject.name,
          );
        }
      }
    }
  }

  /** `name` is the text by which the screens identify a record. */
  async #listRecordsByKind() {
    const { db } = this.server.ctx;
    const handovers = await db.rows('select id, amount_cents as cents from handovers');
    return [
      await db.rows('select id, code as name from orders'),
      await db.rows('select id, name from products'),
      handovers.map(({ id, cents }) => ({ id, name: formatPesos(cents) })),
    ];
  }
}
