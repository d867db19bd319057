import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHasLargeText } from './font-scale';
import { ForwardChevron, Icon, type IconSource } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { SPACING, type ColorName } from './theme';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  /** Mirrors `icon` in a right-to-left layout. */
  isIconDirectional?: boolean;
  color?: ColorName;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row of a `ListCard`. With large text it has no icon, and its subtitle takes the full width. */
export function ListRow({
  title,
  subtitle,
  icon,
  isIconDirectional,
  color,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const subtitleText = subtitle !== undefined && (
    <Text variant="label" color="muted">
      {subtitle}
    </Text>
  );
  const content = (
    <Column style={styles.row}>
      <Row gap="md">
        {icon && !hasLargeText && (
          <Icon source={icon} color={color ?? 'brand'} isDirectional={isIconDirectional} />
        )}
        <Column grows>
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
          {!hasLargeText && subtitleText}
        </Column>
        {trailing ?? (onPress && <ForwardChevron />)}
      </Row>
      {hasLargeText && subtitleText}
    </Column>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
