export const button = (phone, name) => phone.getByRole('button', { name });

export const storeCard = (phone, name = 'Taquería Doña Lupe') =>
  button(phone, new RegExp(`^${name},`));

export async function goToCheckout(phone) {
  await button(phone, 'View cart').click();
  await button(phone, 'Continue').click();
}

/** From Home, adds one of each product and opens Checkout. */
export async function checkOut(phone, products = ['Tacos al pastor']) {
  await storeCard(phone).click();
  for (const name of products) {
    await button(phone, `Add ${name}`).click();
  }
  await goToCheckout(phone);
}

export const ordersOf = async person => (await person.call('listOrders', { query: {} })).items;
