import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { DateField } from '../../../components/common/DateField';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { addDays, formatDay, getClinicDate } from '../../../locales/clinicTime';
import { translateFieldError } from '../fieldErrors';
import { MAX_DAYS_AHEAD, type PatternValues } from './slotForms';

export function PatternPeriodFields({
  control,
}: {
  control: Control<PatternValues>;
}): ReactElement {
  const { t } = useTranslation('coordinator');
  const startDate = useController({
    control,
    name: 'startDate',
    rules: { deps: 'endDate' },
  }).field;
  const endDate = useController({ control, name: 'endDate' });
  const excludedDates = useController({ control, name: 'excludedDates' }).field;
  const today = getClinicDate();
  const lastDate = addDays(today, MAX_DAYS_AHEAD);

  return (
    <Card>
      <DateField
        label={t('pattern.startDate')}
        placeholder=""
        value={startDate.value}
        defaultDate={today}
        minimumDate={today}
        maximumDate={lastDate}
        onChange={startDate.onChange}
      />
      <DateField
        label={t('pattern.endDate')}
        placeholder=""
        error={translateFieldError(endDate.fieldState.error)}
        value={endDate.field.value}
        defaultDate={today}
        minimumDate={today}
        maximumDate={lastDate}
        onChange={endDate.field.onChange}
      />
      <DateField
        label={t('pattern.excludedDates')}
        placeholder={t('pattern.excludeDate')}
        value=""
        defaultDate={startDate.value}
        minimumDate={today}
        maximumDate={lastDate}
        onChange={date =>
          excludedDates.onChange(
            [...new Set([...excludedDates.value, date])].sort(),
          )
        }
      />
      {excludedDates.value.length > 0 && (
        <View style={layoutStyles.wrappingRow}>
          {excludedDates.value.map(date => (
            <Chip
              key={date}
              role="button"
              icon="close"
              label={formatDay(date)}
              accessibilityLabel={t('pattern.includeDate', {
                day: formatDay(date),
              })}
              onPress={() =>
                excludedDates.onChange(
                  excludedDates.value.filter(other => other !== date),
                )
              }
            />
          ))}
        </View>
      )}
    </Card>
  );
}
