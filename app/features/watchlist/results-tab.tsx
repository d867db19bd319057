import { formatCompactAmount } from '@egx/rules/format';
import type { IsoDate } from '@egx/rules/market-time';
import { getMonth, getMonthEnd, MONTHS_PER_QUARTER } from '@egx/rules/months';
import { useLingui } from '@lingui/react/macro';
import { compact, orderBy, partition, sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { HistorySummary } from '../../components/history/history-data';
import { useHistoryText } from '../../components/history/use-history-text';
import { useLanguage } from '../../i18n/language';
import { openEvent } from '../../navigation/open-event';
import { openStock } from '../../navigation/open-stock';
import { useToday } from '../../ui/today';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { CompanySection, type CompanyRowProps } from './company-section';

/** Lists the companies that have reported this season, newest first, then the others by last year's date. */
export function ResultsTab({
  histories,
  rowCount,
}: {
  histories: HistorySummary[];
  rowCount: number;
}): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const { formatDay } = useDateFormatter();
  const { describeBasis, describeChange, describePeriod } = useHistoryText();
  const previousSeasonEnd = getPreviousSeasonEnd(useToday());
  const [reported, awaited] = partition(
    histories,
    ({ latestStatement }) => (latestStatement?.end ?? '') > previousSeasonEnd,
  );

  function createReportedRow({ id, latestStatement: statement }: HistorySummary): CompanyRowProps | [] {
    if (!statement) return [];
    return {
      companyId: id,
      subtitle: compact([describePeriod(statement), statement.basis && describeBasis(statement.basis)]).join(
        '\n',
      ),
      figure: formatCompactAmount(statement.netProfit, statement.currency, language),
      figureNote: describeChange(statement),
      onPress: () => openEvent(statement.eventId),
    };
  }

  function createAwaitedRow({ id, nextResults }: HistorySummary): CompanyRowProps {
    const date = nextResults?.lastYear && formatDay(nextResults.lastYear.filedOn);
    const subtitle = nextResults
      ? compact([describePeriod(nextResults), date && t`The year before, they came on ${date}`]).join('\n')
      : t`No results on record`;
    return { companyId: id, subtitle, onPress: () => openStock(id) };
  }

  const [reportedCount, stockCount] = [reported.length, histories.length];
  return (
    <>
      <CompanySection
        heading={t`Reported this season: ${reportedCount} of ${stockCount}`}
        rows={orderBy(reported, [({ latestStatement }) => latestStatement?.filedOn], ['desc']).flatMap(
          createReportedRow,
        )}
        maxRowCount={rowCount}
      />
      <CompanySection
        heading={t`No figures yet`}
        rows={sortBy(awaited, [
          ({ nextResults }) => !nextResults?.lastYear,
          ({ nextResults }) => nextResults?.lastYear?.filedOn,
        ]).map(createAwaitedRow)}
        maxRowCount={rowCount - reportedCount}
      />
    </>
  );
}

/** A season reports on the last calendar quarter that ended. This is the end of the quarter before that one. */
function getPreviousSeasonEnd(today: IsoDate): IsoDate {
  const monthOfQuarter = ((getMonth(today) - 1) % MONTHS_PER_QUARTER) + 1;
  return getMonthEnd(today, -monthOfQuarter - MONTHS_PER_QUARTER);
}
