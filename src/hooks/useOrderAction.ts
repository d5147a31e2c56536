import { useMutation } from '@tanstack/react-query';
import { actOnOrder, type ActionBody, type OrderAction } from '../services/orders/orderActions';

/** Every screen that shows the order follows the outcome. The caller shows a failure. */
export const useOrderAction = <Name extends OrderAction>(name: Name, orderId: string) =>
  useMutation({ mutationFn: (body: ActionBody<Name>) => actOnOrder(name, orderId, body) });
