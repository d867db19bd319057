import { formatPrice } from '@egx/rules/format';
import { selectText } from '@egx/rules/language';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { graphql, type ResultOf } from '../../api/graphql';
import { CompanyBadge } from '../../components/company/company-badge';
import { CompanyNameFragment, getCompanyName } from '../../components/company/company-name';
import { DelayedQuoteFragment, PriceChange } from '../../components/company/delayed-quote';
import { isInactive, PriceStatus } from '../../components/company/trading-state';
import type { KeyFiguresFragment } from '../../components/history/stock-store';
import { useLanguage } from '../../i18n/language';
import { useHasLargeText, useIsNarrowWindow } from '../../ui/font-scale';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export const StockHeaderFragment = graphql(
  `
    fragment StockHeader on Company {
      ...CompanyName
      ...DelayedQuote
    }
  `,
  [CompanyNameFragment, DelayedQuoteFragment],
);

interface StockHeaderProps {
  company: ResultOf<typeof StockHeaderFragment>;
  /** Undefined while only the header is cached. */
  figures: ResultOf<typeof KeyFiguresFragment> | undefined;
}

export function StockHeader({ company, figures }: StockHeaderProps): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const { quote, tradingState } = company;
  const groups = compact([
    selectText({ ar: company.sectorAr, en: company.sectorEn }, language)?.text,
    figures?.isEgx30 && 'EGX30',
    figures?.isEgx70 && 'EGX70',
    figures?.isInShariaIndex && t`Sharia index`,
  ]);
  const Layout = hasLargeText ? Column : Row;
  return (
    <Column gap="xs">
      <Layout gap="md">
        {!hasLargeText && !isNarrowWindow && <CompanyBadge symbol={company.symbol} size={48} />}
        <Column grows={!hasLargeText}>
          <Text role="heading" aria-level={2} variant="headline">
            {getCompanyName(company, language)}
          </Text>
          <Text variant="caption" color="muted">
            {groups.join(' · ')}
          </Text>
        </Column>
        {quote ? (
          <Column align={hasLargeText ? 'flex-start' : 'flex-end'}>
            <Text variant="title">{formatPrice(quote.last, quote.currency, language)}</Text>
            {!isInactive(tradingState) && <PriceChange percent={quote.changePct} />}
          </Column>
        ) : (
          <Text variant="label" color="muted">{t`No price available`}</Text>
        )}
      </Layout>
      <PriceStatus state={tradingState} asOf={quote?.asOf} />
    </Column>
  );
}
