import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme';

/** `tentative` is an outline, for a figure that is not final. */
export type BarTone = 'regular' | 'emphasised' | 'tentative';

export interface ChartBar {
  key: string;
  /** Null draws a gap. */
  value: number | null;
  valueLabel: string;
  label: string;
  /** A second line under `label`, such as the year where it changes. */
  sublabel?: string;
  /** A full phrase with the period, the value and its unit. */
  accessibleName: string;
  tone?: BarTone;
  onPress?: () => void;
}

/** Returns a function that places a value's bar on an axis of `axisLength`, which covers `values` and zero. */
export function createBarScale(
  values: readonly (number | null)[],
  axisLength: number,
): (value: number) => { offset: number; length: number } {
  const numbers = values.map((value) => value ?? 0);
  const [min, max] = [Math.min(0, ...numbers), Math.max(0, ...numbers)];
  const scale = scaleLinear([min, max > min ? max : 1], [0, axisLength]);
  return (value) => ({ offset: scale(Math.min(0, value)), length: Math.abs(scale(value) - scale(0)) });
}

export function Bar({ tone = 'regular', style }: { tone?: BarTone; style: ViewStyle }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.bar, styles[tone], style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: { position: 'absolute', minWidth: 2, minHeight: 2, borderRadius: 4 },
  regular: { backgroundColor: colors.bar },
  emphasised: { backgroundColor: colors.brand },
  tentative: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.brand },
}));
