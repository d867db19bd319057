import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { ListRow, type ListRowProps } from '../../ui/list-row';

/** A row that hands `url` to the system: the in-app browser has neither the user's Google session nor `webcal:`. */
export function LinkRow({
  url,
  subtitle,
  ...rowProps
}: { url: string } & Pick<ListRowProps, 'title' | 'subtitle' | 'icon'>): ReactNode {
  const { t } = useLingui();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <ListRow
      {...rowProps}
      color={hasFailed ? 'critical' : undefined}
      subtitle={hasFailed ? t`No app on this device can open this link.` : subtitle}
      onPress={() => void Linking.openURL(url).catch(() => setHasFailed(true))}
    />
  );
}
