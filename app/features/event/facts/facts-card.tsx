import type { IsoDate } from '@egx/rules/market-time';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { useDateFormatter } from '../../../ui/use-date-formatter';
import { SourcedFigure, type Fact } from './sourced-figure';

/** An entry whose value or date is null was not stated by the source, and is left out. */
interface FactsCardProps {
  figures: { label: string; value: string | null; fact?: Fact }[];
  dates?: { label: string; date: IsoDate | null; factName: string }[];
}

export function FactsCard({ figures, dates = [] }: FactsCardProps): ReactNode {
  const { formatDay } = useDateFormatter();
  const statedFigures = figures.filter(({ value }) => value !== null);
  const statedDates = dates.flatMap(({ date, ...milestone }) =>
    date === null ? [] : { ...milestone, date },
  );
  const hasFigures = statedFigures.length > 0;
  const hasDates = statedDates.length > 0;
  if (!hasFigures && !hasDates) return null;
  return (
    <Card style={styles.card}>
      {hasFigures && (
        <Row gap="lg" align="flex-start" wraps>
          {statedFigures.map(({ label, value, fact }) => (
            <SourcedFigure key={label} fact={fact} style={styles.figure}>
              <Text variant="caption" color="muted">
                {label}
              </Text>
              <Text variant="headline">{value}</Text>
            </SourcedFigure>
          ))}
        </Row>
      )}
      {hasFigures && hasDates && <Divider />}
      {hasDates && (
        <Row gap="md" align="flex-start" wraps>
          {sortBy(statedDates, ['date']).map(({ label, date, factName }) => (
            <SourcedFigure key={label} fact={{ [factName]: date }} style={styles.figure}>
              <Text variant="caption" color="muted">
                {label}
              </Text>
              <Text variant="bodyStrong">{formatDay(date)}</Text>
            </SourcedFigure>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  figure: { flexGrow: 1, flexShrink: 1 },
});
