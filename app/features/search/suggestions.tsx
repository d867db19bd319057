import { useLingui } from '@lingui/react/macro';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import type { Company } from '../../components/company/companies-query';
import { useWatchlist } from '../../stores/watchlist-store';
import { ListCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ScreenScroll, SectionHeading } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { CheckOffer } from './check-offer';
import { clearRecentSearches, useRecentSearches } from './recent-searches';
import { StockLinks } from './stock-links';

interface SuggestionsProps {
  companies: Company[];
  onSearch: (text: string) => void;
}

/** What the search screen offers before anything is typed. */
export function Suggestions({ companies, onSearch }: SuggestionsProps): ReactNode {
  const { t } = useLingui();
  const { texts } = useRecentSearches();
  const watchItems = useWatchlist(({ items }) => items);
  const followedCompanies = watchItems.flatMap(
    ({ companyId }) => companies.find(({ id }) => id === companyId) ?? [],
  );
  return (
    <ScreenScroll>
      <CheckOffer />
      {texts.length > 0 && (
        <Column>
          <Row justify="space-between" align="baseline">
            <SectionHeading>{t`Recent searches`}</SectionHeading>
            <Touchable onPress={clearRecentSearches}>
              <Text variant="labelStrong" color="brand">{t`Clear all`}</Text>
            </Touchable>
          </Row>
          <ListCard>
            {texts.map((text) => (
              <ListRow key={text} icon={Clock} title={text} onPress={() => onSearch(text)} />
            ))}
          </ListCard>
        </Column>
      )}
      <StockLinks heading={t`My stocks`} companies={followedCompanies} />
    </ScreenScroll>
  );
}
