import { useMutation } from '@tanstack/react-query';
import { requestCode } from '../services/auth/signIn.service';
import { phone } from '../services/core/phone';

export const useCodeRequest = (onSent: (e164: string) => void) =>
  useMutation({
    mutationFn: requestCode,
    onSuccess: sent => onSent(sent.phone),
    onError: () => phone().device.haptic('error'),
  });
