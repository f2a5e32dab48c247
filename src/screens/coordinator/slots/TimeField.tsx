import type { ReactElement } from 'react';
import type { FieldValues, UseControllerReturn } from 'react-hook-form';

import { TextField } from '../../../components/common/TextField';
import { translateFieldError } from '../fieldErrors';
import { maskTimeInput } from './slotForms';

interface TimeFieldProps<Values extends FieldValues> {
  controller: UseControllerReturn<Values>;
  label: string;
  accessibilityLabel?: string;
  hint?: string;
}

/** A time of day as HH:mm, typed on the number pad. */
export function TimeField<Values extends FieldValues>({
  controller: { field, fieldState },
  label,
  accessibilityLabel = label,
  hint,
}: TimeFieldProps<Values>): ReactElement {
  return (
    <TextField
      selectTextOnFocus
      ref={field.ref}
      label={label}
      aria-label={accessibilityLabel}
      hint={hint}
      placeholder="09:30"
      inputMode="numeric"
      error={translateFieldError(fieldState.error)}
      value={field.value}
      onChangeText={text => field.onChange(maskTimeInput(text))}
    />
  );
}
