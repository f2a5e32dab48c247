import moment from 'moment';
import type { ReactElement } from 'react';
import { type Control, type FieldError, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { DateField } from '../../components/common/DateField';
import { Field } from '../../components/common/Field';
import { layoutStyles } from '../../components/common/layoutStyles';
import { SwitchRow } from '../../components/common/SwitchRow';
import { TextField } from '../../components/common/TextField';
import { ISO_DATE_FORMAT } from '../../locales/formats';
import { spacing } from '../../styles/tokens';
import type { ChildFormValues, FieldErrorKey } from './childFormSchema';

/** The date picker opens at the birth date of a child of this age. */
const DEFAULT_AGE_YEARS = 5;

export function ChildFields({
  control,
}: {
  control: Control<ChildFormValues>;
}): ReactElement {
  const { t } = useTranslation('children');
  const name = useController({ control, name: 'name' });
  const birthDate = useController({ control, name: 'birthDate' });
  const sex = useController({ control, name: 'sex' }).field;
  const wearsGlasses = useController({ control, name: 'wearsGlasses' }).field;

  function translateError(error: FieldError | undefined): string | undefined {
    return error && t(`fieldErrors.${error.message as FieldErrorKey}`);
  }

  return (
    <>
      <Card style={styles.card}>
        <TextField
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
          error={translateError(name.fieldState.error)}
          value={name.field.value}
          onChangeText={name.field.onChange}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <DateField
          label={t('form.birthDate')}
          placeholder={t('form.birthDatePlaceholder')}
          hint={t('form.birthDateHint')}
          error={translateError(birthDate.fieldState.error)}
          value={birthDate.field.value}
          defaultDate={moment()
            .subtract(DEFAULT_AGE_YEARS, 'years')
            .format(ISO_DATE_FORMAT)}
          maximumDate={moment().format(ISO_DATE_FORMAT)}
          onChange={birthDate.field.onChange}
        />
        <Field label={t('form.sex')}>
          <View
            role="radiogroup"
            aria-label={t('form.sex')}
            style={layoutStyles.wrappingRow}
          >
            {(['female', 'male'] as const).map(value => (
              <Chip
                key={value}
                label={t(`form.${value}`)}
                isSelected={sex.value === value}
                onPress={() => sex.onChange(sex.value === value ? null : value)}
              />
            ))}
          </View>
        </Field>
      </Card>
      <Card isList>
        <SwitchRow
          icon="glasses"
          label={t('form.wearsGlasses')}
          description={t('form.wearsGlassesHint')}
          isOn={wearsGlasses.value}
          onChange={wearsGlasses.onChange}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xl } });
