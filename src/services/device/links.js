import { Linking, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;
const hasExactAlarmSetting = Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

export default {
  call: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
  openSettings: () => Linking.openSettings(),
  openExactAlarmSettings: hasExactAlarmSetting
    ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    : null,
};
