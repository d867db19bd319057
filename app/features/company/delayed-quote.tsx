import { formatPrice, formatSignedPercent } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { graphql, type ResultOf } from '../../api/graphql';
import { useLanguage } from '../../i18n/language';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useDateFormatter } from '../../ui/use-date-formatter';

/** A smaller change is displayed as 0.00%. */
const MIN_VISIBLE_CHANGE_PERCENT = 0.005;
const RISE = { color: 'priceUp', trianglePath: 'M5 1 10 9H0Z' } as const;
const FALL = { color: 'priceDown', trianglePath: 'M5 9 0 1H10Z' } as const;

export const DelayedQuoteFragment = graphql(`
  fragment DelayedQuote on Quote {
    last
    changePct
    currency
    asOf
  }
`);

/** A price with its change, its time and the delay label that the exchange requires. */
export function DelayedQuote({ quote }: { quote: ResultOf<typeof DelayedQuoteFragment> | null }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const { formatTimestamp } = useDateFormatter();
  if (!quote) return <Text variant="caption" color="muted">{t`No price available`}</Text>;

  const time = formatTimestamp(quote.asOf);
  return (
    <Column>
      <Row gap="md" wraps>
        <Text variant="headline">{formatPrice(quote.last, quote.currency, language)}</Text>
        <PriceChange percent={quote.changePct} />
      </Row>
      <Text variant="caption" color="muted">{t`Delayed 15 min · ${time}`}</Text>
    </Column>
  );
}

/** Shows the direction by sign and shape as well as by colour. */
export function PriceChange({ percent }: { percent: number }): ReactNode {
  const colors = useColors();
  const hasChanged = Math.abs(percent) >= MIN_VISIBLE_CHANGE_PERCENT;
  const { color, trianglePath } = percent > 0 ? RISE : FALL;
  return (
    <Row gap="xs">
      {hasChanged && (
        <Svg aria-hidden width={10} height={10}>
          <Path d={trianglePath} fill={colors[color]} />
        </Svg>
      )}
      <Text variant="labelStrong" color={hasChanged ? color : 'muted'}>
        {formatSignedPercent(percent)}
      </Text>
    </Row>
  );
}
