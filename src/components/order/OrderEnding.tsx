import type { Order, Role } from '@huacal/contract';
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wallet from 'lucide-react-native/icons/wallet';
import { useEnding } from '../../hooks/orders/useEnding';
import { palette, size } from '../../theme';
import { PickupDebts } from '../money/PickupDebts';
import { AppText, Column, Row } from '../shared';

interface OrderEndingProps {
  order: Order;
  role: Role;
  /** For use under a heading that already states the cause. */
  hidesCause?: boolean;
}

/** For a closed order: its cause, what `role` does with the goods, and what they pay or get. */
export function OrderEnding({ order, role, hidesCause }: OrderEndingProps) {
  const { cause, goods, money } = useEnding(order, role);
  return (
    <Column gap="sm">
      {!hidesCause && <Statement icon={Info} text={cause} />}
      {goods ? <Statement icon={ShoppingBag} text={goods} weight="bold" /> : null}
      <Statement icon={Wallet} text={money} />
      {order.pickupPayment && role !== 'customer' && <PickupDebts role={role} orderId={order.id} />}
    </Column>
  );
}

function Statement({
  icon: Icon,
  text,
  weight,
}: {
  icon: LucideIcon;
  text: string;
  weight?: 'bold';
}) {
  return (
    <Row top>
      <Icon size={size.smallIcon} color={palette.muted} />
      <AppText variant="caption" weight={weight} grow>
        {text}
      </AppText>
    </Row>
  );
}
