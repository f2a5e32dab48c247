import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../../test/factories/account';
import { buildPage } from '../../../../test/factories/page';
import { api, getRequestBodies } from '../../../../test/fakes/api';
import { renderApp } from '../../../../test/renderApp';

const MAPO = buildUser().district;
const HAEUNDAE = {
  code: '26350',
  provinceKo: '부산광역시',
  provinceEn: 'Busan',
  nameKo: '해운대구',
  nameEn: 'Haeundae-gu',
};

async function renderPicker() {
  api.onGet('/districts').reply(200, buildPage([MAPO, HAEUNDAE]));
  await renderApp({ route: { name: 'DistrictPicker' } });
  await screen.findByText('Mapo-gu');
}

function search(query) {
  fireEvent.changeText(screen.getByLabelText('Search districts'), query);
}

test('marks the saved district', async () => {
  await renderPicker();

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    /Mapo-gu/,
  );
});

test('lists the saved district first', async () => {
  api.onGet('/districts').reply(200, buildPage([HAEUNDAE, MAPO]));
  await renderApp({ route: { name: 'DistrictPicker' } });

  const [firstRow] = await screen.findAllByRole('radio');

  expect(firstRow).toHaveTextContent(/Mapo-gu/);
});

test('filters by a Korean query while the app is in English', async () => {
  await renderPicker();

  search('해운');

  expect(screen.getByRole('radio')).toHaveTextContent(/Haeundae-gu/);
});

test('says when nothing matches', async () => {
  await renderPicker();

  search('Atlantis');

  expect(screen.getByText('No district found')).toBeOnTheScreen();
});

test('saves the chosen district and goes back', async () => {
  api.onPatch('/me').reply(200, buildUser({ district: HAEUNDAE }));
  await renderPicker();

  fireEvent.press(screen.getByText('Haeundae-gu'));

  await waitFor(() => expect(screen.queryByText('Your district')).toBeNull());
  expect(getRequestBodies('patch', '/me')).toEqual([{ district: '26350' }]);
});

test('keeps the query when saving fails', async () => {
  api.onPatch('/me').networkError();
  await renderPicker();
  search('busan');

  fireEvent.press(screen.getByText('Haeundae-gu'));

  expect(
    await screen.findByText(/We couldn’t reach Chorong/),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('busan')).toBeOnTheScreen();
});
