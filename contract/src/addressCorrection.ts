import { isInBox, straightMeters, type Box, type Point } from './geo';
import type { AddressSnapshot, Order } from './order';
import { canTransition } from './orderStates';

export const canCorrectAddress = (order: Order): boolean =>
  order.addressSnapshot !== null &&
  order.doorReportCount === 0 &&
  canTransition(order, 'customer', 'correctAddress');

/** Measured from the pin at placing, so that several corrections cannot add up to more. */
export const isPinCorrectable = (
  address: AddressSnapshot,
  pin: Point,
  town: { box: Box; pinCorrectionMeters: number },
): boolean =>
  isInBox(pin, town.box) &&
  straightMeters(address.originalPin ?? address, pin) <= town.pinCorrectionMeters;
