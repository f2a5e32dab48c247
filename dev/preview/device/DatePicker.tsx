import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveLanguage } from '../../../src/locales/language';
import type { DatePickerProps } from '../../../src/services/device/datePicker';

const BUTTON_LABELS = {
  en: { cancel: 'Cancel', confirm: 'OK' },
  ko: { cancel: '취소', confirm: '확인' },
};

export function DatePicker({
  label,
  initialDate,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps) {
  const { i18n } = useTranslation();
  const labels = BUTTON_LABELS[resolveLanguage(i18n.language)];
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [date, setDate] = useState(initialDate);

  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      className="date-picker"
      aria-label={label}
      onCancel={onDismiss}
    >
      <form action={() => onConfirm(date)}>
        <label>
          {label}
          <input
            required
            type="date"
            data-testid="date-picker"
            value={date}
            min={minimumDate}
            max={maximumDate}
            onChange={event => setDate(event.target.value)}
          />
        </label>
        <button type="button" onClick={onDismiss}>
          {labels.cancel}
        </button>
        <button type="submit">{labels.confirm}</button>
      </form>
    </dialog>
  );
}
