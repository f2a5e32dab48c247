import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { ErrorNotice } from '../../../components/common/ErrorNotice';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { MuteButton } from '../components/MuteButton';
import { OwlMessage } from '../components/OwlMessage';
import type { ResultSaving } from '../session/useResultSaving';

const CELEBRATION_DURATION_MS = 3500;

interface FinishViewProps {
  saving: ResultSaving;
  /** Called once the test is saved and the celebration is over. */
  onFinish(): void;
}

/** The celebration is the same for every score. */
export function FinishView({
  saving: { isSaved, error, retrySaving },
  onFinish,
}: FinishViewProps): ReactElement {
  const { t } = useTranslation(['screening', 'common']);
  const [isCelebrationOver, setIsCelebrationOver] = useState(false);
  const hasFailed = error !== undefined && !isSaved;

  useEffect(() => {
    const timer = setTimeout(
      () => setIsCelebrationOver(true),
      CELEBRATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (isSaved && isCelebrationOver) {
      onFinish();
    }
  }, [isSaved, isCelebrationOver, onFinish]);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('finish.header')}
          exit={hasFailed ? 'close' : 'none'}
          action={<MuteButton />}
        />
      }
      footer={
        hasFailed ? (
          <>
            <ErrorNotice error={error} />
            <AppText variant="caption" isSecondary align="center">
              {t('finish.saveFailed')}
            </AppText>
            <Button
              label={t('common:tryAgain')}
              icon="refresh"
              onPress={retrySaving}
            />
          </>
        ) : (
          <Button
            isLoading
            variant="tinted"
            label={t('finish.saving')}
            onPress={onFinish}
          />
        )
      }
    >
      <ScrollContent>
        <OwlMessage
          isCelebrating
          title={t('finish.title')}
          message={t('finish.message')}
          speech={t('finish.title')}
        />
      </ScrollContent>
    </Screen>
  );
}
