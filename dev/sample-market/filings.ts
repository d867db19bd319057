import type { Localized } from '@egx/rules/language';
import type { ItemRecord } from '@egx/server/model/market-feed';
import type { DateTime } from 'luxon';
import type { Issuer } from './issuers';
import { createFiling, createRelease, formatIssuer } from './records';
import { formatFilingDate, formatSessionDate } from './sessions';

export interface Results {
  basis: keyof typeof BASIS_NAMES;
  netProfit: number;
  priorNetProfit: number;
}

interface Dividend {
  /** The amount per share of each instalment. */
  instalments: number[];
  sessionsToCutOff: number;
}

const BASIS_NAMES = {
  consolidated: { ar: 'المجمعة', en: 'Consolidated' },
  standalone: { ar: 'غير المجمعة', en: 'Standalone' },
};
const ASSEMBLY_NAMES = {
  ordinary: { ar: 'الجمعية العامة العادية', en: 'AGM' },
  extraordinary: { ar: 'الجمعية العامة غير العادية', en: 'EGM' },
};
const SESSIONS_FROM_CUT_OFF_TO_PAYMENT = 3;
const SESSIONS_BETWEEN_INSTALMENTS = 40;
export const SESSIONS_TO_BONUS_EX_DATE = 12;

/** The end of the last quarter that ended at least a month before `time`. */
export function getReportedPeriodEnd(time: DateTime): DateTime {
  return time.minus({ months: 1 }).startOf('quarter').minus({ days: 1 });
}

/** Reports the period that is due at `seasonTime`. */
export function createResultsFiling(
  time: DateTime,
  issuer: Issuer,
  results: Results,
  seasonTime = time,
): ItemRecord[] {
  const name = formatIssuer(issuer);
  const basis = BASIS_NAMES[results.basis];
  const periodEnd = getReportedPeriodEnd(seasonTime);
  const current = formatPeriodResult(periodEnd, results.netProfit);
  const prior = formatPeriodResult(periodEnd.minus({ years: 1 }), results.priorNetProfit);
  return createFiling(time, issuer, {
    kind: 'earnings',
    title: {
      ar: `${name.ar} تعلن نتائج أعمالها ${basis.ar} عن ${periodEnd.month} ${periodEnd.month === 12 ? 'شهرًا' : 'أشهر'}`,
      en: `${name.en} Reports ${periodEnd.month} Months ${basis.en} Results`,
    },
    body: {
      ar: [
        'العملة : جنيه مصري',
        `القوائم المالية ${basis.ar} عن الفترة : من ${current.start} الى ${current.end}`,
        `صافي ${current.label.ar} : ${current.amount}`,
        `ارقام المقارنة ${basis.ar} عن الفترة : من ${prior.start} الى ${prior.end}`,
        `صافي ${prior.label.ar} لفترة المقارنة : ${prior.amount}`,
      ].join('\n'),
      en: [
        'Currency : EGP',
        `F/S ${basis.en} Period : From ${current.start} To ${current.end}`,
        `Net ${current.label.en} : ${current.amount}`,
        `F/S ${basis.en} Period : From ${prior.start} To ${prior.end}`,
        `Net Comparative ${prior.label.en} : ${prior.amount}`,
      ].join('\n'),
    },
  });
}

function formatPeriodResult(
  periodEnd: DateTime,
  netProfit: number,
): { start: string; end: string; label: Localized; amount: string } {
  return {
    start: formatFilingDate(periodEnd.startOf('year')),
    end: formatFilingDate(periodEnd),
    label: netProfit < 0 ? { ar: 'الخسارة', en: 'Loss' } : { ar: 'الربح', en: 'Profit' },
    amount: Math.round(Math.abs(netProfit)).toLocaleString('en-US'),
  };
}

export function createDividendFiling(
  time: DateTime,
  issuer: Issuer,
  { instalments, sessionsToCutOff }: Dividend,
): ItemRecord[] {
  const name = formatIssuer(issuer);
  const currency =
    issuer.currency === 'USD' ? { ar: 'دولار أمريكي', en: 'US $' } : { ar: 'جنيه مصري', en: 'EGP' };
  const cutOffDate = formatSessionDate(time, sessionsToCutOff);
  const exDate = formatSessionDate(time, sessionsToCutOff + 1);
  const sessionsToPayment = sessionsToCutOff + SESSIONS_FROM_CUT_OFF_TO_PAYMENT;
  const payments = instalments.map((perShare, index) => ({
    amount: perShare.toFixed(3),
    date: formatSessionDate(time, sessionsToPayment + index * SESSIONS_BETWEEN_INSTALMENTS),
  }));
  return createFiling(time, issuer, {
    title: { ar: `${name.ar} تعلن عن توزيع نقدي`, en: `${name.en} Declares Cash Dividends` },
    body: {
      ar: [
        ...payments.map(
          ({ amount, date }) => `قيمة الكوبون : ${amount} ${currency.ar}\nتاريخ التوزيع : ${date}`,
        ),
        `تاريخ نهاية الحق : ${cutOffDate}`,
        `تاريخ تحريك الحدود السعرية : ${exDate}`,
      ].join('\n'),
      en: [
        ...payments.map(
          ({ amount, date }) => `Dividend per Share : ${currency.en} ${amount}\nPayment Date : ${date}`,
        ),
        `Dividend Date : ${cutOffDate}`,
        `Ex-Dividend Date : ${exDate}`,
      ].join('\n'),
    },
  });
}

export function createBonusFiling(time: DateTime, issuer: Issuer, shareRatio: number): ItemRecord[] {
  const name = formatIssuer(issuer);
  const cutOffDate = formatSessionDate(time, SESSIONS_TO_BONUS_EX_DATE - 1);
  const exDate = formatSessionDate(time, SESSIONS_TO_BONUS_EX_DATE);
  return createFiling(time, issuer, {
    title: { ar: `${name.ar} تعلن عن توزيع أسهم مجانية`, en: `${name.en} Declares a Stock Dividends` },
    body: {
      ar: [
        `توزيع أسهم مجانية بواقع ${shareRatio} سهم مجاني لكل 1 سهم أصلي`,
        `تاريخ نهاية الحق : ${cutOffDate}`,
        `تاريخ التداول على السهم غير محمل بالحق : ${exDate}`,
        `تاريخ التوزيع : ${exDate}`,
      ].join('\n'),
      en: [
        `Stock dividend of ${shareRatio} bonus share for each 1 original share`,
        `Dividend Date : ${cutOffDate}`,
        `Ex-Dividend Date : ${exDate}`,
        `Distribution Date : ${exDate}`,
      ].join('\n'),
    },
  });
}

export function createAssemblyFiling(
  time: DateTime,
  issuer: Issuer,
  type: keyof typeof ASSEMBLY_NAMES,
): ItemRecord[] {
  const name = formatIssuer(issuer);
  const assembly = ASSEMBLY_NAMES[type];
  const date = formatSessionDate(time, 15);
  return createRelease(time, issuer, {
    title: { ar: `${name.ar} - دعوة ${assembly.ar}`, en: `${name.en} - ${assembly.en} Invitation` },
    body: {
      ar: `تدعو الشركة مساهميها إلى حضور ${assembly.ar} المقرر انعقادها بتاريخ ${date} في تمام الساعة 03:00 مساءً.`,
      en: `The company invites its shareholders to the ${assembly.en} on ${date} - 03:00 PM.`,
    },
  });
}

export function createOwnershipFiling(time: DateTime, issuer: Issuer): ItemRecord[] {
  const name = formatIssuer(issuer);
  return createRelease(time, issuer, {
    title: {
      ar: `${name.ar} - نموذج تقرير إفصاح عن مجلس الإدارة وهيكل المساهمين`,
      en: `${name.en} - Disclosure Form for the BoD & the Shareholders' Structure`,
    },
    body: { ar: 'أرسلت الشركة نموذج الإفصاح الدوري.', en: 'The company sent its periodic disclosure form.' },
  });
}
