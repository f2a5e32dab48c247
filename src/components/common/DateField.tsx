import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { formatDate } from '../../locales/formats';
import { useDevice } from '../../services/device/DeviceContext';
import { AppText } from './AppText';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

/** All dates are in the form YYYY-MM-DD. */
interface DateFieldProps extends FieldProps {
  /** An empty string when no date is chosen. */
  value: string;
  placeholder: string;
  /** Where the picker opens while `value` is empty. */
  defaultDate: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange(date: string): void;
}

export function DateField({
  value,
  placeholder,
  defaultDate,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useDevice();
  const fieldStyles = useFieldStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const displayText = value === '' ? placeholder : formatDate(value);
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${displayText}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        style={[
          fieldStyles.box,
          layoutStyles.row,
          fieldProps.error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        <AppText isSecondary={value === ''} style={layoutStyles.fill}>
          {displayText}
        </AppText>
        <Icon name="calendar-month-outline" />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          label={fieldProps.label}
          initialDate={value || defaultDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={date => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
