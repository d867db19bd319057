import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsAdded } from '../../components/calendar/added-events';
import type { CalendarEntry } from '../../components/calendar/calendar-query';
import { OwnerAmount } from '../../components/calendar/owner-amount';
import { openEntrySheet } from '../../components/calendar/sheet-store';
import { useAddToCalendar } from '../../components/calendar/use-add-to-calendar';
import { useEntryText } from '../../components/calendar/use-entry-text';
import { SymbolTag } from '../../components/company/symbol-tag';
import { useWatchItems } from '../../stores/watchlist-store';
import { ListCard } from '../../ui/card';
import { useHasLargeText, useIsNarrowWindow } from '../../ui/font-scale';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { EntryTypeIcon } from './entry-type-icon';

/** A larger label would leave the title too little width for a word. */
const MAX_ADDED_LABEL_FONT_SCALE = 1.25;

export function EntryCard({ entry }: { entry: CalendarEntry }): ReactNode {
  const { t } = useLingui();
  const { title, subtitle, statusLabel } = useEntryText(entry);
  const hasLargeText = useHasLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const followedIds = useWatchItems().map(({ companyId }) => companyId);
  const followedCompanies = entry.companies.filter(({ id }) => followedIds.includes(id));
  return (
    <ListCard>
      <Row gap="xs" style={styles.row}>
        <Touchable onPress={() => openEntrySheet(entry)} style={styles.content}>
          {!hasLargeText && !isNarrowWindow && <EntryTypeIcon type={entry.type} />}
          <Column gap="xxs" grows>
            <Text variant="bodyStrong" color={statusLabel ? 'muted' : 'text'}>
              {title}
            </Text>
            <Row>
              {statusLabel ? (
                <Tag variant="warning" label={statusLabel} />
              ) : (
                <Text variant="label" color="muted" numberOfLines={3}>
                  {subtitle || t`All day`}
                </Text>
              )}
            </Row>
            <OwnerAmount entry={entry} />
            {followedCompanies.length > 0 && (
              <Row gap="xs" wraps>
                {followedCompanies.map((company) => (
                  <SymbolTag key={company.id} company={company} />
                ))}
              </Row>
            )}
          </Column>
        </Touchable>
        {!statusLabel && <QuickAdd entry={entry} title={title} />}
      </Row>
    </ListCard>
  );
}

function QuickAdd({ entry, title }: { entry: CalendarEntry; title: string }): ReactNode {
  const { t } = useLingui();
  const isAdded = useIsAdded(entry.id);
  const addToCalendar = useAddToCalendar();
  if (!isAdded)
    return (
      <IconButton icon={Plus} label={t`Add ${title} to your calendar`} onPress={() => addToCalendar(entry)} />
    );
  return (
    <Column align="center" style={styles.addedLabel}>
      <Icon source={Check} size={18} color="brand" />
      <Text
        variant="caption"
        color="brand"
        maxFontSizeMultiplier={MAX_ADDED_LABEL_FONT_SCALE}
      >{t`Added`}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingEnd: SPACING.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingStart: SPACING.md,
  },
  // As wide as the button that it replaces, so that the title does not rewrap.
  addedLabel: { minWidth: MIN_TARGET_SIZE },
});
