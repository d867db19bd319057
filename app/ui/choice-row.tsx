import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup, type ChipGroupProps } from './chip';
import { ListRow, type ListRowProps } from './list-row';
import { SPACING } from './theme';

/** A row of a `ListCard` with its options below its title. */
export function ChoiceRow<const Value>({
  icon,
  subtitle,
  ...groupProps
}: ChipGroupProps<Value> & Pick<ListRowProps, 'icon' | 'subtitle'>): ReactNode {
  return (
    <>
      <ListRow icon={icon} title={groupProps.label} subtitle={subtitle} />
      <View style={styles.options}>
        <ChipGroup {...groupProps} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { marginTop: -SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
