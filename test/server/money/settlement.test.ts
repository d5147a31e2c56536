import { readFile, writeFile } from 'node:fs/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { payoutsOf } from '../../support/money';
import { acknowledgeAll, kindsMissedBy } from '../../support/notices';
import { operator } from '../../support/operator';
import { startTestServer } from '../../support/server';
import { recordSettlement, withTemporaryPath, writeSettlement } from '../../support/settlement';
import { openStore } from '../../support/stores';
import { createWorkbook } from '../../support/workbooks';

const CLABE = '002010077777777771';
const OTHER_CLABE = '032180000118359719';
const DAY_SECONDS = 86_400;

let server;
let storeCount = 0;
beforeAll(async () => {
  server = await startTestServer();
  // A Monday, at noon in the town.
  server.clock.set(new Date('2031-03-03T18:00:00Z'));
});
afterAll(() => server?.close());

function adjustBalance(shop, pesos) {
  const [to, bearer] = pesos > 0 ? ['store', 'platform'] : ['platform', 'store'];
  const options = ['--to', to, '--bearer', bearer, '--store', shop.store.id, '--again'];
  return operator(server, 'adjust', Math.abs(pesos).toFixed(2), ...options, '--reason', 'Prueba');
}

const writeRow = async shop =>
  (await writeSettlement(server)).rows.find(row => row.name === shop.store.name);

/** A new store with a balance of `pesos`, and its row in a new settlement file. */
async function createRow(pesos, fields = {}) {
  const name = `Tienda ${++storeCount}`;
  const shop = await openStore(server, { name, products: [], clabe: CLABE, ...fields });
  await adjustBalance(shop, pesos);
  return { shop, row: await writeRow(shop) };
}

const readBalance = async shop => (await payoutsOf(shop)).balanceCents;
const readRequest = async shop => (await payoutsOf(shop)).paymentRequest;

describe('writing', () => {
  test('with no balances, there is nothing to settle and nothing to record', () =>
    withTemporaryPath('week.csv', async path => {
      expect((await operator(server, 'settlement', path)).next).toContain('Nothing to settle');
      expect((await operator(server, 'settlement', path, '--record')).recorded).toBe(0);
    }));

  test('the CLABE is text to a spreadsheet, with all 18 digits', async () => {
    const { row } = await createRow(100);
    expect(row).toMatchObject({ clabe: '002 010 07777777777 1', bank: 'BANAMEX', warning: '' });
  });

  test('a legal name cannot become a formula', async () => {
    const { row } = await createRow(100, { legalName: '=1+1;@SUM(A1)' });
    expect(row.legal_name).toBe("'=1+1;'@SUM(A1)");
  });

  test('an existing file is never overwritten', () =>
    withTemporaryPath('week.csv', async path => {
      await writeFile(path, 'filled in');
      await expect(operator(server, 'settlement', path)).rejects.toThrow('Add --record');
      expect(await readFile(path, 'utf8')).toBe('filled in');
    }));

  test('a second file keeps the reference and notifies nobody again', async () => {
    const { shop, row } = await createRow(-100);
    expect((await writeRow(shop)).reference).toBe(row.reference);
    const kinds = await kindsMissedBy(shop.owner);
    expect(kinds.filter(kind => kind === 'payment_requested')).toHaveLength(1);
  });

  test('a changed CLABE is flagged until a payout to it is recorded', async () => {
    const { shop, row: oldRow } = await createRow(100);
    await shop.owner.call('updateIdentity', { body: { clabe: null } });
    await shop.owner.call('updateIdentity', { body: { clabe: OTHER_CLABE } });
    await recordSettlement(server, [{ ...oldRow, paid: '10' }]);
    await writeRow(shop);

    const row = await writeRow(shop);
    expect(row.warning).toContain('CLABE changed');
    await recordSettlement(server, [{ ...row, paid: '10' }]);
    expect((await writeRow(shop)).warning).toBe('');
  });
});

describe('recording', () => {
  test.each([' $1,250.50 ', '-1250.5', '($1,250.50)', '1.250,50'])(
    '`paid` may be %j',
    async paid => {
      const { shop, row } = await createRow(-1250.5);
      await recordSettlement(server, [{ ...row, paid }]);
      expect(await readBalance(shop)).toBe(0);
    },
  );

  test('a file with a title, totals, semicolons and Windows-1252 is read', async () => {
    const { shop, row } = await createRow(1250.5);
    const reference = Number(row.reference).toLocaleString('de');
    const text = `Liquidación;;\r\n;;\r\n Paid ;NAME;Reference\r\n1250,5;Doña;${reference}\r\n1250,5;Total;\r\n;;\r\n`;
    await recordSettlement(server, Buffer.from(text, 'latin1'));
    expect(await readBalance(shop)).toBe(0);
  });

  test('a workbook with the unrounded result of a formula is read', async () => {
    const { shop, row } = await createRow(0.3);
    const workbook = await createWorkbook({
      Semana: [
        ['reference', 'paid'],
        [Number(row.reference), 0.1 + 0.2],
      ],
    });
    await recordSettlement(server, workbook, 'week.xlsx');
    expect(await readBalance(shop)).toBe(0);
  });

  test('an amount withheld settles the balance and shows as its own movement', async () => {
    const { shop, row } = await createRow(1000);
    await recordSettlement(server, [{ ...row, paid: '895', withheld: '105' }]);
    const { balanceCents, movements } = await payoutsOf(shop);
    expect(balanceCents).toBe(0);
    expect(movements.slice(0, 2)).toMatchObject([
      { kind: 'withholding', amountCents: -10_500 },
      { kind: 'payout', amountCents: -89_500, note: `Ref. ${row.reference}` },
    ]);
  });

  test('a zero leaves the reference open for a late payment', async () => {
    const { shop, row } = await createRow(-100);
    await recordSettlement(server, [{ ...row, paid: '0.00' }]);
    await recordSettlement(server, [{ ...row, paid: '100' }]);
    expect(await readBalance(shop)).toBe(0);
  });

  test('editing a recorded row books nothing, and says so', async () => {
    const { shop, row } = await createRow(-100);
    await recordSettlement(server, [{ ...row, paid: '60' }]);
    const { warnings } = await recordSettlement(server, [{ ...row, paid: '100' }]);
    expect(warnings[0].message).toContain('recorded with $60.00 paid');
    expect(await readBalance(shop)).toBe(-4000);
  });

  test('a payout is booked whole though the balance has since fallen', async () => {
    const { shop, row } = await createRow(500);
    await adjustBalance(shop, -20);
    await recordSettlement(server, [{ ...row, paid: '500' }]);
    expect(await readBalance(shop)).toBe(-2000);
  });

  test.each([
    [-480.5, 1950],
    [480.5, -1950],
  ])('$500 paid on a balance of %d leaves %i centavos', async (pesos, expectedCents) => {
    const { shop, row } = await createRow(pesos);
    const { warnings } = await recordSettlement(server, [{ ...row, paid: '500' }]);
    expect(warnings[0].message).toContain('Overpaid by $19.50');
    expect(await readBalance(shop)).toBe(expectedCents);
  });

  test('one payment cannot be booked from two files', async () => {
    const { shop, row } = await createRow(-100);
    await adjustBalance(shop, -20);
    await recordSettlement(server, [{ ...(await writeRow(shop)), paid: '120' }]);
    await adjustBalance(shop, -150);
    await expect(recordSettlement(server, [{ ...row, paid: '100' }])).rejects.toThrow(
      'another payment was recorded',
    );
  });

  test('a payment booked with record-payment cannot be booked from the file too', async () => {
    const { shop, row } = await createRow(-100);
    await operator(server, 'record-payment', shop.store.id, '100');
    await adjustBalance(shop, -150);
    await writeRow(shop);
    await expect(recordSettlement(server, [{ ...row, paid: '100' }])).rejects.toThrow(
      'another payment was recorded',
    );
  });

  test('an older file books what the newer one left unpaid', async () => {
    const { shop, row } = await createRow(-100);
    await adjustBalance(shop, -120);
    await recordSettlement(server, [{ ...(await writeRow(shop)), paid: '120' }]);
    await recordSettlement(server, [{ ...row, paid: '100' }]);
    expect(await readBalance(shop)).toBe(0);
  });

  test('a note in a column with no heading is ignored', async () => {
    const { shop, row } = await createRow(100);
    await recordSettlement(server, `reference,paid,withheld\n${row.reference},100,,el martes\n`);
    expect(await readBalance(shop)).toBe(0);
  });

  describe('with one invalid row', () => {
    let valid, invalid;
    beforeAll(async () => {
      valid = await createRow(2000);
      invalid = await createRow(2000);
    });

    test.each([
      ['REF,sí,', 'write the amount in pesos'],
      ['REF,1.250,', 'could be read two ways'],
      ['REF,1,250.50,', 'more cells than the header'],
      ['REF,20000,', 'only $2,000.00 is owed'],
      ['REF,4000.01,', 'looks like a typing error'],
      ['REF,1790,2100', 'only the part that was kept back'],
      ['REF,2000,100', 'only $2,000.00 is owed'],
      ['REF,-2000,', 'is negative'],
      ['REF,"2000,', 'unpaired quotation mark'],
      ['9999999,2000,', 'no settlement has the reference'],
      ['1.00E+06,2000,', 'not the 7 digits'],
      ['REF,1000,\nREF,1000,', 'has the same reference'],
    ])('%j books nothing and names the cause', async (line, message) => {
      const text = `reference,paid,withheld\n${valid.row.reference},2000,\n${line.replaceAll('REF', invalid.row.reference)}\n`;
      await expect(recordSettlement(server, text)).rejects.toThrow(message);
      expect(await readBalance(valid.shop)).toBe(200_000);
    });
  });
});

describe('a party that owes', () => {
  test("sees the operator's account, the reference and the due date", async () => {
    const { shop, row } = await createRow(-100);
    expect(await readRequest(shop)).toEqual({
      amountCents: 10_000,
      reference: row.reference,
      dueOn: '2031-03-07',
      payee: 'Cooperativa Huacal',
      clabe: server.ctx.operator.clabe,
    });
  });

  test('is asked for no more than the current debt', async () => {
    const { shop } = await createRow(-100);
    await adjustBalance(shop, 70);
    expect((await readRequest(shop)).amountCents).toBe(3000);
  });

  test('is reminded on the due date and every 3 days, until the payment is recorded', async () => {
    const { shop, row } = await createRow(-100);
    const reminderDays = [];
    for (let day = 1; day <= 11; day++) {
      await server.advance(DAY_SECONDS);
      if ((await kindsMissedBy(shop.owner)).includes('payment_reminder')) {
        reminderDays.push(day);
        await acknowledgeAll(shop.owner);
      }
      if (day === 8) {
        await recordSettlement(server, [{ ...row, paid: '100' }]);
      }
    }
    expect(reminderDays).toEqual([4, 7]);
  });
});

test("next week's file warns of a payout that was never recorded", async () => {
  const { shop } = await createRow(500);
  await server.advance(7 * DAY_SECONDS);
  expect((await writeRow(shop)).warning).toContain('includes the unrecorded payout');
});

test('writing the file again keeps the warning of an unrecorded payout', async () => {
  const { shop } = await createRow(500);
  await server.advance(7 * DAY_SECONDS);
  await adjustBalance(shop, 300);
  await writeRow(shop);
  expect((await writeRow(shop)).warning).toContain('includes the unrecorded payout');
});
