import { formatMoney } from '@egx/rules/format';
import { formatDate } from '@egx/rules/format-date';
import { useLingui } from '@lingui/react/macro';
import { compact, orderBy } from 'es-toolkit';
import Banknote from 'lucide-react-native/icons/banknote';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { DividendChartCards } from '../../components/history/dividend-chart-card';
import type { Dividend, ShareChange, StockHistory } from '../../components/history/history-data';
import { useHistoryText } from '../../components/history/use-history-text';
import { useLanguage } from '../../i18n/language';
import { openEvent } from '../../navigation/open-event';
import { bindFigures } from '../../ui/bind-figures';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { SectionPlaceholder } from '../../ui/section-placeholder';
import { useDateFormatter } from '../../ui/use-date-formatter';

export function DividendsTab({ history }: { history: StockHistory }): ReactNode {
  const { t } = useLingui();
  const { dividends, proposedDividend, shareChanges } = history;
  const actions = orderBy(
    [...compact([...dividends, proposedDividend]), ...shareChanges],
    [(action) => ('factor' in action ? action.exDate : action.date)],
    ['desc'],
  );
  if (actions.length === 0)
    return <SectionPlaceholder message={t`No dividends are on record for this company`} />;
  return (
    <>
      <DividendChartCards history={history} />
      <ListCard>
        {actions.map((action, index) =>
          'factor' in action ? (
            <ShareChangeRow key={index} change={action} />
          ) : (
            <DividendRow key={index} dividend={action} isProposed={action === proposedDividend} />
          ),
        )}
      </ListCard>
    </>
  );
}

function DividendRow({ dividend, isProposed }: { dividend: Dividend; isProposed: boolean }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const { formatDay } = useDateFormatter();
  const { currency, cutOffDate, instalments } = dividend;
  const formatFiledAmount = (perShare: number): string =>
    bindFigures(formatMoney(perShare, currency, language, 'nominative'));
  const total = formatFiledAmount(dividend.perShare);
  const cutOff = cutOffDate && formatDate(cutOffDate, language, { hasYear: true });

  const payments = instalments.map(({ perShare, paymentDate }) => {
    const amount = formatFiledAmount(perShare);
    const date = paymentDate && formatDay(paymentDate);
    if (instalments.length === 1) return date && t`Payment on ${date}`;
    return date ? t`${amount} on ${date}` : t`${amount}, with no date on record`;
  });
  return (
    <ListRow
      icon={Banknote}
      title={t`${total} a share`}
      subtitle={compact([
        dividend.hasWithdrawnTerms && t`A later correction may have changed these terms`,
        isProposed && t`Not declared yet`,
        cutOff && t`Cut-off on ${cutOff}`,
        ...payments,
      ]).join('\n')}
      onPress={() => openEvent(dividend.eventId)}
    />
  );
}

function ShareChangeRow({ change }: { change: ShareChange }): ReactNode {
  return (
    <ListRow
      icon={Layers}
      title={useHistoryText().describeShareChange(change)}
      subtitle={formatDate(change.exDate, useLanguage(), { hasYear: true })}
      onPress={() => openEvent(change.eventId)}
    />
  );
}
