import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';

import { Chip } from '../../../components/common/Chip';
import { ConfirmationSheet } from '../../../components/common/ConfirmationSheet';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { TextField } from '../../../components/common/TextField';
import {
  type Appointment,
  useTransitionAppointmentMutation,
} from '../../../services/api/appointmentsApi';
import { type CoordinatorErrorKey, translateFieldError } from '../fieldErrors';

const MAX_REASON_LENGTH = 200;
const PRESETS = ['fullyBooked', 'doctorAway', 'needsHospital'] as const;

const declineSchema = v.object({
  reason: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('reasonRequired' satisfies CoordinatorErrorKey),
    v.maxCodePoints(
      MAX_REASON_LENGTH,
      'reasonTooLong' satisfies CoordinatorErrorKey,
    ),
  ),
});

interface DeclineSheetProps {
  appointment: Appointment;
  isVisible: boolean;
  onDeclined(appointment: Appointment): void;
  onDismiss(): void;
}

export function DeclineSheet({
  appointment,
  isVisible,
  onDeclined,
  onDismiss,
}: DeclineSheetProps): ReactElement {
  const { t } = useTranslation('coordinator');
  const [transitionAppointment, { error, isLoading }] =
    useTransitionAppointmentMutation();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(declineSchema),
    defaultValues: { reason: '' },
  });
  const { field, fieldState } = useController({ control, name: 'reason' });

  const submitForm = handleSubmit(async values => {
    const { data } = await transitionAppointment({
      id: appointment.id,
      action: 'decline',
      data: values,
    });
    if (data) {
      onDeclined(data);
    }
  });

  return (
    <ConfirmationSheet
      isDestructive
      isVisible={isVisible}
      title={t('decline.title', { name: appointment.child.name })}
      message={t('decline.message')}
      confirmLabel={t('decline.confirm')}
      isLoading={isLoading}
      error={error}
      onConfirm={submitForm}
      onDismiss={onDismiss}
    >
      <TextField
        ref={field.ref}
        label={t('decline.reason')}
        error={translateFieldError(fieldState.error)}
        value={field.value}
        onChangeText={field.onChange}
        enterKeyHint="done"
      />
      <View style={layoutStyles.wrappingRow}>
        {PRESETS.map(preset => t(`decline.presets.${preset}`)).map(reason => (
          <Chip
            key={reason}
            role="button"
            label={reason}
            isSelected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </View>
    </ConfirmationSheet>
  );
}
