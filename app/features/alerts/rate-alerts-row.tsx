import { useLingui } from '@lingui/react/macro';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { SwitchRow } from '../../ui/switch';

export function RateAlertsRow(props: { isOn: boolean; onChange: (isOn: boolean) => void }): ReactNode {
  const { t } = useLingui();
  return (
    <SwitchRow
      icon={Landmark}
      title={t`Interest rate alerts`}
      subtitle={t`When the Central Bank raises or cuts its rates`}
      {...props}
    />
  );
}
