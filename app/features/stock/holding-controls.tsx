import { formatCount } from '@egx/rules/format';
import type { WatchItem } from '@egx/rules/watchlist';
import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Hash from 'lucide-react-native/icons/hash';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { AlertLevelRow } from '../../components/watchlist/alert-level-row';
import { followStock, type CompanyReference } from '../../components/watchlist/follow-actions';
import { FollowButton } from '../../components/watchlist/follow-button';
import { ShareCountForm } from '../../components/watchlist/share-count-form';
import { useAmountMask } from '../../components/watchlist/use-holdings';
import { useLanguage } from '../../i18n/language';
import { openSignIn } from '../../navigation/open-sign-in';
import { useViewer } from '../../stores/session-store';
import { setOwned, useShareCount, useWatchItem } from '../../stores/watchlist-store';
import { ListCard } from '../../ui/card';
import { useHasLargeText, useIsNarrowWindow } from '../../ui/font-scale';
import { Icon, type IconSource } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { SwitchRow } from '../../ui/switch';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** The header's actions: following, and for a followed stock a sheet with its ownership and alert settings. */
export function HoldingControls({ company }: { company: CompanyReference }): ReactNode {
  const { t } = useLingui();
  const item = useWatchItem(company.id);
  const [isOpen, setIsOpen] = useState(false);
  const [showsForm, setShowsForm] = useState(false);
  if (!item)
    return <HeaderButton icon={Star} label={t`Follow this stock`} onPress={() => followStock(company)} />;

  const title = t`Ownership and alerts`;
  const closeSheet = (): void => setIsOpen(false);
  function openSheet(): void {
    setShowsForm(false);
    setIsOpen(true);
  }

  return (
    <>
      <HeaderButton icon={Briefcase} label={title} onPress={openSheet} />
      <FollowButton company={company} />
      <Sheet title={showsForm ? t`How many shares do you own?` : title} isOpen={isOpen} onClose={closeSheet}>
        {showsForm ? (
          <ShareCountForm companyId={company.id} onSaved={closeSheet} />
        ) : (
          <HoldingSettings item={item} onEditCount={() => setShowsForm(true)} onLeave={closeSheet} />
        )}
      </Sheet>
    </>
  );
}

function HoldingSettings({
  item,
  onEditCount,
  onLeave,
}: {
  item: WatchItem;
  onEditCount: () => void;
  onLeave: () => void;
}): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const viewer = useViewer();
  const maskAmount = useAmountMask();
  const shareCount = useShareCount(item.companyId);
  return (
    <ListCard>
      <SwitchRow
        icon={Briefcase}
        title={t`I own this stock`}
        isOn={item.isOwned}
        onChange={(isOwned) => setOwned(item.companyId, isOwned)}
      />
      {item.isOwned && (
        <ListRow
          icon={Hash}
          title={t`Number of shares`}
          subtitle={
            shareCount
              ? maskAmount(formatCount(shareCount, 'share', language))
              : t`Add it to see your part of a dividend`
          }
          onPress={onEditCount}
        />
      )}
      {viewer ? (
        <AlertLevelRow item={item} />
      ) : (
        <ListRow
          icon={Bell}
          title={t`Sign in to get alerts`}
          onPress={() => {
            onLeave();
            openSignIn();
          }}
        />
      )}
    </ListCard>
  );
}

function HeaderButton({
  icon,
  label,
  onPress,
}: {
  icon: IconSource;
  label: string;
  onPress: () => void;
}): ReactNode {
  const hasLargeText = useHasLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Row gap="xs" style={useStyles().pill}>
        <Icon source={icon} size={16} color="brand" />
        {!hasLargeText && !isNarrowWindow && (
          <Text variant="captionStrong" color="brand" maxFontSizeMultiplier={1}>
            {label}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    marginEnd: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.full,
    backgroundColor: colors.brandSoft,
  },
}));
