import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { getPorts } from '../../services/core/ports';
import { usePushPermission } from '../../state/notices';
import { Banner } from '../shared';

/** Shown only while the phone refuses notifications. */
export function NotificationsOffBanner() {
  const { t } = useTranslation(['notices', 'common']);
  const isRefused = usePushPermission(state => state.isRefused);
  return isRefused ? (
    <Banner
      icon={BellOff}
      title={t('refused.title')}
      message={t('refused.message')}
      action={{ label: t('common:openSettings'), onPress: () => getPorts().device.openSettings() }}
    />
  ) : null;
}
