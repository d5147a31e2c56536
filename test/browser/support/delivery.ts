import { button } from './locators';

/** For `openPhone`: a driver who has granted location before. */
export const LOCATED = { asked: ['location', 'backgroundLocation'] };

/** A driver's phone, on Active delivery. */
export async function openDelivery(openPhone, driver) {
  const phone = await openPhone(driver, LOCATED);
  await button(phone, 'See delivery').click();
  return phone;
}

export const readSavedRoutes = async phone =>
  Object.entries(await phone.stored()).find(([key]) => key.endsWith('/routes'))?.[1] ?? '';
