/** A customer's phone, on the Tracking screen of their one open order. */
export async function openTracking(openPhone, customer, options) {
  const phone = await openPhone(customer, options);
  await phone.getByRole('tab', { name: /^(Orders|Pedidos)/ }).click();
  await phone.getByRole('button', { name: /^(Track|Seguir)$/ }).click();
  return phone;
}

/** A line of the timeline, named like "Ready, 13:38" or "Ready, pending". */
export const step = (phone, name) => phone.getByRole('listitem', { name });
