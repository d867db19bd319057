import { PixelRatio, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './theme';

export const LARGE_TEXT_FONT_SCALE = 1.3;
const NARROW_WINDOW_WIDTH = 360;

/** Reads the system's text size without subscribing to it, for components that a list renders by the hundred. */
export function getFontScale(maxFontScale = MAX_FONT_SCALE): number {
  return Math.max(1, Math.min(PixelRatio.getFontScale(), maxFontScale));
}

/** True when text needs the space that a decoration would take. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_FONT_SCALE;
}

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}
