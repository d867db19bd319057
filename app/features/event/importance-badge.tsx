import { EXPLAINED_IMPORTANCE, HIGH_IMPORTANCE, MAX_IMPORTANCE } from '@egx/rules/events';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors, type ColorName } from '../../ui/theme';

export function ImportanceBadge({ importance }: { importance: number }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { background, foreground } = getBadgeColors(importance);
  return (
    <View
      accessible
      role="img"
      aria-label={t`Importance ${importance} of 5`}
      style={[styles.badge, { backgroundColor: colors[background] }]}
    >
      <Text variant="labelStrong" color={foreground} align="center">
        {importance}
      </Text>
    </View>
  );
}

function getBadgeColors(importance: number): { background: ColorName; foreground: ColorName } {
  if (importance === MAX_IMPORTANCE) return { background: 'critical', foreground: 'onCritical' };
  if (importance === HIGH_IMPORTANCE) return { background: 'accent', foreground: 'onAccent' };
  if (importance === EXPLAINED_IMPORTANCE) return { background: 'brandSoft', foreground: 'brand' };
  return { background: 'fill', foreground: 'text' };
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 1, borderRadius: RADIUS.sm },
});
