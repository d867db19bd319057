import { ErrorText } from '@egx/app/ui/field-frame';
import { AccessibilityInfo } from 'react-native';
import { renderInApp } from '../support/render';

it('announces an error to VoiceOver', () => {
  renderInApp(<ErrorText message="Too long" />);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Too long', {
    queue: true,
  });
});
