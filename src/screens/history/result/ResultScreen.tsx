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
import { useChild } from '../../../shared/redux/hooks';
import { useTestResult } from '../../../shared/redux/useTestResult';
import { CompletedResult } from './CompletedResult';

export function ResultScreen({ route }: ScreenProps<'Result'>): ReactElement {
  const { testId } = route.params;
  const { t } = useTranslation('result');
  const { test, query } = useTestResult(testId);
  const child = useChild(test?.childId);

  if (isCompletedTest(test) && child) {
    // The key resets the scroll position when another result replaces this one.
    return <CompletedResult key={test.id} test={test} child={child} />;
  }

  function renderStatus(): ReactElement {
    if (query.isError) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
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
