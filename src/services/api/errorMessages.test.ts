import '../../locales/i18n';

import { readFileSync } from 'node:fs';

import { AxiosError } from 'axios';

import { errors as englishErrors } from '../../locales/en/errors';
import { errors as koreanErrors } from '../../locales/ko/errors';
import { toApiError } from './apiError';
import { getErrorMessage } from './errorMessages';

/** The members of the generated `ErrorCode` union, which has no runtime value. */
function readServerErrorCodes() {
  const source = readFileSync(require.resolve('./generated/schema'), 'utf8');
  const [, union] = source.match(/\bErrorCode:([^;]+);/);
  return union.match(/\w+/g);
}

function describeResponse(status, data) {
  const error = Object.assign(new AxiosError(), { response: { status, data } });
  return getErrorMessage(toApiError(error));
}

test.each([
  ['English', englishErrors],
  ['Korean', koreanErrors],
])('every error code of the server has a message in %s', (_name, messages) => {
  expect(Object.keys(messages)).toEqual(
    expect.arrayContaining(readServerErrorCodes()),
  );
});

test('reads the error code of a failed download', () => {
  const { buffer } = Uint8Array.from(
    Buffer.from('{"code":"storage_unavailable","detail":"저장소"}'),
  );

  expect(describeResponse(503, buffer)).toBe(englishErrors.storage_unavailable);
});

test.each([
  ['a proxy’s error page', '<h1>Bad Gateway</h1>'],
  ['an unknown code', { code: 'added_in_a_later_release' }],
])('describes %s as a server error', (_name, data) => {
  expect(describeResponse(502, data)).toBe(englishErrors.server_error);
});
