import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

export default {
  platform: Platform.OS,
  appVersion: Constants.expoConfig.version,
  newId: () => randomUUID(),
  now: () => new Date(),
  keyValue: AsyncStorage,
};
