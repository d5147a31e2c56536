import type { User } from '@huacal/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { useTown } from '../../hooks/shared/useTown';
import { useIsOnline } from '../../state/link';
import { switchRole } from '../../state/role';
import { Banner, Button, EmptyState } from '../shared';

type Application = NonNullable<User['driver']>;

/** How an application to sell or to drive stands. */
export function ApplicationOutcome({
  work,
  approval,
  reason,
}: Application & { work: 'store' | 'driver' }) {
  const { t } = useTranslation('catalog');
  const { contact } = useTown().operator;
  switch (approval) {
    case 'pending':
      return (
        <EmptyState
          icon={Hourglass}
          tone="amber"
          title={t('apply.pending')}
          message={t(`apply.${work}.pending`)}
        />
      );
    case 'approved':
      return (
        <EmptyState
          icon={BadgeCheck}
          tone="green"
          title={t('apply.approved')}
          message={t(`apply.${work}.approved`)}
          action={{ label: t(`apply.${work}.start`), onPress: () => switchRole(work) }}
        />
      );
    case 'refused':
      return (
        <Banner
          tone="red"
          title={t('apply.refused', { reason: reason ?? '' })}
          message={t('apply.correct')}
        />
      );
    case 'suspended':
      return (
        <EmptyState
          icon={Ban}
          tone="red"
          title={t('apply.suspended', { reason: reason ?? '' })}
          message={t('apply.contact', { contact })}
        />
      );
  }
}

interface SendApplicationProps {
  submit: () => void;
  isSending: boolean;
  failure: string | null;
}

export function SendApplication({ submit, isSending, failure }: SendApplicationProps) {
  const { t } = useTranslation(['catalog', 'common']);
  const isOnline = useIsOnline();
  return (
    <>
      {failure ? <Banner tone="red" message={failure} /> : null}
      <Button
        label={t('apply.send')}
        busy={isSending}
        disabled={!isOnline}
        reason={t('common:needsConnection')}
        onPress={submit}
      />
    </>
  );
}
