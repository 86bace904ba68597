import { render, screen } from '@testing-library/react-native';

import { Overlays } from './Overlays';

test('the views that a sheet or a question hides are never flattened', () => {
  render(<Overlays>{null}</Overlays>);

  const hidable = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && 'aria-hidden' in props,
  );

  expect(hidable.map(({ props }) => props.collapsable)).toEqual([false, false]);
});
