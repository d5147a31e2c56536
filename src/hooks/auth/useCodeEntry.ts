import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signInWithCode } from '../../services/auth/signIn.service';
import { isOutcomeUnknown, messageOf } from '../../services/core/ApiError';
import { getPorts } from '../../services/core/ports';

export const CODE_LENGTH = 6;

/** The code as it is typed. The sixth digit sends it. */
export function useCodeEntry(phoneNumber: string) {
  const { t } = useTranslation('signIn');
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [attemptId] = useState(() => getPorts().device.randomId());

  const verify = useMutation({
    mutationFn: (digits: string) => signInWithCode(phoneNumber, digits, attemptId),
    onError(failure) {
      getPorts().device.haptic('error');
      setError(messageOf(failure));
      // A code that got no response is sent again as it is.
      if (!isOutcomeUnknown(failure)) {
        setCode('');
      }
    },
  });

  function type(typed: string) {
    const digits = typed.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    setError(undefined);
    if (digits.length === CODE_LENGTH && !verify.isPending) {
      verify.mutate(digits);
    }
  }

  const submit = () => (code.length === CODE_LENGTH ? type(code) : setError(t('code.incomplete')));

  return { code, error, type, submit, isChecking: verify.isPending };
}
