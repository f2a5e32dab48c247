import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from './StatusBadge';

export const TONE_BY_OUTCOME = {
  normal: 'success',
  recheck: 'caution',
  refer: 'danger',
} as const;

export function OutcomeBadge({
  outcome,
}: {
  outcome: keyof typeof TONE_BY_OUTCOME;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusBadge
      label={t(`outcome.${outcome}`)}
      tone={TONE_BY_OUTCOME[outcome]}
    />
  );
}
