import { containsAdvice } from '@egx/rules/advice';
import { LANGUAGES, type Localized } from '@egx/rules/language';
import { MAX_EXPLANATION_LENGTH } from '@egx/rules/limits';
import { truncateText } from '@egx/rules/sanitize';
import { compact, upperFirst } from 'es-toolkit';
import type { EventSubject, EventText, Explainer } from '../event';
import { attributeToPress, TITLE_LABELS } from './attribution';
import { getCompanyName } from './company-name';
import { joinPhrases, localize, type TopicWording } from './phrases';
import { selectSourceSummary, selectSourceTitle } from './source-text';
import { composeTopicWording } from './topics';

const CORRECTION_LABEL = { ar: 'تصحيح:', en: 'Correction:' };
const WITHHELD_FIGURES_NOTE = {
  ar: 'في المصدر أرقام لا تتسق مع البيانات الأخرى، فلا نعرضها قبل مراجعتها.',
  en: 'The source has figures that do not fit other data, so they are not shown until reviewed.',
};

/** Writes an event's texts and checks them for advice. Pass null as `explain` to write no explanation. */
export function composeEventText(
  subject: EventSubject,
  explain: Explainer | null,
): { text: EventText; hasAdvice: boolean } {
  const wording = composeTopicWording(subject);
  const title = composeTitle(wording, subject) ?? selectSourceTitle(subject);
  const summary = composeSummary(wording, subject) ?? selectSourceSummary(subject, title);
  const explanation = explain?.(subject) ?? { ar: null, en: null };
  const why = localize(
    (language) => truncateText(explanation[language] ?? '', MAX_EXPLANATION_LENGTH) || null,
  );
  // The summary needs no check: a source's lead with advice is never selected.
  const hasAdvice = LANGUAGES.some(
    (language) =>
      containsAdvice(title[language] ?? '', 'source') || containsAdvice(explanation[language] ?? ''),
  );
  return { text: { title, summary, why }, hasAdvice };
}

function composeTitle(
  { title }: TopicWording,
  { standing, reading, companies }: EventSubject,
): Localized | null {
  if (!title) return null;
  // A brand such as "e-finance" keeps its own spelling.
  const startsWithName = companies.some((company) => title.en.startsWith(getCompanyName(company).en));
  return joinPhrases([
    TITLE_LABELS[standing] ?? (reading.stage === 'correction' && CORRECTION_LABEL),
    { ar: title.ar, en: startsWithName ? title.en : upperFirst(title.en) },
  ]);
}

function composeSummary({ summary = [] }: TopicWording, subject: EventSubject): Localized | null {
  const sentences = compact(summary);
  const note = subject.hasWithheldFigures ? WITHHELD_FIGURES_NOTE : null;
  if (sentences.length === 0) return note;
  const text = joinPhrases(sentences);
  return joinPhrases([subject.standing === 'official' ? text : attributeToPress(text), note]);
}
