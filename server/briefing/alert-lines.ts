import { describeDeadline } from '@egx/rules/deadlines';
import { getTicker } from '@egx/rules/format';
import { getStandingLabel } from '@egx/rules/labels';
import { selectText, type Language } from '@egx/rules/language';
import { describeMove, describeMoveContext } from '@egx/rules/large-moves';
import type { IsoDate } from '@egx/rules/market-time';
import { compact } from 'es-toolkit';
import type { AlertLine } from '../alerts/tables';
import type { VisibleEntry } from '../calendar/entries';
import type { EventRow } from '../events/tables';
import type { Company } from '../model/company';
import type { LargeMove } from './large-moves';

export function createDeadlineLine(entry: VisibleEntry, company: Company, today: IsoDate): AlertLine {
  const texts = composeTexts((language) => {
    const wording = describeDeadline(entry, getName(company, language), language, today);
    return compact([wording?.lead, wording?.subject]).join(' ');
  });
  return { ...texts, companyIds: entry.companyIds, eventId: entry.publishedEventId, newsAt: null };
}

export function createNewsLine(event: EventRow, company: Company, newsAt: Date): AlertLine {
  const texts = composeTexts((language) => {
    const caveat =
      event.standing !== 'official' && `(${getStandingLabel(event.standing, event.reading.topic)[language]})`;
    return compact([`${getTicker(company.symbol)}:`, getTitle(event, language), caveat]).join(' ');
  });
  return { ...texts, companyIds: [company.id], eventId: event.id, newsAt };
}

export function createMoveLine(move: LargeMove, today: IsoDate): AlertLine {
  const ticker = getTicker(move.company.symbol);
  const texts = composeTexts((language) => `${ticker}: ${describeMove(move, language, today)}`);
  return { ...texts, companyIds: [move.company.id], eventId: null, newsAt: move.asOf };
}

/** The whole body of a move's own push. */
export function createMoveAlertLines(move: LargeMove, filing: EventRow | undefined): AlertLine[] {
  const line = { companyIds: [move.company.id], eventId: null, newsAt: null };
  const moveTexts = composeTexts((language) => {
    const name = getName(move.company, language);
    const subject = language === 'ar' ? `سهم «${name}»` : name;
    return compact([
      `${subject}: ${describeMove(move, language, move.day)}`,
      describeMoveContext(move, language),
    ]).join('\n');
  });
  const filingLabel = { ar: 'تزامن مع إفصاح', en: 'Filed around then' };
  const filingTexts =
    filing && composeTexts((language) => `${filingLabel[language]}: ${getTitle(filing, language)}`);
  return compact([{ ...line, ...moveTexts }, filingTexts && { ...line, ...filingTexts, eventId: filing.id }]);
}

function composeTexts(composeText: (language: Language) => string): Pick<AlertLine, 'textAr' | 'textEn'> {
  return { textAr: composeText('ar'), textEn: composeText('en') };
}

function getTitle({ titleAr, titleEn }: EventRow, language: Language): string {
  return selectText({ ar: titleAr, en: titleEn }, language)?.text ?? '';
}

function getName(company: Company, language: Language): string {
  const names = { ar: company.shortNameAr ?? company.nameAr, en: company.shortNameEn ?? company.nameEn };
  return selectText(names, language)?.text ?? getTicker(company.symbol);
}
