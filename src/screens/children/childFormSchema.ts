import moment from 'moment';
import * as v from 'valibot';

import type { children } from '../../locales/en/children';

const MAX_NAME_LENGTH = 30;

/** The message of each issue is one of these translation keys. */
export type FieldErrorKey = keyof typeof children.fieldErrors;

export const childFormSchema = v.object({
  name: v.pipe(
    v.string(),
    v.trim(),
    // Pasted Korean can arrive decomposed, at up to three code points a syllable.
    v.normalize('NFC'),
    v.nonEmpty('nameRequired' satisfies FieldErrorKey),
    v.maxCodePoints(MAX_NAME_LENGTH, 'nameTooLong' satisfies FieldErrorKey),
  ),
  birthDate: v.pipe(
    v.string(),
    v.nonEmpty('birthDateRequired' satisfies FieldErrorKey),
    v.check(
      date => !moment(date).isAfter(moment(), 'day'),
      'birthDateInFuture' satisfies FieldErrorKey,
    ),
  ),
  sex: v.nullable(v.picklist(['female', 'male'])),
  wearsGlasses: v.boolean(),
});

export type ChildFormValues = v.InferOutput<typeof childFormSchema>;
