import { tokenizeText } from '@egx/rules/folding';
import { sortBy, uniqBy } from 'es-toolkit';
import { getHorizontalOverlap, isSameRow } from '../../documents/boxes';
import type { Box, DocumentPage } from '../../model/document';
import type { ResultsFigures } from '../../model/facts';
import { roundFigure } from '../../text/numbers';
import type { ConfirmedSentence } from './confirmation';
import { isEqualAtStatedPrecision } from './results';
import { joinWords, type DocumentSentence } from './sentences';
import { ROW_LABELS } from './vocabulary';

const TABLE_SCALES = [1, 1e3, 1e6];
const MAX_LABEL_WORDS = 9;
const AMOUNT_PATTERN = /^\d{1,3}(?:,\d{3})*(?:\.\d+)?$/;
const PERCENT_PATTERN = /^\W{0,2}(\d+(?:\.(\d+))?)\W{0,2}$/;

interface Cell {
  value: number;
  box: Box;
}

/** Returns each table row that is labelled as `measure`, with all its cells from left to right. */
export function listRows(page: DocumentPage, measure: 'profit' | 'revenue'): DocumentSentence[] {
  return page.lines.flatMap((label) => {
    const tokens = tokenizeText(joinWords(label.words)).filter((token) => !/\d/.test(token));
    const matches = ROW_LABELS.findAll(tokens);
    // Any other word makes a revenue row that of a segment.
    const isLabeled = matches.some(
      ({ value, start, end }) => value === measure && (value === 'profit' || end - start === tokens.length),
    );
    if (!isLabeled || matches.some(({ value }) => value === 'other')) return [];
    const lines = page.lines.filter(({ box }) => isSameRow(box, label.box));
    const words = sortBy(
      lines.flatMap((line) => line.words),
      [({ box }) => box.left],
    );
    const countWords = (pattern: RegExp): number => words.filter(({ text }) => pattern.test(text)).length;
    if (countWords(AMOUNT_PATTERN) < 2 || countWords(/\p{L}{2}/u) > MAX_LABEL_WORDS) return [];
    return {
      page,
      words,
      lines,
      paragraph: lines,
      lang: 'en' as const,
      isScanned: lines.some(({ source }) => source === 'ocr'),
    };
  });
}

/**
 * Finds the prior profit beside the stated one, and the revenue above it. The row may also hold other quarters, so the
 * prior cell is identified by the stated change or by its column's year. A change that the row prints must agree.
 */
export function findComparison(
  rows: readonly ConfirmedSentence[],
  revenueRows: readonly ConfirmedSentence[],
  { netProfit = 0, priorNetProfit, statedChangePercent, period }: ResultsFigures,
): Pick<ResultsFigures, 'netProfit' | 'priorNetProfit' | 'revenue'> | undefined {
  const year = Number(period?.end?.slice(0, 4));
  const comparisons = rows.flatMap((row) => {
    const cells = listCells(row);
    const percents = row.words.map(({ text }) => text).filter((text) => text.includes('%'));
    const isPrior = (current: Cell, prior: Cell, scale: number): boolean => {
      const change = 100 * (current.value / prior.value - 1);
      if (percents.length > 0 && !percents.some((text) => isPrintedChange(text, change))) return false;
      if (priorNetProfit !== undefined) return isEqualAtStatedPrecision(priorNetProfit, prior.value * scale);
      if (statedChangePercent !== undefined) return Math.abs(change - statedChangePercent) < 1;
      const isAdjacent = Math.abs(cells.indexOf(current) - cells.indexOf(prior)) === 1;
      return (
        isAdjacent &&
        findColumnYear(row.page, current) === year &&
        findColumnYear(row.page, prior) === year - 1
      );
    };
    return TABLE_SCALES.flatMap((scale) =>
      cells
        .filter(({ value }) => isEqualAtStatedPrecision(netProfit, value * scale))
        .flatMap((current) =>
          cells
            .filter((prior) => prior !== current && prior.value > 0 && isPrior(current, prior, scale))
            .map((prior) => ({
              netProfit: roundFigure(current.value * scale),
              priorNetProfit: roundFigure(prior.value * scale),
              ...findRevenue(
                revenueRows.filter(({ page }) => page === row.page),
                current,
                scale,
              ),
            })),
        ),
    );
  });
  return uniqBy(comparisons, ({ priorNetProfit }) => priorNetProfit).length === 1
    ? comparisons[0]
    : undefined;
}

/** An unconfirmed cell has the value NaN. */
function listCells({ words, text: confirmedText }: ConfirmedSentence): Cell[] {
  return words
    .filter(({ text }) => AMOUNT_PATTERN.test(text))
    .map(({ text, box }) => ({
      box,
      value: confirmedText.split(' ').includes(text) ? Number(text.replaceAll(',', '')) : NaN,
    }));
}

function findRevenue(
  rows: readonly ConfirmedSentence[],
  profit: Cell,
  scale: number,
): Pick<ResultsFigures, 'revenue'> {
  const [cell, ...otherCells] = rows
    .flatMap(listCells)
    .filter(({ box }) => box.bottom < profit.box.top && getHorizontalOverlap(box, profit.box) > 0);
  return cell?.value && otherCells.length === 0 ? { revenue: roundFigure(cell.value * scale) } : {};
}

function isPrintedChange(text: string, change: number): boolean {
  const [, digits, decimals = ''] = PERCENT_PATTERN.exec(text) ?? [];
  return Math.abs(Math.abs(change) - Number(digits)) <= 10 ** -decimals.length;
}

function findColumnYear(page: DocumentPage, { box }: Cell): number {
  const wordsAbove = page.lines
    .flatMap(({ words }) => words)
    .filter((word) => word.box.bottom < box.top && getHorizontalOverlap(word.box, box) > 0);
  const years = sortBy(wordsAbove, [(word) => -word.box.top]).flatMap(
    ({ text }) => /(?<![\d,.])20\d\d$/.exec(text) ?? [],
  );
  return Number(years[0]);
}
