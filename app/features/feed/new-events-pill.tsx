import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { useTransitionValue } from '../../ui/animation';
import { Icon } from '../../ui/icon';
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
  return (
    <Animated.View aria-live="polite" style={[styles.container, { opacity }]}>
      <Touchable style={styles.pill} onPress={onPress}>
        <Icon source={ArrowUp} size={18} color="onBrand" />
        <Text variant="labelStrong" color="onBrand">
          {t`${plural(eventCount, { one: '# new event', other: '# new events' })}`}
        </Text>
      </Touchable>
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
