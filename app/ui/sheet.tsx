import { useLingui } from '@lingui/react/macro';
import { TrueSheet, type SheetDetent } from '@lodev09/react-native-true-sheet';
import X from 'lucide-react-native/icons/x';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { DirectionView } from './direction-view';
import { useHasLargeText } from './font-scale';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { FOCUSED_FIELD_MARGIN } from './screen';
import { Text } from './text';
import { MAX_COLUMN_WIDTH, RADIUS, SPACING, useColors } from './theme';
import { useSheetPresentation } from './use-sheet-presentation';

const DETENTS: SheetDetent[] = ['auto'];

interface SheetProps extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

/** The platform's bottom sheet, as high as its content. A drag, the scrim, Close and Android's Back call `onClose`. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const scrollRef = useRef<ScrollView>(null);
  const { isMounted, key, sheetRef, handleWillPresent, handleDidDismiss } = useSheetPresentation(
    isOpen,
    onClose,
  );
  // With large text the header scrolls, because a fixed one would leave little space for the content.
  const hasLargeText = useHasLargeText();
  if (!isMounted) return null;

  const header = (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <IconButton icon={X} color="muted" label={t`Close`} onPress={onClose} />
    </Row>
  );
  return (
    <TrueSheet
      key={key}
      ref={sheetRef}
      detents={DETENTS}
      initialDetentIndex={0}
      cornerRadius={RADIUS.xl}
      maxContentWidth={MAX_COLUMN_WIDTH}
      backgroundStyle={{ backgroundColor: colors.card }}
      scrollableRef={scrollRef}
      scrollableOptions={{ keyboardScrollOffset: FOCUSED_FIELD_MARGIN }}
      accessibilityOptions={{
        paneTitle: title,
        grabberLabel: t`Drag handle`,
        grabberHint: t`Drag down to close`,
        collapsedValue: title,
        expandedValue: title,
      }}
      header={hasLargeText ? undefined : <DirectionView style={styles.fixedHeader}>{header}</DirectionView>}
      style={styles.body}
      onWillPresent={handleWillPresent}
      onDidDismiss={handleDidDismiss}
    >
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <DirectionView style={[styles.content, !isOpen && styles.closing]}>
          {hasLargeText && header}
          {children}
        </DirectionView>
      </ScrollView>
    </TrueSheet>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the padding inside the close button.
  header: { marginEnd: -SPACING.sm, paddingTop: SPACING.lg },
  fixedHeader: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  body: { flexShrink: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  // A second tap must not repeat the action that closed the sheet.
  closing: { pointerEvents: 'none' },
});
