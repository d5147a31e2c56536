import { canTransition, type Order } from '@huacal/contract';
import { useSheet } from '../../../hooks/shared/useSheet';
import { OrderLines } from '../../order';
import { AmendSheet } from './AmendSheet';

/** An accepted order's lines, each with a button that amends it for as long as the store may. */
export function AmendableLines({ order }: { order: Order }) {
  const sheet = useSheet<string>();
  const item = order.items.find(({ id }) => id === sheet.subject);
  return (
    <>
      <OrderLines
        items={order.items}
        prices={false}
        onEdit={canTransition(order, 'store', 'amend') ? sheet.open : undefined}
      />
      {item && (
        <AmendSheet
          key={sheet.key}
          order={order}
          item={item}
          visible={sheet.visible}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
