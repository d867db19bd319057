import { formatAmount, formatCount } from '@egx/rules/format';
import { compareProfit, getMonthCount } from '@egx/rules/results';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { getCompanyName } from '../../components/company/company-name';
import type { CardEvent } from '../../components/event/event-card';
import { formatProfitChange } from '../../components/event/key-figure';
import { useLanguage } from '../../i18n/language';
import { openEvent } from '../../navigation/open-event';
import { Column, Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export const ResultsRow = memo(function ResultsRow({
  event,
  isHighlighted,
}: {
  event: CardEvent;
  isHighlighted: boolean;
}): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const language = useLanguage();
  const {
    companies: [company],
    keyFacts,
  } = event;
  const facts = keyFacts?.__typename === 'ResultsFacts' ? keyFacts : null;
  const monthCount = getMonthCount(facts?.period);
  const basis =
    facts?.basis &&
    (facts.basis === 'consolidated'
      ? t({ message: 'Consolidated', context: 'results row' })
      : t({ message: 'Standalone', context: 'results row' }));
  const period = compact([basis, monthCount && formatCount(monthCount, 'month', language)]).join(' · ');

  function describeChange(netProfit: number): string {
    const change = facts && compareProfit(facts);
    if (change?.kind === 'turned_to_profit') return t`profit after a loss`;
    if (change?.kind === 'turned_to_loss') return t`loss after a profit`;
    return compact([netProfit < 0 ? t`loss` : t`profit`, change && formatProfitChange(change)]).join(' ');
  }

  return (
    <Touchable onPress={() => openEvent(event.id)} style={styles.row}>
      <Column grows>
        <Row gap="sm" wraps>
          <Text variant="label">{company && getCompanyName(company, language)}</Text>
          {isHighlighted && <Tag variant="warning" label={t({ message: 'New', context: 'event' })} />}
        </Row>
        {period !== '' && (
          <Text variant="caption" color="muted">
            {period}
          </Text>
        )}
      </Column>
      {facts?.netProfit && facts.currency ? (
        <Column style={styles.figures}>
          <Text variant="labelStrong" align="end">
            {formatAmount(Math.abs(facts.netProfit), facts.currency, language, 'nominative')}
          </Text>
          <Text
            variant={facts.netProfit < 0 ? 'captionStrong' : 'caption'}
            color={facts.netProfit < 0 ? 'warning' : 'muted'}
            align="end"
          >
            {describeChange(facts.netProfit)}
          </Text>
        </Column>
      ) : (
        <Text variant="caption" color="muted">{t`See the filing`}</Text>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs + SPACING.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  figures: { maxWidth: '50%' },
}));
