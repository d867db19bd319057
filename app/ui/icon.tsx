import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDirection } from '../i18n/language';
import { getFontScale } from './font-scale';
import { useColors, type ColorName } from './theme';

const DEFAULT_SIZE = 22;

/** The default export of `lucide-react-native/icons/NAME`. The package's index would bundle every icon. */
export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
  /** Mirrors the icon in a right-to-left layout. Set it for icons that point back or forward. */
  isDirectional?: boolean;
}

/** A decorative icon. Its control or the text beside it carries the accessible name. */
export function Icon({
  source: Glyph,
  size = DEFAULT_SIZE,
  color = 'text',
  fill,
  isDirectional,
}: IconProps): ReactNode {
  const colors = useColors();
  const isMirrored = useDirection() === 'rtl' && isDirectional;
  // A small icon belongs to the text beside it, and grows with that text.
  const scaledSize = Math.max(size, Math.min(size * getFontScale(), DEFAULT_SIZE));
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph size={scaledSize} color={colors[color]} fill={fill ? colors[fill] : 'none'} strokeWidth={1.9} />
    </View>
  );
}

/** Marks a row that opens another screen. */
export function ForwardChevron(): ReactNode {
  return <Icon source={ChevronRight} size={20} color="muted" isDirectional />;
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
