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
            style={[styles.option, hasLargeText && styles.wideOption]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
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
  // Six options fit a card in a window of 320.
  option: { flexGrow: 1, minWidth: 32 },
  // At most three options in a row.
  wideOption: { minWidth: '30%' },
  segment: { paddingHorizontal: SPACING.xs, paddingVertical: 5, borderRadius: RADIUS.full },
  selected: { backgroundColor: colors.brand },
}));
