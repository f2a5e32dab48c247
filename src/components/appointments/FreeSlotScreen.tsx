import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  formatDay,
  formatShortClinicDateTime,
  getClinicDate,
} from '../../locales/clinicTime';
import {
  type Slot,
  useListFreeSlotsInfiniteQuery,
} from '../../services/api/clinicsApi';
import { usePagedItems } from '../../services/api/usePagedItems';
import { useIsOnline } from '../../shared/redux/hooks';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ErrorNotice } from '../common/ErrorNotice';
import { layoutStyles } from '../common/layoutStyles';
import { PagedList } from '../common/PagedList';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ClinicZoneNote } from './ClinicZoneNote';
import { DayHeading } from './DayHeading';
import { SlotChip } from './SlotChip';

interface DayGroup {
  /** The date, as YYYY-MM-DD. */
  id: string;
  slots: Slot[];
}

function groupSlotsByDay(slots: Slot[]): DayGroup[] {
  const groups: DayGroup[] = [];
  for (const slot of slots) {
    const date = getClinicDate(slot.startsAt);
    const lastGroup = groups.at(-1);
    if (lastGroup?.id === date) {
      lastGroup.slots.push(slot);
    } else {
      groups.push({ id: date, slots: [slot] });
    }
  }
  return groups;
}

interface FreeSlotScreenProps {
  title: string;
  clinicId: string;
  /** Shown above the first day. */
  intro: ReactNode;
  emptyState: ReactElement;
  getSubmitLabel(time: string): string;
  isSubmitting?: boolean;
  submitError?: unknown;
  onSubmit(slot: Slot): void;
}

/** Lets a guardian or a coordinator choose among all of a clinic's free slots. */
export function FreeSlotScreen({
  title,
  clinicId,
  intro,
  emptyState,
  getSubmitLabel,
  isSubmitting,
  submitError,
  onSubmit,
}: FreeSlotScreenProps): ReactElement {
  const { t } = useTranslation('booking');
  const isOnline = useIsOnline();
  const query = useListFreeSlotsInfiniteQuery(clinicId, {
    refetchOnMountOrArgChange: true,
  });
  const [selectedSlotId, setSelectedSlotId] = useState<string>();
  const slots = usePagedItems(query);
  const days = useMemo(() => (slots ? groupSlotsByDay(slots) : null), [slots]);
  const selectedSlot = slots?.find(({ id }) => id === selectedSlotId);

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        Boolean(days?.length) && (
          <>
            <ErrorNotice error={submitError} />
            <Button
              label={
                selectedSlot
                  ? getSubmitLabel(
                      formatShortClinicDateTime(selectedSlot.startsAt),
                    )
                  : t('selectTime')
              }
              isDisabled={!selectedSlot || !isOnline}
              isLoading={isSubmitting}
              onPress={() => selectedSlot && onSubmit(selectedSlot)}
            />
          </>
        )
      }
    >
      <PagedList
        query={query}
        items={days}
        header={
          <>
            {intro}
            <ClinicZoneNote />
          </>
        }
        emptyState={emptyState}
        renderItem={day => (
          <Card>
            <DayHeading date={day.id} />
            <View
              role="radiogroup"
              aria-label={formatDay(day.id)}
              style={layoutStyles.wrappingRow}
            >
              {day.slots.map(slot => (
                <View key={slot.id} style={styles.slot}>
                  <SlotChip
                    slot={slot}
                    isSelected={slot.id === selectedSlotId}
                    onSelect={({ id }) => setSelectedSlotId(id)}
                  />
                </View>
              ))}
            </View>
          </Card>
        )}
      />
    </Screen>
  );
}

// With the gaps, four columns fill the card.
const styles = StyleSheet.create({ slot: { minWidth: '22.5%' } });
