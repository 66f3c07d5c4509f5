import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';
import type { System, TextStore } from '../services';

export const phoneSettingsStore: TextStore = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};

export const phoneSecretStore: TextStore = {
  get: (key) => SecureStore.getItemAsync(key),
  set: (key, value) =>
    SecureStore.setItemAsync(key, value, {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  remove: (key) => SecureStore.deleteItemAsync(key),
};

const IMPACTS = {
  heavy: ImpactFeedbackStyle.Heavy,
  medium: ImpactFeedbackStyle.Medium,
  light: ImpactFeedbackStyle.Light,
  soft: ImpactFeedbackStyle.Soft,
};

export const phoneSystem: System = {
  locales: () => getLocales().map((locale) => locale.languageTag),
  newId: () => randomUUID(),
  async copyText(text) {
    await setStringAsync(text);
  },
  vibrate(weight) {
    // A phone with no haptics loses nothing.
    impactAsync(IMPACTS[weight]).catch(() => {});
  },
  openSettings: () => void Linking.openSettings(),
  openLink: (url) => void Linking.openURL(url),
};
