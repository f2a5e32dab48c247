import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { useTheme } from '../../../styles/theme';
import type { DatePickerProps } from '../datePicker';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Both pickers work in local time, whereas `new Date('2020-03-01')` is midnight UTC. */
function parseDates(props: DatePickerProps): {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
} {
  const { initialDate, minimumDate, maximumDate } = props;
  return {
    value: moment(initialDate).toDate(),
    minimumDate: minimumDate ? moment(minimumDate).toDate() : undefined,
    maximumDate: maximumDate
      ? moment(maximumDate).endOf('day').toDate()
      : undefined,
  };
}

function formatDate(date: Date): string {
  return moment(date).format(DATE_FORMAT);
}

/** Uses the imperative API, because the component reopens its dialog whenever a callback changes. */
function AndroidDatePicker(props: DatePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) =>
    props.onConfirm(formatDate(date)),
  );
  const dismissDialog = useEffectEvent(() => props.onDismiss());
  const [dates] = useState(() => parseDates(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...dates,
      mode: 'date',
      // A birth date is years away, and the calendar pages by month.
      startOnYearSelection: moment().diff(dates.value, 'years') >= 1,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => dismissDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [dates]);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { scheme } = useTheme();
  const dates = parseDates(props);
  const [selectedDate, setSelectedDate] = useState(dates.value);
  return (
    <BottomSheet
      isVisible
      title={props.label}
      onDismiss={props.onDismiss}
      footer={
        <Button
          label={t('done')}
          onPress={() => props.onConfirm(formatDate(selectedDate))}
        />
      }
    >
      <DateTimePicker
        {...dates}
        value={selectedDate}
        mode="date"
        display="spinner"
        locale={i18n.language}
        themeVariant={scheme}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
