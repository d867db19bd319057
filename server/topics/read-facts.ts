import { difference, omitBy, takeWhile } from 'es-toolkit';
import type { Action, Classification, DateCheck, SourceSpan } from '../model/reading';
import type { Figure } from '../text/figures';
import type { ItemText } from '../text/item-text';
import { locateSpan } from '../text/sentences';
import type { Statement } from './definition';
import { annotateText, mentionsAny, type AnnotatedText } from './lexicon';
import { findTopicDefinition } from './table';

/** Reads an action of a known topic and stage from a filing or a press item. */
export function readFacts(itemText: ItemText, { topic, stage }: Classification): Action & DateCheck {
  const definition = findTopicDefinition(topic);
  if (!definition) return { topic, stage, facts: {} };
  const text = annotateText(itemText);
  // Composed text would state an affiliate's dividend or capital as the listed company's own.
  const concernsAffiliate =
    text.title.some(({ terms }) =>
      takeWhile(terms, ({ concept }) => concept !== 'reason').some(({ context }) => context === 'affiliate'),
    ) || mentionsAny(text.sentences, 'namedAffiliate');
  if (concernsAffiliate && (topic === 'dividend' || topic === 'capital')) return { topic, stage, facts: {} };
  return createAction({ topic, stage }, definition.readStatement(text, stage), text);
}

/** Keeps the facts of `statement` that are stated exactly, each with the span that it came from. */
export function createAction(
  { topic, stage }: Classification,
  statement: Statement<object>,
  text: AnnotatedText,
): Action & DateCheck {
  const { facts: statedFacts, figures = listValues(text), disputedFacts = [] } = statement;
  const { hasImpossibleDate, ...values } = statedFacts;
  // Composed text states a fact as exact. Without the fact, the source's own words are shown.
  const approximations = listApproximations(text);
  const facts = omitBy(
    values as Record<string, unknown>,
    (fact) => fact === undefined || (typeof fact === 'number' && approximations.includes(Math.abs(fact))),
  );
  const spans = Object.entries(facts).flatMap(([name, fact]) => locateFact(name, fact, figures));
  // TypeScript cannot correlate `topic` with the facts of the definition that it selects.
  return {
    ...({ topic, stage, facts } as Action),
    ...(spans.length > 0 && { spans: Object.fromEntries(spans) }),
    ...(disputedFacts.length > 0 && { disputedFacts }),
    ...(hasImpossibleDate && { hasImpossibleDate }),
  };
}

function listValues({ sentences }: AnnotatedText): Figure[] {
  return sentences.flatMap((sentence) =>
    sentence.terms.flatMap((term) => (term.value === undefined ? [] : { ...term, role: '', sentence })),
  );
}

/** Returns the values that `text` gives only as a bound or an estimate: "over EGP 2bn". */
function listApproximations({ sentences }: AnnotatedText): unknown[] {
  const terms = sentences.flatMap((sentence) => sentence.terms);
  const listBy = (isApproximate: true | undefined): unknown[] =>
    terms.filter((term) => term.isApproximate === isApproximate).map(({ value }) => value);
  return difference(listBy(true), listBy(undefined));
}

/** A computed fact, such as the sum of instalments, has no span. */
function locateFact(name: string, fact: unknown, figures: Figure[]): [string, SourceSpan][] {
  const statedValue = typeof fact === 'number' ? Math.abs(fact) : fact;
  const candidates = figures.filter(({ value }) => value === statedValue);
  const figure = candidates.find(({ role }) => role === name) ?? candidates[0];
  return figure ? [[name, locateSpan(figure.sentence, figure)]] : [];
}
