import type { CalendarEntryType } from '@egx/rules/calendar';
import { useLingui } from '@lingui/react/macro';
import CalendarSyncIcon from 'lucide-react-native/icons/calendar-sync';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWatchItems } from '../../stores/watchlist-store';
import { ChipBar } from '../../ui/chip';
import { TitleHeader } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { Switch } from '../../ui/switch';
import { Tabs } from '../../ui/tabs';
import { SPACING } from '../../ui/theme';
import { TypeChips } from './calendar-filter';
import { CalendarList } from './calendar-list';
import { CalendarMonth } from './calendar-month';
import { SubscriptionSheet } from './subscription-sheet';

export function CalendarScreen(): ReactNode {
  const { t } = useLingui();
  const [view, setView] = useState<'upcoming' | 'month'>('upcoming');
  const [types, setTypes] = useState<CalendarEntryType[]>([]);
  const [isWatchlistOnly, setIsWatchlistOnly] = useState(false);
  const [isSubscribing, setIsSubscribing] = useState(false);
  const followedIds = useWatchItems().map(({ companyId }) => companyId);
  const filter = { types, companyIds: isWatchlistOnly ? followedIds : null };

  function clearFilter(): void {
    setTypes([]);
    setIsWatchlistOnly(false);
  }

  return (
    <Screen>
      <TitleHeader title={t`Calendar`}>
        <View style={styles.toggle}>
          <Switch
            label={t({ message: 'My stocks', context: 'calendar filter' })}
            accessibleName={t`My stocks only`}
            isOn={isWatchlistOnly}
            onChange={setIsWatchlistOnly}
          />
        </View>
        <IconButton
          icon={CalendarSyncIcon}
          label={t`Subscribe to the calendar`}
          onPress={() => setIsSubscribing(true)}
        />
      </TitleHeader>
      <View style={styles.tabs}>
        <Tabs
          label={t`Views of the calendar`}
          options={[
            { value: 'upcoming', label: t({ message: 'Upcoming', context: 'calendar view' }) },
            { value: 'month', label: t({ message: 'Month', context: 'calendar view' }) },
          ]}
          value={view}
          onChange={setView}
        />
      </View>
      <ChipBar>
        <TypeChips selectedTypes={types} onChange={setTypes} />
      </ChipBar>
      {view === 'month' ? (
        <CalendarMonth filter={filter} />
      ) : (
        <CalendarList filter={filter} onClearFilter={clearFilter} />
      )}
      <SubscriptionSheet isOpen={isSubscribing} onClose={() => setIsSubscribing(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  toggle: { marginEnd: SPACING.xs },
});
