import { Sheet } from '@egx/app/ui/sheet';
import { closeSheets } from '@egx/app/ui/sheet-queue';
import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { create } from 'zustand';
import { renderInApp } from '../support/render';

const useOpenSheets = create(() => ({ First: true, Second: false }));

function Sheets() {
  return Object.entries(useOpenSheets()).map(([title, isOpen]) => (
    <Sheet
      key={title}
      title={title}
      isOpen={isOpen}
      onClose={() => useOpenSheets.setState({ [title]: false })}
    />
  ));
}

const setOpenSheets = (changes) => act(() => useOpenSheets.setState(changes));
const getNativeSheet = () => screen.UNSAFE_getByType(TrueSheet).instance;
// The library's mock emits none of the native view's events.
const emitNativeEvent = (name) => act(() => getNativeSheet().props[name]());

beforeEach(() => {
  renderInApp(<Sheets />);
  emitNativeEvent('onWillPresent');
});

test('a dismissal by the user closes the sheet, and is not repeated', () => {
  const { dismiss } = getNativeSheet();
  emitNativeEvent('onDidDismiss');
  expect(useOpenSheets.getState().First).toBe(false);
  expect(dismiss).not.toHaveBeenCalled();
});

test('Close dismisses the sheet, which keeps its content until the animation ends', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(getNativeSheet().dismiss).toHaveBeenCalledTimes(1);
  emitNativeEvent('onDidDismiss');
  expect(screen.queryByRole('heading')).toBeNull();
});

test('a second sheet waits until the dismissal of the first has ended', () => {
  setOpenSheets({ First: false, Second: true });
  expect(screen.getByRole('heading')).toHaveTextContent('First');
  emitNativeEvent('onDidDismiss');
  expect(screen.getByRole('heading')).toHaveTextContent('Second');
});

test('a sheet that is opened again during its dismissal is presented again', () => {
  const dismissedSheet = getNativeSheet();
  setOpenSheets({ First: false });
  setOpenSheets({ First: true });
  emitNativeEvent('onDidDismiss');
  expect(getNativeSheet() === dismissedSheet).toBe(false);
});

test('a sheet that unmounts is dismissed', () => {
  const { dismiss } = getNativeSheet();
  screen.unmount();
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('closeSheets closes the presented sheet and the waiting one', () => {
  setOpenSheets({ Second: true });
  act(closeSheets);
  expect(useOpenSheets.getState()).toEqual({ First: false, Second: false });
});
