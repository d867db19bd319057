import { Button } from '@egx/app/ui/button';
import { Switch } from '@egx/app/ui/switch';
import { fireEvent, screen } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { renderInApp } from '../support/render';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn().mockResolvedValue(),
  performAndroidHapticsAsync: jest.fn().mockResolvedValue(),
}));

const playEffect = Platform.OS === 'ios' ? selectionAsync : performAndroidHapticsAsync;

beforeEach(() => playEffect.mockClear());

it("plays the platform's effect for a switch", () => {
  renderInApp(<Switch label="Owned" isOn={false} onChange={jest.fn()} />);
  fireEvent.press(screen.getByRole('switch'));
  expect(playEffect).toHaveBeenCalledTimes(1);
});

it('plays none for a button', () => {
  renderInApp(<Button label="Open" onPress={jest.fn()} />);
  fireEvent.press(screen.getByRole('button'));
  expect(playEffect).not.toHaveBeenCalled();
});
