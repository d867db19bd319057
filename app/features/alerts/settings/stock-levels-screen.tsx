import { getTicker, isolateLtr } from '@egx/rules/format';
import { selectText } from '@egx/rules/language';
import type { WatchItem } from '@egx/rules/watchlist';
import { useLingui } from '@lingui/react/macro';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../../api/query-fallback';
import { useCompanies } from '../../../components/company/companies-query';
import { AlertLevelRow } from '../../../components/watchlist/alert-level-row';
import { useLanguage } from '../../../i18n/language';
import { openStockPicker } from '../../../navigation/open-stock-picker';
import { useWatchItems } from '../../../stores/watchlist-store';
import { ListCard } from '../../../ui/card';
import { CardList } from '../../../ui/card-list';
import { EmptyState } from '../../../ui/empty-state';
import { BackHeader } from '../../../ui/header';
import { Screen } from '../../../ui/screen';

const ESTIMATED_CARD_HEIGHT = 120;

interface StockLevel {
  item: WatchItem;
  label: string;
}

export function StockLevelsScreen(): ReactNode {
  const { t } = useLingui();
  const items = useWatchItems();
  return (
    <Screen>
      <BackHeader title={t`Alerts for each stock`} />
      {items.length > 0 ? (
        <StockLevelList items={items} />
      ) : (
        <EmptyState
          icon={Star}
          title={t`You follow no stocks yet`}
          message={t`Follow a stock to be alerted to its important events.`}
          action={{ label: t`Pick your stocks`, onPress: openStockPicker }}
        />
      )}
    </Screen>
  );
}

function StockLevelList({ items }: { items: readonly WatchItem[] }): ReactNode {
  const language = useLanguage();
  const { companies, result, retryQuery } = useCompanies();
  if (!companies) return <QueryFallback result={result} onRetry={retryQuery} />;

  const levels = items.flatMap((item): StockLevel[] => {
    const company = companies.find(({ id }) => id === item.companyId);
    if (!company) return [];
    const ticker = getTicker(company.symbol);
    const name = selectText({ ar: company.shortNameAr, en: company.shortNameEn }, language);
    return [{ item, label: name ? `${name.text} (${isolateLtr(ticker)})` : ticker }];
  });
  return (
    <CardList
      items={levels}
      getKey={({ item }) => item.companyId}
      renderItem={renderStockLevel}
      estimatedItemHeight={ESTIMATED_CARD_HEIGHT}
    />
  );
}

function renderStockLevel(level: StockLevel): ReactNode {
  return (
    <ListCard>
      <AlertLevelRow {...level} />
    </ListCard>
  );
}
