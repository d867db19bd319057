import { minBy, sumBy } from 'es-toolkit';
import type { AnnotatedSentence, Term } from './terms';

/** A value to which a clause gives a role. */
export interface Figure<Role extends string = string> extends Term {
  role: Role;
  sentence: AnnotatedSentence;
}

export type FigureFinder<Role extends string> = (sentences: readonly AnnotatedSentence[]) => Figure<Role>[];

const CLAUSE = /^(?<before>[^[]*)\[(?<types>[A-Z|]+)\](?<after>.*)$/;

/**
 * Compiles the clauses that state each role. A clause is a sequence of terms around one `[VALUE_TYPE]`:
 *
 * - `a|b` is a term of either concept, and `a?` is an optional one.
 * - `~3` skips up to three words, phrases or bare numbers. `~~3` also skips other values.
 *
 * A value takes the role of the clause that skips the fewest terms with `~`, and of the earlier one in a tie.
 * A value that no clause matches has no role, and is never a fact.
 */
export function compileClauses<Role extends string>(
  clausesByRole: Record<Role, readonly string[]>,
  concepts: ReadonlySet<string>,
): FigureFinder<Role> {
  const rules = (Object.entries(clausesByRole) as [Role, string[]][]).flatMap(([role, clauses]) =>
    clauses.map((clause) => {
      const { before = '', types = '', after = '' } = CLAUSE.exec(clause)?.groups ?? {};
      const unknownName = (clause.match(/[a-z]+/gi) ?? []).find((name) => !concepts.has(name));
      if (!types || unknownName)
        throw new Error(
          `Clause "${clause}" lacks a [VALUE_TYPE] or names the unknown concept ${unknownName}`,
        );
      const source = `(?<= ${compileElements(before)})\\w+ ${compileElements(after)}`;
      return { role, types: types.split('|'), pattern: new RegExp(source, 'y') };
    }),
  );

  function findRole(term: Term, code: string, position: number): Role | undefined {
    const matches = rules.flatMap(({ role, types, pattern }) => {
      pattern.lastIndex = position;
      const gaps = types.includes(term.concept) && pattern.exec(code)?.slice(1);
      return gaps ? { role, skippedCount: sumBy(gaps, (gap) => gap.split(' ').length - 1) } : [];
    });
    return minBy(matches, ({ skippedCount }) => skippedCount)?.role;
  }

  return (sentences) =>
    sentences.flatMap((sentence) => {
      const code = ` ${sentence.terms.map(({ concept }) => concept).join(' ')} `;
      let position = 1;
      return sentence.terms.flatMap((term) => {
        const role = 'value' in term ? findRole(term, code, position) : undefined;
        position += term.concept.length + 1;
        return role ? { ...term, role, sentence } : [];
      });
    });
}

function compileElements(elements: string): string {
  return (elements.match(/\S+/g) ?? []).map(compileElement).join('');
}

function compileElement(element: string): string {
  if (element.startsWith('~~')) return `(?:\\w+ ){0,${element.slice(2)}}?`;
  if (element.startsWith('~')) return `((?:[a-z]\\w* |NUMBER ){0,${element.slice(1)}}?)`;
  return element.endsWith('?') ? `(?:(?:${element.slice(0, -1)}) )?` : `(?:${element}) `;
}

/** Returns the figures of `role` that the text states, and does not only recall. */
export function listFigures<Role extends string>(
  figures: Figure<Role>[],
  role: NoInfer<Role>,
): Figure<Role>[] {
  return figures.filter((figure) => figure.role === role && figure.context !== 'past');
}

export function findFigure<Role extends string>(
  figures: Figure<Role>[],
  role: NoInfer<Role>,
): Figure<Role> | undefined {
  return listFigures(figures, role)[0];
}

export function getNumber(term: Term | undefined): number | undefined {
  return typeof term?.value === 'number' ? term.value : undefined;
}

/** Returns the value of a date or a time. */
export function getIsoValue(term: Term | undefined): string | undefined {
  return typeof term?.value === 'string' ? term.value : undefined;
}
