import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from './StatusBadge';

export const TONE_BY_OUTCOME = {
  normal: 'success',
  recheck: 'caution',
  refer: 'danger',
} as const;

interface OutcomeBadgeProps {
  outcome: keyof typeof TONE_BY_OUTCOME;
  symptoms: readonly string[];
}

/** Symptoms need a doctor, so with any of them a normal outcome is not shown as an all-clear. */
export function OutcomeBadge({
  outcome,
  symptoms,
}: OutcomeBadgeProps): ReactElement {
  const { t } = useTranslation();
  if (outcome === 'normal' && symptoms.length > 0) {
    return <StatusBadge label={t('normalWithSymptoms')} tone="neutral" />;
  }
  return (
    <StatusBadge
      label={t(`outcome.${outcome}`)}
      tone={TONE_BY_OUTCOME[outcome]}
    />
  );
}
