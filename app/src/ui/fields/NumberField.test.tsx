import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NumberField } from './NumberField';

const keyboardWithMinus = { ios: 'numbers-and-punctuation', android: 'numeric' }[Platform.OS];

test('a number that may be negative gets a keyboard with a minus', () => {
  render(<NumberField label="Temperature" mayBeNegative value={null} onChange={jest.fn()} />);

  expect(screen.getByLabelText('Temperature')).toHaveProp('keyboardType', keyboardWithMinus);
});
