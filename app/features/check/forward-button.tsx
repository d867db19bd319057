import { formatBidiLine } from '@egx/rules/bidi';
import { formatMarketDateTime } from '@egx/rules/format-date';
import { DISCLAIMER } from '@egx/rules/labels';
import { selectText } from '@egx/rules/language';
import { getEventUrl } from '@egx/rules/share';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/language';
import { useServices } from '../../services';
import { Button } from '../../ui/button';
import { showToast } from '../../ui/toast';
import type { MessageCheck } from './check-query';
import { describeSubject } from './verdict-card';

export function ForwardButton({ check }: { check: MessageCheck }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const { apiUrl, sharing } = useServices();
  // A chat app would preview an older event's link as if it confirmed the message.
  const event = check.verdict === 'nothing_found' ? null : check.event;

  function describeDifference(difference: MessageCheck['differences'][number]): string {
    const claimed = language === 'ar' ? difference.claimedAr : difference.claimedEn;
    const published = language === 'ar' ? difference.publishedAr : difference.publishedEn;
    return published ? t`In the message: ${claimed}. Published: ${published}.` : t`Not confirmed: ${claimed}`;
  }

  async function forwardAnswer(): Promise<void> {
    const time = formatMarketDateTime(new Date(check.checkedAt), language);
    const lines = compact([
      describeSubject(check, language),
      language === 'ar' ? check.headlineAr : check.headlineEn,
      ...check.differences.map(describeDifference),
      event && selectText({ ar: event.titleAr, en: event.titleEn }, language)?.text,
      t`Filings checked up to: ${time}`,
      DISCLAIMER[language],
    ]);
    const url = event ? getEventUrl(apiUrl, event.id, language) : apiUrl;
    try {
      await sharing.shareText([...lines.map(formatBidiLine), url].join('\n'));
    } catch {
      showToast({ message: t`The answer could not be shared` });
    }
  }

  return (
    <Button
      icon={ShareIcon}
      label={event ? t`Send the answer with its source` : t`Send the answer`}
      onPress={() => void forwardAnswer()}
    />
  );
}
