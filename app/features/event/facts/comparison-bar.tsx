import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../ui/layout';
import { SPACING, useColors, type ColorName } from '../../../ui/theme';

interface ComparisonBarProps {
  value: number;
  /** The value of the other bar of the pair, which shares this one's scale. */
  otherValue: number;
  color: ColorName;
}

/** One of two horizontal bars. With opposite signs, they extend in opposite directions from a shared zero. */
export function ComparisonBar({ value, otherValue, color }: ComparisonBarProps): ReactNode {
  const backgroundColor = useColors()[color];
  const magnitude = Math.abs(value);
  const otherMagnitude = Math.abs(otherValue);
  const hasOppositeSigns = Math.sign(value) !== Math.sign(otherValue);
  const axisLength = hasOppositeSigns ? magnitude + otherMagnitude : Math.max(magnitude, otherMagnitude);
  return (
    <Row justify={hasOppositeSigns && value > 0 ? 'flex-end' : 'flex-start'}>
      <View style={[styles.bar, { backgroundColor, width: `${(magnitude / axisLength) * 100}%` }]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minWidth: 3, height: 10, marginVertical: SPACING.xs, borderRadius: 3 },
});
