import { formatPrice, getTicker } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { PriceChange } from '../../components/company/delayed-quote';
import { PriceStatus } from '../../components/company/trading-state';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export const SubscriptionRightFragment = graphql(`
  fragment SubscriptionRight on SubscriptionRight {
    symbol
    last
    changePct
    currency
    asOf
  }
`);

export function SubscriptionRightCard({
  right,
}: {
  right: ResultOf<typeof SubscriptionRightFragment>;
}): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  return (
    <Card>
      <Column>
        <Row gap="sm" justify="space-between" wraps>
          <Text variant="labelStrong" color="brand">{t`Subscription right, traded separately`}</Text>
          <Text variant="label" color="muted" language="en">
            {getTicker(right.symbol)}
          </Text>
        </Row>
        <Row gap="md" wraps>
          <Text variant="headline">{formatPrice(right.last, right.currency, language)}</Text>
          <PriceChange percent={right.changePct} />
        </Row>
        <PriceStatus state={null} asOf={right.asOf} />
      </Column>
    </Card>
  );
}
