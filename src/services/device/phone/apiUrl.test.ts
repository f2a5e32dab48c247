import Config from 'react-native-config';

import { getApiUrl } from './apiUrl';

jest.mock('react-native-config', () => ({}));

afterEach(() => {
  global.__DEV__ = true;
});

test('removes a trailing slash', () => {
  Config.API_URL = 'https://api.example.com/';

  expect(getApiUrl()).toBe('https://api.example.com');
});

test('accepts http in a debug build', () => {
  Config.API_URL = 'http://localhost:8000';

  expect(getApiUrl()).toBe('http://localhost:8000');
});

test('rejects http in a release build', () => {
  global.__DEV__ = false;
  Config.API_URL = 'http://api.example.com';

  expect(getApiUrl).toThrow('API_URL must use https');
});

test.each([undefined, '', 'api.example.com'])('rejects API_URL %p', value => {
  Config.API_URL = value;

  expect(getApiUrl).toThrow('Copy .env.example to .env');
});
