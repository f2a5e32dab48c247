import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/common/Button';
import { ErrorState } from '../../components/common/ErrorState';
import { layoutStyles } from '../../components/common/layoutStyles';
import { MessageState } from '../../components/common/MessageState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Skeleton } from '../../components/common/Skeleton';
import type { ScreenProps } from '../../routes/routeParams';
import { useListChildrenQuery } from '../../services/api/childrenApi';
import { useListChildTestsQuery } from '../../services/api/testResultsApi';
import type { Child } from '../../services/api/types';
import { selectChildTests } from '../../shared/redux/cacheSelectors';
import { useAppSelector, useChild } from '../../shared/redux/hooks';
import { DueDate } from '../children/DueDate';
import { TestList } from './TestList';

function ChildHistory({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation('history');
  const childrenQuery = useListChildrenQuery();
  const { error, isError, refetch } = useListChildTestsQuery(child.id);
  const tests = useAppSelector(state => selectChildTests(state, child));

  function handleRefresh(): Promise<unknown> {
    return Promise.all([refetch(), childrenQuery.refetch()]);
  }

  if (tests === null) {
    return (
      <ScrollContent>
        {isError ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Skeleton />
        )}
      </ScrollContent>
    );
  }
  if (tests.length === 0) {
    return (
      <ScrollContent onRefresh={handleRefresh}>
        <MessageState title={t('empty.title')} message={t('empty.message')} />
      </ScrollContent>
    );
  }
  return <TestList tests={tests} onRefresh={handleRefresh} />;
}

export function HistoryScreen({
  route,
  navigation,
}: ScreenProps<'History'>): ReactElement {
  const { childId } = route.params;
  const { t } = useTranslation(['history', 'children']);
  const child = useChild(childId);

  if (child === undefined) {
    return (
      <Screen header={<ScreenHeader title={t('untitled')} />}>
        <ScrollContent>
          <MessageState
            icon="account-off-outline"
            title={t('childDeleted.title')}
            message={t('childDeleted.message')}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      header={<ScreenHeader title={t('title', { name: child.name })} />}
      footer={
        <View style={layoutStyles.wrappingRow}>
          <DueDate child={child} />
          <Button
            label={t('children:card.startTest')}
            onPress={() => navigation.navigate('TestSetup', { childId })}
            style={layoutStyles.grow}
          />
        </View>
      }
    >
      <ChildHistory key={childId} child={child} />
    </Screen>
  );
}
