import { LegendList } from '@legendapp/list/react-native';
import { TrueSheet } from '@lodev09/react-native-true-sheet';
import DateTimePicker from '@react-native-community/datetimepicker';
import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { DateTime } from 'luxon';

const VIEW_LAYOUT = { x: 0, y: 0, width: 360, height: 240 };

/** Runs the timers that are due within `durationMs`, and the requests that they start. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns the queries for what the user can reach: the open sheet, or else the screen. */
export function withinTopLayer() {
  const openSheet = screen.UNSAFE_queryByType(TrueSheet);
  return openSheet ? within(openSheet) : screen;
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
}

/** Waits for a control in the top layer, and presses it. `name` is its label or one of its texts. */
export async function pressControl(role, name) {
  await pressElement(await waitFor(() => withinTopLayer().getByRole(role, { name, disabled: false })));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  const field = await waitFor(() => withinTopLayer().getByLabelText(label));
  await act(async () => fireEvent.changeText(field, text));
}

export async function fillSearchField(text) {
  const field = await waitFor(() => withinTopLayer().getByRole('searchbox'));
  await act(async () => fireEvent.changeText(field, text));
}

/** Picks `YYYY-MM-DD` or `HH:mm` in the inline picker of iOS, and closes it. */
export async function pickDateTime(label, value) {
  await pressButton(label);
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  await act(async () => fireEvent(picker, 'valueChange', {}, DateTime.fromISO(value).toJSDate()));
  await pressButton(label);
}

/** Reaches the end of the focused screen's list. */
export function scrollToEnd() {
  const list = screen
    .UNSAFE_getAllByType(LegendList)
    .find((candidate) => !isHiddenFromAccessibility(candidate));
  return act(async () => fireEvent(list, 'endReached'));
}

/** Reports a size to each view that waits for one, such as a chart. */
export function emitLayout() {
  const views = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  const event = { nativeEvent: { layout: VIEW_LAYOUT }, persist: () => {} };
  return act(async () => views.forEach((view) => fireEvent(view, 'layout', event)));
}

/** Returns the event cards and rows on screen, in order. Each has an importance badge. */
export function queryEventCards(queries = screen) {
  return queries.queryAllByRole('button', { name: /^(Importance|الأهمية) \d/ });
}
