import { t } from 'i18next';

import { convertAcuityToLevel } from '../../domain/acuityLevels';
import { formatAcuity } from '../../locales/formats';

/** An acuity for screen readers, which can skip the sign in "<0.1". */
export function describeAcuity(acuity: number): string {
  return convertAcuityToLevel(acuity) === 0
    ? t('belowLowestAcuity', { ns: 'result' })
    : formatAcuity(acuity);
}
