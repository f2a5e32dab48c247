import type { TFunction } from 'i18next';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { layoutStyles } from '../../components/common/layoutStyles';
import { getAgeInYears, MAX_TEST_AGE } from '../../domain/age';
import { formatShortDate } from '../../locales/formats';
import { isCompletedTest } from '../../services/api/completedTest';
import type { Child } from '../../services/api/types';
import { useTheme } from '../../styles/theme';
import { interpretTest } from '../history/result/interpretation';

const MAX_RELATIVE_DAY_COUNT = 7;

function describeDueDate(
  t: TFunction<'children'>,
  child: Child,
): { text: string; isOverdue?: boolean } {
  const today = moment().startOf('day');
  const dueDate = moment.max(moment(child.nextDueDate), today);
  const dayCount = moment(child.nextDueDate).diff(today, 'days');
  if (getAgeInYears(child.birthDate, dueDate) > MAX_TEST_AGE) {
    return { text: t('card.tooOld') };
  }
  if (dayCount < 0) {
    return { text: t('card.overdue'), isOverdue: true };
  }
  if (dayCount === 0) {
    return { text: t('card.dueToday') };
  }
  if (dayCount <= MAX_RELATIVE_DAY_COUNT) {
    return { text: t('card.dueInDays', { count: dayCount }) };
  }
  return { text: formatShortDate(child.nextDueDate) };
}

export function DueDate({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation('children');
  const { colors } = useTheme();
  const { text, isOverdue } = describeDueDate(t, child);
  const test = child.latestCompletedTest;
  // After a Refer, the due date is the follow-up itself.
  const isRetestAdvised =
    test !== null &&
    isCompletedTest(test) &&
    test.outcome !== 'refer' &&
    interpretTest(test).isRetestOffered;
  return (
    <View accessible style={layoutStyles.grow}>
      <AppText variant="caption" isSecondary>
        {t(isRetestAdvised ? 'card.nextRoutineTest' : 'card.nextTest')}
      </AppText>
      <AppText
        variant="captionStrong"
        color={isOverdue ? colors.caution.foreground : undefined}
      >
        {text}
      </AppText>
    </View>
  );
}
