import { formatCount } from '@egx/rules/format';
import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Hash from 'lucide-react-native/icons/hash';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { AlertLevelRow } from '../../components/watchlist/alert-level-row';
import { followStock, type CompanyReference } from '../../components/watchlist/follow-actions';
import { useLanguage } from '../../i18n/language';
import { openSignIn } from '../../navigation/open-sign-in';
import { useViewer } from '../../stores/session-store';
import { setOwned, useShareCount, useWatchItem } from '../../stores/watchlist-store';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { SwitchRow } from '../../ui/switch';
import { ShareCountForm } from './share-count-form';

/** The user's settings for a followed stock, or the button that follows it. */
export function HoldingCard({ company }: { company: CompanyReference }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const viewer = useViewer();
  const item = useWatchItem(company.id);
  const shareCount = useShareCount(company.id);
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (!item) return <Button icon={Star} label={t`Follow this stock`} onPress={() => followStock(company)} />;

  return (
    <>
      <ListCard>
        <SwitchRow
          icon={Briefcase}
          title={t`I own this stock`}
          isOn={item.isOwned}
          onChange={(isOwned) => setOwned(company.id, isOwned)}
        />
        {item.isOwned && (
          <ListRow
            icon={Hash}
            title={t`Number of shares`}
            subtitle={
              shareCount
                ? formatCount(shareCount, 'share', language)
                : t`Add it to see your part of a dividend`
            }
            onPress={() => setIsFormOpen(true)}
          />
        )}
        {viewer ? (
          <AlertLevelRow item={item} />
        ) : (
          <ListRow icon={Bell} title={t`Sign in to get alerts`} onPress={openSignIn} />
        )}
      </ListCard>
      <Sheet title={t`How many shares do you own?`} isOpen={isFormOpen} onClose={() => setIsFormOpen(false)}>
        <ShareCountForm companyId={company.id} onSaved={() => setIsFormOpen(false)} />
      </Sheet>
    </>
  );
}
