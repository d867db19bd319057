import { useLingui } from '@lingui/react/macro';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { openMessageCheck } from '../../navigation/open-message-check';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';

/** Leads to the check of `text`, or to an empty form without it. */
export function CheckOffer({ text }: { text?: string }): ReactNode {
  const { t } = useLingui();
  return (
    <ListCard>
      <ListRow
        icon={BadgeCheck}
        title={text ? t`Is this official?` : t`Check a message`}
        subtitle={
          text ? t`Compare it with the filings` : t`Heard it in a chat group? See whether it is official.`
        }
        onPress={() => openMessageCheck(text)}
      />
    </ListCard>
  );
}
