import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="ios-picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

function answerPicker(selection: Date | null) {
  if (Platform.OS === 'android') {
    jest
      .mocked(DateTimePickerAndroid.open)
      .mock.calls[0][0].onChange({ type: selection ? 'set' : 'dismissed' }, selection);
    return;
  }
  if (selection) fireEvent(screen.getByTestId('ios-picker'), 'change', {}, selection);
  fireEvent.press(screen.getByRole('button', { name: selection ? 'OK' : 'Close' }));
}

it.each([
  ['date', '2027-01-12', '2027-01-20'],
  ['time', '07:00', '23:45'],
] as const)('confirms the selected %s in local time', (mode, value, expectedValue) => {
  const onConfirm = jest.fn();
  render(<NativeDateTimePicker mode={mode} title="When" value={value} onConfirm={onConfirm} onCancel={jest.fn()} />);

  answerPicker(new Date(2027, 0, 20, 23, 45));

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});

it('reports a dismissal', () => {
  const onCancel = jest.fn();
  render(
    <NativeDateTimePicker mode="date" title="When" value="2027-01-12" onConfirm={jest.fn()} onCancel={onCancel} />,
  );

  answerPicker(null);

  expect(onCancel).toHaveBeenCalledTimes(1);
});
