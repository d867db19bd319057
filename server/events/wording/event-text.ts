import { containsAdvice } from '@egx/rules/advice';
import { LANGUAGES, type Localized } from '@egx/rules/language';
import { MAX_EXPLANATION_LENGTH } from '@egx/rules/limits';
import type { TextValues } from '@egx/rules/review';
import { truncateText } from '@egx/rules/sanitize';
import { compact, upperFirst } from 'es-toolkit';
import type { EventSubject, EventText, Explainer } from '../../model/event';
import { composeTopicWording } from '../../topics/wording';
import { attributeToPress, TITLE_LABELS } from '../../wording/attribution';
import { getCompanyName } from '../../wording/company-name';
import { composeSentence, joinPhrases, createLocalized, type TopicWording } from '../../wording/phrases';
import { addStateToTitle, REVISED_LABEL } from '../matters/wording';
import { selectSourceSummary, selectSourceTitle } from './source-text';

const NO_TEXT = { ar: null, en: null };
const WITHHELD_FIGURES_NOTE = {
  ar: 'في المصدر أرقام لا تتسق مع البيانات الأخرى، فلا نعرضها قبل التحقق منها.',
  en: 'The source has figures that do not fit other data, so they are not shown until confirmed.',
};

/** Writes an event's texts and checks them for advice. Pass null as `explain` to write no explanation. */
export function composeEventText(
  subject: EventSubject,
  explain: Explainer | null,
  edits: Partial<TextValues> = {},
): { text: EventText; hasAdvice: boolean } {
  const wording = composeTopicWording(subject);
  const composedTitle = addStateToTitle(
    composeTitle(wording, subject) ?? selectSourceTitle(subject),
    subject,
  );
  const ownSummary =
    composeSummary(wording, subject) ??
    (subject.development?.isSuperseded ? NO_TEXT : selectSourceSummary(subject, composedTitle));
  const otherActions = describeOtherActions(subject);
  const composedSummary = createLocalized(
    (language) => compact([otherActions[language], ownSummary[language]]).join('\n') || null,
  );
  const title = applyEdits(composedTitle, edits.titleAr, edits.titleEn);
  const summary = applyEdits(composedSummary, edits.summaryAr, edits.summaryEn);
  const explanation = explain ? applyEdits(explain(subject), edits.whyAr, edits.whyEn) : NO_TEXT;
  const why = createLocalized(
    (language) => truncateText(explanation[language] ?? '', MAX_EXPLANATION_LENGTH) || null,
  );
  const editedWhy = { ar: edits.whyAr, en: edits.whyEn };
  // The summary needs no check: a source's lead with advice is never selected.
  const hasAdvice = LANGUAGES.some(
    (language) =>
      containsAdvice(title[language] ?? '', 'source') ||
      containsAdvice(explanation[language] ?? '', editedWhy[language] ? 'source' : 'strict'),
  );
  return { text: { title, summary, why }, hasAdvice };
}

/** An undefined edit keeps the composed text of its language. */
function applyEdits(text: Localized<string | null>, ar = text.ar, en = text.en): Localized<string | null> {
  return { ar, en };
}

function composeTitle(
  { title }: TopicWording,
  { standing, reading, companies }: EventSubject,
): Localized | null {
  if (!title) return null;
  // A brand such as "e-finance" keeps its own spelling.
  const startsWithName = companies.some((company) => title.en.startsWith(getCompanyName(company).en));
  return joinPhrases([
    TITLE_LABELS[standing] ?? (reading.stage === 'correction' && REVISED_LABEL),
    { ar: title.ar, en: startsWithName ? title.en : upperFirst(title.en) },
  ]);
}

/** Returns a title for each action of `subject` other than the main one. */
export function composeOtherTitles(subject: EventSubject): (Localized | null)[] {
  const { companyIds, otherActions = [] } = subject.reading;
  return otherActions.map((action) => {
    const actionSubject = { ...subject, reading: { ...action, companyIds } };
    return composeTitle(composeTopicWording(actionSubject), actionSubject);
  });
}

/** The summary is all that search, the public page and an older app have of the other actions. */
function describeOtherActions(subject: EventSubject): Localized {
  const list = joinPhrases(composeOtherTitles(subject), { ar: '؛ ', en: '; ' });
  return list.ar ? composeSentence({ ar: 'وفي الإفصاح نفسه:', en: 'In the same filing:' }, list) : list;
}

function composeSummary({ summary = [] }: TopicWording, subject: EventSubject): Localized | null {
  const sentences = compact(summary);
  const note = subject.hasWithheldFigures ? WITHHELD_FIGURES_NOTE : null;
  if (sentences.length === 0) return note;
  const text = joinPhrases(sentences);
  return joinPhrases([subject.standing === 'official' ? text : attributeToPress(text), note]);
}
