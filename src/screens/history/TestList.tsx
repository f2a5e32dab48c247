import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { layoutStyles } from '../../components/common/layoutStyles';
import { MessageState } from '../../components/common/MessageState';
import { PillTabs } from '../../components/common/PillTabs';
import { TestWarnings } from '../../components/common/TestWarnings';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { CompletedTest } from '../../services/api/completedTest';
import { spacing } from '../../styles/tokens';
import { AcuityChart } from './chart/AcuityChart';
import { TestRow } from './TestRow';

const TABS = ['withoutGlasses', 'withGlasses'] as const;

type Tab = (typeof TABS)[number];

interface TestListProps {
  /** At least one test, newest first. */
  tests: CompletedTest[];
  onRefresh(): PromiseLike<unknown>;
}

function getTab(test: CompletedTest): Tab {
  return test.withGlasses ? 'withGlasses' : 'withoutGlasses';
}

function renderRow({ item }: { item: CompletedTest }): ReactElement {
  return <TestRow test={item} />;
}

export function TestList({ tests, onRefresh }: TestListProps): ReactElement {
  const { t } = useTranslation('history');
  const refreshControl = useRefreshControl(onRefresh);
  const [chosenTab, setChosenTab] = useState<Tab | null>(null);
  const tab = chosenTab ?? getTab(tests[0]);
  const tabTests = useMemo(
    () => tests.filter(test => getTab(test) === tab),
    [tests, tab],
  );

  const header = (
    <View style={[layoutStyles.column, styles.header]}>
      <PillTabs
        tabs={TABS.map(value => ({ value, label: t(value) }))}
        selectedValue={tab}
        onSelect={setChosenTab}
      />
      {tabTests.length === 0 ? (
        <MessageState
          icon="glasses"
          title={t(`empty.${tab}`)}
          message={t('empty.otherTab')}
        />
      ) : (
        <>
          <TestWarnings test={tabTests[0]} />
          <AcuityChart tests={tabTests} />
          <AppText role="heading" variant="heading" style={styles.listTitle}>
            {t('testCount', { count: tabTests.length })}
          </AppText>
        </>
      )}
    </View>
  );

  return (
    <FlashList
      data={tabTests}
      keyExtractor={test => test.id}
      renderItem={renderRow}
      ListHeaderComponent={header}
      // By default the list keeps its first row in place, which scrolls a new warning out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
  listTitle: { marginTop: spacing.xs },
});
