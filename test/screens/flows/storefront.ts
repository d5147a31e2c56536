import { PRODUCT_ON_SALE, switchOptions, TACO_WITH_MEATS } from '../../support/menuFixtures';
import { signIn } from '../../support/client';
import { openStore } from '../../support/stores';

export async function captureStorefront({ openPhone, server, language, customer, t }) {
  const createOwner = () => signIn(server, { name: 'Rosa Cruz', language });
  const { owner, store, products } = await openStore(server, {
    owner: await createOwner(),
    name: 'Antojitos Rosa',
    products: [TACO_WITH_MEATS, PRODUCT_ON_SALE],
  });
  await switchOptions(owner, products[0], [0], false);

  let phone = await openPhone(customer);
  await phone.page.getByRole('button', { name: store.name }).click();
  await phone.captureAfterText(PRODUCT_ON_SALE.name, 'sale');
  await phone.captureModal(TACO_WITH_MEATS.name, 'sold-out-option');

  phone = await openPhone(owner);
  await phone.openTab('MenuEditor');
  await phone.captureModal(t('storefront:options.soldOut', { count: 1 }), 'option-switches');
  await phone.captureModal(PRODUCT_ON_SALE.name, 'sale-form');

  const emptyStore = await openStore(server, { owner: await createOwner(), products: [] });
  phone = await openPhone(emptyStore.owner);
  await phone.captureAfterText(t('storefront:unlisted.title'), 'unlisted');
}
