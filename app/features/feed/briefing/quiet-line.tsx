import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { getCompanyName } from '../../../components/company/company-name';
import { useIsOffline } from '../../../device/connectivity';
import { useLanguage } from '../../../i18n/language';
import { Text } from '../../../ui/text';
import { useToday } from '../../../ui/today';
import { useDateFormatter } from '../../../ui/use-date-formatter';
import type { Briefing, BriefingStock } from './briefing-store';

const MAX_NAMED_STOCKS = 10;

/** Names the stocks without news, but only when a check of the sources supports that. */
export function QuietLine({
  briefing,
  quietStocks,
}: {
  briefing: Briefing;
  quietStocks: BriefingStock[];
}): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const today = useToday();
  const isOffline = useIsOffline();
  const { formatTimestamp } = useDateFormatter();

  function listNames(): string {
    const names = quietStocks
      .slice(0, MAX_NAMED_STOCKS)
      .map(({ company }) => getCompanyName(company, language));
    const otherCount = quietStocks.length - names.length;
    const others = otherCount > 0 && t`${plural(otherCount, { one: 'and # other', other: 'and # others' })}`;
    const list = language === 'ar' ? names.map((name) => `«${name}»`).join(' و') : names.join(', ');
    return compact([list, others]).join(' ');
  }

  function describeCheck(): string {
    if (!briefing.checkedAt)
      return t`We cannot check the exchange just now, so there may be news that is not shown.`;
    const time = formatTimestamp(briefing.checkedAt, today);
    if (quietStocks.length === 0) return t`Last checked: ${time}`;
    const names = listNames();
    if (briefing.isPressBehind)
      return t`No new filings from ${names} as of ${time}. Press reports may be missing.`;
    return isOffline
      ? t`No news on ${names} as of ${time}. Connect to check again.`
      : t`Nothing new on ${names} · checked ${time}`;
  }

  return (
    <Text variant="caption" color="mutedOnPanel">
      {describeCheck()}
    </Text>
  );
}
