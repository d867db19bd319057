import type { Language } from '@egx/rules/language';
import { selectReports } from '@egx/rules/sources';
import type { ReactNode } from 'react';
import { QuotedText } from '../quoted-text';
import type { ReviewEvent } from './review-event';

export type SourceWithBody = ReviewEvent['review']['sourceTexts'][number]['source'] & { body: string };

export function selectSourceTexts({ review }: ReviewEvent, language: Language): SourceWithBody[] {
  return selectReports(
    review.sourceTexts.map(({ source, body }) => ({ ...source, body })),
    language,
  );
}

export function SourceText({ source }: { source: SourceWithBody }): ReactNode {
  return (
    <>
      <QuotedText variant="labelStrong" text={source.title} />
      <QuotedText variant="label" text={source.body} />
    </>
  );
}
