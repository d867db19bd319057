import { formatPrice } from '@egx/rules/format';
import { getMarketDay } from '@egx/rules/market-time';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { useHasLargeText } from '../../ui/font-scale';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useDateFormatter } from '../../ui/use-date-formatter';
import { PriceChange } from '../company/delayed-quote';
import { Sparkline } from '../company/sparkline';
import { isInactive, TradingStateLabel } from '../company/trading-state';
import type { WatchedStock } from './watchlist-query';

const NARROW_WINDOW_WIDTH = 360;

interface RowPriceProps {
  stock: WatchedStock;
  /** The time that the list's status line shows. A quote of another day shows its own date. */
  newestQuoteTime: string | undefined;
}

export function RowPrice({ stock, newestQuoteTime }: RowPriceProps): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const { formatDay } = useDateFormatter();
  const { width } = useWindowDimensions();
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
  return (
    <>
      {isActive && !hasLargeText && (
        <Sparkline quote={quote} prices={stock.sparkline} width={width < NARROW_WINDOW_WIDTH ? 44 : 64} />
      )}
      <Column align="flex-end" style={styles.price}>
        <Text variant="bodyStrong" color={isActive ? 'text' : 'muted'} align="end">
          {formatPrice(quote.last, quote.currency, language)}
        </Text>
        {isActive ? <PriceChange percent={quote.changePct} /> : <TradingStateLabel state={tradingState} />}
        {isOlderDay && (
          <Text variant="caption" color="muted">
            {formatDay(quoteDay)}
          </Text>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  // The minimum aligns the sparklines of all rows.
  price: { minWidth: 88, maxWidth: '55%' },
});
