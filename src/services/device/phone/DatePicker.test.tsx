import '../../../locales/i18n';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import i18next from 'i18next';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: props => <View testID="picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const props = {
  label: 'Birth date',
  initialDate: '2020-03-01',
  minimumDate: '2010-01-01',
  maximumDate: '2026-12-31',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};
const LATE_ON_LEAP_DAY = new Date(2020, 1, 29, 23, 30);

beforeAll(() => i18next.changeLanguage('en'));
beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  test('opens the dialog with dates in local time', () => {
    render(<DatePicker {...props} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
      expect.objectContaining({
        value: new Date(2020, 2, 1),
        minimumDate: new Date(2010, 0, 1),
        maximumDate: new Date(2026, 11, 31, 23, 59, 59, 999),
      }),
    );
  });

  test('confirms the local calendar date', () => {
    render(<DatePicker {...props} />);

    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    onValueChange({}, LATE_ON_LEAP_DAY);

    expect(props.onConfirm).toHaveBeenCalledWith('2020-02-29');
  });

  test('does not reopen when a callback changes', () => {
    render(<DatePicker {...props} />);

    screen.rerender(<DatePicker {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(<DatePicker {...props} />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  test('confirms the selected date on Done', () => {
    render(<DatePicker {...props} />);

    fireEvent(
      screen.getByTestId('picker'),
      'valueChange',
      {},
      LATE_ON_LEAP_DAY,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm.mock.calls).toEqual([['2020-02-29']]);
  });

  test('dismisses from the scrim', () => {
    render(<DatePicker {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

    expect(props.onDismiss).toHaveBeenCalled();
  });
});
