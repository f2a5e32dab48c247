import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClinicZoneNote } from '../../../components/appointments/ClinicZoneNote';
import { DayHeading } from '../../../components/appointments/DayHeading';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { MessageState } from '../../../components/common/MessageState';
import { PagedList } from '../../../components/common/PagedList';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { getClinicDate } from '../../../locales/clinicTime';
import type { ScreenProps } from '../../../routes/routeParams';
import {
  type ScheduleSlot,
  useListSlotsInfiniteQuery,
} from '../../../services/api/slotsApi';
import { usePagedItems } from '../../../services/api/usePagedItems';
import { useIsOnline } from '../../../shared/redux/hooks';
import { AddSlotSheet } from './AddSlotSheet';
import { RemoveSlotSheet } from './RemoveSlotSheet';
import { SlotRow } from './SlotRow';
import { WeekStrip } from './WeekStrip';

export function SlotsScreen({
  navigation,
}: ScreenProps<'Slots'>): ReactElement {
  const { t } = useTranslation('coordinator');
  const isOnline = useIsOnline();
  const today = getClinicDate();
  const [date, setDate] = useState(today);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const [slotToRemove, setSlotToRemove] = useState<ScheduleSlot>();
  const query = useListSlotsInfiniteQuery(date);
  const slots = usePagedItems(query);
  const takenCount = slots?.filter(slot => slot.taken).length ?? 0;
  const isPastDay = date < today;

  return (
    <Screen
      header={<ScreenHeader title={t('slots.title')} />}
      footer={
        <View style={layoutStyles.wrappingRow}>
          <Button
            variant="tinted"
            icon="calendar-sync-outline"
            label={t('pattern.title')}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('WeeklyPattern')}
            style={layoutStyles.grow}
          />
          <Button
            icon="plus"
            label={t('slots.add')}
            isDisabled={!isOnline || isPastDay}
            onPress={() => setIsAddSheetOpen(true)}
            style={layoutStyles.grow}
          />
        </View>
      }
    >
      <PagedList
        query={query}
        items={slots}
        header={
          <>
            <WeekStrip selectedDate={date} onSelect={setDate} />
            <View style={layoutStyles.wrappingRow}>
              <DayHeading date={date} />
              {slots !== null && slots.length > 0 && (
                <AppText variant="caption" isSecondary>
                  {t('slots.daySummary', {
                    freeCount: slots.length - takenCount,
                    takenCount,
                  })}
                </AppText>
              )}
            </View>
            <ClinicZoneNote />
          </>
        }
        emptyState={
          <MessageState
            icon="calendar-blank-outline"
            title={t('slots.emptyTitle')}
            message={t(
              isPastDay ? 'slots.pastEmptyMessage' : 'slots.emptyMessage',
            )}
          />
        }
        renderItem={slot => (
          <SlotRow slot={slot} onRemove={() => setSlotToRemove(slot)} />
        )}
      />
      {isAddSheetOpen && (
        <AddSlotSheet date={date} onClose={() => setIsAddSheetOpen(false)} />
      )}
      {slotToRemove && (
        <RemoveSlotSheet
          slot={slotToRemove}
          onClose={() => setSlotToRemove(undefined)}
        />
      )}
    </Screen>
  );
}
