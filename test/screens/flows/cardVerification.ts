import { saveCard } from '../../support/orders';
import { TAQUERIA } from '../demoUsers';

export async function captureCardVerification({ openPhone, customer, t }) {
  await saveCard(customer, 'challenged');
  const phone = await openPhone(customer);
  await phone.tapControl(TAQUERIA);
  await phone.tapControl(`${t('shopping:product.add')} Tacos al pastor`);
  await phone.tapControl(t('more', { label: 'Tacos al pastor' }));
  await phone.tapControl(t('shopping:cart.see'));
  await phone.tapControl(t('continue'));
  await phone.tapControl(t('shopping:checkout.card'));
  await phone.tapControl(t('shopping:checkout.place'));
  await phone.captureAfterText(t('money:verification.title'), 'pending');
  await phone.runOffline(() => phone.captureScreen('offline'));
}
