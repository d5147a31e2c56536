import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useLocationPermission } from '../../hooks/driver/useDriverLocation';
import { useGpsStatus } from '../../state/phone';
import { Banner } from '../shared';

/**
 * Renders while the app lacks the background permission or a GPS fix. A driver who is online
 * from another phone is asked first, since iOS lists no Location setting until the app has asked.
 */
export function LocationBanner({ wasRefused }: { wasRefused?: boolean }) {
  const { t } = useTranslation(['driver', 'common']);
  const { isMissing, hasAsked, ask, openSettings } = useLocationPermission();
  const needsSettings = wasRefused || hasAsked;
  const isGpsLost = useGpsStatus(state => state.isLost);
  if (isGpsLost && !isMissing) {
    return <Banner icon={MapPinOff} title={t('location.lostTitle')} message={t('location.lost')} />;
  }
  return isMissing ? (
    <Banner
      icon={MapPinOff}
      title={t('location.refusedTitle')}
      message={t(needsSettings ? 'location.refused' : 'location.message')}
      action={
        needsSettings
          ? { label: t('common:openSettings'), onPress: openSettings }
          : { label: t('common:continue'), onPress: ask }
      }
    />
  ) : null;
}
