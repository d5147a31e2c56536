import { expect, test } from 'vitest';
import { listPendingActions } from '../../src/services/orders/pendingActions';

const NOW = Date.parse('2027-01-06T19:00:00Z');
const [PAST, FUTURE] = ['2027-01-06T18:59:00Z', '2027-01-06T19:01:00Z'];
const defaults = { status: 'preparing', doorDeadlineAt: null, withdrawalDeadlineAt: null };
const withReturn = status => ({ status: 'cancelled', return: { status } });

test.each([
  ['store', { status: 'placed', answerBy: FUTURE }, ['newOrder']],
  ['store', { status: 'placed', answerBy: PAST }, []],
  ['customer', { status: 'placed', answerBy: FUTURE }, []],
  ['customer', { status: 'picked_up', doorDeadlineAt: PAST }, ['door']],
  ['customer', { status: 'picked_up', doorDeadlineAt: FUTURE, isDoorAnswered: true }, []],
  ['customer', { status: 'delivered', doorDeadlineAt: FUTURE }, []],
  ['customer', { awaitsReplacement: true }, ['replacement']],
  ['store', { awaitsReplacement: true }, []],
  ['customer', { withdrawalDeadlineAt: FUTURE }, ['withdrawal']],
  ['customer', { withdrawalDeadlineAt: PAST }, []],
  ['customer', { status: 'ready', fulfillment: 'pickup' }, ['collect']],
  ['customer', { status: 'ready', fulfillment: 'delivery' }, []],
  ['store', withReturn('handed_back'), ['return']],
  ['store', withReturn('returning'), []],
  ['driver', withReturn('returning'), ['delivery']],
  ['driver', withReturn('handed_back'), []],
])('for the %s, an order with %j needs %j', (role, fields, expectedNames) => {
  const actions = listPendingActions([{ ...defaults, ...fields, roles: [role] }], NOW);
  expect(actions.map(({ name }) => name)).toEqual(expectedNames);
});
