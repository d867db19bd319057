import { getTicker } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { CompanyBadge } from '../../components/company/company-badge';
import { CompanyName } from '../../components/company/company-name';
import { followStock } from '../../components/watchlist/follow-actions';
import { openStock } from '../../navigation/open-stock';
import { useWatchItem } from '../../stores/watchlist-store';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ForwardChevron } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Touchable } from '../../ui/touchable';
import type { MessageCheck } from './check-query';

export function CheckedStock({ company }: { company: MessageCheck['companies'][number] }): ReactNode {
  const { t } = useLingui();
  const isFollowed = useWatchItem(company.id) !== undefined;
  const symbol = getTicker(company.symbol);
  return (
    <Card>
      <Touchable onPress={() => openStock(company.id)}>
        <Row gap="md">
          <CompanyBadge symbol={company.symbol} />
          <CompanyName company={company} />
          {isFollowed && <Tag variant="brand" label={t`In my stocks`} />}
          <ForwardChevron />
        </Row>
      </Touchable>
      {!isFollowed && (
        <Button
          variant="secondary"
          icon={Star}
          label={t`Follow ${symbol} for its next filing`}
          onPress={() => followStock(company)}
        />
      )}
    </Card>
  );
}
