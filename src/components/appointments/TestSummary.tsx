import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../locales/formats';
import type { CompletedTest } from '../../services/api/completedTest';
import { AcuityTiles } from '../common/AcuityTiles';
import { AppText } from '../common/AppText';
import { OutcomeBadge } from '../common/OutcomeBadge';
import { BadgeRow } from './BadgeRow';

/** The date, outcome and acuities of the result that is attached to an appointment. */
export function TestSummary({
  title,
  test,
}: {
  title: string;
  test: CompletedTest;
}): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <>
      <BadgeRow
        badge={<OutcomeBadge outcome={test.outcome} symptoms={test.symptoms} />}
      >
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="caption" isSecondary>
          {t(test.withGlasses ? 'form.withGlasses' : 'form.withoutGlasses', {
            date: formatDate(test.finishedAt),
          })}
        </AppText>
      </BadgeRow>
      <AcuityTiles
        rightAcuity={test.rightAcuity}
        leftAcuity={test.leftAcuity}
      />
    </>
  );
}
