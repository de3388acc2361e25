import { noop } from 'es-toolkit/function/noop';
import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Linking } from 'react-native';

import type { DeviceService } from '@/services';

import { random } from './random';

/** expo-localization numbers the days from Sunday, and ISO 8601 from Monday. */
function convertToIsoWeekday(weekday: Weekday): number {
  return weekday === Weekday.SUNDAY ? 7 : weekday - 1;
}

export const device: DeviceService = {
  getAppVersion() {
    const version = Constants.expoConfig?.version;
    if (version === undefined)
      throw new Error('Constants.expoConfig.version is undefined');
    return version;
  },

  getLocale() {
    const locales = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTags: locales.map(locale => locale.languageTag),
      regionCode: locales[0].regionCode,
      currencyCode: locales[0].currencyCode,
      uses24HourClock: calendar.uses24hourClock,
      firstWeekday: convertToIsoWeekday(
        calendar.firstWeekday ?? Weekday.MONDAY,
      ),
    };
  },

  openSystemSettings: () => Linking.openSettings(),

  async openUrl(url) {
    await Linking.openURL(url);
  },

  keepScreenAwake() {
    const tag = random.createId();
    // Both calls reject on Android once the activity has been destroyed.
    activateKeepAwakeAsync(tag).catch(noop);
    return () => {
      deactivateKeepAwake(tag).catch(noop);
    };
  },

  hideSplashScreen: SplashScreen.hide,

  setWindowBackground(color) {
    // Rejects on Android without an activity, where no window is visible.
    setBackgroundColorAsync(color).catch(noop);
  },
};
