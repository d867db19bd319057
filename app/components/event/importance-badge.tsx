import { EXPLAINED_IMPORTANCE, HIGH_IMPORTANCE, MAX_IMPORTANCE } from '@egx/rules/events';
import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFontScale } from '../../ui/font-scale';
import { Text } from '../../ui/text';
import { RADIUS, useColors, type ColorName } from '../../ui/theme';

const SIZE = 24;
/** Keeps the badge inside a chart marker's button. */
const MAX_WIDTH_SCALE = 1.65;

export const ImportanceBadge = memo(function ImportanceBadge({
  importance,
}: {
  importance: number;
}): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { background, foreground } = getBadgeColors(importance);
  return (
    <View
      accessible
      role="img"
      aria-label={t`Importance ${importance} of 5`}
      style={[
        styles.badge,
        { width: SIZE * getFontScale(MAX_WIDTH_SCALE), backgroundColor: colors[background] },
      ]}
    >
      <Text variant="labelStrong" color={foreground} align="center">
        {importance}
      </Text>
    </View>
  );
});

function getBadgeColors(importance: number): { background: ColorName; foreground: ColorName } {
  if (importance === MAX_IMPORTANCE) return { background: 'critical', foreground: 'onCritical' };
  if (importance === HIGH_IMPORTANCE) return { background: 'accent', foreground: 'onAccent' };
  if (importance === EXPLAINED_IMPORTANCE) return { background: 'brandSoft', foreground: 'brand' };
  return { background: 'fill', foreground: 'text' };
}

const styles = StyleSheet.create({
  badge: { paddingVertical: 1, borderRadius: RADIUS.sm },
});
