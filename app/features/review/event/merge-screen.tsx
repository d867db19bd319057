import { useLingui } from '@lingui/react/macro';
import { intersectionBy } from 'es-toolkit';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useQuery } from 'urql';
import { graphql } from '../../../api/graphql';
import { QueryFallback } from '../../../api/query-fallback';
import { EventText } from '../../../components/event/event-text';
import { Callout } from '../../../ui/callout';
import { CardList } from '../../../ui/card-list';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { EmptyState } from '../../../ui/empty-state';
import { BackHeader, navigateBack } from '../../../ui/header';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { SearchField } from '../../../ui/text-field';
import { SPACING } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { useSearchText } from '../../../ui/use-search-text';
import { ReviewCard, type ReviewCardEvent } from '../review-card';
import { useEditorMutation } from '../use-editor-mutation';
import { MergeEventMutation } from './mutations';
import { getEventVersion, hasEdits, VersionedEventFragment, type ReviewEventProps } from './review-event';
import { ReviewEventLoader } from './review-event-loader';

const MergeCandidatesQuery = graphql(
  `
    query MergeCandidates($id: ID!, $text: String!, $isSearching: Boolean!) {
      searchEvents(text: $text) @include(if: $isSearching) {
        events {
          ...VersionedEvent
        }
        nextCursor
      }
      reviewEvent(id: $id) @skip(if: $isSearching) {
        id
        review {
          mergeCandidates {
            ...VersionedEvent
          }
        }
      }
    }
  `,
  [VersionedEventFragment],
);

export function MergeScreen(): ReactNode {
  return <ReviewEventLoader content={MergeTargets} />;
}

function MergeTargets({ event, reloadEvent }: ReviewEventProps): ReactNode {
  const { t } = useLingui();
  const { searchText, fieldProps } = useSearchText();
  const [targetId, setTargetId] = useState<string | null>(null);
  const [result, reloadCandidates] = useQuery({
    query: MergeCandidatesQuery,
    variables: { id: event.id, text: searchText, isSearching: searchText !== '' },
    requestPolicy: 'network-only',
  });
  const { saveChanges, isSaving, errorMessage } = useEditorMutation(MergeEventMutation, () => {
    reloadEvent();
    reloadCandidates();
  });
  const events = result.data?.searchEvents?.events ?? result.data?.reviewEvent?.review?.mergeCandidates;
  const candidates = events?.filter(({ id }) => id !== event.id);
  const target = candidates?.find(({ id }) => id === targetId);
  const renderCandidate = useCallback(
    (candidate: ReviewCardEvent) => (
      <ReviewCard event={candidate} onPress={() => setTargetId(candidate.id)} />
    ),
    [],
  );

  async function mergeEvent(): Promise<void> {
    if (!target?.review) return;
    const isSaved = await saveChanges({
      event: getEventVersion(event),
      target: { id: target.id, version: target.review.version },
    });
    if (!isSaved) return;
    navigateBack();
    showToast({ message: t`The events are merged.` });
  }

  return (
    <Screen>
      <BackHeader title={t`Merge into another event`} />
      <Column style={styles.controls}>
        <SearchField label={t`Search all events`} placeholder={t`Search`} {...fieldProps} />
      </Column>
      {!candidates && <QueryFallback result={result} onRetry={reloadCandidates} />}
      {candidates?.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t`No event to merge into`}
          message={t`Search by a company or by a word of the title.`}
        />
      )}
      {candidates && candidates.length > 0 && (
        <CardList
          items={candidates}
          getKey={({ id }) => id}
          renderItem={renderCandidate}
          estimatedItemHeight={140}
          header={
            <Column style={styles.controls}>
              <LabelledTitle label={t`The duplicate`} event={event} />
            </Column>
          }
        />
      )}
      <ConfirmSheet
        title={t`Merge these events?`}
        confirmLabel={t`Merge`}
        isOpen={target !== undefined}
        isLoading={isSaving}
        errorMessage={errorMessage}
        onConfirm={() => void mergeEvent()}
        onClose={() => setTargetId(null)}
      >
        <LabelledTitle label={t`The duplicate`} event={event} />
        {target && <LabelledTitle label={t`The event that stays`} event={target} />}
        <Text
          variant="label"
          color="muted"
        >{t`Readers will see one card with the sources of both. Links to either event lead to it.`}</Text>
        {target && haveDifferentCompanies(event, target) && (
          <Callout
            tone="warning"
            icon={TriangleAlert}
            text={t`These events are about different companies. Each company’s followers would be shown the other’s news.`}
          />
        )}
        {hasEdits(event) && (
          <Callout
            tone="warning"
            icon={Pencil}
            text={t`The duplicate’s edits move with it, and can replace the other’s title. Check the result.`}
          />
        )}
        {target?.review?.status === 'pending' && (
          <Callout
            tone="warning"
            icon={EyeOff}
            text={t`The event that stays is held. Readers may see neither until its text is rewritten.`}
          />
        )}
      </ConfirmSheet>
    </Screen>
  );
}

function haveDifferentCompanies({ companies }: ReviewCardEvent, other: ReviewCardEvent): boolean {
  const sharedCompanies = intersectionBy(companies, other.companies, ({ id }) => id);
  return companies.length > 0 && other.companies.length > 0 && sharedCompanies.length === 0;
}

function LabelledTitle({ label, event }: { label: string; event: ReviewCardEvent }): ReactNode {
  return (
    <Column>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <EventText variant="labelStrong" ar={event.titleAr} en={event.titleEn} />
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
