import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { openStockPicker } from '../../navigation/open-stock-picker';
import { updatePreferences, usePreferences } from '../../stores/preferences';
import { useWatchItems } from '../../stores/watchlist-store';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { SectionHeading } from '../../ui/screen';
import { SwitchRow } from '../../ui/switch';

export function FeedSection(): ReactNode {
  const { t } = useLingui();
  const { showsRoutineEvents } = usePreferences();
  const stockCount = useWatchItems().length;
  return (
    <>
      <SectionHeading>{t`Feed`}</SectionHeading>
      <ListCard>
        <ListRow
          icon={Star}
          title={t`Pick your stocks`}
          subtitle={t`${plural(stockCount, { 0: 'You follow no stocks yet', one: 'You follow # stock', other: 'You follow # stocks' })}`}
          onPress={openStockPicker}
        />
        <SwitchRow
          icon={ListFilter}
          title={t`Show routine items`}
          subtitle={t`Periodic forms, bond notices and other items of importance 1`}
          isOn={showsRoutineEvents}
          onChange={(isOn) => updatePreferences({ showsRoutineEvents: isOn })}
        />
      </ListCard>
    </>
  );
}
