import { useLingui } from '@lingui/react/macro';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useBackButton } from '../../device/back-button';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { BackHeader } from '../../ui/header';
import { ListRow } from '../../ui/list-row';
import { Screen, ScreenFooter, ScreenScroll } from '../../ui/screen';
import { Text } from '../../ui/text';
import { MAX_TITLE_FONT_SCALE } from '../../ui/theme';
import { ImportanceLegend } from './importance-legend';

export function NoticeStep({ onBack, onNext }: { onBack: () => void; onNext: () => void }): ReactNode {
  const { t } = useLingui();
  useBackButton(onBack);

  return (
    <Screen>
      <BackHeader onBack={onBack} />
      <ScreenScroll tabIndex={0}>
        <Text
          role="heading"
          variant="display"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >{t`Before you start`}</Text>
        <ListCard>
          <ListRow
            icon={Info}
            title={t`Information only, not investment advice`}
            subtitle={t`We report facts and explain them. We recommend nothing, and you cannot trade here. Your decisions are your own.`}
          />
          <ListRow
            icon={Clock}
            title={t`Prices are delayed by 15 minutes`}
            subtitle={t`The exchange's rules require it. Your broker has the live price.`}
          />
          <ListRow
            icon={BadgeCheck}
            title={t`Every event names its source`}
            subtitle={t`You always see whether it is official or an unconfirmed press report.`}
          />
        </ListCard>
        <ImportanceLegend />
      </ScreenScroll>
      <ScreenFooter>
        <Button label={t`I understand`} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} onPress={onNext} />
      </ScreenFooter>
    </Screen>
  );
}
