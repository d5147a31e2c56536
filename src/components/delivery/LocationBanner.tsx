import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useLocationPermission } from '../../hooks/useDriverLocation';
import { Banner } from '../shared';

/** Draws only while the app may not follow the driver in the background. */
export function LocationBanner() {
  const { t } = useTranslation(['driver', 'common']);
  const { isMissing, openSettings } = useLocationPermission();
  return isMissing ? (
    <Banner
      icon={MapPinOff}
      title={t('location.refusedTitle')}
      message={t('location.refused')}
      action={{ label: t('common:openSettings'), onPress: openSettings }}
    />
  ) : null;
}
