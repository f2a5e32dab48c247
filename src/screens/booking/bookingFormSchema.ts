import * as v from 'valibot';

import type { booking } from '../../locales/en/booking';

export const MAX_NOTE_LENGTH = 200;
const OPTIONAL_PHONE_PATTERN = /^(\+?[0-9][0-9 -]{6,18})?$/;

/** The message of each issue is one of these translation keys. */
export type BookingErrorKey = keyof typeof booking.fieldErrors;

/** Counts code points after NFC normalization, as the server counts the submitted text. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

export const bookingFormSchema = v.object({
  note: v.pipe(
    v.string(),
    v.trim(),
    v.normalize('NFC'),
    v.maxCodePoints(MAX_NOTE_LENGTH, 'noteTooLong' satisfies BookingErrorKey),
  ),
  contactPhone: v.pipe(
    v.string(),
    v.trim(),
    v.regex(OPTIONAL_PHONE_PATTERN, 'phoneInvalid' satisfies BookingErrorKey),
  ),
  sharePhotos: v.boolean(),
});

export type BookingFormValues = v.InferOutput<typeof bookingFormSchema>;
