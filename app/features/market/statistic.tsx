import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';

export function Statistic({
  label,
  value,
  color,
}: {
  label: string;
  value: string | number;
  color?: ColorName;
}): ReactNode {
  return (
    <Column accessible>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="headline" color={color}>
        {value}
      </Text>
    </Column>
  );
}
