import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getVersion } from 'react-native-device-info';
import { getCountry, getLocales, getTimeZone } from 'react-native-localize';

import type { SystemService } from '../system';

export const system: SystemService = {
  getLocale: () => ({
    languageCode: getLocales()[0].languageCode,
    // The region setting, which can differ from the country of the preferred language.
    countryCode: getCountry(),
    timeZone: getTimeZone(),
  }),

  getAppVersion: getVersion,

  openSettings: () => Linking.openSettings(),

  async dialPhoneNumber(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
  },

  hideSplashScreen: () => BootSplash.hide({ fade: true }),
};
