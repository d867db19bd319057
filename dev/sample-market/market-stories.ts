import type { ItemRecord } from '@egx/server/model/market-feed';
import type { DateTime } from 'luxon';
import { createArticle, createNotice, OUTLETS } from './records';
import { formatSessionDate } from './sessions';

const { daftar, jaras, mizan, ledger } = OUTLETS;

export function createRateStory(time: DateTime): ItemRecord[] {
  return [
    ...createNotice(time, {
      sourceName: 'CBE',
      title: {
        ar: 'لجنة السياسة النقدية تقرر خفض أسعار العائد الأساسية بواقع 100 نقطة أساس',
        en: 'Monetary Policy Committee Decides to Cut Key Policy Rates by 100 Basis Points',
      },
      body: {
        ar: 'قررت لجنة السياسة النقدية بالبنك المركزي المصري خفض سعري عائد الإيداع والإقراض لليلة واحدة بواقع 100 نقطة أساس إلى 19% و20% على الترتيب.',
        en: 'The Central Bank of Egypt cut the overnight deposit rate and the overnight lending rate by 100 basis points to 19% and 20%, respectively.',
      },
    }),
    createArticle(time.plus({ minutes: 4 }), jaras, 'عاجل: البنك المركزي المصري يخفض أسعار الفائدة 1%'),
    createArticle(time.plus({ minutes: 9 }), daftar, '«المركزي» يخفض الفائدة 100 نقطة أساس إلى 19% للإيداع'),
    createArticle(time.plus({ minutes: 30 }), ledger, "Egypt's central bank cuts interest rates by 100 bps"),
  ];
}

export function createSessionCloseStory(time: DateTime): ItemRecord[] {
  return [
    createArticle(time, daftar, 'البورصة المصرية تغلق على ارتفاع 1.2% بدعم من أسهم البنوك'),
    createArticle(
      time.plus({ minutes: 12 }),
      mizan,
      'المؤشر الرئيسي للبورصة المصرية يصعد 1.2% في ختام التعاملات',
    ),
  ];
}

export function createBondCouponNotice(time: DateTime): ItemRecord[] {
  const paymentDate = formatSessionDate(time, 6);
  return createNotice(time, {
    title: {
      ar: 'سندات الساقية للتوريق الإصدار الثاني الشريحة ب (EGBSAQS2B=CA) يعلن عن توزيع كوبون السند رقم (4)',
      en: 'Saqia Securitization Bonds 2nd Issue Tranche B (EGBSAQS2B=CA) Declares Dividends for Coupon No. (4)',
    },
    body: {
      ar: `قيمة الكوبون : 1.742 جنيه للسند\nتاريخ التوزيع : ${paymentDate}`,
      en: `Coupon Value : EGP 1.742 per bond\nPayment Date : ${paymentDate}`,
    },
  });
}
