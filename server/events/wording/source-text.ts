import { containsAdvice } from '@egx/rules/advice';
import { tokenizeText } from '@egx/rules/folding';
import type { Language, Localized } from '@egx/rules/language';
import { truncateText } from '@egx/rules/sanitize';
import { sortBy } from 'es-toolkit';
import type { EventSubject, StoredItem } from '../../model/event';
import { getLead } from '../../model/lead';
import { isOfficialItem } from '../../model/source-item';
import { parseFiling } from '../../reading/filings/filing';
import { PRESS_QUOTE_LABEL } from '../../wording/attribution';
import { createLocalized } from '../../wording/phrases';
import { selectAuthoritativeItems } from '../sourcing';

const MAX_SUMMARY_LENGTH = 700;
const PARENTHESIZED_TEXT = /\({1,2}[^()]{1,60}\){0,2}/g;
const SECURITY_CODES = /^\(+ ?(?:(?:\w{2,20}[.=]CA|EG[BT][A-Z0-9]{8,12})\b[ ,.-]{0,3})+\)*/;

/** Returns the earliest title in each language, preferring one without advice. */
export function selectSourceTitle(subject: EventSubject): Localized<string | null> {
  return createLocalized((language) => {
    const titles = listCandidates(subject, language).map(
      (item) => removeSecurityCodes(item.title).replace(/^: ?/, '') || item.title,
    );
    return titles.find((title) => !containsAdvice(title, 'source')) ?? titles[0] ?? null;
  });
}

/** Returns a filing's content or a press lead that adds to `title` and has no advice. */
export function selectSourceSummary(
  subject: EventSubject,
  title: Localized<string | null>,
): Localized<string | null> {
  return createLocalized((language) => {
    const summary = listCandidates(subject, language)
      .map((item) =>
        isOfficialItem(item)
          ? (item.documentFindings?.excerpt[language] ?? extractFilingContent(item))
          : extractLead(item),
      )
      .map((text) => truncateText(text, MAX_SUMMARY_LENGTH))
      .find((text) => text && text !== title[language] && !containsAdvice(text, 'source'));
    return [summary, quotePressHeadline(subject, language)].filter(Boolean).join('\n') || null;
  });
}

/** Items that were read as the event's topic come first. */
function listCandidates({ items, reading }: EventSubject, language: Language): StoredItem[] {
  const candidates = selectAuthoritativeItems(items).filter((item) => item.lang === language);
  return sortBy(candidates, [(item) => Number(item.reading.topic !== reading.topic)]);
}

/** A filing often says nothing outside its attachment, while the press has reported the attachment's content. */
function quotePressHeadline({ items, standing }: EventSubject, language: Language): string | null {
  if (standing !== 'official') return null;
  const article = items.find(
    (item) => !isOfficialItem(item) && item.lang === language && !containsAdvice(item.title, 'source'),
  );
  return article ? `${PRESS_QUOTE_LABEL[language]} ${article.title}` : null;
}

function removeSecurityCodes(text: string): string {
  return text
    .replace(PARENTHESIZED_TEXT, (match) => match.replace(SECURITY_CODES, ' '))
    .replace(/ {2,}/g, ' ')
    .trim();
}

function extractFilingContent(item: StoredItem): string {
  return parseFiling(item).content.split('\n').map(removeSecurityCodes).filter(Boolean).join('\n');
}

/** Aggregators send the headline followed by the outlet's name as the lead. */
function extractLead(item: StoredItem): string {
  const { title, body } = item;
  const repeatsHeadline = tokenizeText(body).join(' ').startsWith(tokenizeText(title).join(' '));
  return repeatsHeadline && body.length < title.length * 2 ? '' : getLead(item);
}
