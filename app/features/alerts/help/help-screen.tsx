import type { MessageDescriptor } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../../../services';
import { useViewer } from '../../../stores/session-store';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ChipGroup } from '../../../ui/chip';
import { BackHeader } from '../../../ui/header';
import { Column, Row } from '../../../ui/layout';
import { Screen, ScreenScroll, SectionHeading } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { DeviceNotice } from '../device-notice';
import { ANDROID_GUIDES, findAndroidGuide, IOS_STEPS } from './phone-guides';
import { TestAlertCard } from './test-alert-card';

export function AlertHelpScreen(): ReactNode {
  const { t } = useLingui();
  const viewer = useViewer();
  if (!viewer) return <Redirect href="/alerts" />;
  return (
    <Screen>
      <BackHeader title={t`Test your alerts`} />
      <ScreenScroll>
        <DeviceNotice />
        <TestAlertCard />
        <SectionHeading>{t`Are alerts late or missing?`}</SectionHeading>
        {Platform.OS === 'ios' ? <StepsCard steps={IOS_STEPS} /> : <AndroidHelp />}
      </ScreenScroll>
    </Screen>
  );
}

function AndroidHelp(): ReactNode {
  const { t } = useLingui();
  const manufacturer = Platform.OS === 'android' ? Platform.constants.Manufacturer : '';
  const [selectedGuide, setSelectedGuide] = useState(findAndroidGuide(manufacturer));
  return (
    <>
      <Text variant="label" color="muted">
        {t`Some phones stop closed apps to save battery, and their alerts with them. Choose the make of your phone. Menu names vary by model.`}
      </Text>
      <ChipGroup
        label={t`Make of phone`}
        options={ANDROID_GUIDES.map((guide) => ({ value: guide, label: t(guide.name) }))}
        value={selectedGuide}
        onChange={setSelectedGuide}
      />
      <StepsCard steps={selectedGuide.steps} />
    </>
  );
}

function StepsCard({ steps }: { steps: MessageDescriptor[] }): ReactNode {
  const { t } = useLingui();
  const { notifications } = useServices();
  return (
    <Card>
      {steps.map((step, index) => (
        <Row key={step.id} gap="md" align="flex-start">
          <Text variant="bodyStrong" color="brand">
            {index + 1}
          </Text>
          <Column grows>
            <Text>{t(step)}</Text>
          </Column>
        </Row>
      ))}
      <Button
        variant="secondary"
        label={t`Open the app's info page`}
        onPress={() => void notifications.openAppSettings()}
      />
    </Card>
  );
}
