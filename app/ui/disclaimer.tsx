import { DISCLAIMER } from '@egx/rules/labels';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../i18n/language';
import { Text } from './text';
import { SPACING } from './theme';

/** The last child of a `ScreenScroll`. It stays at the bottom when the content is short. */
export function Disclaimer(): ReactNode {
  const language = useLanguage();
  return (
    <Text variant="caption" color="muted" align="center" style={styles.disclaimer}>
      {DISCLAIMER[language]}
    </Text>
  );
}

const styles = StyleSheet.create({
  disclaimer: { marginTop: 'auto', paddingTop: SPACING.lg },
});
