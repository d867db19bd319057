import type { ReactNode } from 'react';
import type { ChipGroupProps } from './chip';
import { Row } from './layout';
import { Text } from './text';
import { createThemedStyles, MAX_TITLE_FONT_SCALE, SPACING } from './theme';
import { Touchable } from './touchable';

/** Switches between the sections of one screen. */
export function Tabs<const Value>({ label, options, value, onChange }: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="tablist" aria-label={label} wraps style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text
              variant="labelStrong"
              color={isSelected ? 'brand' : 'muted'}
              align="center"
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { borderBottomWidth: 1, borderBottomColor: colors.border },
  tab: {
    flexGrow: 1,
    marginBottom: -1,
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.brand },
}));
