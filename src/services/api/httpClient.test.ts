import { api } from '../../../test/fakes/api';
import { createFakeDevice } from '../../../test/fakes/device';
import { createHttpClient } from './httpClient';

const OLD_TOKENS = { accessToken: 'old', refreshToken: 'old-refresh' };
const NEW_TOKENS = { accessToken: 'new', refreshToken: 'new-refresh' };

async function createClientWithExpiredToken() {
  const { tokenStorage } = createFakeDevice();
  await tokenStorage.saveTokens(OLD_TOKENS);
  const onSessionExpired = jest.fn();
  api
    .onGet('/me')
    .reply(({ headers }) => [
      headers.Authorization === 'Bearer new' ? 200 : 401,
    ]);
  const client = createHttpClient({
    apiUrl: 'https://api.test',
    tokenStorage,
    onSessionExpired,
  });
  return { client, tokenStorage, onSessionExpired };
}

test('refreshes once for concurrent requests and repeats each', async () => {
  const { client } = await createClientWithExpiredToken();
  api.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  const responses = await Promise.all([client.get('/me'), client.get('/me')]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  expect(api.history.post).toHaveLength(1);
});

test('ends the session when the refresh token is refused', async () => {
  const { client, onSessionExpired } = await createClientWithExpiredToken();
  api.onPost('/auth/refresh').reply(401);

  await expect(client.get('/me')).rejects.toThrow('401');

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test('keeps the session when the refresh gets no response', async () => {
  const { client, onSessionExpired } = await createClientWithExpiredToken();
  api.onPost('/auth/refresh').networkError();

  await expect(client.get('/me')).rejects.toThrow('Network Error');

  expect(onSessionExpired).not.toHaveBeenCalled();
});

test('discards a refresh response that arrives after sign-out', async () => {
  const { client, tokenStorage } = await createClientWithExpiredToken();
  api.onPost('/auth/refresh').reply(async () => {
    await tokenStorage.clearTokens();
    return [200, NEW_TOKENS];
  });

  await expect(client.get('/me')).rejects.toThrow('401');

  expect(await tokenStorage.loadTokens()).toBeNull();
});

test('repeats a refused request only once', async () => {
  const { client } = await createClientWithExpiredToken();
  api.onPost('/auth/refresh').reply(200, OLD_TOKENS);

  await expect(client.get('/me')).rejects.toThrow('401');

  expect(api.history.get).toHaveLength(2);
});
