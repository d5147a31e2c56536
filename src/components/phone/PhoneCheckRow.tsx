import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PhoneCheck } from '../../ports/systemSettings';
import { openSettingsPage } from '../../services/phone/phoneChecks';
import { space } from '../../theme';
import { LocationBanner } from '../delivery/LocationBanner';
import { Banner, ListRow, Tag, Column } from '../shared';

const ICONS = {
  notifications: Bell,
  alarmChannel: AlarmClock,
  alarmVolume: Volume2,
  battery: BatteryCharging,
  location: MapPin,
};

export function PhoneCheckRow({ check, isPassing }: { check: PhoneCheck; isPassing: boolean }) {
  const { t } = useTranslation('phone');
  return (
    <>
      <ListRow
        icon={ICONS[check]}
        label={t(`checks.${check}.label`)}
        trailing={
          isPassing && (
            <Column>
              <Tag tone="green" label={t('passing')} />
            </Column>
          )
        }
      />
      {!isPassing && (
        <Column style={styles.problem}>
          {check === 'location' ? (
            <LocationBanner />
          ) : (
            <Banner
              title={t(`checks.${check}.problem`)}
              message={t(`checks.${check}.advice`)}
              action={{
                label: t(`checks.${check}.action`),
                onPress: () => openSettingsPage(check),
              }}
            />
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  problem: { marginBottom: space.md },
});
