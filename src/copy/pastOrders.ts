import { bilingual } from './bilingual';

export const pastOrders = bilingual(
  {
    title: 'Pedidos anteriores',
    detailTitle: 'Pedido',
    view: 'Ver pedido',
    emptyTitle: 'Aún no hay pedidos anteriores',
    emptyMessage: 'Aquí verás los entregados y los cancelados.',
    hasProblem: 'Con reporte',
    goneTitle: 'Este pedido ya no está a tu cargo',
    goneMessage: 'No tienes que hacer nada más con él.',
    sale: 'Venta',
    commission: 'Comisión',
    net: 'Para tu tienda',
    earned: 'Envío y propina',
    correction: {
      refund: 'Reembolso a tu cargo',
      adjustment: 'Ajuste de Huacal',
      shortfall_allowed: 'Faltante cubierto',
      unknown: 'Ajuste de Huacal',
    },
  },
  {
    title: 'Past orders',
    detailTitle: 'Order',
    view: 'See order',
    emptyTitle: 'No past orders yet',
    emptyMessage: 'Delivered and cancelled orders will be here.',
    hasProblem: 'Reported',
    goneTitle: 'This order is no longer yours',
    goneMessage: 'You have nothing more to do with it.',
    sale: 'Sale',
    commission: 'Commission',
    net: 'For your store',
    earned: 'Fee and tip',
    correction: {
      refund: 'Refund at your cost',
      adjustment: 'Adjustment by Huacal',
      shortfall_allowed: 'Shortfall covered',
      unknown: 'Adjustment by Huacal',
    },
  },
);
