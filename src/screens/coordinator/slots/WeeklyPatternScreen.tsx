import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { ClinicZoneNote } from '../../../components/appointments/ClinicZoneNote';
import { Button } from '../../../components/common/Button';
import { DiscardSheet } from '../../../components/common/DiscardSheet';
import { ErrorNotice } from '../../../components/common/ErrorNotice';
import { FieldError } from '../../../components/common/Field';
import { MessageState } from '../../../components/common/MessageState';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { addDays, getClinicDate } from '../../../locales/clinicTime';
import type { ScreenProps } from '../../../routes/routeParams';
import { useCreateWeeklySlotsMutation } from '../../../services/api/slotsApi';
import type { Schemas } from '../../../services/api/types';
import { useIsOnline } from '../../../shared/redux/hooks';
import { PatternHoursFields } from './PatternHoursFields';
import { PatternPeriodFields } from './PatternPeriodFields';
import {
  countPatternSlots,
  DEFAULT_DURATION_MIN,
  type PatternValues,
  weeklyPatternSchema,
} from './slotForms';

const DEFAULT_DAY_COUNT = 28;

function buildDefaultPattern(): PatternValues {
  const tomorrow = addDays(getClinicDate(), 1);
  return {
    weekdays: [1, 2, 3, 4, 5],
    timeRanges: [
      { startTime: '09:30', endTime: '12:30' },
      { startTime: '14:00', endTime: '17:30' },
    ],
    durationMin: DEFAULT_DURATION_MIN,
    startDate: tomorrow,
    endDate: addDays(tomorrow, DEFAULT_DAY_COUNT - 1),
    excludedDates: [],
  };
}

function PatternResult({
  createdCount,
  skippedCount,
}: Schemas['WeeklyPatternResult']): ReactElement {
  const { t } = useTranslation('coordinator');
  const title = t('pattern.created', { count: createdCount });
  useAnnouncement(title);
  return (
    <MessageState
      icon={createdCount > 0 ? 'check-bold' : 'calendar-remove-outline'}
      tone={createdCount > 0 ? 'success' : 'caution'}
      title={title}
      message={
        skippedCount > 0
          ? t('pattern.skipped', { count: skippedCount })
          : t('pattern.allCreated')
      }
    />
  );
}

export function WeeklyPatternScreen({
  navigation,
}: ScreenProps<'WeeklyPattern'>): ReactElement {
  const { t } = useTranslation(['coordinator', 'common']);
  const isOnline = useIsOnline();
  const [createWeeklySlots, { data: result, error, isLoading }] =
    useCreateWeeklySlotsMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(weeklyPatternSchema),
    defaultValues: buildDefaultPattern(),
  });
  const values = useWatch({ control });
  const validPattern = v.is(weeklyPatternSchema, values) ? values : undefined;

  const formFooter = (
    <>
      <ErrorNotice error={error} />
      {formState.isSubmitted && !validPattern && (
        <FieldError message={t('pattern.invalid')} />
      )}
      <Button
        label={
          validPattern
            ? t('pattern.submitCount', {
                count: countPatternSlots(validPattern),
              })
            : t('pattern.submit')
        }
        isDisabled={!isOnline}
        isLoading={isLoading}
        onPress={handleSubmit(pattern => createWeeklySlots(pattern))}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('pattern.title')} />}
      footer={
        result ? (
          <Button label={t('common:done')} onPress={navigation.goBack} />
        ) : (
          formFooter
        )
      }
    >
      <ScrollContent>
        {result ? (
          <PatternResult {...result} />
        ) : (
          <>
            <ClinicZoneNote />
            <PatternHoursFields control={control} />
            <PatternPeriodFields control={control} />
          </>
        )}
      </ScrollContent>
      <DiscardSheet
        isDirty={formState.isDirty && !result}
        isSubmitting={isLoading}
      />
    </Screen>
  );
}
