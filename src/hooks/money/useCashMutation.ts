import { useMutation } from '@tanstack/react-query';
import { getPorts } from '../../services/core/ports';
import { refreshMoney } from '../../services/money/money.service';
import { showToast } from '../../state/toasts';

export function useCashMutation<Input>(
  send: (input: Input) => Promise<unknown>,
  successMessage: string,
) {
  return useMutation({
    mutationFn: send,
    onSuccess: () => showToast(successMessage),
    // Also after a failure: the server may have acted, and only its response been lost.
    onSettled: (_reply, error) => {
      getPorts().device.haptic(error ? 'error' : 'success');
      void refreshMoney();
    },
  });
}
