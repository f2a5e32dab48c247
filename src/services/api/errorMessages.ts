import { t } from 'i18next';

import { errors } from '../../locales/en/errors';
import { getErrorCode } from './apiError';

function hasMessage(code: string | undefined): code is keyof typeof errors {
  return code !== undefined && code in errors;
}

/** Describes a failed request in the user's language. */
export function getErrorMessage(error: unknown): string {
  const code = getErrorCode(error);
  return t(hasMessage(code) ? code : 'server_error', { ns: 'errors' });
}
