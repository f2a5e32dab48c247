import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { Touchable } from '../../../components/common/Touchable';
import { addDays, formatDay, getClinicDate } from '../../../locales/clinicTime';
import { ISO_DATE_FORMAT, localizeMoment } from '../../../locales/formats';
import { useListSlotDaysQuery } from '../../../services/api/slotsApi';
import { createThemedStyles, useTheme } from '../../../styles/theme';
import { radius, spacing } from '../../../styles/tokens';
import { MAX_DAYS_AHEAD } from './slotForms';

const DAYS_PER_WEEK = 7;

interface WeekStripProps {
  selectedDate: string;
  onSelect(date: string): void;
}

/** The week around `selectedDate`, with a dot under each day that has slots. Dates are YYYY-MM-DD. */
export function WeekStrip({
  selectedDate,
  onSelect,
}: WeekStripProps): ReactElement {
  const { t } = useTranslation('coordinator');
  const { colors } = useTheme();
  const styles = useStyles();
  const today = getClinicDate();
  const monday = addDays(selectedDate, 1 - moment(selectedDate).isoWeekday());
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDays(monday, index),
  );
  const { currentData: days } = useListSlotDaysQuery({
    startDate: monday,
    endDate: dates[DAYS_PER_WEEK - 1],
  });
  const nextMonday = addDays(monday, DAYS_PER_WEEK);

  return (
    <Card style={styles.card}>
      <View style={layoutStyles.row}>
        <IconButton
          icon="chevron-left"
          label={t('slots.previousWeek')}
          isDisabled={monday <= today}
          onPress={() =>
            onSelect(
              moment
                .max(moment(today), moment(monday).subtract(1, 'week'))
                .format(ISO_DATE_FORMAT),
            )
          }
        />
        <AppText variant="bodyStrong" align="center" style={layoutStyles.fill}>
          {localizeMoment(selectedDate).format(t('slots.monthFormat'))}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('slots.nextWeek')}
          isDisabled={
            addDays(nextMonday, DAYS_PER_WEEK) > addDays(today, MAX_DAYS_AHEAD)
          }
          onPress={() => onSelect(nextMonday)}
        />
      </View>
      <View role="tablist" style={styles.days}>
        {dates.map(date => {
          const { freeCount = 0, takenCount = 0 } =
            days?.find(day => day.date === date) ?? {};
          const isSelected = date === selectedDate;
          const selectedColor = isSelected ? colors.onPrimary : undefined;
          return (
            <Touchable
              key={date}
              role="tab"
              aria-selected={isSelected}
              aria-label={t('slots.dayLabel', {
                day: formatDay(date),
                summary: t('slots.daySummary', { freeCount, takenCount }),
              })}
              onPress={() => onSelect(date)}
              style={[
                styles.day,
                date === today && styles.today,
                isSelected && styles.selectedDay,
              ]}
            >
              <AppText
                variant="caption"
                isSecondary
                color={selectedColor}
                maxFontSizeMultiplier={1.3}
              >
                {localizeMoment(date).format('ddd')}
              </AppText>
              <AppText
                variant="heading"
                isSecondary={date < today}
                color={selectedColor}
                maxFontSizeMultiplier={1.3}
              >
                {moment(date).date()}
              </AppText>
              <View
                style={[
                  styles.dot,
                  freeCount + takenCount > 0 && {
                    backgroundColor: selectedColor ?? colors.primary,
                  },
                ]}
              />
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, padding: spacing.sm, paddingTop: 0 },
  days: { flexDirection: 'row' },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  today: { backgroundColor: colors.tint },
  selectedDay: { backgroundColor: colors.primary },
  dot: { width: 6, height: 6, borderRadius: radius.full },
}));
