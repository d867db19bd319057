import { StockPicker } from '@egx/app/features/pick-stocks/stock-picker';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Text } from 'react-native';
import { renderInApp } from '../../support/render';

function emitKeyboardEvent(eventName) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 260 } }));
}

beforeEach(async () => {
  renderInApp(
    <StockPicker>
      <Text>Footer</Text>
    </StockPicker>,
    { handleRequest: () => ({ companies: [] }) },
  );
  await screen.findByText('No matching company');
  emitKeyboardEvent('keyboardDidShow');
});

it('hides its footer while the keyboard is open', () => {
  expect(screen.queryByText('Footer')).toBeNull();
});

it('shows its footer after the keyboard closes', () => {
  emitKeyboardEvent('keyboardDidHide');
  expect(screen.getByText('Footer')).toBeOnTheScreen();
});
