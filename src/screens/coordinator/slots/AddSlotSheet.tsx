import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { ErrorNotice } from '../../../components/common/ErrorNotice';
import { buildClinicInstant, formatDay } from '../../../locales/clinicTime';
import { useCreateSlotMutation } from '../../../services/api/slotsApi';
import { DurationField } from './DurationField';
import { createSlotSchema, DEFAULT_DURATION_MIN } from './slotForms';
import { TimeField } from './TimeField';

interface AddSlotSheetProps {
  /** A day in Asia/Seoul, as YYYY-MM-DD. */
  date: string;
  onClose(): void;
}

export function AddSlotSheet({
  date,
  onClose,
}: AddSlotSheetProps): ReactElement {
  const { t } = useTranslation(['coordinator', 'common']);
  // The id is fixed before the first request, so a retry is not refused as an overlap.
  const [id] = useState(() => generateUuid());
  const [createSlot, { error, isLoading }] = useCreateSlotMutation();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(createSlotSchema(date)),
    defaultValues: { time: '', durationMin: DEFAULT_DURATION_MIN },
  });
  const timeController = useController({ control, name: 'time' });
  const duration = useController({ control, name: 'durationMin' }).field;

  const submitForm = handleSubmit(async ({ time, durationMin }) => {
    const { data } = await createSlot({
      id,
      startsAt: buildClinicInstant(date, time),
      durationMin,
    });
    if (data) {
      onClose();
    }
  });

  return (
    <BottomSheet
      isVisible
      title={t('slots.addTitle', { day: formatDay(date) })}
      onDismiss={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('slots.addConfirm')}
            isLoading={isLoading}
            onPress={submitForm}
          />
          <Button
            label={t('common:cancel')}
            variant="tinted"
            onPress={onClose}
          />
        </>
      }
    >
      <TimeField
        controller={timeController}
        label={t('slots.startTime')}
        hint={t('slots.startTimeHint')}
      />
      <DurationField
        durationMin={duration.value}
        onChange={duration.onChange}
      />
    </BottomSheet>
  );
}
