import { formatPrice, formatSignedPercent } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { graphql, type ResultOf } from '../../api/graphql';
import { useLanguage } from '../../i18n/language';
import { getFontScale } from '../../ui/font-scale';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { getChangeColor } from './price-series';
import { isInactive, PriceStatus } from './trading-state';

const TRIANGLE_SIZE = 10;
const RISE_TRIANGLE = 'M5 1 10 9H0Z';
const FALL_TRIANGLE = 'M5 9 0 1H10Z';

export const DelayedQuoteFragment = graphql(`
  fragment DelayedQuote on Company {
    tradingState
    quote {
      last
      changePct
      currency
      asOf
    }
  }
`);

interface DelayedQuoteProps {
  company: ResultOf<typeof DelayedQuoteFragment>;
  variant?: 'headline' | 'display';
}

/** A price with its change, its trading state and its time. */
export function DelayedQuote({
  company: { quote, tradingState },
  variant = 'headline',
}: DelayedQuoteProps): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  return (
    <Column>
      {quote ? (
        <Row gap="md" wraps>
          <Text variant={variant}>{formatPrice(quote.last, quote.currency, language)}</Text>
          {!isInactive(tradingState) && <PriceChange percent={quote.changePct} />}
        </Row>
      ) : (
        <Text variant="label" color="muted">{t`No price available`}</Text>
      )}
      <PriceStatus state={tradingState} asOf={quote?.asOf} />
    </Column>
  );
}

/** Shows the direction by sign and shape as well as by colour. */
export function PriceChange({ percent }: { percent: number }): ReactNode {
  const colors = useColors();
  const color = getChangeColor(percent);
  const size = TRIANGLE_SIZE * getFontScale();
  return (
    <Row gap="xs">
      {color !== 'muted' && (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 10 10">
          <Path d={percent > 0 ? RISE_TRIANGLE : FALL_TRIANGLE} fill={colors[color]} />
        </Svg>
      )}
      <Text variant="labelStrong" color={color}>
        {formatSignedPercent(percent)}
      </Text>
    </Row>
  );
}
