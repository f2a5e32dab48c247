import { TextInput } from 'react-native';

import type { DatePickerProps } from '../../src/services/device/datePicker';

/** `fireEvent.changeText` on the test id `date-picker` confirms a date; `blur` dismisses. */
export function FakeDatePicker({
  initialDate,
  onConfirm,
  onDismiss,
}: DatePickerProps) {
  return (
    <TextInput
      testID="date-picker"
      defaultValue={initialDate}
      onChangeText={onConfirm}
      onBlur={onDismiss}
    />
  );
}
