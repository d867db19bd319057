import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { openEvent } from '../../navigation/open-event';
import { ListCard } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { useRetainedValue } from '../../ui/use-retained-value';
import type { ProfitHistory, Statement } from './history-data';
import { listSources, type ProfitPeriod } from './profit-series';
import { useHistoryText } from './use-history-text';

const ORIGIN_NOTES: Partial<Record<Statement['origin'], MessageDescriptor>> = {
  rescaled: msg`The filing misstates its unit. We corrected it from the company's other filings.`,
  summed: msg`The filing gives the last quarter alone. We added it to the period before.`,
  comparative: msg`This is the comparative figure in the next year's filing.`,
};

interface ProfitSheetProps {
  history: ProfitHistory;
  /** Null closes the sheet. */
  period: ProfitPeriod | null;
  onClose: () => void;
}

/** Shows the filings that a period's profit comes from. */
export function ProfitSheet({ history, period: openPeriod, onClose }: ProfitSheetProps): ReactNode {
  const { t } = useLingui();
  const { formatDay } = useDateFormatter();
  const { describeBasis, describePeriod, describeProfit } = useHistoryText();
  const period = useRetainedValue(openPeriod);
  if (!period) return null;

  const isDerived = period.elapsedMonthCount > period.monthCount;
  return (
    <Sheet title={describePeriod(period)} isOpen={openPeriod !== null} onClose={onClose}>
      <Column>
        <Text variant="title">{describeProfit(period)}</Text>
        <Text variant="label" color="muted">
          {compact([
            period.basis && describeBasis(period.basis),
            isDerived && t`The first period below, less the second`,
          ]).join(' · ')}
        </Text>
      </Column>
      <ListCard>
        {listSources(history, period).map((statement) => {
          const date = formatDay(statement.filedOn);
          const note = ORIGIN_NOTES[statement.origin];
          return (
            <ListRow
              key={statement.end}
              title={describePeriod(statement)}
              subtitle={compact([describeProfit(statement), t`Filed on ${date}`, note && t(note)]).join('\n')}
              onPress={() => {
                onClose();
                openEvent(statement.eventId);
              }}
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}
