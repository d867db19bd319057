import { isolateLtr } from '@egx/rules/format';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { getFontScale } from './font-scale';
import { Text } from './text';
import { createThemedStyles, RADIUS, TYPOGRAPHY } from './theme';

const MAX_COUNT = 99;
/** A larger badge would cover the icon that it is drawn on. */
const MAX_BADGE_FONT_SCALE = 1.25;

export function CountBadge({ count, style, ...props }: ViewProps & { count: number }): ReactNode {
  const styles = useStyles();
  const minWidth = TYPOGRAPHY.captionStrong.lineHeight * getFontScale(MAX_BADGE_FONT_SCALE);
  return (
    <View style={[styles.badge, { minWidth }, style]} {...props}>
      <Text
        variant="captionStrong"
        color="onBrand"
        align="center"
        maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE}
      >
        {count > MAX_COUNT ? isolateLtr(`${MAX_COUNT}+`) : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { paddingHorizontal: 5, borderRadius: RADIUS.full, backgroundColor: colors.brand },
}));
