import { payoutsOf } from '../../support/money';
import { operator } from '../../support/operator';
import { writeSettlement } from '../../support/settlement';

export async function captureSettlement({ openPhone, server, owner, driver, shop, t }) {
  const { balanceCents } = await payoutsOf({ ...shop, owner });
  const chargePesos = ((Math.max(0, balanceCents) + 48_000) / 100).toFixed(2);
  const parties = ['--to', 'platform', '--bearer', 'store', '--store', shop.store.id];
  await operator(server, 'adjust', chargePesos, ...parties, '--reason', 'Comisión de enero');
  await writeSettlement(server);

  let phone = await openPhone(owner);
  await phone.openTab('Payouts');
  await phone.captureAfterText(t('money:request.alreadyPaid'), 'payment-request');
  await phone.openTab('Account');
  await phone.tapControl(t('identity:title.store'));
  await phone.captureAfterText(t('identity:legalNameHint.store'), 'store-identity');
  await phone.goBack();
  await phone.tapControl(t('help:title'));
  await phone.captureAfterText(t('help:orderTitle'), 'help');
  await phone.goBack();
  const pausedRequests = await phone.pauseRequests('getTerms');
  await phone.tapControl(t('help:termsTitle'));
  await phone.captureLoadStates(pausedRequests, 'terms');
  await phone.captureAfterText('Profeco', 'terms');

  phone = await openPhone(driver);
  await phone.openTab('Account');
  await phone.tapControl(t('identity:title.driver'));
  await phone.captureAfterText(t('identity:legalNameHint.driver'), 'driver-identity');
}
