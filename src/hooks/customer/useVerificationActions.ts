import { useMutation } from '@tanstack/react-query';
import { getPorts } from '../../services/core/ports';
import { showFailure } from '../../services/core/showFailure';
import { cancelVerification } from '../../services/customer/cardVerification.service';

export const useOpenVerificationPage = () =>
  useMutation({
    mutationFn: (url: string) => getPorts().device.openInBrowser(url),
    onError: showFailure,
  });

export const useCancelVerification = () =>
  useMutation({ mutationFn: cancelVerification, onError: showFailure });
