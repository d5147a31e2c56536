import type { ReplyOf } from '@huacal/contract';
import { useMutation } from '@tanstack/react-query';
import { requestCode } from '../../services/auth/signIn.service';
import { getPorts } from '../../services/core/ports';

export const useCodeRequest = (onSent: (sent: ReplyOf<'requestCode'>) => void) =>
  useMutation({
    mutationFn: requestCode,
    onSuccess: onSent,
    onError: () => getPorts().device.haptic('error'),
  });
