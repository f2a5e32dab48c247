import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollContent } from '../../../components/common/ScrollContent';
import {
  useAppDispatch,
  useAppSelector,
  useIsOnline,
} from '../../../shared/redux/hooks';
import {
  selectSubmissionStatus,
  submitUnsentTests,
} from '../../../shared/redux/unsentTestsSlice';
import { HomeButton } from '../components/HomeButton';
import { MuteButton } from '../components/MuteButton';
import { OwlMessage } from '../components/OwlMessage';
import { UnsentTestNotice } from '../components/UnsentTestNotice';

const CELEBRATION_DURATION_MS = 3500;

interface FinishViewProps {
  testId: string;
  /** Called once the test is saved and the celebration is over. */
  onFinish(): void;
}

/** The celebration is the same for every score. */
export function FinishView({
  testId,
  onFinish,
}: FinishViewProps): ReactElement {
  const { t } = useTranslation('screening');
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const status = useAppSelector(state => selectSubmissionStatus(state, testId));
  const [isCelebrationOver, setIsCelebrationOver] = useState(false);
  const isSaved = status === 'saved';
  const isUnsent =
    status === 'failed' || status === 'refused' || (!isOnline && !isSaved);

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
          exit="none"
          action={<MuteButton />}
        />
      }
      footer={
        isUnsent ? (
          <>
            {status === 'failed' && isOnline && (
              <Button
                label={t('unsent.send')}
                icon="send-outline"
                onPress={() => dispatch(submitUnsentTests())}
              />
            )}
            <HomeButton />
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
        {isUnsent && (
          <UnsentTestNotice isAlert isRefused={status === 'refused'} />
        )}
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
