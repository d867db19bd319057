import { useLingui } from '@lingui/react/macro';
import Calendar from 'lucide-react-native/icons/calendar';
import Globe from 'lucide-react-native/icons/globe';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useCompanies } from '../../components/company/companies-query';
import { useLanguage } from '../../i18n/language';
import { useServices } from '../../services';
import { useWatchItems } from '../../stores/watchlist-store';
import { Button } from '../../ui/button';
import { Card, ListCard } from '../../ui/card';
import { ChipGroup } from '../../ui/chip';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { AutomaticDatesRow } from './automatic-dates-row';
import { LinkRow } from './link-row';

export function SubscriptionSheet(props: { isOpen: boolean; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet title={t`Subscribe to the calendar`} {...props}>
      <SubscriptionOptions />
    </Sheet>
  );
}

function SubscriptionOptions(): ReactNode {
  const { t } = useLingui();
  const { apiUrl, sharing } = useServices();
  const language = useLanguage();
  const symbols = useFollowedSymbols();
  const [isWatchlistOnly, setIsWatchlistOnly] = useState(false);
  const symbolParameter = isWatchlistOnly ? `&symbols=${symbols.join(',')}` : '';
  const feedUrl = `${apiUrl}/calendar.ics?lang=${language}${symbolParameter}`;
  const webcalUrl = feedUrl.replace(/^https?:/, 'webcal:');
  // Google's Android app claims the subscription link and then fails, and no app there handles `webcal:`.
  const canSubscribe = Platform.OS !== 'android';
  return (
    <>
      {!canSubscribe && <AutomaticDatesRow />}
      <Text color="muted">
        {canSubscribe
          ? t`Subscribe once, and your calendar app fetches new and changed dates by itself.`
          : t`For dates that update while the app is closed, open Google Calendar on a computer, choose “Add calendar”, then “From URL”, and paste the link below.`}
      </Text>
      {symbols.length > 0 && (
        <ChipGroup
          label={t`Dates to include`}
          options={[
            { value: false, label: t`Whole market` },
            { value: true, label: t`My stocks only` },
          ]}
          value={isWatchlistOnly}
          onChange={setIsWatchlistOnly}
        />
      )}
      {isWatchlistOnly && (
        <Text variant="label" color="muted">
          {t`The link names the stocks that you follow now. Subscribe again when your list changes.`}
        </Text>
      )}
      {canSubscribe && (
        <ListCard>
          <LinkRow
            icon={Globe}
            title={t`Google Calendar`}
            url={`https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcalUrl)}`}
          />

          <LinkRow icon={Calendar} title={t`This device’s calendar app`} url={webcalUrl} />
        </ListCard>
      )}
      <Card>
        <Text variant="caption" color="muted">{t`Or copy this link into any calendar app`}</Text>
        <Text variant="label" language="en" align={language === 'en' ? 'start' : 'end'} selectable>
          {feedUrl}
        </Text>
      </Card>
      <Button
        variant="secondary"
        icon={ShareIcon}
        label={t`Share the link`}
        onPress={() => void sharing.shareText(feedUrl)}
      />
    </>
  );
}

function useFollowedSymbols(): string[] {
  const { companies } = useCompanies();
  return useWatchItems().flatMap(
    ({ companyId }) => companies?.find(({ id }) => id === companyId)?.symbol ?? [],
  );
}
