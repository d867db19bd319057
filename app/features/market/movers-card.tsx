import { formatAmount, formatPrice } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { CompanyBadge } from '../../components/company/company-badge';
import { getCompanyName } from '../../components/company/company-name';
import { PriceChange } from '../../components/company/delayed-quote';
import { useLanguage } from '../../i18n/language';
import { openStock } from '../../navigation/open-stock';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { Market } from './market-query';

type Ranking = 'largestRises' | 'largestFalls' | 'mostTraded';

export function MoversCard({ market }: { market: Market }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const language = useLanguage();
  const [ranking, setRanking] = useState<Ranking>('largestRises');
  if (!market.summary) return null;

  function getNote(): string | null {
    if (market[ranking].length === 0) return t`No such shares in this session`;
    if (ranking === 'largestFalls') return t`A dividend, bonus issue or split does not count as a fall.`;
    return ranking === 'mostTraded' && market.isTurnoverEstimated
      ? t`Estimated from volumes and closing prices.`
      : null;
  }

  const note = getNote();
  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t`Share ranking`}
        options={[
          { value: 'largestRises', label: t`Top rises` },
          { value: 'largestFalls', label: t`Top falls` },
          { value: 'mostTraded', label: t`Most traded` },
        ]}
        value={ranking}
        onChange={setRanking}
      />
      {market[ranking].map(({ company, last, currency, changePct, turnoverEgp }) => (
        <Touchable key={company.id} onPress={() => openStock(company.id)} style={styles.row}>
          <Row gap="md">
            <CompanyBadge symbol={company.symbol} size={36} />
            <Column grows>
              <Text variant="labelStrong">{getCompanyName(company, language)}</Text>
              <Text variant="caption" color="muted">
                {ranking === 'mostTraded' && turnoverEgp
                  ? formatAmount(turnoverEgp, 'EGP', language, 'nominative')
                  : formatPrice(last, currency, language)}
              </Text>
            </Column>
            <PriceChange percent={changePct} />
          </Row>
        </Touchable>
      ))}
      {note !== null && (
        <Text variant="caption" color="muted" style={styles.note}>
          {note}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingVertical: SPACING.xs },
  row: { paddingVertical: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
  note: { paddingVertical: SPACING.sm },
}));
