import type { ReactElement } from 'react';
import { type Control, useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { Field } from '../../../components/common/Field';
import { IconButton } from '../../../components/common/IconButton';
import { layoutStyles } from '../../../components/common/layoutStyles';
import { localizeMoment } from '../../../locales/formats';
import { spacing, typography } from '../../../styles/tokens';
import { translateFieldError } from '../fieldErrors';
import { DurationField } from './DurationField';
import { MAX_TIME_RANGE_COUNT, type PatternValues } from './slotForms';
import { TimeField } from './TimeField';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface TimeRangeRowProps {
  control: Control<PatternValues>;
  index: number;
  /** Undefined for the only range, which cannot be removed. */
  onRemove?(): void;
}

function TimeRangeRow({
  control,
  index,
  onRemove,
}: TimeRangeRowProps): ReactElement {
  const { t } = useTranslation('coordinator');
  const labelHeight =
    typography.captionStrong.lineHeight * useWindowDimensions().fontScale;
  const number = index + 1;
  const controllers = {
    from: useController({
      control,
      name: `timeRanges.${index}.startTime`,
      rules: { deps: 'timeRanges' },
    }),
    until: useController({ control, name: `timeRanges.${index}.endTime` }),
  };
  return (
    <View style={styles.range}>
      {(['from', 'until'] as const).map(bound => (
        <View key={bound} style={layoutStyles.fill}>
          <TimeField<PatternValues>
            controller={controllers[bound]}
            label={t(`pattern.${bound}`)}
            accessibilityLabel={t('pattern.rangeField', {
              label: t(`pattern.${bound}`),
              number,
            })}
          />
        </View>
      ))}
      {onRemove && (
        <View style={[styles.removeButton, { paddingTop: labelHeight }]}>
          <IconButton
            icon="close"
            label={t('pattern.removeRange', { number })}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}

export function PatternHoursFields({
  control,
}: {
  control: Control<PatternValues>;
}): ReactElement {
  const { t } = useTranslation('coordinator');
  const weekdays = useController({ control, name: 'weekdays' });
  const duration = useController({ control, name: 'durationMin' }).field;
  const {
    fields: ranges,
    append,
    remove,
  } = useFieldArray({ control, name: 'timeRanges' });

  function toggleWeekday(weekday: number): void {
    const { value, onChange } = weekdays.field;
    onChange(
      value.includes(weekday)
        ? value.filter(other => other !== weekday)
        : [...value, weekday],
    );
  }

  return (
    <>
      <Card style={styles.card}>
        <Field
          label={t('pattern.weekdays')}
          error={translateFieldError(weekdays.fieldState.error)}
        >
          <View style={layoutStyles.wrappingRow}>
            {ISO_WEEKDAYS.map(weekday => {
              const day = localizeMoment(Date.now()).isoWeekday(weekday);
              return (
                <Chip
                  key={weekday}
                  role="checkbox"
                  label={day.format('ddd')}
                  accessibilityLabel={day.format('dddd')}
                  isSelected={weekdays.field.value.includes(weekday)}
                  onPress={() => toggleWeekday(weekday)}
                />
              );
            })}
          </View>
        </Field>
        <DurationField
          durationMin={duration.value}
          onChange={duration.onChange}
        />
      </Card>
      <Card>
        <View>
          <AppText role="heading" variant="bodyStrong">
            {t('pattern.hours')}
          </AppText>
          <AppText variant="caption" isSecondary>
            {t('pattern.hoursHint')}
          </AppText>
        </View>
        {ranges.map(({ id }, index) => (
          <TimeRangeRow
            key={id}
            control={control}
            index={index}
            onRemove={ranges.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        {ranges.length < MAX_TIME_RANGE_COUNT && (
          <Button
            isCompact
            variant="tinted"
            icon="plus"
            label={t('pattern.addRange')}
            onPress={() => append({ startTime: '', endTime: '' })}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  range: { flexDirection: 'row', gap: spacing.sm },
  // Level with the inputs, below their labels.
  removeButton: { marginTop: 10, marginRight: -spacing.sm },
});
