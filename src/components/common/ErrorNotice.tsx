import type { ReactElement } from 'react';

import { getErrorMessage } from '../../services/api/errorMessages';
import { Notice } from './Notice';

/** Shows why a request failed, or nothing when `error` is undefined. */
export function ErrorNotice({
  error,
}: {
  error: unknown;
}): ReactElement | null {
  if (error === undefined) {
    return null;
  }
  return (
    <Notice
      isAlert
      tone="danger"
      icon="alert-circle-outline"
      message={getErrorMessage(error)}
    />
  );
}
