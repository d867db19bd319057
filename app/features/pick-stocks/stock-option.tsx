import { getTicker } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Company } from '../../components/company/companies-query';
import { CompanyName } from '../../components/company/company-name';
import { DollarTag } from '../../components/company/dollar-tag';
import { followStock, unfollowStock } from '../../components/watchlist/follow-actions';
import { setOwned, useWatchItem } from '../../stores/watchlist-store';
import { Card, Divider } from '../../ui/card';
import { CheckMark } from '../../ui/check-mark';
import { Switch } from '../../ui/switch';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function StockOption({ company }: { company: Company }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const watchItem = useWatchItem(company.id);
  const isFollowed = watchItem !== undefined;
  const symbol = getTicker(company.symbol);
  return (
    <Card style={[styles.card, isFollowed && styles.followed]}>
      <Touchable
        role="checkbox"
        aria-checked={isFollowed}
        style={styles.checkbox}
        onPress={() => (isFollowed ? unfollowStock(company) : followStock(company))}
      >
        <CompanyName company={company} />
        <DollarTag currency={company.currency} />
        <CheckMark isChecked={isFollowed} />
      </Touchable>
      {isFollowed && (
        <>
          <Divider />
          <Switch
            label={t`I own this stock`}
            accessibleName={t`I own this stock: ${symbol}`}
            isOn={watchItem.isOwned}
            onChange={(isOwned) => setOwned(company.id, isOwned)}
          />
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingVertical: 0 },
  followed: { borderColor: colors.brand },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
}));
