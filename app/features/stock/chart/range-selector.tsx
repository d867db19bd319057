import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import type { ChartRange } from './chart-data';

export function RangeSelector({
  value,
  onChange,
}: {
  value: ChartRange;
  onChange: (range: ChartRange) => void;
}): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const options: { range: ChartRange; label: string }[] = [
    { range: 'day', label: t({ message: 'Day', context: 'chart range' }) },
    { range: 'week', label: t({ message: 'Week', context: 'chart range' }) },
    { range: 'month', label: t({ message: 'Month', context: 'chart range' }) },
    { range: 'quarter', label: t({ message: '3 mo', context: 'chart range' }) },
    { range: 'year', label: t({ message: 'Year', context: 'chart range' }) },
  ];
  return (
    <Row role="radiogroup" aria-label={t`Chart period`} wraps style={styles.group}>
      {options.map(({ range, label }) => (
        <Touchable
          key={range}
          role="radio"
          aria-checked={range === value}
          onPress={() => onChange(range)}
          style={styles.option}
        >
          <View style={[styles.segment, range === value && styles.selected]}>
            <Text variant="captionStrong" color={range === value ? 'brand' : 'muted'} align="center">
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { marginVertical: -SPACING.xs },
  option: { flexGrow: 1 },
  segment: { paddingHorizontal: SPACING.xs, paddingVertical: 5, borderRadius: RADIUS.sm },
  selected: { backgroundColor: colors.brandSoft },
}));
