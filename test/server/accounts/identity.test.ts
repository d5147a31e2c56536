import { afterAll, beforeAll, expect, test } from 'vitest';
import { refusalOf, signIn } from '../../support/client';
import { tablesHolding } from '../../support/everyTable';
import { textsTo } from '../../support/notices';
import { operator } from '../../support/operator';
import { act, onlineDriver, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { writeSettlement } from '../../support/settlement';

const IDENTITY = {
  legalName: 'Alberto Ramírez Soto',
  clabe: '032180000118359719',
  rfc: 'RASA900102AB1',
  curp: 'RASA900102HOCMTL09',
  fiscalAddress: 'Juárez 12, 68000',
  plate: 'N47KP',
  emergencyName: 'Rosa Soto',
  emergencyPhone: '+529517654321',
};

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server?.close());

async function createApplicant(fields) {
  const person = await signIn(server);
  await person.call('applyAsDriver', { body: { vehicle: 'motorbike', ...fields } });
  return person;
}

test('details are stored in one form however they are typed, and the operator reads them', async () => {
  const person = await createApplicant({
    ...IDENTITY,
    legalName: ' Alberto  Ramírez Soto ',
    clabe: '032 180 00011835971-9',
    rfc: 'rasa-900102-ab1',
    plate: 'n47-kp',
    emergencyPhone: '(951) 765 4321',
  });
  expect(await person.call('getIdentity')).toEqual(IDENTITY);
  expect(await operator(server, 'identity', person.phone)).toMatchObject(IDENTITY);
});

test.each([
  ['clabe', '032180000118359718'],
  ['clabe', '4152313412345678'],
  ['rfc', 'RASA9001'],
  ['curp', 'RASA900102AB1'],
  ['plate', '=A1'],
  ['emergencyPhone', '765'],
])('%s %j is refused', async (field, value) => {
  await expect(createApplicant({ [field]: value })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('a correction keeps absent fields and erases blank ones', async () => {
  const person = await createApplicant(IDENTITY);
  const corrected = await person.call('updateIdentity', { body: { plate: 'XY123', rfc: ' ' } });
  expect(corrected).toEqual({ ...IDENTITY, plate: 'XY123', rfc: null });
});

test('only the customer sees the plate, and only while the order is open', async () => {
  const driver = await onlineDriver(server);
  await driver.call('updateIdentity', { body: IDENTITY });
  const { customer, owner, order } = await orderAt(server, 'picked_up', { driver });
  const readDriver = async person => (await act(person, 'getOrder', order)).driver;

  expect(await readDriver(customer)).toEqual({
    name: 'Beto Ramírez',
    vehicle: 'motorbike',
    plate: 'N47KP',
  });
  expect((await readDriver(owner)).plate).toBeNull();
  await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });
  expect((await readDriver(customer)).plate).toBeNull();
});

test.each([
  ['updateIdentity', {}],
  ['applyAsDriver', { vehicle: 'motorbike' }],
])('a CLABE changed with %s after approval is reported by SMS', async (route, fields) => {
  const driver = await onlineDriver(server);

  await driver.call(route, { body: { ...fields, clabe: IDENTITY.clabe } });

  await server.runJobs();
  expect(textsTo(server, driver.phone)).toEqual([expect.stringContaining('new CLABE')]);
});

test('a sixth change of the CLABE in three days is refused', async () => {
  const driver = await onlineDriver(server);
  const clabes = [IDENTITY.clabe, '012180001183597198'];
  const changeClabe = index =>
    driver.call('updateIdentity', { body: { clabe: clabes[index % 2] } });
  for (let index = 0; index < 5; index++) {
    await changeClabe(index);
  }

  expect((await refusalOf(changeClabe(5))).code).toBe('too_many_clabe_changes');
});

test('a deletion erases the details from every table, even with money owed', async () => {
  const details = { legalName: 'Zenón Quiroga Ibarra', clabe: '002010077777777771' };
  const { driver } = await orderAt(server, 'delivered', { paymentMethod: 'card' });
  await driver.call('updateIdentity', { body: details });
  await writeSettlement(server);
  expect(await tablesHolding(server, ...Object.values(details))).toEqual(['identities']);

  await driver.call('deleteMe', { body: { acceptOpenBalance: true } });
  expect(await tablesHolding(server, ...Object.values(details))).toEqual([]);
});

test('withdrawing an application erases its details', async () => {
  const person = await createApplicant(IDENTITY);
  await person.call('withdrawApplication');
  expect(Object.values(await person.call('getIdentity')).filter(Boolean)).toEqual([]);
});

test('acceptance of the terms is recorded only when the app reports it', async () => {
  const person = await signIn(server);
  const readAcceptance = async () =>
    (await operator(server, 'identity', person.id)).termsAcceptedAt;
  expect(await readAcceptance()).toBeNull();
  await person.call('updateMe', { body: { acceptsTerms: true } });
  expect(await readAcceptance()).toEqual(expect.any(String));
});

test('the public terms bar age-restricted goods and prescription medicine', async () => {
  const response = await fetch(`${server.url}/terms`, { headers: { 'accept-language': 'en' } });
  expect(await response.text()).toContain('age-restricted goods, prescription medicine');
});

test("the town shows the operator's public phone, never the one for alerts", async () => {
  const town = await (await signIn(server)).call('getTown');
  expect(town.operator.phone).toBe(server.ctx.operator.publicPhone);
  expect(JSON.stringify(town)).not.toContain(server.ctx.operator.phone);
});
