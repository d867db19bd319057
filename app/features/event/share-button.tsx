import { selectText } from '@egx/rules/language';
import { composeShareText } from '@egx/rules/share';
import { selectReports } from '@egx/rules/sources';
import { useLingui } from '@lingui/react/macro';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import type { ResultOf } from '../../api/graphql';
import { useLanguage } from '../../i18n/language';
import { useServices } from '../../services';
import { IconButton } from '../../ui/icon-button';
import { showToast } from '../../ui/toast';
import type { EventDetailFragment } from './event-detail';

export function ShareButton({ event }: { event: ResultOf<typeof EventDetailFragment> }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const { apiUrl, sharing } = useServices();
  const [source] = selectReports(event.sources, language);
  if (!source) return null;

  const sharedEvent = {
    id: event.id,
    title: selectText({ ar: event.titleAr, en: event.titleEn }, language)?.text ?? source.title,
    topic: event.topic,
    standing: event.standing,
    publisherName: language === 'ar' ? source.publisherNameAr : source.publisherNameEn,
    publishedAt: new Date(source.publishedAt),
  };

  async function shareEvent(): Promise<void> {
    try {
      await sharing.shareText(composeShareText(sharedEvent, apiUrl, language));
    } catch {
      showToast({ message: t`The event could not be shared` });
    }
  }

  return <IconButton icon={ShareIcon} label={t`Share this event`} onPress={() => void shareEvent()} />;
}
