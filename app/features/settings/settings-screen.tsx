import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Disclaimer } from '../../ui/disclaimer';
import { TitleHeader } from '../../ui/header';
import { Screen, ScreenScroll } from '../../ui/screen';
import { AccountCard } from '../account/account-card';
import { AccountSection } from '../account/account-section';
import { AlertsSection } from '../alerts/settings/alerts-section';
import { EditorSection } from '../review/editor-section';
import { AboutSection } from './about-section';
import { DisplaySection } from './display-section';
import { FeedSection } from './feed-section';

export function SettingsScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <TitleHeader title={t`Settings`} />
      <ScreenScroll>
        <AccountCard />
        <EditorSection />
        <AlertsSection />
        <FeedSection />
        <DisplaySection />
        <AccountSection />
        <AboutSection />
        <Disclaimer />
      </ScreenScroll>
    </Screen>
  );
}
