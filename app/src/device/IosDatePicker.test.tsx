import { fireEvent, render, screen } from '@testing-library/react-native';

import { wordsIn } from '../i18n/useWords';
import { Overlays } from '../ui/Overlays';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

test('each turn of the wheel is reported by the library, and only Done picks the last', () => {
  const onPick = jest.fn();
  const [start, ...turns] = [8, 9, 10].map((hour) => new Date(2027, 5, 15, hour));
  render(<IosDatePicker mode="time" value={start} onPick={onPick} onCancel={jest.fn()} />, {
    wrapper: Overlays,
  });

  for (const time of turns)
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, time);
  fireEvent.press(screen.getByText(wordsIn.es.t('common.done')));

  expect(onPick.mock.calls).toEqual([[turns.at(-1)]]);
});
