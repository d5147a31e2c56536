import notifee, { IOSNotificationSetting } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { SystemSettings } from '../src/ports/systemSettings';
import { getBackgroundModule } from './backgroundModule';

/** From Android 9 the alarm stream's lowest step is above 0, but too quiet for a kitchen. */
const MIN_ALARM_VOLUME = 0.3;

const ANDROID_PAGES = {
  notifications: () => notifee.openNotificationSettings(),
  alarmChannel: () => notifee.openNotificationSettings('orderAlarm'),
  alarmVolume: () => Linking.sendIntent('android.settings.SOUND_SETTINGS'),
  battery: () => notifee.openBatteryOptimizationSettings(),
};

const androidSettings: SystemSettings = {
  runChecks: async () => ({
    alarmChannel: !(await notifee.isChannelBlocked('orderAlarm')),
    alarmVolume: (await getBackgroundModule().getAlarmVolume()) >= MIN_ALARM_VOLUME,
    battery: !(await notifee.isBatteryOptimizationEnabled()),
  }),
  openPage: check => ANDROID_PAGES[check]().catch(() => Linking.openSettings()),
};

/** iOS exposes neither the ringer's volume nor the silent switch, and has no battery restrictions. */
const iosSettings: SystemSettings = {
  async runChecks() {
    const { ios } = await notifee.getNotificationSettings();
    return { alarmChannel: ios.sound !== IOSNotificationSetting.DISABLED };
  },
  openPage: () => Linking.openSettings(),
};

export const systemSettings = Platform.OS === 'ios' ? iosSettings : androidSettings;
