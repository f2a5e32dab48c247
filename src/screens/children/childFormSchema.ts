import moment from 'moment';
import { z } from 'zod';

import type { children } from '../../locales/en/children';

const MAX_NAME_LENGTH = 30;

/** The message of each issue is one of these translation keys. */
export type FieldErrorKey = keyof typeof children.fieldErrors;

export const childFormSchema = z.object({
  name: z
    .string()
    .trim()
    // Pasted Korean can arrive decomposed, at up to three code points a syllable.
    .normalize('NFC')
    .min(1, 'nameRequired' satisfies FieldErrorKey)
    .refine(
      name => Array.from(name).length <= MAX_NAME_LENGTH,
      'nameTooLong' satisfies FieldErrorKey,
    ),
  birthDate: z
    .string()
    .min(1, 'birthDateRequired' satisfies FieldErrorKey)
    .refine(
      date => !moment(date).isAfter(moment(), 'day'),
      'birthDateInFuture' satisfies FieldErrorKey,
    ),
  sex: z.enum(['female', 'male']).nullable(),
  wearsGlasses: z.boolean(),
});

export type ChildFormValues = z.infer<typeof childFormSchema>;
