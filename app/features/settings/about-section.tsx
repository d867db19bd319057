import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { SectionHeading } from '../../ui/screen';

export function AboutSection(): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <SectionHeading>{t`About the app`}</SectionHeading>
      <ListCard>
        <ListRow icon={Info} title={t`About us and contact`} onPress={() => router.navigate('/about')} />
        <ListRow
          icon={ShieldCheck}
          title={t`Privacy and legal notice`}
          onPress={() => router.navigate('/privacy')}
        />
      </ListCard>
    </>
  );
}
