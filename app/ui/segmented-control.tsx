import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChipGroupProps } from './chip';
import { useHasLargeText } from './font-scale';
import { Row } from './layout';
import { Text } from './text';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { Touchable } from './touchable';

/** A choice of exactly one of several short options, in less space than a `ChipGroup`. */
export function SegmentedControl<const Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Row role="radiogroup" aria-label={label} wraps>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.segment, hasLargeText && styles.wideSegment, isSelected && styles.selected]}>
              <Text variant="captionStrong" color={isSelected ? 'onBrand' : 'muted'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { flexGrow: 1 },
  segment: { paddingHorizontal: SPACING.xs, paddingVertical: 5, borderRadius: RADIUS.full },
  wideSegment: { paddingHorizontal: SPACING.md },
  selected: { backgroundColor: colors.brand },
}));
