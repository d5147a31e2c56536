import { formatPesos } from '@huacal/contract';
import { LOCATED } from '../../browser/support/delivery';
import { handOver } from '../../support/money';
import { act, customerWithAddress } from '../../support/orders';

export async function captureCash({ server, openPhone, owner, driver, shop, createOrder, t }) {
  await createOrder('placed', { customer: await customerWithAddress(server) });
  const order = await createOrder('claimed');
  const amount = formatPesos(order.subtotalCents);
  const ownerPhone = await openPhone(owner);
  await ownerPhone.captureAfterText(t('cash:newCustomer'), 'new-customer');
  await ownerPhone.tapControl(t('kitchen:stage.ready'));
  const payLabel = t('cash:pickup.action', { amount });
  await ownerPhone.captureModal(payLabel, 'confirm-payment', t('cash:pickup.confirm'));
  await ownerPhone.captureAfterText(t('cash:pickup.paidToYou', { amount }), 'paid');
  await ownerPhone.captureModal(t('cancellation:cannotPrepare.action'), 'cancel-after-payment');

  await act(driver, 'releaseOrder', order);
  await ownerPhone.openTab('Payouts');
  await ownerPhone.captureAfterText(t('money:payouts.sales'), 'store-debt');
  const recordLabel = t('cash:receipt.spoken', { driver: order.driver.name });
  await ownerPhone.captureModal(recordLabel, 'record-cash');

  await handOver(driver, shop, 100);
  const phone = await openPhone(driver, LOCATED);
  await phone.openTab('Earnings');
  await phone.scrollToControl(t('cash:debt.action'));
  await phone.captureScreen('driver-debt');
  await phone.captureModal(t('cash:withdraw.action'), 'withdraw', t('cash:withdraw.confirm'));
  await phone.tapControl(t('cash:history.title'));
  await phone.captureAfterText(t('cash:history.status.confirmed'), 'history');
}
