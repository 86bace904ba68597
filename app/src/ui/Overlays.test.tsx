import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { List } from './List';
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

  expect(screen.queryByText('Discard?')).not.toBeOnTheScreen();
});

test.each([
  ['under another screen starts afresh', 0, false],
  ['in sight keeps its search field', 500, true],
])('a list that is emptied %s', (_outcome, height, isKept) => {
  const listOf = (data) => (
    <List testID="list" data={data} renderItem={() => null} ListHeaderComponent={<TextInput />} />
  );
  const field = () => screen.UNSAFE_getByType(TextInput).instance;
  render(listOf(['row']));
  const before = field();

  fireEvent(screen.getByTestId('list'), 'layout', { nativeEvent: { layout: { height } } });
  screen.rerender(listOf([]));

  expect(field() === before).toBe(isKept);
});
