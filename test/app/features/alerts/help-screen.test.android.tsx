import { AlertHelpScreen } from '@egx/app/features/alerts/help/help-screen';
import { startSession } from '@egx/app/stores/session-store';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { notifications } from '../../support/phone';
import { renderInApp } from '../../support/render';
import { createSession } from '../../support/session';

jest.mock('expo-router', () => ({}));

it("opens the app's page in the system settings", () => {
  Platform.constants.Manufacturer = 'samsung';
  startSession(createSession());
  renderInApp(<AlertHelpScreen />, { services: { notifications } });
  fireEvent.press(screen.getByRole('button', { name: "Open the app's info page" }));
  expect(notifications.openAppSettings).toHaveBeenCalled();
});
