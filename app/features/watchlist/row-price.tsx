import { formatPrice } from '@egx/rules/format';
import { getMarketDay } from '@egx/rules/market-time';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PriceChange } from '../../components/company/delayed-quote';
import { Sparkline } from '../../components/company/sparkline';
import { isInactive, TradingStateLabel } from '../../components/company/trading-state';
import type { WatchedStock } from '../../components/watchlist/watchlist-query';
import { useLanguage } from '../../i18n/language';
import { useHasLargeText, useIsNarrowWindow } from '../../ui/font-scale';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useDateFormatter } from '../../ui/use-date-formatter';

interface RowPriceProps {
  stock: WatchedStock;
  /** The time that the list's status line shows. A quote of another day shows its own date. */
  newestQuoteTime: string | undefined;
}

export function RowPrice({ stock, newestQuoteTime }: RowPriceProps): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const { formatDay } = useDateFormatter();
  const sparklineWidth = useIsNarrowWindow() ? 44 : 64;
  const hasLargeText = useHasLargeText();
  const { quote, tradingState } = stock.company;
  const isActive = !isInactive(tradingState);
  if (!quote) {
    return isActive ? (
      <Text variant="caption" color="muted">{t`No price available`}</Text>
    ) : (
      <TradingStateLabel state={tradingState} />
    );
  }

  const quoteDay = getMarketDay(new Date(quote.asOf));
  const isOlderDay = quoteDay < getMarketDay(new Date(newestQuoteTime ?? quote.asOf));
  const figures = (
    <>
      <Text variant="bodyStrong" color={isActive ? 'text' : 'muted'}>
        {formatPrice(quote.last, quote.currency, language)}
      </Text>
      {isActive ? <PriceChange percent={quote.changePct} /> : <TradingStateLabel state={tradingState} />}
      {isOlderDay && (
        <Text variant="caption" color="muted">
          {formatDay(quoteDay)}
        </Text>
      )}
    </>
  );
  return hasLargeText ? (
    <Row gap="md" justify="space-between" wraps>
      {figures}
    </Row>
  ) : (
    <>
      {isActive && <Sparkline quote={quote} prices={stock.sparkline} width={sparklineWidth} />}
      <Column align="flex-end" style={styles.price}>
        {figures}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  // The minimum aligns the sparklines of all rows.
  price: { minWidth: 88, maxWidth: '55%' },
});
