import { refusalMessage } from '@huacal/contract';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/shared/useLanguage';
import { useAccount } from '../../state/account';
import { useLostEntries, usePendingSignOuts } from '../../state/outbox';
import { Banner } from '../shared';

/** How the last session ended: a deletion, a suspension, lost entries or an unsent sign-out. */
export function SignOutStatus() {
  const { t } = useTranslation('account');
  const wasDeleted = useAccount(state => state.wasDeleted);
  const suspension = useAccount(state => state.suspension);
  const language = useLanguage();
  const lostKinds = useLostEntries(state => state.kinds);
  // `errorCount` is set by the first failed attempt and, unlike `isStalled`, stays during a retry.
  const isPending = usePendingSignOuts(({ entries }) =>
    entries.some(entry => entry.errorCount !== undefined),
  );
  const items = [...new Set(lostKinds)].map(kind =>
    t(`signOut.lost.${kind}`, { count: lostKinds.filter(each => each === kind).length }),
  );
  return (
    <>
      {wasDeleted && <Banner tone="green" message={t('deletion.done')} />}
      {suspension && (
        <Banner tone="red" message={refusalMessage('account_suspended', language, suspension)} />
      )}
      {items.length > 0 && (
        <Banner tone="red" message={t('signOut.lost.summary', { items: items.join(', ') })} />
      )}
      {isPending && <Banner icon={CloudUpload} message={t('signOut.pending')} />}
    </>
  );
}
