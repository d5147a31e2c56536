import { TAQUERIA } from '../demoUsers';

export async function captureLostOrder({ openPhone, customer, t }) {
  const phone = await openPhone(customer);
  const { page } = phone;
  await phone.tapControl(TAQUERIA);
  await phone.tapControl(`${t('shopping:product.add')} Tacos al pastor`);
  await phone.tapControl(t('more', { label: 'Tacos al pastor' }));
  await phone.tapControl(t('shopping:cart.see'));
  await phone.waitForText(t('shopping:cart.addMore'));
  await phone.captureModal('Tacos al pastor', 'edit-line');

  await phone.tapControl(t('continue'));
  await page.route('**/api/orders', async route => {
    await page.set({ airplane: true });
    await route.fulfill({ status: 502 });
  });
  await phone.tapControl(t('shopping:checkout.place'));
  await phone.captureAfterText(t('shopping:checkout.unconfirmed'), 'unconfirmed');

  await page.reload();
  await phone.waitForText(t('shopping:checkout.unconfirmed'));
  await page.set({ airplane: false });
  await phone.captureAfterText(t('shopping:checkout.refused'), 'home-not-placed');
}
