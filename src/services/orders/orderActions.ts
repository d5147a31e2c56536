import type { Order, ReplyOf, RequestOf, RouteName, routes } from '@huacal/contract';
import { translator } from '../../copy';
import { api } from '../core/api';
import { ApiError } from '../core/ApiError';
import { refreshOpenOrders, refreshOrder, rememberOrder } from './orderCache';

export type OrderAction =
  | 'releaseOrder'
  | {
      [Name in RouteName]: [(typeof routes)[Name]['path'], ReplyOf<Name>] extends [
        `/orders/:id/${string}`,
        Order,
      ]
        ? Name
        : never;
    }[RouteName];

export type ActionBody<Name extends OrderAction> = {
  [Each in Name]: RequestOf<Each> extends { body: infer Body } ? Body : void;
}[Name];

export async function actOnOrder<Name extends OrderAction>(
  name: Name,
  orderId: string,
  body: ActionBody<Name>,
): Promise<ReplyOf<Name>> {
  const request = { params: { id: orderId }, body };
  try {
    const order = await api<OrderAction>(name, request);
    if (order === undefined || name === 'releaseOrder') {
      await refreshOpenOrders();
    } else {
      rememberOrder(order);
    }
    return order as ReplyOf<Name>;
  } catch (error) {
    // A refusal mostly means that the order moved on, and a lost answer that it may have.
    void refreshOpenOrders();
    void refreshOrder(orderId);
    throw error;
  }
}

const hasNoResponse = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.code === 'unreachable';

/** By order id, a token of the most recent action, for as long as that action is in flight. */
const latestActions = new Map<string, symbol>();

/**
 * An action with no response may have worked, so it is sent again to find out, unless that could
 * undo a later action on the order. Without any response, the error says that the outcome is unknown.
 */
export const actOnOrderWithRetry: typeof actOnOrder = async (name, orderId, body) => {
  const token = Symbol(name);
  const isLatest = () => latestActions.get(orderId) === token;
  latestActions.set(orderId, token);
  try {
    return await actOnOrder(name, orderId, body).catch(error =>
      hasNoResponse(error) && isLatest() ? actOnOrder(name, orderId, body) : Promise.reject(error),
    );
  } catch (error) {
    if (hasNoResponse(error)) {
      error.message = translator.t('account:failure.unconfirmed');
    }
    throw error;
  } finally {
    if (isLatest()) {
      latestActions.delete(orderId);
    }
  }
};
