import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildChild } from '../../../test/factories/child';
import { api, getRequestBodies } from '../../../test/fakes/api';
import { renderApp } from '../../../test/renderApp';

const CHILD = buildChild();

function renderAddForm() {
  return renderApp({ route: { name: 'ChildForm' } });
}

function renderEditForm() {
  return renderApp({
    children: [CHILD],
    route: { name: 'ChildForm', params: { childId: CHILD.id } },
  });
}

function submitForm({ name = 'Harin', birthDate = '2020-05-01' } = {}) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.press(screen.getByRole('button', { name: /Birth date/ }));
  fireEvent.changeText(screen.getByTestId('date-picker'), birthDate);
  fireEvent.press(screen.getByText('Save'));
}

function waitUntilFormCloses() {
  return waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
}

test('saves a trimmed, composed name and returns to Home', async () => {
  api.onPost('/children').reply(201, CHILD);
  await renderAddForm();

  submitForm({ name: ' 하린 '.normalize('NFD') });

  await waitUntilFormCloses();
  expect(getRequestBodies('post', '/children')).toEqual([
    {
      id: expect.any(String),
      name: '하린',
      birthDate: '2020-05-01',
      sex: null,
      wearsGlasses: false,
    },
  ]);
});

test.each([
  [{ name: '  ' }, 'Enter a name.'],
  [{ name: 'a'.repeat(31) }, 'The name can have up to 30 characters.'],
  [{ birthDate: '2999-01-01' }, 'The birth date can’t be in the future.'],
])('refuses %j', async (values, expectedMessage) => {
  await renderAddForm();

  submitForm(values);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.history.post).toHaveLength(0);
});

test('shows a server refusal beside its field', async () => {
  api.onPost('/children').reply(400, {
    code: 'validation_error',
    fields: { birthDate: { code: 'min_value' } },
  });
  await renderAddForm();

  submitForm();

  expect(await screen.findByText('Check the birth date.')).toBeOnTheScreen();
});

test('retries a timed-out save with the same id', async () => {
  api.onPost('/children').timeoutOnce();
  api.onPost('/children').reply(201, CHILD);
  await renderAddForm();
  submitForm();

  fireEvent.press(await screen.findByText('Try again'));

  await waitUntilFormCloses();
  const [firstBody, secondBody] = getRequestBodies('post', '/children');
  expect(secondBody).toEqual(firstBody);
});

test('asks before discarding typed input', async () => {
  await renderAddForm();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Harin');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(
    await screen.findByText('Discard what you entered?'),
  ).toBeOnTheScreen();
});

test('saves an edit to the same child', async () => {
  api.onPatch(`/children/${CHILD.id}`).reply(200, CHILD);
  await renderEditForm();

  fireEvent.press(screen.getByRole('radio', { name: 'Girl' }));
  fireEvent.press(screen.getByText('Save'));

  await waitUntilFormCloses();
  expect(getRequestBodies('patch', `/children/${CHILD.id}`)).toMatchObject([
    { name: CHILD.name, sex: 'female' },
  ]);
});

test('deletes a child only after confirmation', async () => {
  api.onDelete(`/children/${CHILD.id}`).reply(204, '');
  await renderEditForm();
  fireEvent.press(screen.getByText('Delete child'));
  expect(api.history.delete).toHaveLength(0);

  fireEvent.press(screen.getByText('Delete'));

  await waitUntilFormCloses();
  expect(api.history.delete).toHaveLength(1);
});
