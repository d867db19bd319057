import { useLingui } from '@lingui/react/macro';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import Split from 'lucide-react-native/icons/split';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '../../../i18n/language';
import { Button } from '../../../ui/button';
import { Callout } from '../../../ui/callout';
import { Card } from '../../../ui/card';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { openLink } from '../../../ui/open-link';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { useDateFormatter } from '../../../ui/use-date-formatter';
import { Collapsible } from '../collapsible';
import { QuotedText } from '../quoted-text';
import { useEditorMutation } from '../use-editor-mutation';
import { SplitSourceMutation } from './mutations';
import { getEventVersion, hasEdits, type ReviewEventProps } from './review-event';
import type { SourceWithBody } from './source-text';

interface SourceCardProps extends ReviewEventProps {
  source: SourceWithBody;
  isInitiallyOpen: boolean;
  canSplit: boolean;
}

export function SourceCard({
  event,
  reloadEvent,
  source,
  isInitiallyOpen,
  canSplit,
}: SourceCardProps): ReactNode {
  const { t } = useLingui();
  const { formatTimestamp } = useDateFormatter();
  const publisherName = useLanguage() === 'ar' ? source.publisherNameAr : source.publisherNameEn;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { saveChanges, isSaving, errorMessage } = useEditorMutation(SplitSourceMutation, reloadEvent);
  const { url } = source;

  async function splitSource(): Promise<void> {
    if (!(await saveChanges({ event: getEventVersion(event), sourceId: source.id }))) return;
    setIsSheetOpen(false);
    showToast({ message: t`The source is now an event of its own.` });
  }

  return (
    <Card>
      <Collapsible
        title={publisherName}
        subtitle={formatTimestamp(source.publishedAt)}
        preview={<QuotedText variant="labelStrong" selectable={false} text={source.title} />}
        isInitiallyOpen={isInitiallyOpen}
      >
        <QuotedText variant="label" text={source.body} />
        {url !== null && (
          <Button
            role="link"
            variant="plain"
            icon={ExternalLink}
            label={t`Open the original`}
            onPress={() => void openLink(url)}
          />
        )}
        {canSplit && (
          <Button
            variant="plain"
            icon={Split}
            label={t`Split off this source`}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Collapsible>
      <ConfirmSheet
        title={t`Split off this source`}
        confirmLabel={t`Split off`}
        isOpen={isSheetOpen}
        isLoading={isSaving}
        errorMessage={errorMessage}
        onConfirm={() => void splitSource()}
        onClose={() => setIsSheetOpen(false)}
      >
        <QuotedText variant="bodyStrong" text={source.title} />
        <Text color="muted">{t`It is published as an event of its own, which alerts readers if it is important enough.`}</Text>
        {hasEdits(event) && (
          <Callout
            tone="warning"
            icon={Pencil}
            text={t`Check afterwards that the edits still fit this event.`}
          />
        )}
      </ConfirmSheet>
    </Card>
  );
}
