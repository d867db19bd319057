import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DirectionView } from '../direction-view';
import { useHasLargeText } from '../font-scale';
import { Text, type TextProps } from '../text';
import { createThemedStyles, SPACING } from '../theme';
import { Touchable } from '../touchable';
import { Bar, createBarScale, type ChartBar } from './bar';
import { BarRows } from './bar-rows';

const LABEL_HEIGHT = 18;
/** Lets a label be wider than its column. */
const LABEL_OVERHANG = SPACING.lg;

interface BarChartProps {
  /** Oldest first. Time runs left to right in both languages. */
  bars: readonly ChartBar[];
  height?: number;
}

/** Labelled columns, each of which a screen reader reads. With large text they become rows. */
export function BarChart({ bars, height = 104 }: BarChartProps): ReactNode {
  const styles = useStyles();
  if (useHasLargeText()) return <BarRows bars={bars} />;

  const placeBar = createBarScale(
    bars.map(({ value }) => value),
    height,
  );
  const zeroOffset = placeBar(0).offset;
  const marginBottom = zeroOffset > 0 ? LABEL_HEIGHT : SPACING.xs;
  return (
    <DirectionView direction="ltr" style={styles.chart}>
      {bars.map(({ key, value, valueLabel, label, sublabel, accessibleName, tone, onPress }) => {
        const { offset, length } = placeBar(value ?? 0);
        const labelOffset = offset < zeroOffset ? offset - LABEL_HEIGHT : offset + length;
        const isEmphasised = tone === 'emphasised';
        const content = (
          <>
            <View style={[styles.plot, { height, marginBottom }]}>
              {zeroOffset > 0 && <View style={[styles.baseline, { bottom: zeroOffset }]} />}
              {value !== null && (
                <Bar tone={tone} style={{ bottom: offset, height: length, width: '72%', maxWidth: 40 }} />
              )}
              <ChartLabel isEmphasised={isEmphasised} style={[styles.valueLabel, { bottom: labelOffset }]}>
                {valueLabel}
              </ChartLabel>
            </View>
            <ChartLabel isEmphasised={isEmphasised}>{label}</ChartLabel>
            {sublabel !== undefined && <ChartLabel>{sublabel}</ChartLabel>}
          </>
        );
        return onPress ? (
          <Touchable key={key} aria-label={accessibleName} onPress={onPress} style={styles.column}>
            {content}
          </Touchable>
        ) : (
          <View key={key} accessible role="img" aria-label={accessibleName} style={styles.column}>
            {content}
          </View>
        );
      })}
    </DirectionView>
  );
}

function ChartLabel({ isEmphasised, style, ...props }: TextProps & { isEmphasised?: boolean }): ReactNode {
  return (
    <Text
      variant={isEmphasised ? 'captionStrong' : 'caption'}
      color={isEmphasised ? 'text' : 'muted'}
      align="center"
      maxFontSizeMultiplier={1}
      style={[useStyles().label, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0, justifyContent: 'flex-start' },
  plot: { alignItems: 'center', marginTop: LABEL_HEIGHT },
  baseline: { position: 'absolute', width: '100%', height: 1, backgroundColor: colors.border },
  label: { marginHorizontal: -LABEL_OVERHANG, fontSize: 11, lineHeight: LABEL_HEIGHT, pointerEvents: 'none' },
  valueLabel: { position: 'absolute', start: 0, end: 0 },
}));
