import type { LucideIcon } from 'lucide-react-native';
import { useState, type ComponentProps } from 'react';
import { useOrderStep } from '../../hooks/orders/useOrderStep';
import type { ActionBody, OrderAction } from '../../services/orders/orderActions';
import type { Tone } from '../../theme';
import { Button, Dialog } from '../shared';

type ActionRequest = {
  [Name in OrderAction]: ActionBody<Name> extends void
    ? { action: Name; body?: undefined }
    : { action: Name; body: ActionBody<Name> };
}[OrderAction];

interface ConfirmedActionProps {
  orderId: string;
  label: string;
  icon: LucideIcon;
  button?: Pick<ComponentProps<typeof Button>, 'variant' | 'compact' | 'reason' | 'style'>;
  tone?: Tone;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onDone?: () => void;
}

/** A button that asks in a dialog before it acts on the order. */
export function ConfirmedAction({
  action,
  body,
  orderId,
  label,
  button,
  onDone,
  ...dialog
}: ActionRequest & ConfirmedActionProps) {
  const [isAsking, setAsking] = useState(false);
  const step = useOrderStep(action, orderId, { inModal: true, onDone });
  return (
    <>
      <Button
        label={label}
        icon={dialog.icon}
        variant="quiet"
        {...button}
        disabled={step.button.disabled}
        onPress={() => {
          step.reset();
          setAsking(true);
        }}
      />
      <Dialog
        tone="amber"
        {...dialog}
        visible={isAsking}
        busy={step.button.busy}
        error={step.failure}
        onConfirm={() => step.take(body)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
