import { t } from 'i18next';

import type { coordinator } from '../../locales/en/coordinator';

/** The message of each issue in a coordinator's form is one of these translation keys. */
export type CoordinatorErrorKey = keyof typeof coordinator.fieldErrors;

export function translateFieldError(
  error: { message?: string } | undefined,
): string | undefined {
  return (
    error &&
    t(`fieldErrors.${error.message as CoordinatorErrorKey}`, {
      ns: 'coordinator',
    })
  );
}
