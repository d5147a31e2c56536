import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCodeRequest } from '../../hooks/auth/useCodeRequest';
import { useNow } from '../../hooks/shared/useNow';
import { messageOf } from '../../services/core/ApiError';
import { serverNow } from '../../state/link';
import { showToast } from '../../state/toasts';
import { Banner, Button } from '../shared';

/** Time for a slow SMS to arrive, since a number gets only five codes an hour. */
const WAIT_SECONDS = 30;

export function ResendCode({ to, onSent }: { to: string; onSent: () => void }) {
  const { t } = useTranslation('signIn');
  const [sentAt, setSentAt] = useState(serverNow);
  const seconds = WAIT_SECONDS - Math.max(0, Math.round((useNow(1_000) - sentAt) / 1_000));
  const request = useCodeRequest(() => {
    setSentAt(serverNow());
    showToast(t('code.resent'));
    onSent();
  });

  return (
    <>
      <Button
        variant="link"
        compact
        label={seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend')}
        disabled={seconds > 0}
        busy={request.isPending}
        onPress={() => request.mutate(to)}
      />
      {request.error && <Banner tone="red" message={messageOf(request.error)} />}
    </>
  );
}
