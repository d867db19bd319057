import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { ListCard } from '../../../ui/card';
import { IconButton } from '../../../ui/icon-button';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';

export function AddMenu(): ReactNode {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);

  function openForm(path: string): void {
    setIsOpen(false);
    router.navigate(path);
  }

  return (
    <>
      <IconButton icon={Plus} label={t`Add by hand`} onPress={() => setIsOpen(true)} />
      <Sheet title={t`Add by hand`} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListCard>
          <ListRow
            icon={Landmark}
            title={t`Central bank decision`}
            onPress={() => openForm('/review/add/event?topic=rate')}
          />
          <ListRow
            icon={Tag}
            title={t`New share offering`}
            onPress={() => openForm('/review/add/event?topic=ipo')}
          />
          <ListRow icon={FileText} title={t`Other event`} onPress={() => openForm('/review/add/event')} />
          <ListRow
            icon={CalendarPlus}
            title={t`Calendar entry`}
            subtitle={t`To move or cancel one, open it in the calendar.`}
            onPress={() => openForm('/review/add/calendar-entry')}
          />
          <ListRow
            icon={CalendarSearch}
            title={t`Dates added by hand`}
            subtitle={t`Correct or delete one.`}
            onPress={() => openForm('/review/calendar')}
          />
        </ListCard>
      </Sheet>
    </>
  );
}
