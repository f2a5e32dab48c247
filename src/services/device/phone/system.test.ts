import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import { system } from './system';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.2.3' }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'en', countryCode: 'US' },
    { languageCode: 'ko', countryCode: 'KR' },
  ],
  getCountry: () => 'KR',
  getTimeZone: () => 'Asia/Seoul',
}));

test('takes the country from the region setting, not from the language', () => {
  expect(system.getLocale()).toEqual({
    languageCode: 'en',
    countryCode: 'KR',
    timeZone: 'Asia/Seoul',
  });
});

test('returns the native version', () => {
  expect(system.getAppVersion()).toBe('1.2.3');
});

test('dials only the digits and the plus sign', async () => {
  await system.dialPhoneNumber('+82 (2) 123-4567');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+8221234567');
});

test('opens the system settings', async () => {
  await system.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('fades the splash screen out', async () => {
  await system.hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
