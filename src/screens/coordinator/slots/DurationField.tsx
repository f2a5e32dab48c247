import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../components/common/Chip';
import { Field } from '../../../components/common/Field';
import { layoutStyles } from '../../../components/common/layoutStyles';

const DURATIONS_MIN = [10, 15, 20, 30, 60];

interface DurationFieldProps {
  durationMin: number;
  onChange(durationMin: number): void;
}

export function DurationField({
  durationMin,
  onChange,
}: DurationFieldProps): ReactElement {
  const { t } = useTranslation('coordinator');
  return (
    <Field label={t('slots.length')}>
      <View
        role="radiogroup"
        aria-label={t('slots.length')}
        style={layoutStyles.wrappingRow}
      >
        {DURATIONS_MIN.map(minutes => (
          <Chip
            key={minutes}
            label={String(minutes)}
            accessibilityLabel={t('slots.duration', { minutes })}
            isSelected={minutes === durationMin}
            onPress={() => onChange(minutes)}
          />
        ))}
      </View>
    </Field>
  );
}
