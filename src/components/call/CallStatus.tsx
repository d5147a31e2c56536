import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/shared/useNow';
import type { CallPhase } from '../../state/call';
import { AppText } from '../shared';

export function CallStatus({ phase }: { phase: CallPhase }) {
  const { t } = useTranslation('call');
  if (phase.status === 'talking') {
    return <CallClock since={phase.since} />;
  }
  return (
    <AppText
      role="status"
      aria-live="polite"
      variant="title"
      weight="medium"
      color="white"
      align="center"
    >
      {phase.status !== 'over' && t(`status.${phase.status}`)}
      {phase.status === 'over' &&
        (phase.ending === 'refused' ? phase.message : t(`ending.${phase.ending}`))}
    </AppText>
  );
}

function CallClock({ since }: { since: number }) {
  const seconds = Math.max(0, Math.floor((useNow(1000) - since) / 1000));
  return (
    <AppText role="timer" variant="title" weight="medium" color="white">
      {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
    </AppText>
  );
}
