import { useTranslation } from 'react-i18next';
import { useCodeRequest } from '../../hooks/auth/useCodeRequest';
import { useNow } from '../../hooks/shared/useNow';
import { messageOf } from '../../services/core/ApiError';
import { showToast } from '../../state/toasts';
import { Banner, Button } from '../shared';

/** Time for a slow SMS to arrive, since a number gets only five codes an hour. */
const WAIT_SECONDS = 30;

interface ResendCodeProps {
  to: string;
  sentAt: string;
  onSent: (sentAt: string) => void;
}

export function ResendCode({ to, sentAt, onSent }: ResendCodeProps) {
  const { t } = useTranslation('signIn');
  const elapsedMs = useNow(1_000) - Date.parse(sentAt);
  const seconds = WAIT_SECONDS - Math.max(0, Math.round(elapsedMs / 1_000));
  const request = useCodeRequest(sent => {
    showToast(t('code.resent'));
    onSent(sent.sentAt);
  });

  return (
    <>
      <Button
        variant="link"
        compact
        label={seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend')}
        disabled={seconds > 0}
        busy={request.isPending}
        onPress={() => request.mutate({ phone: to })}
      />
      {request.error && <Banner tone="red" message={messageOf(request.error)} />}
    </>
  );
}
