import { MAX_IMPORTANCE, MIN_IMPORTANCE } from '@egx/rules/events';
import { useLingui } from '@lingui/react/macro';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ImportanceBadge } from '../../components/event/importance-badge';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

/** Explains the number that starts every event card. */
export function ImportanceLegend(): ReactNode {
  const { t } = useLingui();
  return (
    <Card>
      <Text variant="bodyStrong">{t`The number is the importance`}</Text>
      <Row aria-hidden gap="sm" wraps>
        {range(MIN_IMPORTANCE, MAX_IMPORTANCE + 1).map((importance) => (
          <ImportanceBadge key={importance} importance={importance} />
        ))}
      </Row>
      <Text variant="label" color="muted">
        {t`From 1 for routine filings to 5 for the biggest events. It does not say whether the news is good or bad.`}
      </Text>
    </Card>
  );
}
