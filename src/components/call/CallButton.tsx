import type { Role } from '@huacal/contract';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useCallControls } from '../../hooks/orders/useCall';
import { useIsOnline } from '../../state/link';
import { useRole } from '../../state/role';
import { size } from '../../theme';
import { IconButton } from '../shared';

interface CallButtonProps {
  order: { id: string; code: string };
  to: Role;
  /** Of the person or store being called. */
  name: string;
}

/** Starts a masked call between an open order's driver and its customer or store. */
export function CallButton({ order, to, name }: CallButtonProps) {
  const { t } = useTranslation('call');
  const { start } = useCallControls();
  const ownRole = useRole(state => state.active);
  const isOnline = useIsOnline();
  return (
    <IconButton
      icon={Phone}
      label={t(`callTo.${to}`)}
      variant="tint"
      size={size.touch}
      disabled={!isOnline}
      onPress={() =>
        start({ orderId: order.id, orderCode: order.code, ownRole, other: { role: to, name } })
      }
    />
  );
}
