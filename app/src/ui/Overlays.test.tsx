import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';

import { Overlays, useOverlays } from './Overlays';

test('the views that a sheet or a question hides are never flattened', () => {
  render(<Overlays>{null}</Overlays>);

  const hidable = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && 'aria-hidden' in props,
  );

  expect(hidable.map(({ props }) => props.collapsable)).toEqual([false, false]);
});

function askInTurn(...titles) {
  const { result } = renderHook(useOverlays, { wrapper: Overlays });
  const answers = [];
  for (const title of titles)
    act(() => void answers.push(result.current.confirm({ title, text: '', agreeLabel: 'Yes' })));
  return answers;
}

test('a question that another interrupts is still asked, and gets its answer', async () => {
  const answers = askInTurn('Save anyway?', 'Try again?');

  fireEvent.press(screen.getByText('Yes'));
  expect(screen.getByText('Save anyway?')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Yes'));

  expect(await Promise.all(answers)).toEqual([true, true]);
});

test('a double tap asks its question once', () => {
  askInTurn('Discard?', 'Discard?');

  fireEvent.press(screen.getByText('Yes'));

  expect(screen.queryByText('Discard?')).toBeNull();
});
