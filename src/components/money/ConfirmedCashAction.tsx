import Banknote from 'lucide-react-native/icons/banknote';
import { useState } from 'react';
import { useCashMutation } from '../../hooks/money/useCashMutation';
import { messageOf } from '../../services/core/ApiError';
import { useIsOnline } from '../../state/link';
import { Button, Dialog } from '../shared';

interface ConfirmedCashActionProps {
  send: () => Promise<unknown>;
  label: string;
  spokenLabel?: string;
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
}

/** A button that asks in a dialog before it calls `send`. */
export function ConfirmedCashAction({
  send,
  label,
  spokenLabel,
  successMessage,
  ...dialog
}: ConfirmedCashActionProps) {
  const [isAsking, setAsking] = useState(false);
  const isOnline = useIsOnline();
  const mutation = useCashMutation<void>(send, successMessage);
  const closeDialog = () => setAsking(false);
  return (
    <>
      <Button
        compact
        variant="quiet"
        label={label}
        spokenLabel={spokenLabel}
        disabled={!isOnline}
        onPress={() => {
          mutation.reset();
          setAsking(true);
        }}
      />
      <Dialog
        {...dialog}
        icon={Banknote}
        tone="amber"
        visible={isAsking}
        busy={mutation.isPending}
        error={mutation.error ? messageOf(mutation.error) : undefined}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: closeDialog })}
        onClose={closeDialog}
      />
    </>
  );
}
