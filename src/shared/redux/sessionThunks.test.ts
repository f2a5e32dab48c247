import { createRestoredStore } from '../../../test/createRestoredStore';
import { createFakeDevice } from '../../../test/fakes/device';
import { startSession } from './sessionThunks';

test('starts the session when the keychain refuses the tokens', async () => {
  const device = createFakeDevice();
  device.tokenStorage.saveTokens.mockRejectedValue(
    new Error('Keystore failure.'),
  );
  const { store } = await createRestoredStore(device);

  await store.dispatch(
    startSession({
      accessToken: 'access-token',
      refreshToken: 'refresh-token',
    }),
  );

  expect(store.getState().session.status).toBe('signedIn');
});
