import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { SPACING, type ColorName } from './theme';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  color?: ColorName;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row of a `ListCard`. */
export function ListRow({ title, subtitle, icon, color, trailing, onPress }: ListRowProps): ReactNode {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <Icon source={icon} color={color ?? 'brand'} />}
      <Column grows>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="label" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon source={ChevronRight} size={20} color="muted" isDirectional />)}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
