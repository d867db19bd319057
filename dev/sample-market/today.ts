import type { ItemRecord } from '@egx/server/model/market-feed';
import type { DateTime } from 'luxon';
import { createDividendFiling, createOwnershipFiling, createResultsFiling } from './filings';
import { LATEST_RESULTS } from './history';
import { MANARA, QANDIL, SANABEL, WAHA } from './issuers';
import { createArticle, createRelease, formatIssuer, OUTLETS } from './records';

const { daftar, jaras, mizan, ledger } = OUTLETS;
const MAX_AGE_MINUTES = 240;

/** Returns the stories of the four hours before `now`. Early in the day they are compressed to stay after midnight. */
export function createTodayItems(now: DateTime): ItemRecord[] {
  const scale = Math.min(1, now.diff(now.startOf('day')).as('minutes') / MAX_AGE_MINUTES);
  const subtractMinutes = (minutes: number): DateTime =>
    now.minus({ seconds: Math.floor(minutes * 60 * scale) });

  return [
    ...createDividendFiling(subtractMinutes(220), SANABEL, { instalments: [1.9], sessionsToCutOff: 8 }),
    createArticle(subtractMinutes(205), daftar, '«سنابل الدلتا» توزع كوبونًا نقديًا بقيمة 1.90 جنيه للسهم'),
    createArticle(subtractMinutes(180), ledger, 'Delta Sanabel to pay a cash dividend of EGP 1.90 per share'),

    createArticle(subtractMinutes(170), jaras, '«لوتس للأدوية» تتفاوض للاستحواذ على مصنع في مدينة بدر'),
    createArticle(subtractMinutes(150), mizan, 'مصادر: مفاوضات لاستحواذ «لوتس للأدوية» على مصنع بمدينة بدر'),

    ...createTenderOfferFiling(subtractMinutes(125)),
    createArticle(
      subtractMinutes(118),
      daftar,
      'الرقابة المالية تعتمد عرض شراء إجباري لأسهم «أسمنت الواحة» بسعر 48 جنيهًا للسهم',
      'يستهدف العرض حتى 90% من رأس المال، ويسري عشرين يوم عمل.',
    ),
    createArticle(subtractMinutes(104), jaras, 'اعتماد عرض شراء «أسمنت الواحة» عند 48 جنيهًا للسهم'),
    createArticle(
      subtractMinutes(90),
      ledger,
      'Regulator approves tender offer for Waha Cement at EGP 48 per share',
    ),

    ...createResultsFiling(subtractMinutes(75), MANARA, LATEST_RESULTS.manaraStandalone, now),
    ...createResultsFiling(subtractMinutes(72), MANARA, LATEST_RESULTS.manara, now),
    createArticle(subtractMinutes(55), mizan, 'أرباح «بنك المنارة» المجمعة تقفز 38% إلى 4.2 مليار جنيه'),

    ...createOwnershipFiling(subtractMinutes(40), QANDIL),
    createArticle(
      subtractMinutes(25),
      jaras,
      'محلل فني ينصح بشراء سهم «مشربية للتطوير» بسعر مستهدف 9 جنيهات',
    ),
    createArticle(subtractMinutes(10), daftar, 'الأرصاد: شبورة صباحية وأمطار خفيفة على السواحل الشمالية غدًا'),
  ];
}

function createTenderOfferFiling(time: DateTime): ItemRecord[] {
  const name = formatIssuer(WAHA);
  return createRelease(time, WAHA, {
    title: {
      ar: `بيان من الهيئة العامة للرقابة المالية بشأن عرض شراء إجباري لأسهم ${name.ar}`,
      en: `Release from FRA Concerning a Mandatory Tender Offer for ${name.en}`,
    },
    body: {
      ar: 'وافقت الهيئة على نشر عرض الشراء الإجباري لنسبة تصل إلى 90% من أسهم الشركة بسعر 48 جنيهًا للسهم.',
      en: "FRA approved the publication of the mandatory tender offer for up to 90% of the company's shares at EGP 48 per share.",
    },
  });
}
