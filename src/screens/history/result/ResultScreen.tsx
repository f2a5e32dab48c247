import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../../components/common/ErrorState';
import { MessageState } from '../../../components/common/MessageState';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { Skeleton } from '../../../components/common/Skeleton';
import type { ScreenProps } from '../../../routes/routeParams';
import { isCompletedTest } from '../../../services/api/completedTest';
import { useGetTestResultQuery } from '../../../services/api/testResultsApi';
import { selectCompletedTest } from '../../../shared/redux/cacheSelectors';
import { useAppSelector, useChild } from '../../../shared/redux/hooks';
import { CompletedResult } from './CompletedResult';

export function ResultScreen({ route }: ScreenProps<'Result'>): ReactElement {
  const { testId } = route.params;
  const { t } = useTranslation('result');
  const cachedTest = useAppSelector(state =>
    selectCompletedTest(state, testId),
  );
  const { currentData, error, isError, refetch } = useGetTestResultQuery(
    testId,
    { skip: cachedTest !== undefined },
  );
  const test = cachedTest ?? currentData;
  const child = useChild(test?.childId);

  if (isCompletedTest(test) && child) {
    // The key resets the scroll position when another result replaces this one.
    return <CompletedResult key={test.id} test={test} child={child} />;
  }

  function renderStatus(): ReactElement {
    if (isError) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    if (test && test.status !== 'completed') {
      return (
        <MessageState
          title={t('unfinished.title')}
          message={t('unfinished.message')}
        />
      );
    }
    return <Skeleton />;
  }

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <ScrollContent>{renderStatus()}</ScrollContent>
    </Screen>
  );
}
