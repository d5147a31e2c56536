import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useLocationPermission } from '../../hooks/driver/useDriverLocation';
import { Banner } from '../shared';

/**
 * Draws only while the app may not follow the driver in the background. A driver who is online
 * from another phone is asked first, since iOS lists no Location setting until the app has asked.
 */
export function LocationBanner({ wasRefused }: { wasRefused?: boolean }) {
  const { t } = useTranslation(['driver', 'common']);
  const { isMissing, hasAsked, ask, openSettings } = useLocationPermission();
  const needsSettings = wasRefused || hasAsked;
  return isMissing ? (
    <Banner
      icon={MapPinOff}
      title={t('location.refusedTitle')}
      message={t(needsSettings ? 'location.refused' : 'location.message')}
      action={
        needsSettings
          ? { label: t('common:openSettings'), onPress: openSettings }
          : { label: t('location.allow'), onPress: ask }
      }
    />
  ) : null;
}
