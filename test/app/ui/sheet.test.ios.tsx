import { Sheet } from '@egx/app/ui/sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderInApp } from '../support/render';

function OpenSheet({ title }) {
  const [isOpen, setIsOpen] = useState(true);
  return <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)} />;
}

jest.useFakeTimers();

beforeEach(() => {
  // Ends the dismissal of the previous test's sheet.
  jest.runOnlyPendingTimers();
  renderInApp(
    <>
      <OpenSheet title="First" />
      <OpenSheet title="Second" />
    </>,
  );
});

test('only the first of two open sheets is presented', () => {
  expect(screen.getByRole('heading')).toHaveTextContent('First');
});

test('the second sheet waits until the dismissal of the first has ended', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.queryByText('Second')).toBeNull();
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByRole('heading')).toHaveTextContent('Second');
});
