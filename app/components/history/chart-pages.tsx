import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DirectionView } from '../../ui/direction-view';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

const PAGE_SIZE = 8;

interface ChartPage<Slot> {
  slots: Slot[];
  /** Undefined at the respective end. */
  showEarlier?: () => void;
  showLater?: () => void;
}

/** Pages through `allSlots` (oldest first), from the newest. The earliest page is filled from the next one. */
export function useChartPage<Slot>(allSlots: readonly Slot[]): ChartPage<Slot> {
  const [pageIndex, setPageIndex] = useState(0);
  const start = Math.max(0, allSlots.length - (pageIndex + 1) * PAGE_SIZE);
  return {
    slots: allSlots.slice(start, start + PAGE_SIZE),
    showEarlier: start > 0 ? () => setPageIndex(pageIndex + 1) : undefined,
    showLater: pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined,
  };
}

export function ChartFooter({
  note,
  page: { showEarlier, showLater },
}: {
  note: string;
  page: ChartPage<unknown>;
}): ReactNode {
  const { t } = useLingui();
  return (
    <Row gap="sm" justify="space-between">
      <Text variant="caption" color="muted">
        {note}
      </Text>
      {(showEarlier ?? showLater) && (
        <DirectionView direction="ltr" style={styles.buttons}>
          <IconButton
            icon={ChevronLeft}
            size={20}
            color="brand"
            label={t`Earlier periods`}
            disabled={!showEarlier}
            onPress={() => showEarlier?.()}
          />
          <IconButton
            icon={ChevronRight}
            size={20}
            color="brand"
            label={t`Later periods`}
            disabled={!showLater}
            onPress={() => showLater?.()}
          />
        </DirectionView>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
});
