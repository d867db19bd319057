import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { getCompanyName } from '../../../components/company/company-name';
import type { Statement, StockHistory } from '../../../components/history/history-data';
import { formatProfitChange, useHistoryText } from '../../../components/history/use-history-text';
import { useLanguage } from '../../../i18n/language';
import { openEvent } from '../../../navigation/open-event';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import type { ChartBar } from '../../../ui/charts/bar';
import { BarRows } from '../../../ui/charts/bar-rows';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';

const MEDIAN_KEY = 'median';
const MAX_UNCOLLAPSED_ROW_COUNT = 6;
/** A rise from a tiny profit would otherwise flatten every other bar. */
const MAX_DRAWN_PERCENT = 200;

interface SectorCardProps {
  companyId: string;
  period: Statement;
  sector: NonNullable<StockHistory['sectorResults']>;
}

export function SectorCard({ companyId, period, sector }: SectorCardProps): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const { describeChange, describePeriod } = useHistoryText();
  const [isExpanded, setIsExpanded] = useState(false);
  const { companyCount, medianChangePercent, reporters } = sector;
  const reporterCount = reporters.length;

  const rows = reporters.map(({ company, statement, changePercent }): Omit<ChartBar, 'accessibleName'> => ({
    key: company.id,
    label: getCompanyName(company, language),
    value: changePercent,
    valueLabel: describeChange(statement) ?? t`No comparison`,
    tone: company.id === companyId ? 'emphasised' : 'regular',
    onPress: () => openEvent(statement.eventId),
  }));
  if (medianChangePercent !== null) {
    const index = rows.filter(({ value }) => value !== null && value >= medianChangePercent).length;
    const valueLabel = formatProfitChange(medianChangePercent);
    rows.splice(index, 0, {
      key: MEDIAN_KEY,
      label: t`Sector median`,
      value: medianChangePercent,
      valueLabel,
      tone: 'tentative',
    });
  }
  const isCollapsed = !isExpanded && rows.length > MAX_UNCOLLAPSED_ROW_COUNT;
  const collapsedKeys = [rows[0]?.key, rows[1]?.key, companyId, MEDIAN_KEY, rows.at(-1)?.key];
  const bars = rows
    .filter(({ key }) => !isCollapsed || collapsedKeys.includes(key))
    .map((row) => ({
      ...row,
      value: row.value && Math.min(row.value, MAX_DRAWN_PERCENT),
      accessibleName: `${row.label}: ${row.valueLabel}`,
    }));
  const periodName = describePeriod(period);

  return (
    <Card>
      <Column>
        <Row gap="sm" justify="space-between" wraps>
          <Text role="heading" aria-level={2} variant="bodyStrong">{t`Profit in the sector`}</Text>
          <Text variant="caption" color="muted">{t`${reporterCount} of ${companyCount} reported`}</Text>
        </Row>
        <Text
          variant="caption"
          color="muted"
        >{t`${periodName}, against a year earlier. Consolidated where filed.`}</Text>
      </Column>
      <Column>
        <BarRows bars={bars} />
        {isCollapsed && (
          <Button variant="plain" label={t`Show all companies`} onPress={() => setIsExpanded(true)} />
        )}
      </Column>
    </Card>
  );
}
