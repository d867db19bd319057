import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useTransitionValue } from './animation';
import { DirectionView } from './direction-view';
import { useHasLargeText } from './font-scale';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { ScreenScroll } from './screen';
import { Text } from './text';
import { createThemedStyles, MAX_COLUMN_WIDTH, RADIUS, SPACING } from './theme';
import { useModalQueue } from './use-modal-queue';

const SLIDE_DISTANCE = 120;

interface SheetProps extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

/** A modal bottom sheet. The scrim, the close button and Android's Back all call `onClose`. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const isVisible = useModalQueue(isOpen);
  const translateY = useTransitionValue(isVisible ? 0 : SLIDE_DISTANCE, SLIDE_DISTANCE);
  // With large text the header scrolls, because a fixed one would leave little space for the content.
  const hasLargeText = useHasLargeText();
  const header = (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <IconButton icon={X} color="muted" label={t`Close`} onPress={onClose} />
    </Row>
  );
  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <DirectionView style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.panel, { transform: [{ translateY }] }]}
          >
            {!hasLargeText && <View style={styles.fixedHeader}>{header}</View>}
            <ScreenScroll>
              {hasLargeText && header}
              {children}
            </ScreenScroll>
          </Animated.View>
        </KeyboardAvoidingView>
      </DirectionView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    maxHeight: '88%',
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.card,
  },
  // The negative margin cancels the padding inside the close button.
  header: { marginEnd: -SPACING.sm, paddingTop: SPACING.sm },
  fixedHeader: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
}));
