import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { useTransitionValue } from '../../ui/animation';
import { Icon } from '../../ui/icon';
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
          <Icon source={ArrowUp} size={18} color="onBrand" />
          <Text variant="labelStrong" color="onBrand">
            {label}
          </Text>
        </Touchable>
      </LiveRegion>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', top: SPACING.xs, alignSelf: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
    backgroundColor: colors.brand,
    boxShadow: `0 4px 12px -2px ${colors.scrim}`,
  },
}));
