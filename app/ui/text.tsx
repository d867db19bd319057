import type { Language } from '@egx/rules/language';
import { mapValues } from 'es-toolkit';
import { use, type ReactNode } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { DIRECTIONS, useLanguage } from '../i18n/language';
import { getFontScale } from './font-scale';
import { UiOverridesContext } from './overrides';
import { createThemedStyles, MAX_FONT_SCALE, TYPOGRAPHY, type ColorName } from './theme';

const RIGHT_TO_LEFT_MARK = '\u200f';

/** Large variants grow less, as they do on iOS and Android, so that a long word still fits a width of 320. */
const MAX_VARIANT_FONT_SCALES: Partial<Record<keyof typeof TYPOGRAPHY, number>> = {
  display: 1.5,
  title: 1.65,
  headline: 1.9,
};

type Alignment = 'start' | 'center' | 'end';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  /** Relative to the layout direction. */
  align?: Alignment;
  /** The language of the content, when it may differ from the interface's. Sets the writing direction. */
  language?: Language;
  maxFontSizeMultiplier?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'start',
  language,
  numberOfLines,
  maxFontSizeMultiplier = MAX_VARIANT_FONT_SCALES[variant] ?? MAX_FONT_SCALE,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  const { getTextAlign = getNativeTextAlign } = use(UiOverridesContext);
  const interfaceLanguage = useLanguage();
  const contentLanguage = language ?? interfaceLanguage;
  const textAlign = align === 'center' ? align : getTextAlign(align, DIRECTIONS[interfaceLanguage]);
  return (
    <NativeText
      lang={language}
      accessibilityLanguage={contentLanguage}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      // Larger text gets more lines, so that it is not truncated earlier.
      numberOfLines={numberOfLines && Math.round(numberOfLines * getFontScale(maxFontSizeMultiplier))}
      style={[
        styles.text,
        styles[variant],
        colorStyles[color],
        styles[textAlign],
        styles[DIRECTIONS[contentLanguage]],
        style,
      ]}
      {...props}
    >
      {needsDirectionMark(children, contentLanguage) && RIGHT_TO_LEFT_MARK}
      {children}
    </NativeText>
  );
}

/** iOS and Android swap `left` and `right` in a right-to-left layout. */
function getNativeTextAlign(edge: 'start' | 'end'): 'left' | 'right' {
  return edge === 'start' ? 'left' : 'right';
}

/** Android ignores `writingDirection`, and lays out Arabic text that starts with a ticker left to right. */
function needsDirectionMark(content: ReactNode, language: Language): boolean {
  if (Platform.OS !== 'android' || language !== 'ar' || typeof content !== 'string') return false;
  return /^[^a-zء-ي]*[a-z]/i.test(content) && /[ء-ي]/.test(content);
}

const useColorStyles = createThemedStyles((colors) => mapValues(colors, (color) => ({ color })));

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  // Without it, text in a row overflows instead of wrapping.
  text: { flexShrink: 1 },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
});
