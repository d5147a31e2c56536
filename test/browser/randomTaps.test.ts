import { writeFile } from 'node:fs/promises';
import fc from 'fast-check';
import { handOver } from '../support/money';
import { orderAt } from '../support/orders';
import { addStaff } from '../support/staff';
import { LOCATED } from './support/delivery';
import { expect, test } from './support/fixtures';
import { RandomUser } from './support/RandomUser';
import { WITH_MOTION } from './support/taps';

const SEEDS = (process.env.TAP_SEEDS ?? '1').split(',').map(Number);
const STEP_COUNT = Number(process.env.TAP_STEPS ?? 40);
const STEP_TIMEOUT_MS = 6_000;

const GESTURES = {
  tap: { weight: 3, perform: (user, control) => user.tap(control) },
  doubleTap: {
    weight: 8,
    perform: (user, control, { intervalMs }) => user.doubleTap(control, intervalMs),
  },
  tapAndLoseResponse: {
    weight: 2,
    perform: (user, control) => user.tap(control).then(() => user.disconnect()),
  },
  tapAndGoBack: {
    weight: 1,
    perform: (user, control) => user.tap(control).then(() => user.goBack()),
  },
  tapAsNetworkDrops: {
    weight: 1,
    perform: (user, control) => user.tap(control, () => user.disconnect()),
  },
  goBack: { weight: 1, perform: user => user.goBack() },
  scroll: { weight: 1, perform: (user, control, { fraction }) => user.scroll(control, fraction) },
};

const stepArbitrary = fc.record({
  gesture: fc.oneof(
    ...Object.values(GESTURES).map(({ weight, perform }) => ({
      weight,
      arbitrary: fc.constant(perform),
    })),
  ),
  fraction: fc.nat(999).map(thousandths => thousandths / 1000),
  intervalMs: fc.integer({ min: 60, max: 300 }),
  firstTier: fc.constantFrom(0, 0, 0, 1, 2),
  reconnects: fc.constantFrom(true, true, false),
});

/** A store with two orders in each of `stages`, a delivered one, and two handovers to confirm. */
async function createBusyStore(server, stages) {
  const { shop, customer, driver } = await orderAt(server, 'delivered');
  await handOver(driver, shop, 4100);
  await handOver(driver, shop, 3700);
  for (const stage of stages.flatMap(each => [each, each])) {
    await server.advance(5);
    await orderAt(server, stage, { shop });
  }
  return { shop, customer, driver };
}

const KITCHEN_STAGES = ['placed', 'preparing'];
const KITCHEN_LABELS = [
  /^(Accept|Mark ready|\+10 min|Received|Available:)/,
  /^(New,|Preparing|Orders|Menu|Payouts|Cash|Close|Back|Discard)/,
];

/** `preferredLabels` match a role's main actions, then the controls that lead to them. */
const ROLES = {
  driver: {
    preferredLabels: [
      /^(Accept|Picked up|Delivered|Confirm delivery|See orders)/,
      /^(See delivery|Delivery|Send|Close|Back)/,
    ],
    async createPerson(server) {
      const { driver } = await createBusyStore(server, ['ready', 'ready']);
      await driver.moveTo();
      return driver;
    },
  },
  customer: {
    preferredLabels: [
      /^(View cart|Continue|Place order|Cancel order|Yes|Send)/,
      /^(Taquería.*Delivery|Add Tacos|Add to cart|Home|Close)/,
    ],
    createPerson: async server => (await createBusyStore(server, [])).customer,
  },
  owner: {
    preferredLabels: KITCHEN_LABELS,
    createPerson: async server => (await createBusyStore(server, KITCHEN_STAGES)).shop.owner,
  },
  'staff member': {
    preferredLabels: KITCHEN_LABELS,
    createPerson: async server =>
      addStaff(server, (await createBusyStore(server, KITCHEN_STAGES)).shop),
  },
};

for (const [role, { preferredLabels, createPerson }] of Object.entries(ROLES)) {
  for (const seed of SEEDS) {
    test(`a hurried ${role} causes no crash and no untapped action, seed ${seed}`, async ({
      server,
      openPhone,
    }, testInfo) => {
      test.setTimeout(STEP_COUNT * STEP_TIMEOUT_MS);
      const phone = await openPhone(await createPerson(server), { ...WITH_MOTION, ...LOCATED });
      await expect(phone.getByRole('button', { name: /^(Accept|Taquería)/ }).first()).toBeVisible();
      const user = new RandomUser(server, phone, preferredLabels);
      await user.start();

      try {
        for (const step of fc.sample(fc.noBias(stepArbitrary), { seed, numRuns: STEP_COUNT })) {
          const control = await user.chooseControl(step);
          await (control ? step.gesture(user, control, step) : user.goBack());
          await user.waitUntilIdle();
          if (step.reconnects) {
            await user.reconnect();
          }
          await user.readScreen();
          expect(phone.errors, 'console errors').toEqual([]);
        }
        await user.finish();
      } finally {
        await writeFile(testInfo.outputPath('history.txt'), user.history.join('\n'));
      }

      expect(user.commandCount, 'commands sent').toBeGreaterThan(0);
    });
  }
}
