import type { ReactElement } from 'react';

import { formatDay, getRelativeDayName } from '../../locales/clinicTime';
import { AppText } from '../common/AppText';
import { layoutStyles } from '../common/layoutStyles';

/** "Tomorrow · Mon 11 Jan", for a date in the form YYYY-MM-DD. */
export function DayHeading({ date }: { date: string }): ReactElement {
  return (
    <AppText role="heading" variant="bodyStrong" style={layoutStyles.grow}>
      {[getRelativeDayName(date), formatDay(date)].filter(Boolean).join(' · ')}
    </AppText>
  );
}
