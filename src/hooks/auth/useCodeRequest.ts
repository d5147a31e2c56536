import { useMutation } from '@tanstack/react-query';
import { requestCode } from '../../services/auth/signIn.service';
import { getPorts } from '../../services/core/ports';

export const useCodeRequest = (onSent: (e164: string) => void) =>
  useMutation({
    mutationFn: requestCode,
    onSuccess: sent => onSent(sent.phone),
    onError: () => getPorts().device.haptic('error'),
  });
