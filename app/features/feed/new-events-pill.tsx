import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useTransitionValue } from '../../ui/animation';
import { LiveRegion } from '../../ui/live-region';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function NewEventsPill({
  eventCount,
  onPress,
}: {
  eventCount: number;
  onPress: () => void;
}): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const opacity = useTransitionValue(1, 0);
  const isFocused = useIsFocused();
  const label = t`${plural(eventCount, { one: '# new event', other: '# new events' })}`;
  return (
    <Animated.View style={[styles.container, { opacity }]}>
      <LiveRegion message={isFocused ? label : null}>
        <Touchable style={styles.pill} onPress={onPress}>
          <View style={styles.dot} />
          <Text variant="labelStrong" color="onInverse">
            {label}
          </Text>
        </Touchable>
      </LiveRegion>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', top: SPACING.xs, alignSelf: 'center' },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full, backgroundColor: colors.accent },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
    backgroundColor: colors.inverse,
    boxShadow: `0 4px 12px -2px ${colors.scrim}`,
  },
}));
