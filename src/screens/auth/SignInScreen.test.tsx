import { fireEvent, screen } from '@testing-library/react-native';

import { api, getRequestBodies } from '../../../test/fakes/api';
import { createFakeDevice } from '../../../test/fakes/device';
import { renderApp } from '../../../test/renderApp';

function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

test('sends the code to the trimmed, lower-case address', async () => {
  api.onPost('/auth/code').reply(204, '');
  await renderApp({ user: null });

  submitEmail(' Parent@Example.com ');

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/auth/code')).toEqual([
    { email: 'parent@example.com', language: 'en' },
  ]);
});

test('refuses a malformed address without a request', async () => {
  await renderApp({ user: null });

  submitEmail('parent.example.com');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(api.history.post).toHaveLength(0);
});

test('shows the field error of an address that the server refuses', async () => {
  api.onPost('/auth/code').reply(400, {
    code: 'validation_error',
    fields: { email: { code: 'invalid' } },
  });
  await renderApp({ user: null });

  submitEmail('parent@example');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
});

test('offers "Try again" and keeps the address when the server is unreachable', async () => {
  api.onPost('/auth/code').networkError();
  await renderApp({ user: null });

  submitEmail('parent@example.com');

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'parent@example.com',
  );
});

test('requires both consents to create an account', async () => {
  await renderApp({ user: null });
  fireEvent.press(screen.getByRole('tab', { name: 'Create account' }));
  fireEvent.press(screen.getByRole('checkbox', { name: /legal guardian/ }));

  submitEmail('parent@example.com');

  expect(await screen.findByText(/Both agreements/)).toBeOnTheScreen();
  expect(api.history.post).toHaveLength(0);
});

test('reports missing consents together with a malformed address', async () => {
  await renderApp({ user: null });
  fireEvent.press(screen.getByRole('tab', { name: 'Create account' }));

  submitEmail('');

  expect(await screen.findByText(/Both agreements/)).toBeOnTheScreen();
  expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
});

test('links the consents to the privacy notice', async () => {
  await renderApp({ user: null });
  fireEvent.press(screen.getByRole('tab', { name: 'Create account' }));

  fireEvent.press(screen.getByText('Read the privacy notice'));

  expect(await screen.findByText('Camera and photos')).toBeOnTheScreen();
});

test('follows the language of the device', async () => {
  const device = createFakeDevice();
  device.system.getLocale.mockReturnValue({
    languageCode: 'ko',
    countryCode: 'KR',
    timeZone: 'Asia/Seoul',
  });

  await renderApp({ user: null, device });

  expect(await screen.findByText('인증번호 받기')).toBeOnTheScreen();
});
