import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from './button';
import { Column } from './layout';
import { Text } from './text';
import { useColors } from './theme';

interface SectionPlaceholderProps {
  /** Without a message, the section is loading. */
  message?: string;
  minHeight?: number;
  onRetry?: () => void;
}

export function SectionPlaceholder({
  message,
  minHeight = 120,
  onRetry,
}: SectionPlaceholderProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <Column align="center" justify="center" style={{ minHeight }}>
      {message ? (
        <Text variant="label" color="muted" align="center">
          {message}
        </Text>
      ) : (
        <ActivityIndicator aria-label={t`Loading`} color={colors.brand} />
      )}
      {onRetry && <Button variant="plain" label={t`Try again`} onPress={() => onRetry()} />}
    </Column>
  );
}
