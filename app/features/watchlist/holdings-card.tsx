import { formatMoney, formatNumber, isolateLtr } from '@egx/rules/format';
import { computeValuations, type Valuation } from '@egx/rules/holdings';
import { getMarketDay } from '@egx/rules/market-time';
import { useLingui } from '@lingui/react/macro';
import { round } from 'es-toolkit';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getCompanyName } from '../../components/company/company-name';
import { PriceChange } from '../../components/company/delayed-quote';
import { getChangeColor } from '../../components/company/price-series';
import { ShareCountForm } from '../../components/watchlist/share-count-form';
import { useAmountMask, useHoldings } from '../../components/watchlist/use-holdings';
import type { WatchedStock } from '../../components/watchlist/watchlist-query';
import { useLanguage } from '../../i18n/language';
import { updatePreferences, usePreferences } from '../../stores/preferences';
import { useWatchItems } from '../../stores/watchlist-store';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useRetainedValue } from '../../ui/use-retained-value';

const WHOLE_AMOUNT_THRESHOLD = 1000;

interface HoldingsCardProps {
  stocks: readonly WatchedStock[];
  newestQuoteTime: string | undefined;
}

/** The value of the owned stocks. It renders nothing when the user owns none. */
export function HoldingsCard({ stocks, newestQuoteTime }: HoldingsCardProps): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const holdings = useHoldings();
  const hidesAmounts = usePreferences((preferences) => preferences.hidesAmounts);
  const ownedIds = useWatchItems().flatMap(({ companyId, isOwned }) => (isOwned ? companyId : []));
  const [editedStock, setEditedStock] = useState<WatchedStock>();
  const sheetStock = useRetainedValue(editedStock);
  if (ownedIds.length === 0) return null;

  const positions = holdings.flatMap(({ companyId, shareCount, pendingChanges }) => {
    const quote = stocks.find(({ id }) => id === companyId)?.company.quote;
    if (!quote) return [];
    const isInLatestSession =
      getMarketDay(new Date(quote.asOf)) === getMarketDay(new Date(newestQuoteTime ?? quote.asOf));
    return { shareCount, quote, isInLatestSession, isOutdated: pendingChanges.length > 0 };
  });
  const uncountedStock = stocks.find(
    ({ id }) => ownedIds.includes(id) && !holdings.some(({ companyId }) => companyId === id),
  );
  const name = uncountedStock && getCompanyName(uncountedStock.company, language);
  const [valuedCount, ownedCount] = [positions.length, ownedIds.length];

  return (
    <Card role="region" aria-label={t`Value of your shares`} style={styles.card}>
      <Row justify="space-between" style={valuedCount > 0 && styles.heading}>
        <Text role="heading" aria-level={2} variant="label" color="muted">{t`Value of your shares`}</Text>
        {valuedCount > 0 && (
          <IconButton
            icon={hidesAmounts ? EyeOff : Eye}
            size={20}
            color="muted"
            label={hidesAmounts ? t`Show the amounts` : t`Hide the amounts`}
            onPress={() => updatePreferences({ hidesAmounts: !hidesAmounts })}
          />
        )}
      </Row>
      {computeValuations(positions).map((valuation) => (
        <ValuationRow key={valuation.currency} {...valuation} />
      ))}
      {name !== undefined && (
        <Touchable onPress={() => setEditedStock(uncountedStock)}>
          <Text variant="labelStrong" color="brand">{t`Add your number of shares in ${name}`}</Text>
        </Touchable>
      )}
      <Text variant="caption" color="muted">
        {valuedCount > 0 && valuedCount < ownedCount
          ? t`Covers ${valuedCount} of the ${ownedCount} stocks that you own`
          : t`Your share counts stay on this phone`}
      </Text>
      {sheetStock && (
        <Sheet
          title={getCompanyName(sheetStock.company, language)}
          isOpen={editedStock !== undefined}
          onClose={() => setEditedStock(undefined)}
        >
          <ShareCountForm
            key={sheetStock.id}
            companyId={sheetStock.id}
            onSaved={() => setEditedStock(undefined)}
          />
        </Sheet>
      )}
    </Card>
  );
}

function ValuationRow({ currency, total }: Valuation): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const maskAmount = useAmountMask();
  if (!total)
    return <Text variant="bodyStrong" color="warning">{t`Confirm your share count to see the totals.`}</Text>;

  const { value, change, changePercent } = total;
  const fractionDigits = value < WHOLE_AMOUNT_THRESHOLD ? 2 : 0;
  const changeDigits = formatNumber(change, fractionDigits);
  return (
    <Row gap="md" justify="space-between" wraps accessible>
      <Text variant="display">
        {maskAmount(formatMoney(round(value, fractionDigits), currency, language, 'nominative'))}
      </Text>
      <Row gap="sm" wraps>
        <Text variant="label" color={getChangeColor(changePercent)}>
          {maskAmount(change > 0 ? isolateLtr(`+${changeDigits}`) : changeDigits)}
        </Text>
        <PriceChange percent={changePercent} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  // Cancels the padding inside the icon button.
  heading: { marginVertical: -SPACING.sm, marginEnd: -SPACING.md },
});
