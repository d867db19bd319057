import type { IsoDate } from '@egx/rules/market-time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../../ui/theme';
import { useToday } from '../../../ui/today';
import { useDateFormatter } from '../../../ui/use-date-formatter';

/** `milestones` are in date order. The next one to come is emphasised. */
export function DateTimeline({ milestones }: { milestones: { label: string; date: IsoDate }[] }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { formatDay } = useDateFormatter();
  const nextIndex = milestones.findIndex(({ date }) => date >= today);
  return (
    <Row gap="sm" align="flex-start" wraps>
      {milestones.map(({ label, date }, index) => {
        const isNext = index === nextIndex;
        const isLast = index === milestones.length - 1;
        return (
          <Column key={label} accessible style={[styles.milestone, !isLast && styles.connected]}>
            <Row gap="sm" style={styles.track}>
              <View style={[styles.marker, date < today && styles.pastMarker, isNext && styles.nextMarker]} />
              {!isLast && <View style={styles.connector} />}
            </Row>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="bodyStrong" color={isNext ? 'brand' : 'text'}>
              {formatDay(date)}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  milestone: { flexShrink: 1 },
  connected: { flexGrow: 1 },
  track: { paddingVertical: SPACING.xs },
  marker: { width: 12, height: 12, borderWidth: 2, borderColor: colors.outline, borderRadius: RADIUS.full },
  pastMarker: { backgroundColor: colors.outline },
  nextMarker: { borderColor: colors.brand, backgroundColor: colors.brand },
  connector: { flex: 1, height: 2, backgroundColor: colors.border },
}));
