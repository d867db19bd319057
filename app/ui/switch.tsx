import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useDirection } from '../i18n/language';
import { useTransitionValue } from './animation';
import { Row } from './layout';
import { ListRow, type ListRowProps } from './list-row';
import { Text } from './text';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { Touchable } from './touchable';

// The platform's Switch follows I18nManager's direction, which changes only with a restart.

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

interface SwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch with a short label beside it. */
export function Switch({
  label,
  accessibleName = label,
  isOn,
  onChange,
}: SwitchProps & { label: string; accessibleName?: string }): ReactNode {
  return (
    <Touchable role="switch" aria-label={accessibleName} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <Row gap="md" justify="space-between" style={useStyles().labelledRow}>
        <Text variant="label" color={isOn ? 'text' : 'muted'}>
          {label}
        </Text>
        <SwitchTrack isOn={isOn} />
      </Row>
    </Touchable>
  );
}

/** A row of a `ListCard` that is a switch as a whole. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchProps & Pick<ListRowProps, 'title' | 'subtitle' | 'icon'>): ReactNode {
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListRow {...rowProps} trailing={<SwitchTrack isOn={isOn} />} />
    </Touchable>
  );
}

function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const travel = useDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const offset = useTransitionValue(isOn ? travel : 0);
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX: offset }] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  labelledRow: { paddingVertical: SPACING.xs },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.full,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.brand },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.full, backgroundColor: colors.card },
}));
