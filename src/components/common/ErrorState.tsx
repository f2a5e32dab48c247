import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { isConnectionError } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { Button } from './Button';
import { MessageState } from './MessageState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

/** Fills the body of a screen whose data could not be loaded. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <MessageState
      icon={isConnectionError(error) ? 'cloud-off-outline' : 'alert-outline'}
      tone="caution"
      title={t('loadFailed')}
      message={message}
    >
      <Button label={t('tryAgain')} icon="refresh" onPress={() => onRetry()} />
    </MessageState>
  );
}
