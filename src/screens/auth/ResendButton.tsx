import moment from 'moment';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';

const RESEND_DELAY_MS = 30_000;

interface ResendButtonProps {
  /** When the current code was sent, in milliseconds since the epoch. */
  sentAt: number;
  isLoading: boolean;
  onPress(): void;
}

export function ResendButton({
  sentAt,
  isLoading,
  onPress,
}: ResendButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const [now, setNow] = useState(Date.now);
  // The clock keeps running while the user reads the e-mail in another app; a counter would not.
  const remainingMs = RESEND_DELAY_MS - Math.max(0, now - sentAt);
  const isWaiting = remainingMs > 0;

  useEffect(() => {
    if (isWaiting) {
      const timer = setInterval(() => setNow(Date.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [isWaiting]);

  const time = moment.utc(Math.ceil(remainingMs / 1000) * 1000).format('m:ss');
  return (
    <Button
      variant="text"
      label={isWaiting ? t('code.sendAgainIn', { time }) : t('code.sendAgain')}
      isDisabled={isWaiting}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
