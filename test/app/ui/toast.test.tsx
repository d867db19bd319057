import { showToast, ToastHost } from '@egx/app/ui/toast';
import { act, screen } from '@testing-library/react-native';
import { renderInApp } from '../support/render';

const LONG_MESSAGE = 'Your change was not saved. We could not reach the service. Check your connection.';

beforeEach(() => {
  jest.useFakeTimers();
  renderInApp(<ToastHost />);
});

afterEach(() => jest.useRealTimers());

it('hides a short message within five seconds', () => {
  act(() => showToast({ message: 'Saved' }));
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.queryByText('Saved')).toBeNull();
});

it('shows a long message for more than five seconds', () => {
  act(() => showToast({ message: LONG_MESSAGE }));
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.getByText(LONG_MESSAGE)).toBeOnTheScreen();
});
