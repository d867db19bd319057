import { formatNumber } from '@egx/rules/format';
import { applyShareChanges } from '@egx/rules/holdings';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSavedCompanies } from '../../components/company/companies-query';
import { getCompanyName } from '../../components/company/company-name';
import { useHistoryText } from '../../components/history/use-history-text';
import { useAmountMask, useHoldings, type Holding } from '../../components/watchlist/use-holdings';
import { useLanguage } from '../../i18n/language';
import { setShareCount } from '../../stores/watchlist-store';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useDateFormatter } from '../../ui/use-date-formatter';

/** Offers the new count after a bonus issue or a split, for one stock at a time. */
export function ShareCountOffer(): ReactNode {
  const holding = useHoldings().find(({ pendingChanges }) => pendingChanges.length > 0);
  return holding && <OfferCard holding={holding} />;
}

function OfferCard({
  holding: { companyId, shareCount, countedOn, pendingChanges },
}: {
  holding: Holding;
}): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const maskAmount = useAmountMask();
  const { formatDay } = useDateFormatter();
  const { describeShareChange } = useHistoryText();
  const company = useSavedCompanies().find(({ id }) => id === companyId);
  const name = company ? getCompanyName(company, language) : companyId;
  const offeredCount = applyShareChanges(shareCount, pendingChanges);
  const [oldCount, newCount] = [maskAmount(formatNumber(shareCount)), maskAmount(formatNumber(offeredCount))];

  function confirmCount(count: number): void {
    setShareCount(companyId, count);
    showToast({
      message: t`Share count saved`,
      action: { label: t`Undo`, onPress: () => setShareCount(companyId, shareCount, countedOn) },
    });
  }

  return (
    <Card>
      <Column>
        <Text
          role="heading"
          aria-level={2}
          variant="bodyStrong"
        >{t`Did your share count in ${name} change?`}</Text>
        {pendingChanges.map((change, index) => (
          <Text key={index} variant="label" color="muted">
            {`${describeShareChange(change)} · ${formatDay(change.exDate)}`}
          </Text>
        ))}
      </Column>
      <Row gap="sm" wraps>
        <Button
          variant="secondary"
          label={t`Update to ${newCount}`}
          onPress={() => confirmCount(offeredCount)}
          style={styles.button}
        />
        <Button
          variant="plain"
          label={t`Keep ${oldCount}`}
          onPress={() => confirmCount(shareCount)}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md },
});
