import { compact } from 'es-toolkit';
import { formatNumber, formatPercent, formatSignedPercent, isolateLtr } from './format';
import { formatDate, formatMarketTime } from './format-date';
import type { Language, Localized } from './language';
import { countDaysBetween, getMarketDay, type IsoDate } from './market-time';

// The briefing, the stock page and the push word a move alike. They say what coincided with it, never what caused it.

export const LARGE_MOVE_PERCENT = 5;

export interface MoveFigures {
  day: IsoDate;
  changePct: number;
  /** The dividend that the share lost on `day` is not part of `changePct`. */
  isExDividend: boolean;
  /** The session's volume so far, over that of a usual session. */
  volumeRatio: number | null;
  sectorChangePct: number | null;
  indexChangePct: number | null;
}

/** `Fell 10.1% today, with no filing as of 1:45 PM`. `unfiledUntil` is null unless nothing was filed. */
export function describeMove(
  move: MoveFigures & { unfiledUntil: Date | string | null },
  language: Language,
  today: IsoDate,
): string {
  const verb = move.changePct > 0 ? { ar: 'صعد', en: 'Rose' } : { ar: 'هبط', en: 'Fell' };
  const change = compact([
    verb[language],
    formatPercent(move.changePct),
    describeDay(move.day, language, today),
    move.isExDividend && { ar: 'بعد استبعاد أثر التوزيع', en: 'beyond its dividend' }[language],
  ]).join(' ');
  if (!move.unfiledUntil) return change;

  const checkTime = new Date(move.unfiledUntil);
  if (getMarketDay(checkTime) > move.day)
    return { ar: `${change}، ولم يصدر إفصاح يومها`, en: `${change}, with no filing that day` }[language];
  const time = formatMarketTime(checkTime, language);
  return { ar: `${change}، ولا إفصاح حتى ${time}`, en: `${change}, with no filing as of ${time}` }[language];
}

/** `Volume 3.2× usual`, then `Sector −1.2% · EGX30 +0.4%` on a second line. Empty when none of them is known. */
export function describeMoveContext(move: MoveFigures, language: Language): string {
  const { volumeRatio, sectorChangePct, indexChangePct } = move;
  const describeChange = (label: Localized, changePct: number | null): string | null =>
    changePct === null ? null : `${label[language]}\u00a0${formatSignedPercent(changePct, 1)}`;
  const changes = compact([
    describeChange({ ar: 'القطاع', en: 'Sector' }, sectorChangePct),
    describeChange({ ar: 'المؤشر', en: 'EGX30' }, indexChangePct),
  ]);
  return compact([volumeRatio !== null && describeVolume(volumeRatio, language), changes.join(' · ')]).join(
    '\n',
  );
}

function describeVolume(ratio: number, language: Language): string {
  if (language === 'en') return `Volume ${formatVolumeRatio(ratio)} usual`;
  // ضعف means at least double.
  return ratio < 2
    ? `التداول ${formatPercent(ratio * 100, 0)} من المعتاد`
    : `التداول ${formatNumber(ratio, 1, 1)} ضعف المعتاد`;
}

export function formatVolumeRatio(ratio: number): string {
  return isolateLtr(`${formatNumber(ratio, ratio < 1 ? 2 : 1)}×`);
}

function describeDay(day: IsoDate, language: Language, today: IsoDate): string {
  const dayCount = countDaysBetween(day, today);
  if (dayCount === 0) return { ar: 'اليوم', en: 'today' }[language];
  if (dayCount === 1) return { ar: 'أمس', en: 'yesterday' }[language];
  return `${{ ar: 'يوم', en: 'on' }[language]} ${formatDate(day, language)}`;
}
