import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import {
  BandOverlap,
  BrandHeader,
} from '../../../components/common/BrandHeader';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { MessageState } from '../../../components/common/MessageState';
import { PagedList } from '../../../components/common/PagedList';
import { PillTabs } from '../../../components/common/PillTabs';
import { Screen } from '../../../components/common/Screen';
import { SearchField } from '../../../components/common/SearchField';
import type { ScreenProps } from '../../../routes/routeParams';
import {
  type InboxFilter,
  useListInboxInfiniteQuery,
} from '../../../services/api/appointmentsApi';
import { useGetCoordinatorStatisticsQuery } from '../../../services/api/slotsApi';
import { usePagedItems } from '../../../services/api/usePagedItems';
import { useUser } from '../../../shared/redux/hooks';
import { useTheme } from '../../../styles/theme';
import { InboxCard } from './InboxCard';
import { StatisticsCard } from './StatisticsCard';
import { useRequestAnswers } from './useRequestAnswers';

const FILTERS = ['requests', 'upcoming', 'past'] as const;
const SEARCH_DEBOUNCE_MS = 300;
const MAX_SEARCH_LENGTH = 100;

export function InboxScreen({
  navigation,
}: ScreenProps<'CoordinatorInbox'>): ReactElement {
  const { t } = useTranslation(['coordinator', 'common']);
  const { colors } = useTheme();
  const user = useUser();
  const answers = useRequestAnswers();
  const [filter, setFilter] = useState<InboxFilter>('requests');
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const statisticsQuery = useGetCoordinatorStatisticsQuery();
  const query = useListInboxInfiniteQuery({ filter, search });
  const appointments = usePagedItems(query);

  return (
    <Screen
      header={
        <BrandHeader
          title={user?.clinic?.name ?? t('common:appName')}
          actions={
            <>
              <IconButton
                icon="calendar-edit-outline"
                label={t('slots.title')}
                color={colors.onBand}
                onPress={() => navigation.navigate('Slots')}
              />
              <IconButton
                icon="cog-outline"
                label={t('common:settings')}
                color={colors.onBand}
                onPress={() => navigation.navigate('Settings')}
              />
            </>
          }
        />
      }
      footer={answers.notice}
    >
      <PagedList
        query={query}
        items={appointments}
        onRefresh={() =>
          Promise.all([query.refetch(), statisticsQuery.refetch()])
        }
        top={
          <BandOverlap>
            <StatisticsCard statistics={statisticsQuery.data} />
          </BandOverlap>
        }
        header={
          <>
            <PillTabs
              tabs={FILTERS.map(value => ({
                value,
                label: t(`inbox.filters.${value}`),
              }))}
              selectedValue={filter}
              onSelect={setFilter}
            />
            <SearchField
              label={t('inbox.search')}
              maxLength={MAX_SEARCH_LENGTH}
              value={searchText}
              onChangeText={setSearchText}
            />
          </>
        }
        emptyState={
          search === '' ? (
            <MessageState
              title={t(`inbox.empty.${filter}.title`)}
              message={t(`inbox.empty.${filter}.message`)}
            >
              {filter === 'requests' && (
                <Button
                  variant="outline"
                  icon="calendar-edit-outline"
                  label={t('inbox.manageSlots')}
                  onPress={() => navigation.navigate('Slots')}
                />
              )}
            </MessageState>
          ) : (
            <MessageState
              icon="magnify"
              title={t('inbox.noMatchTitle', { search })}
              message={t('inbox.noMatchMessage')}
            />
          )
        }
        renderItem={appointment => (
          <InboxCard
            appointment={answers.getLatestState(appointment)}
            answers={answers}
          />
        )}
      />
      {answers.declineSheet}
    </Screen>
  );
}
