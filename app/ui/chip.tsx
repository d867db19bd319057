import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  /** A `button` opens a choice, and is selected while one is made. */
  role: 'radio' | 'checkbox' | 'button';
  /** Follows the label. */
  icon?: IconSource;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, role, icon, isSelected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text
          variant={isSelected ? 'labelStrong' : 'label'}
          color={isSelected ? 'onBrand' : 'text'}
          align="center"
        >
          {label}
        </Text>
        {icon && <Icon source={icon} size={14} color={isSelected ? 'onBrand' : 'muted'} />}
      </View>
    </Touchable>
  );
}

export interface ChipGroupProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice of exactly one option. */
export function ChipGroup<const Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" wraps>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** Holds the filter chips above a list. It scrolls sideways, because wrapped chips would cover the list. */
export function ChipBar({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexGrow: 0, flexShrink: 0 },
  // Without `flexGrow`, chips that fit would sit on the left of a right-to-left layout.
  barContent: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  target: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.full,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
