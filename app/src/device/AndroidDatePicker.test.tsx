import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
const picker = (handlers = {}) => (
  <AndroidDatePicker mode="date" value={new Date(2027, 5, 15)} {...handlers} />
);

beforeEach(() => jest.clearAllMocks());

test('a redraw leaves the open dialog alone, and the day goes to the latest handler', () => {
  const onPick = jest.fn();
  const day = new Date(2027, 5, 1);
  render(picker());

  screen.rerender(picker({ onPick }));
  dialog().onValueChange({ nativeEvent: { timestamp: day.getTime() } }, day);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onPick).toHaveBeenCalledWith(day);
});

test.each(['onDismiss', 'onError'])('the dialog’s %s cancels the choice', (event) => {
  const onCancel = jest.fn();
  render(picker({ onCancel }));

  dialog()[event]();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('the dialog closes with its form', () => {
  render(picker()).unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
