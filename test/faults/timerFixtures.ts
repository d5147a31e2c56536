import { placeOrder } from './actors/customer';
import { prepareOrder } from './actors/owner';

const BASE_PLAN = {
  quantities: [1, 3],
  paymentMethod: 'cash',
  fulfillment: 'delivery',
  amendment: 'none',
  outcome: 'delivered',
  reassignment: 'none',
  returnDispute: 'none',
  handover: 'confirmed',
};

const steps = {
  accept: ({ owner }, order) => owner.updateOrder('acceptOrder', order, { prepMinutes: 10 }),
  prepare: ({ owner }, order, plan) => prepareOrder(owner, order, plan),
  claim: ({ driver }, order) => driver.updateOrder('claimOrder', order),
  pickUp: ({ driver }, order) => driver.updateOrder('pickUpOrder', order),
  reportNobody: ({ driver }, order) => driver.updateOrder('reportNobodyAtDoor', order),
};

/** One order for each timer that runs after the store's answer. `startStep` starts the timer. */
const fixtures = [
  {
    plan: { outcome: 'customer absent' },
    setupSteps: [steps.accept, steps.prepare, steps.claim, steps.pickUp],
    startStep: steps.reportNobody,
  },
  {
    plan: { outcome: 'customer absent', fulfillment: 'pickup' },
    setupSteps: [steps.accept],
    startStep: steps.prepare,
  },
  {
    plan: { amendment: 'replacement ignored' },
    setupSteps: [steps.accept],
    startStep: steps.prepare,
  },
  { plan: { outcome: 'no driver' }, setupSteps: [steps.accept], startStep: steps.prepare },
  // The silent driver is released from this one, and another delivers it.
  { plan: {}, setupSteps: [steps.accept, steps.prepare], startStep: steps.claim },
];

/** One for each of `fixtures`, and one for the order that the store does not answer. */
export const TIMER_CUSTOMER_COUNT = fixtures.length + 1;

function addPlan(overrides, { plans }) {
  const plan = { ...BASE_PLAN, ...overrides, index: plans.length };
  plans.push(plan);
  return plan;
}

/** Returns a function that starts the timer of `fixture` and leaves its order to the actors. */
async function setUpFixture(fixture, customer, state) {
  const { timerAccounts, plansByOrderId } = state;
  const plan = addPlan({ ...fixture.plan, isInSetup: true }, state);
  const order = await placeOrder(customer, timerAccounts.shop, plan, state);
  plansByOrderId.set(order.id, plan);
  for (const runStep of fixture.setupSteps) {
    await runStep(timerAccounts, order, plan);
  }
  return async () => {
    await fixture.startStep(timerAccounts, order, plan);
    plan.isInSetup = false;
  };
}

/** Starts one timer of each kind at the same moment, on accounts that have no other orders. */
export async function startTimers(state) {
  const { shop, driver, customers } = state.timerAccounts;
  // A claim needs a recent position.
  await driver.callRoute('updateDriver', { body: { online: true, ...driver.user.position } });
  const startFunctions = await Promise.all(
    fixtures.map((fixture, index) => setUpFixture(fixture, customers[index], state)),
  );
  await Promise.all([
    ...startFunctions.map(startTimer => startTimer()),
    placeOrder(customers.at(-1), shop, addPlan({ outcome: 'timed out' }, state), state),
  ]);
}
