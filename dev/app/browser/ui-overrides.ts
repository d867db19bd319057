import type { UiOverrides } from '@egx/app/ui/overrides';
import { noop } from 'es-toolkit';
import { DateTimeInput } from './date-time-input';
import { DirectionView } from './direction-view';

export const BROWSER_UI_OVERRIDES: Required<UiOverrides> = {
  DateTimeInput,
  DirectionView,
  // Unlike a phone, a browser does not swap `left` and `right` in a right-to-left layout.
  getTextAlign: (edge, layoutDirection) =>
    (edge === 'start') === (layoutDirection === 'ltr') ? 'left' : 'right',
  // react-native-web has neither `Appearance.setColorScheme` nor the native animation driver.
  setColorScheme: noop,
  useNativeDriver: false,
  // Legend List would forward them to the DOM.
  listKeyboardProps: {},
};
