import Constants from 'expo-constants';
import { modelName, osName, osVersion } from 'expo-device';
import { getLocales } from 'expo-localization';

// eslint-disable-next-line lingui/no-unlocalized-strings -- A name.
const ANDROID = 'Android';
const UNKNOWN = 'unknown';

/** @returns {import('@/redux/model/records/feedback').Diagnostics} */
export function readDiagnostics() {
  // Some Android phones give their whole build fingerprint as the system's name.
  const system = process.env.EXPO_OS === 'android' ? ANDROID : osName;
  return {
    appVersion: Constants.expoConfig?.version ?? UNKNOWN,
    os: [system, osVersion].filter(Boolean).join(' ') || UNKNOWN,
    deviceModel: modelName ?? UNKNOWN,
    locale: getLocales()[0].languageTag,
  };
}
