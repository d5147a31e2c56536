import { listOpenProblems, problemsOf, settleProblem } from '@huacal/server/problems/settle';
import { afterAll, expect, test } from 'vitest';
import { eventually, refusalOf, signIn } from '../../support/client';
import { act, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';

const server = await startTestServer({ rules: { operatorTextsPerHour: 100 } });
afterAll(() => server.close());

const { ctx } = server;
const codeOf = async pending => (await refusalOf(pending)).code;
const textsAbout = order =>
  server.sms.read(ctx.operator.phone).filter(({ text }) => text.includes(order.code));

test('anyone on an order reports a problem, once, and the operator gets a text', async () => {
  const { customer, owner, driver, order } = await orderAt(server, 'claimed');
  const report = (person, body) => act(person, 'reportProblem', order, body);
  await report(customer, { reason: 'late', note: 'Llevo una hora' });
  await report(customer, { reason: 'late', note: 'Llevo una hora' });
  await report(owner, { reason: 'driver_missing' });
  expect((await report(driver, { reason: 'breakdown' })).hasOpenProblem).toBe(true);
  expect(await codeOf(report(driver, { reason: 'other' }))).toBe('invalid_input');
  expect(await codeOf(report(await signIn(server), { reason: 'late' }))).toBe('not_found');
  await act(driver, 'releaseOrder', order);

  expect(await problemsOf(ctx.db, order.id)).toMatchObject([
    { reporterRole: 'customer', reason: 'late', note: 'Llevo una hora' },
    { reporterRole: 'store', reason: 'driver_missing' },
    { reporterRole: 'driver', reason: 'breakdown' },
  ]);
  await eventually(() => textsAbout(order).length === 3);
});

test("one person's reports on one order stop at five", async () => {
  const { customer, order } = await orderAt(server, 'placed');
  const report = note => act(customer, 'reportProblem', order, { reason: 'other', note });
  for (const note of 'abcde') {
    await report(note);
  }
  expect(await codeOf(report('f'))).toBe('too_many_reports');
  expect(await problemsOf(ctx.db, order.id)).toHaveLength(5);
});

test('settling a problem clears the order and tells whoever reported it', async () => {
  const { customer, order } = await orderAt(server, 'delivered');
  await act(customer, 'reportProblem', order, { reason: 'wrong_items' });
  const phone = await customer.connect();
  const [{ id }] = await problemsOf(ctx.db, order.id);
  const settle = words => ctx.db.transaction(tx => settleProblem(ctx, tx, id, words));

  await settle('Reembolso de $20');
  expect((await settle('Otra cosa')).resolution).toBe('Reembolso de $20');
  expect((await phone.waitFor('order:changed')).hasOpenProblem).toBe(false);
  await phone.waitFor('notice', ({ kind }) => kind === 'problem_resolved');
  expect((await listOpenProblems(ctx.db)).map(problem => problem.id)).not.toContain(id);
});

test('cash is confirmed at the door, and a shortfall needs a reason and opens a problem', async () => {
  const { driver, order } = await orderAt(server, 'picked_up', { cashPayWithCents: 20_000 });
  const deliver = body => act(driver, 'deliverOrder', order, body);
  expect(await codeOf(deliver({}))).toBe('confirm_cash');
  expect(await codeOf(deliver({ cashCollectedCents: 20_000 }))).toBe('cash_over_total');
  expect(await codeOf(deliver({ cashCollectedCents: 8_000 }))).toBe('shortfall_needs_reason');

  const short = { cashCollectedCents: 8_000, shortfallReason: 'Billete falso' };
  await deliver(short);
  expect(await deliver(short)).toMatchObject({ status: 'delivered', cashCollectedCents: 8_000 });
  expect(await problemsOf(ctx.db, order.id)).toMatchObject([
    { kind: 'cash_short', amountCents: 5_000, note: 'Billete falso' },
  ]);
});
