import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { SPACING, useColors } from '../ui/theme';
import type { NextPageStatus } from './use-event-pages';

export function NextPageFooter({
  status,
  onRetry,
}: {
  status: NextPageStatus;
  onRetry: () => void;
}): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <Column align="center" style={styles.footer}>
      {status === 'available' && <ActivityIndicator aria-label={t`Loading`} color={colors.brand} />}
      {status === 'none' && <Text variant="caption" color="muted">{t`No older events`}</Text>}
      {status === 'failed' && (
        <>
          <Text variant="label" color="muted" align="center">{t`Older events could not be loaded`}</Text>
          <Button variant="plain" label={t`Try again`} onPress={onRetry} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { padding: SPACING.lg },
});
