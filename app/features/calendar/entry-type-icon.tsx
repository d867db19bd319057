import type { CalendarEntryType } from '@egx/rules/calendar';
import Banknote from 'lucide-react-native/icons/banknote';
import Gift from 'lucide-react-native/icons/gift';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from '../../ui/icon';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';

// Partial, because a newer server may send a type that this release does not know.
const TYPE_ICONS: Partial<Record<CalendarEntryType, IconSource>> = {
  dividend_cutoff: Banknote,
  dividend_payment: Wallet,
  bonus_cutoff: Gift,
  rights_cutoff: Ticket,
  subscription_end: Hourglass,
  offer_end: Hourglass,
  agm: UsersRound,
  board_meeting: UsersRound,
  ipo: Tag,
  rate_decision: Landmark,
};

export function EntryTypeIcon({ type }: { type: CalendarEntryType }): ReactNode {
  const styles = useStyles();
  const icon = TYPE_ICONS[type];
  if (!icon) return null;
  return (
    <View style={styles.tile}>
      <Icon source={icon} color="brand" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { padding: SPACING.sm, borderRadius: RADIUS.md, backgroundColor: colors.brandSoft },
}));
