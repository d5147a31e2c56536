import BellRing from 'lucide-react-native/icons/bell-ring';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../components/account/RowGroup';
import { NotificationsOffBanner } from '../../components/order';
import { Banner, GlassHeader, ListRow, Screen, ToggleRow } from '../../components/shared';
import { useMe } from '../../hooks/account/useMe';
import { useNotificationSettings } from '../../hooks/account/useNotificationSettings';
import { messageOf } from '../../services/core/ApiError';
import { getPorts } from '../../services/core/ports';
import { useIsOnline } from '../../state/link';
import { space } from '../../theme';

const TOPICS = [
  { topic: 'orderUpdates', icon: ShoppingBag },
  { topic: 'chat', icon: MessageCircle },
] as const;
const DRIVER_TOPICS = [
  ...TOPICS,
  { topic: 'offers', icon: Package },
  { topic: 'waitingOrders', icon: BellRing },
] as const;

export function NoticeSettingsScreen() {
  const { t } = useTranslation('account');
  const me = useMe();
  const isOnline = useIsOnline();
  const { settings, change, failure } = useNotificationSettings();

  return (
    <Screen header={<GlassHeader title={t('notices.title')} />}>
      <NotificationsOffBanner />
      <RowGroup>
        {(me.driver ? DRIVER_TOPICS : TOPICS).map(({ topic, icon }) => (
          <ToggleRow
            key={topic}
            icon={icon}
            label={t(`notices.${topic}.label`)}
            detail={t(`notices.${topic}.detail`)}
            value={settings[topic]}
            disabled={!isOnline}
            style={styles.flush}
            onChange={isOn => change({ [topic]: isOn })}
          />
        ))}
      </RowGroup>
      {failure && <Banner tone="red" message={messageOf(failure)} />}
      <Banner
        tone="neutral"
        message={t(me.roles.includes('store') ? 'notices.alwaysForStore' : 'notices.always')}
      />
      <RowGroup>
        <ListRow
          icon={Volume2}
          label={t('notices.system')}
          detail={t('notices.systemDetail')}
          onPress={() => getPorts().device.openSettings()}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  flush: { paddingHorizontal: space.none },
});
