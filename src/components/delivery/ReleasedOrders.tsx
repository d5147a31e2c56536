import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useReleases } from '../../hooks/driver/useReleases';
import { CallButton } from '../call';
import { PersonWell } from '../order';
import { Banner } from '../shared';

/** Why each order was taken from the driver. One whose bag they still have cannot be dismissed. */
export function ReleasedOrders() {
  const { t } = useTranslation('cancellation');
  const { releases, dismiss } = useReleases();
  return releases.map(release => {
    const { orderId, code, cause, bag } = release;
    const name = release.newDriverName ?? '';
    const hasBag = bag === 'to_hand_over';
    const sentences = [
      t(`release.cause.${cause}`),
      t(`release.bag.${bag}`, { name }),
      t('release.money'),
    ];
    return (
      <Banner
        key={orderId}
        icon={Undo2}
        title={t('release.title', { code })}
        message={sentences.join(' ')}
        onDismiss={hasBag ? undefined : () => dismiss(release)}
      >
        {hasBag && (
          <PersonWell role="driver" name={name}>
            <CallButton order={{ id: orderId, code }} to="driver" name={name} />
          </PersonWell>
        )}
      </Banner>
    );
  });
}
