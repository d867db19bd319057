import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from '../../../ui/card';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';

/** Starts a form's optional fields. A `SectionHeading` would look like a field's label. */
export function OptionalHeading(): ReactNode {
  const { t } = useLingui();
  return (
    <Column gap="md" style={styles.heading}>
      <Divider />
      <Text role="heading" aria-level={2} variant="headline">{t`Optional details`}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md },
});
