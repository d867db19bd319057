import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../font-scale';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { MIN_TARGET_SIZE, SPACING } from '../theme';
import { Touchable } from '../touchable';
import { Bar, createBarScale, type ChartBar } from './bar';

const BAR_THICKNESS = 10;

/** Horizontal bars, for a ranking. With large text, each row shows its accessible name above its bar. */
export function BarRows({ bars }: { bars: readonly ChartBar[] }): ReactNode {
  const hasLargeText = useHasLargeText();
  const placeBar = createBarScale(
    bars.map(({ value }) => value),
    100,
  );
  return (
    <Column>
      {bars.map(({ key, value, valueLabel, label, accessibleName, tone, onPress }) => {
        const { offset, length } = placeBar(value ?? 0);
        const variant = tone === 'emphasised' ? 'labelStrong' : 'label';
        const track = (
          <View style={styles.track}>
            {value !== null && (
              <Bar tone={tone} style={{ start: `${offset}%`, width: `${length}%`, height: BAR_THICKNESS }} />
            )}
          </View>
        );
        const content = hasLargeText ? (
          <Column gap="xs" style={styles.stackedRow}>
            <Text variant={variant}>{accessibleName}</Text>
            <Row>{track}</Row>
          </Column>
        ) : (
          <Row gap="sm">
            <Text variant={variant} numberOfLines={2} style={styles.label}>
              {label}
            </Text>
            {track}
            <Text variant={variant} align="end" style={styles.value}>
              {valueLabel}
            </Text>
          </Row>
        );
        return onPress ? (
          <Touchable key={key} aria-label={accessibleName} onPress={onPress}>
            {content}
          </Touchable>
        ) : (
          <View key={key} accessible role="img" aria-label={accessibleName} style={styles.staticRow}>
            {content}
          </View>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  staticRow: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  stackedRow: { paddingVertical: SPACING.xs },
  label: { width: '42%' },
  track: { flex: 1, height: BAR_THICKNESS },
  value: { minWidth: 58 },
});
