import { createContext, type ComponentType } from 'react';
import type { ColorSchemeName, ScrollViewProps } from 'react-native';
import type { Direction } from '../i18n/language';
import type { DateTimeInputProps } from './date-time-input';
import type { DirectionViewProps } from './direction-view';

/** The parts of the UI that depend on the phone's renderer. An entry point for another renderer replaces them. */
export interface UiOverrides {
  DateTimeInput?: ComponentType<DateTimeInputProps>;
  DirectionView?: ComponentType<DirectionViewProps>;
  getTextAlign?: (edge: 'start' | 'end', layoutDirection: Direction) => 'left' | 'right';
  setColorScheme?: (scheme: ColorSchemeName) => void;
  useNativeDriver?: boolean;
  listKeyboardProps?: Pick<ScrollViewProps, 'keyboardDismissMode' | 'keyboardShouldPersistTaps'>;
}

export const NO_UI_OVERRIDES: UiOverrides = {};

export const UiOverridesContext = createContext(NO_UI_OVERRIDES);
