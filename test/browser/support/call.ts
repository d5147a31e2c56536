export const callScreen = phone => phone.getByRole('dialog', { name: /^(Call|Llamada)$/ });

export const pressCallKey = (phone, name, role = 'button') =>
  callScreen(phone).getByRole(role, { name, exact: true }).click();

/** `ringtone`, `ringback`, `conversation` or `off`. */
export const soundOf = phone => phone.evaluate(() => globalThis.heard.sound);

/** From the driver's phone. */
export async function callFromDelivery(phone, whom) {
  await phone.getByRole('tab', { name: 'Delivery' }).click();
  await phone.getByRole('button', { name: `Call the ${whom}` }).click();
}
