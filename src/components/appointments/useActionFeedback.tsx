import { type ReactElement, useEffect, useState } from 'react';

import { ErrorNotice } from '../common/ErrorNotice';
import { Notice } from '../common/Notice';

const DISPLAY_DURATION_MS = 6000;

export interface ActionFeedback {
  /** The `footer` of the screen. Null while there is nothing to report. */
  notice: ReactElement | null;
  showSuccess(message: string): void;
  showError(error: unknown): void;
}

/** Reports the result of a card's action outside the card, which may leave the list. */
export function useActionFeedback(): ActionFeedback {
  const [notice, setNotice] = useState<ReactElement | null>(null);

  useEffect(() => {
    if (notice !== null) {
      const timeout = setTimeout(() => setNotice(null), DISPLAY_DURATION_MS);
      return () => clearTimeout(timeout);
    }
  }, [notice]);

  return {
    notice,
    showSuccess: message =>
      setNotice(
        <Notice
          isAlert
          tone="success"
          icon="check-circle-outline"
          message={message}
        />,
      ),
    showError: error => setNotice(<ErrorNotice error={error} />),
  };
}
