import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './text';
import { SPACING } from './theme';

/** The last child of a `ScreenScroll`. It stays at the bottom when the content is short. */
export function Disclaimer(): ReactNode {
  const { t } = useLingui();
  return (
    <Text variant="caption" color="muted" align="center" style={styles.disclaimer}>
      {t`Facts for information only, not investment advice.`}
    </Text>
  );
}

const styles = StyleSheet.create({
  disclaimer: { marginTop: 'auto', paddingTop: SPACING.lg },
});
