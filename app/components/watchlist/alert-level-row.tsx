import type { AlertLevel, WatchItem } from '@egx/rules/watchlist';
import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { setAlertLevel } from '../../stores/watchlist-store';
import { ChoiceRow } from '../../ui/choice-row';

/** `label` names the stock, where one screen lists several. */
export function AlertLevelRow({ item, label }: { item: WatchItem; label?: string }): ReactNode {
  const { t } = useLingui();
  const descriptions: Record<AlertLevel, string> = {
    all: t`Also official events of importance 3 and up`,
    high: t`Events that reach your alert threshold`,
    none: t`No alerts for this stock`,
  };
  return (
    <ChoiceRow
      icon={Bell}
      label={label ?? t`Alerts`}
      subtitle={descriptions[item.alertLevel]}
      options={[
        { value: 'all', label: t({ message: 'More', context: 'alert level' }) },
        { value: 'high', label: t`High only` },
        { value: 'none', label: t({ message: 'Off', context: 'alert level' }) },
      ]}
      value={item.alertLevel}
      onChange={(alertLevel) => setAlertLevel(item.companyId, alertLevel)}
    />
  );
}
