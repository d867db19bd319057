import { getTicker } from '@egx/rules/format';
import { selectText } from '@egx/rules/language';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { CountBadge } from '../../ui/count-badge';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

interface RowTitleProps {
  company: { symbol: string; shortNameAr?: string | null; shortNameEn?: string | null };
  isOwned: boolean;
  unreadCount: number;
  showsName?: boolean;
  grows?: boolean;
}

export function RowTitle({
  company,
  isOwned,
  unreadCount,
  showsName = true,
  grows = true,
}: RowTitleProps): ReactNode {
  const { t } = useLingui();
  const name = selectText({ ar: company.shortNameAr, en: company.shortNameEn }, useLanguage());
  return (
    <Column grows={grows}>
      <Row gap="xs" wraps>
        <Text variant="bodyStrong">{getTicker(company.symbol)}</Text>
        {unreadCount > 0 && (
          <CountBadge
            accessible
            role="img"
            aria-label={t`${plural(unreadCount, { one: '# unread event', other: '# unread events' })}`}
            count={unreadCount}
          />
        )}
        {isOwned && (
          <View accessible role="img" aria-label={t`You own this stock`}>
            <Icon source={Briefcase} size={15} color="brand" />
          </View>
        )}
      </Row>
      {showsName && name && (
        <Text variant="caption" color="muted" language={name.language} numberOfLines={1}>
          {name.text}
        </Text>
      )}
    </Column>
  );
}
