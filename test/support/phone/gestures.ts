import { startOf } from '@notebook/domain/values/day';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';

// Only a failing test waits this long.
configure({ asyncUtilTimeout: 15_000 });

let taps = 0;

/** What is on top comes last: a question over a sheet over the screen. */
function findOnTop(name: string | RegExp, query) {
  return waitFor(
    () => {
      const found = query().at(-1);
      if (found === undefined) throw new Error(`Nothing on screen is called ${name}`);
      return found;
    },
    {
      interval: 20,
      onTimeout: (error) => new Error(`${error.message}. It shows:\n${shownText()}`),
    },
  );
}

export function shownText() {
  const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
  return screen.queryAllByText(/./).map(textOf).join(' | ');
}

/** Waits until the text shows. */
export function see(text: string | RegExp) {
  return findOnTop(text, () => screen.queryAllByText(text));
}

/** Waits until the text has left the screen. */
export function seeGone(text: string | RegExp) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

async function fire(element, event, ...data) {
  await act(async () => {
    fireEvent(element, event, ...data);
  });
}

/** Taps the control with that label or, if none has it, that text. */
export async function tap(name: string | RegExp) {
  const control = await findOnTop(name, () => [
    ...screen.queryAllByText(name),
    ...screen.queryAllByLabelText(name),
  ]);
  await press(control);
}

export async function tapEach(...names: (string | RegExp)[]) {
  for (const name of names) await tap(name);
}

/** For one of several controls with the same name. */
export async function press(control) {
  taps += 1;
  await fire(control, 'press');
}

/** Two taps with no redraw between them. */
export async function doubleTap(label: string) {
  const control = await findOnTop(label, () => screen.queryAllByLabelText(label));
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

/** Getting into a field is a tap, unless the screen put the focus there. Keystrokes are not. */
export async function fill(label: string | RegExp, text: string) {
  const field = await findOnTop(label, () =>
    screen.queryAllByLabelText(label).filter(({ type }) => type === 'TextInput'),
  );
  if (!field.props.autoFocus) taps += 1;
  await fire(field, 'changeText', text);
}

export async function pickDay(label: string, day: string) {
  await tap(label);
  taps += 2;
  await fire(screen.getByTestId('date-picker'), 'pick', startOf(day));
}

/** The header's arrow, the iOS swipe or Android's button: the native stack reports each alike. */
export async function goBack() {
  taps += 1;
  const top = screen.UNSAFE_root.findAll((node) => node.props.onDismissed !== undefined).at(-1);
  const { preventNativeDismiss, onNativeDismissCancelled, onDismissed } = top.props;
  const report = preventNativeDismiss ? onNativeDismissCancelled : onDismissed;
  await act(async () => report({ nativeEvent: { dismissCount: 1 } }));
}

export async function countTaps(job: () => Promise<void>) {
  const before = taps;
  await job();
  return taps - before;
}

const findMap = () => findOnTop('map', () => screen.queryAllByTestId('map'));

/** The map on top: its `shapes()` as drawn now, and all the `messages` that it was sent. */
export async function seeMap() {
  return (await findMap()).props.page;
}

/** At a longitude and latitude. */
export async function tapMap(position, { zoom = 16 } = {}) {
  const map = await findMap();
  const shapeId = map.props.page.shapeAt(position)?.id ?? null;
  taps += 1;
  await fire(map, 'message', { type: 'tap', tap: { position, shapeId, zoom } });
}
