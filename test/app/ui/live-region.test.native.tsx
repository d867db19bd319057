import { LiveRegion } from '@egx/app/ui/live-region';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

it('announces each new message on iOS, and leaves it to the live region on Android', () => {
  render(<LiveRegion message="1 new event" />);
  screen.rerender(<LiveRegion message="1 new event" />);
  screen.rerender(<LiveRegion message="2 new events" />);

  const messages = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([message]) => message,
  );
  expect(messages).toEqual(Platform.OS === 'ios' ? ['1 new event', '2 new events'] : []);
});
