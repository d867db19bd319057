import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { BRAND_COLOR } from '../brand';
import { FONT_FAMILIES } from './fonts';

export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#F5F4EF',
  card: '#FFFFFF',
  /** A neutral fill: skeletons, tags and the area beside the column in a wide window. */
  fill: '#E8E7E0',
  border: '#E1E0D8',
  /** The boundary of a control, at 3:1 against `background` and `card`. */
  outline: '#7F8B87',
  text: '#14211E',
  muted: '#5A6763',
  brand: BRAND_COLOR,
  onBrand: '#FFFFFF',
  brandSoft: '#E2F0ED',
  /** The bars of a chart that are not emphasised. Each has its value in text beside it. */
  bar: '#B3D1CB',
  /** The briefing, which is dark in both schemes. */
  panel: BRAND_COLOR,
  panelFill: '#2A736B',
  panelOutline: '#7FB1AA',
  onPanel: '#FFFFFF',
  mutedOnPanel: '#BFDDD8',
  accent: '#F2B33D',
  onAccent: '#14211E',
  warning: '#7A4A00',
  warningSoft: '#FBEFD5',
  /** Importance 5, errors and destructive actions. It is not red, which means a falling price. */
  critical: '#7A1F5C',
  onCritical: '#FFFFFF',
  priceUp: '#137333',
  priceDown: '#B3261E',
  inverse: '#14211E',
  onInverse: '#ECF1EF',
  brandOnInverse: '#5FD0C0',
  scrim: '#0E151480',
};

type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#0E1514',
  card: '#18211F',
  fill: '#26312E',
  border: '#293532',
  outline: '#6C7B76',
  text: '#ECF1EF',
  muted: '#9AA9A4',
  brand: '#5FD0C0',
  onBrand: '#06231F',
  brandSoft: '#15332F',
  bar: '#35605A',
  panel: '#113F3A',
  panelFill: '#265A53',
  panelOutline: '#56857E',
  onPanel: '#ECF1EF',
  mutedOnPanel: '#A9C9C3',
  accent: '#F2B33D',
  onAccent: '#14211E',
  warning: '#F2C36B',
  warningSoft: '#352A12',
  critical: '#F0A3D4',
  onCritical: '#3A0A2A',
  priceUp: '#5BD68A',
  priceDown: '#FF8A7E',
  inverse: '#ECF1EF',
  onInverse: '#14211E',
  brandOnInverse: BRAND_COLOR,
  scrim: '#000000A6',
};

export const PALETTES: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** The fills of company badges in both schemes. None is green or red, which mean a price's direction. */
export const BADGE_COLORS = [
  '#24578F',
  '#4A6578',
  '#6A4CA0',
  '#8A5A24',
  '#3F4A8F',
  '#1F6680',
  '#755566',
  '#5C5F3A',
];
export const ON_BADGE_COLOR = '#FFFFFF';

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;
export const MIN_TARGET_SIZE = 44;
export const MAX_COLUMN_WIDTH = 480;
export const MAX_FONT_SCALE = 2;
/** For titles that do not scroll, which would otherwise leave little room for the content. */
export const MAX_TITLE_FONT_SCALE = 1.4;

/** Line heights are at least 1.5 times the size: Arabic marks and descenders clip below that. */
export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.semibold, fontSize: 27, lineHeight: 42 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 22, lineHeight: 34 },
  headline: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 27 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 26 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 26 },
  label: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 22 },
  labelStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 20 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 20 },
} as const;

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return PALETTES[use(ColorSchemeContext)];
}

/** Builds one style sheet per colour scheme, once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(lightColors)),
    dark: StyleSheet.create(defineStyles(darkColors)),
  };
  return function useStyles() {
    return styleSheets[use(ColorSchemeContext)];
  };
}
