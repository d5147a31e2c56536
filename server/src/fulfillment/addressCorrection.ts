import { isDeepStrictEqual } from 'node:util';
import { isPinCorrectable, type ParsedRequestOf } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError, requireFound } from '../core/errors';
import { changeOrderAs, isRepeat, notify, type OrderCommand } from '../orders/transaction';
import { applyTransition, requireTransition } from './transitions';

/** Changes only this order's copy of the address. Its fee stays. */
export const correctAddress = (
  ctx: Context,
  tx: Transaction,
  command: OrderCommand,
  correction: ParsedRequestOf<'correctAddress'>['body'],
) =>
  changeOrderAs(ctx, tx, 'customer', command, async orderTx => {
    const { order } = orderTx;
    const address = requireFound(order.addressSnapshot);
    const corrected = { ...address, ...correction };
    if (isRepeat(orderTx, isDeepStrictEqual(corrected, address))) {
      return;
    }
    requireTransition(order, 'customer', 'correctAddress');
    if (order.doorReportCount > 0) {
      throw new DomainError('driver_at_door');
    }
    const { pinCorrectionMeters } = ctx.rules;
    if (!isPinCorrectable(address, corrected, { box: ctx.town.box, pinCorrectionMeters })) {
      throw new DomainError('pin_too_far', { meters: pinCorrectionMeters });
    }
    const originalPin = address.originalPin ?? { lat: address.lat, lng: address.lng };
    await applyTransition(orderTx, 'customer', 'correctAddress', {
      address_snapshot: { ...corrected, originalPin },
      area: ctx.town.areaName(corrected),
    });
    await notify(orderTx, 'address_corrected', ['driver']);
  });
