import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { api, getRequestBodies } from '../../../test/fakes/api';
import { renderApp } from '../../../test/renderApp';

const EMAIL = 'parent@example.com';
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };
const SESSION = { ...TOKENS, role: 'guardian' };

function renderCodeScreen() {
  return renderApp({
    user: null,
    route: { name: 'VerifyCode', params: { email: EMAIL } },
  });
}

function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
}

test('stores the tokens and opens Home after a valid code', async () => {
  api.onPost('/auth/verify').reply(200, SESSION);
  const { device } = await renderCodeScreen();

  enterCode('123456');

  expect(
    await screen.findByText('Add your first child to begin'),
  ).toBeOnTheScreen();
  expect(await device.tokenStorage.loadTokens()).toEqual(TOKENS);
});

test('reads a pasted code that contains spaces', async () => {
  api.onPost('/auth/verify').reply(400, { code: 'code_invalid' });
  await renderCodeScreen();

  enterCode(' 123 456\n');

  await screen.findByText(/That code isn’t right/);
  expect(getRequestBodies('post', '/auth/verify')).toEqual([
    { email: EMAIL, code: '123456' },
  ]);
});

test.each([
  ['code_expired', /That code has expired/],
  ['code_attempts_exceeded', /Too many wrong codes/],
])('shows %s beside the code', async (code, expectedMessage) => {
  api.onPost('/auth/verify').reply(400, { code });
  await renderCodeScreen();

  enterCode('123456');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('creates a missing account with the same code', async () => {
  api.onPost('/auth/verify').replyOnce(404, { code: 'account_not_found' });
  api.onPost('/auth/verify').replyOnce(200, SESSION);
  await renderCodeScreen();
  enterCode('123456');
  await screen.findByText('Account not found');

  fireEvent.press(screen.getByRole('checkbox', { name: /legal guardian/ }));
  fireEvent.press(screen.getByRole('checkbox', { name: /health data/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Create account' }));

  await screen.findByText('Add your first child to begin');
  expect(getRequestBodies('post', '/auth/verify')[1]).toMatchObject({
    code: '123456',
    signUp: { consents: { personalData: true, healthData: true } },
  });
});

test('keeps the code for a retry after a timeout', async () => {
  api.onPost('/auth/verify').timeout();
  await renderCodeScreen();

  enterCode('123456');

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
});

test('sends a new code after 30 seconds', async () => {
  api.onPost('/auth/code').reply(204, '');
  await renderCodeScreen();
  expect(screen.getByRole('button', { name: /Send again in/ })).toBeDisabled();

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
  const resendButton = await screen.findByText('Send again');
  clock.mockRestore();
  fireEvent.press(resendButton);

  expect(await screen.findByText(/We sent a new code/)).toBeOnTheScreen();
});

test('offers a retry when the account cannot be loaded after sign-in', async () => {
  api.onPost('/auth/verify').reply(200, SESSION);
  api.onGet('/me').networkError();
  await renderCodeScreen();
  enterCode('123456');
  await screen.findByText('We couldn’t load this');

  api.resetHandlers();
  fireEvent.press(screen.getByText('Try again'));

  await waitFor(() =>
    expect(screen.getByText('Add your first child to begin')).toBeOnTheScreen(),
  );
});
