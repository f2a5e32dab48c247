import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { createTokenStorage } from './tokenStorage';

const mockEntries = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'aesGcm' },
  getGenericPassword: jest.fn(
    async ({ service }) => mockEntries.get(service) ?? false,
  ),
  setGenericPassword: jest.fn(async (username, password, { service }) => {
    mockEntries.set(service, { username, password });
    return { service };
  }),
  resetGenericPassword: async ({ service }) => mockEntries.delete(service),
}));

const tokens = { accessToken: 'access', refreshToken: 'refresh' };
const tokenStorage = createTokenStorage({ recordError: jest.fn() });

beforeEach(() => mockEntries.clear());

test('loads the saved tokens', async () => {
  await tokenStorage.saveTokens(tokens);

  expect(await tokenStorage.loadTokens()).toEqual(tokens);
});

test('loads null after clearTokens', async () => {
  await tokenStorage.saveTokens(tokens);

  await tokenStorage.clearTokens();

  expect(await tokenStorage.loadTokens()).toBeNull();
});

test('binds the entry to this device', async () => {
  await tokenStorage.saveTokens(tokens);

  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options.accessible).toBe('thisDeviceOnly');
});

test.each(['not json', '{"accessToken":1}'])(
  'loads null from the corrupt entry %p',
  async password => {
    getGenericPassword.mockResolvedValueOnce({ password });

    expect(await tokenStorage.loadTokens()).toBeNull();
  },
);

test('loads null when the entry cannot be decrypted', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));

  expect(await tokenStorage.loadTokens()).toBeNull();
});

test('rejects when the keychain stores nothing', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStorage.saveTokens(tokens)).rejects.toThrow('keychain');
});
