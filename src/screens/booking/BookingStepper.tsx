import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from '../../components/common/Stepper';

const STEPS = ['time', 'details', 'sent'] as const;

export function BookingStepper({
  step,
}: {
  step: (typeof STEPS)[number];
}): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <Stepper
      labels={STEPS.map(name => t(`steps.${name}`))}
      currentIndex={STEPS.indexOf(step)}
    />
  );
}
