import { formatPesos } from '@huacal/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import {
  useCancelVerification,
  useOpenVerificationPage,
} from '../../hooks/customer/useVerificationActions';
import type { PendingVerification } from '../../state/cardVerification';
import { useIsOnline } from '../../state/link';
import { Banner, Button, EmptyState, GlassHeader, Screen } from '../shared';

/** Takes the place of the checkout form during 3-D Secure, so that no second order is sent. */
export function CardVerificationStep({ id, totalCents, url }: PendingVerification) {
  const { t } = useTranslation(['money', 'shopping', 'common']);
  const isOnline = useIsOnline();
  const openPage = useOpenVerificationPage();
  const cancel = useCancelVerification();

  // The main action is last, where a second tap on Place order lands.
  const footer = (
    <>
      <Button
        variant="quiet"
        label={t('verification.cancel')}
        busy={cancel.isPending}
        disabled={!isOnline}
        onPress={() => cancel.mutate(id)}
      />
      <Button
        label={t('verification.open')}
        trailingIcon={ExternalLink}
        busy={isOnline && !url}
        disabled={!isOnline}
        reason={t('common:needsConnection')}
        onPress={() => url && openPage.mutate(url)}
      />
    </>
  );

  return (
    <Screen
      ground="white"
      header={<GlassHeader title={t('shopping:checkout.title')} />}
      footer={footer}
    >
      <EmptyState
        icon={ShieldCheck}
        title={t('verification.title')}
        message={t('verification.message', { amount: formatPesos(totalCents) })}
      />
      <Banner tone="neutral" message={t(url ? 'verification.hint' : 'verification.processing')} />
    </Screen>
  );
}
