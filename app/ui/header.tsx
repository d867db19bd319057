import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';
import { MAX_TITLE_FONT_SCALE, SPACING } from './theme';

/** The large title of a top-level screen. `children` are its actions. */
export function TitleHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Row justify="space-between" wraps style={[styles.header, styles.titleHeader]}>
      <Text role="heading" variant="display" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
        {title}
      </Text>
      <Row>{children}</Row>
    </Row>
  );
}

/** The header of a pushed screen. `children` are its actions. */
export function BackHeader({
  title,
  onBack = navigateBack,
  children,
}: PropsWithChildren<{ title?: string; onBack?: () => void }>): ReactNode {
  const { t } = useLingui();
  return (
    <Row style={styles.header}>
      <IconButton icon={ChevronLeft} size={26} isDirectional label={t`Back`} onPress={onBack} />
      <Column grows>
        {title !== undefined && (
          <Text role="heading" variant="headline" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {title}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

/** Goes back, or to the feed when a link opened the current screen with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

const styles = StyleSheet.create({
  header: { padding: SPACING.xs },
  titleHeader: { paddingTop: SPACING.md, paddingStart: SPACING.lg },
});
