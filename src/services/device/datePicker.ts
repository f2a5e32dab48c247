import type { ComponentType } from 'react';

/** All dates are calendar dates in the form YYYY-MM-DD. */
export interface DatePickerProps {
  /** Accessibility label of the picker. */
  label: string;
  initialDate: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(date: string): void;
  onDismiss(): void;
}

/** The platform's date dialog. It is open while it is mounted. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
