import type { Language } from '@egx/rules/language';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useQuery } from 'urql';
import { AttachmentRow } from '../../../components/document/attachment-row';
import { Passage } from '../../../components/document/passage';
import { useLanguage } from '../../../i18n/language';
import { Card } from '../../../ui/card';
import { useHasLargeText } from '../../../ui/font-scale';
import { MIN_TARGET_SIZE, SPACING } from '../../../ui/theme';
import { Collapsible } from '../collapsible';
import { ReviewDocumentsQuery } from '../event/review-documents';
import type { ReviewEvent } from '../event/review-event';
import { selectSourceTexts, SourceText } from '../event/source-text';

/** The passages of an event's documents, then its sources. `language` defaults to the app's. */
export function SourcePane({ event, language }: { event: ReviewEvent; language?: Language }): ReactNode {
  const { t } = useLingui();
  const hasLargeText = useHasLargeText();
  const appLanguage = useLanguage();
  const [{ data }] = useQuery({
    query: ReviewDocumentsQuery,
    variables: { id: event.id, lang: appLanguage },
  });
  const { passages = [], attachments = [] } = data?.reviewEvent ?? {};
  return (
    <Card style={styles.sourcePane}>
      <Collapsible title={t`Sources`} isInitiallyOpen={!hasLargeText}>
        <ScrollView
          tabIndex={0}
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.sources}
        >
          {passages.map((passage) => (
            <Passage key={passage.id} passage={passage} />
          ))}
          {selectSourceTexts(event, language ?? appLanguage).map((source) => (
            <SourceText key={source.id} source={source} />
          ))}
          {attachments.map((attachment) => (
            <AttachmentRow key={attachment.url} attachment={attachment} />
          ))}
        </ScrollView>
      </Collapsible>
    </Card>
  );
}

const styles = StyleSheet.create({
  sourcePane: { flexShrink: 1, minHeight: MIN_TARGET_SIZE, gap: 0, paddingVertical: 0 },
  sources: { gap: SPACING.xs, paddingBottom: SPACING.md },
});
