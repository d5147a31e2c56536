import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useLostEntries, usePendingSignOuts } from '../../state/outbox';
import { Banner } from '../shared';

/** What the last session left unsent: entries that were lost with it, or the sign-out itself. */
export function SignOutStatus() {
  const { t } = useTranslation('account');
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
      {items.length > 0 && (
        <Banner tone="red" message={t('signOut.lost.summary', { items: items.join(', ') })} />
      )}
      {isPending && <Banner icon={CloudUpload} message={t('signOut.pending')} />}
    </>
  );
}
