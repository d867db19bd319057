import { isWithdrawn } from '@egx/rules/events';
import { formatNumber, formatPercent, isolateLtr } from '@egx/rules/format';
import { formatShortMonth } from '@egx/rules/format-date';
import type { Language } from '@egx/rules/language';
import { parseDay } from '@egx/rules/market-time';
import { CURRENCY_NOUNS } from '@egx/rules/nouns';
import { compareProfit, getChangeFractionDigits, type ProfitChange } from '@egx/rules/results';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { graphql, type ResultOf } from '../../api/graphql';
import { useLanguage } from '../../i18n/language';
import { MiniBarChart } from '../../ui/charts/mini-bar-chart';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';

const MIN_CHART_QUARTERS = 4;
const MAX_FRACTION_DIGITS = 6;
/** A longer figure is left to the title, since rounding would change it. */
const MAX_VALUE_LENGTH = 7;

export const KeyFigureFragment = graphql(`
  fragment KeyFigure on Event {
    action
    stage
    standing
    hasWithdrawnTerms
    quarterlyProfits
    keyFacts: facts {
      __typename
      ... on ResultsFacts {
        basis
        currency
        netProfit
        priorNetProfit
        period {
          start
          end
          monthCount
        }
        priorPeriod {
          start
          end
          monthCount
        }
      }
      ... on DividendFacts {
        currency
        perShare
      }
      ... on CapitalFacts {
        currency
        shareRatio
        pricePerShare
      }
      ... on DealFacts {
        currency
        pricePerShare
      }
      ... on RateFacts {
        depositRatePercent
      }
      ... on AssemblyFacts {
        date
      }
    }
  }
`);

type FigureEvent = ResultOf<typeof KeyFigureFragment>;

interface Figure {
  value: string;
  caption: MessageDescriptor | string;
}

/** The one figure or chart by which a card is scanned. It is decorative: the title has the figure in words. */
export function KeyFigure({ event }: { event: FigureEvent }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const language = useLanguage();
  const { standing, stage, quarterlyProfits } = event;
  if (standing !== 'official' || stage === 'denial' || isWithdrawn(stage) || event.hasWithdrawnTerms)
    return null;
  const knownProfits = quarterlyProfits.filter((profit) => profit !== null);
  // Without an axis, a chart of losses alone looks like one of profits.
  if (knownProfits.length >= MIN_CHART_QUARTERS && knownProfits.some((profit) => profit > 0))
    return <MiniBarChart values={quarterlyProfits} accessibleName={t`Chart of net profit by quarter`} />;

  const figure = findFigure(event, language);
  return (
    figure && (
      <View aria-hidden style={styles.figure}>
        <Text variant="headline" align="center" language="en">
          {figure.value}
        </Text>
        <Text variant="caption" color="muted" align="center" style={styles.caption}>
          {typeof figure.caption === 'string' ? figure.caption : t(figure.caption)}
        </Text>
      </View>
    )
  );
}

/** `↑ 38%`. The arrow follows the size of the profit or the loss. Null across a change of sign. */
export function formatProfitChange({ kind, percent }: ProfitChange): string | null {
  if (percent === undefined) return null;
  const arrow = kind === 'profit_rose' || kind === 'loss_widened' ? '↑' : '↓';
  return isolateLtr(`${arrow}\u00a0${formatPercent(percent, getChangeFractionDigits(percent))}`);
}

function findFigure({ keyFacts: facts, action }: FigureEvent, language: Language): Figure | null {
  switch (facts?.__typename) {
    case 'ResultsFacts': {
      const change = compareProfit(facts);
      const value = change && formatProfitChange(change);
      if (!change || !value) return null;
      return { value, caption: change.kind.startsWith('loss') ? msg`net loss` : msg`net profit` };
    }
    case 'DividendFacts':
      return createPriceFigure(facts.perShare, facts.currency, language);
    case 'DealFacts':
      return createPriceFigure(facts.pricePerShare, facts.currency, language);
    case 'CapitalFacts':
      if (action === 'rights') return createPriceFigure(facts.pricePerShare, facts.currency, language);
      if (action === 'bonus') return createExactFigure(facts.shareRatio, 0, msg`free per share`);
      return action === 'split' ? createExactFigure(facts.shareRatio, 0, msg`for each share`) : null;
    case 'RateFacts':
      return facts.depositRatePercent
        ? { value: formatPercent(facts.depositRatePercent, 2), caption: msg`deposit rate` }
        : null;
    case 'AssemblyFacts':
      return facts.date
        ? { value: String(parseDay(facts.date).day), caption: formatShortMonth(facts.date, language) }
        : null;
    default:
      return null;
  }
}

function createPriceFigure(price: number | null, currency: string | null, language: Language): Figure | null {
  if (!currency) return null;
  const unit = language === 'ar' ? (CURRENCY_NOUNS[currency]?.singular ?? currency) : currency;
  return createExactFigure(price, 2, msg`${unit} a share`);
}

function createExactFigure(
  number: number | null,
  minFractionDigits: number,
  caption: MessageDescriptor,
): Figure | null {
  const value = number ? formatNumber(number, MAX_FRACTION_DIGITS, minFractionDigits) : null;
  return value && value.length <= MAX_VALUE_LENGTH ? { value, caption } : null;
}

const useStyles = createThemedStyles((colors) => ({
  figure: {
    minWidth: 76,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.background,
  },
  caption: { marginTop: -SPACING.xs, fontSize: 12 },
}));
