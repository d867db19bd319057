import type { ItemRecord } from '@egx/server/model/market-feed';
import type { DateTime } from 'luxon';
import { MARSA, MASHRABIYA, NAKHIL, QANDIL, type Issuer } from './issuers';
import { createArticle, createRelease, formatIssuer, OUTLETS } from './records';
import { formatFilingDate, formatSessionDate, getSessionTime } from './sessions';

const { daftar, jaras, mizan, ledger } = OUTLETS;

/** A suspension at `time`, and the resumption in the next session. */
export function createSuspensionStory(time: DateTime, issuer: Issuer): ItemRecord[] {
  const name = formatIssuer(issuer);
  const resumptionTime = getSessionTime(time, 1, 10, 48);
  return [
    ...createRelease(time, issuer, {
      title: { ar: `إيقاف التعامل على ${name.ar}`, en: `Suspension of Trading on ${name.en}` },
      body: {
        ar: `تقرر إيقاف التعامل على أسهم الشركة اعتبارًا من جلسة ${formatFilingDate(time)} لحين ردها على استفسارات البورصة.`,
        en: `Trading on the shares is suspended effective the ${formatFilingDate(time)} session, until the company answers the exchange's inquiries.`,
      },
    }),
    createArticle(time.plus({ minutes: 20 }), jaras, `البورصة توقف التداول على سهم «${issuer.shortNameAr}»`),
    ...createRelease(resumptionTime, issuer, {
      title: { ar: `إعادة التعامل على ${name.ar}`, en: `Resume of Trading on ${name.en}` },
      body: {
        ar: `تقرر إعادة التعامل على أسهم الشركة اعتبارًا من جلسة ${formatFilingDate(resumptionTime)} الساعة 11:00 بعد ورود ردها.`,
        en: `Trading on the shares resumes on ${formatFilingDate(resumptionTime)} at 11:00 am, as the company has answered.`,
      },
    }),
  ];
}

/** Two reports of talks, and the company's denial in the next session. */
export function createDenialStory(time: DateTime): ItemRecord[] {
  const name = formatIssuer(MARSA);
  const denialTime = getSessionTime(time, 1, 9, 35);
  return [
    createArticle(time, mizan, 'مصادر: صندوق خليجي يتفاوض للاستحواذ على 30% من «مرسى للملاحة»'),
    createArticle(
      time.plus({ minutes: 50 }),
      ledger,
      'Gulf fund in talks to acquire a 30% stake in Marsa Shipping',
    ),
    ...createRelease(denialTime, MARSA, {
      title: {
        ar: `بيان من ${name.ar} ردًا على خبر منشور`,
        en: `Release from ${name.en} Regarding Published News`,
      },
      body: {
        ar: 'تنفي الشركة وجود مفاوضات للاستحواذ على حصة من أسهمها، وتؤكد أنها لم تتلق أي عرض.',
        en: 'The company denies any talks on the acquisition of a stake in it, and states that it has received no offer.',
      },
    }),
    createArticle(
      denialTime.plus({ minutes: 25 }),
      daftar,
      '«مرسى للملاحة» تنفي التفاوض على استحواذ صندوق خليجي على حصة بها',
    ),
  ];
}

export function createRightsStory(time: DateTime): ItemRecord[] {
  const name = formatIssuer(MASHRABIYA);
  const cutOffDate = formatSessionDate(time, 7);
  const startDate = formatSessionDate(time, 10);
  const endDate = formatSessionDate(time, 25);
  return createRelease(time, MASHRABIYA, {
    title: {
      ar: `${name.ar} - دعوة قدامى المساهمين للاكتتاب في زيادة رأس المال`,
      en: `${name.en} - Invitation to Subscribe in a Rights Issue`,
    },
    body: {
      ar: [
        'زيادة رأس المال المصدر من 800,000,000 جنيه إلى 1,200,000,000 جنيه، مع حق اكتتاب بواقع 0.5 سهم لكل 1 سهم أصلي بسعر 5 جنيهات للسهم.',
        `تاريخ نهاية الحق : ${cutOffDate}`,
        `فترة الاكتتاب : من ${startDate} إلى ${endDate}`,
      ].join('\n'),
      en: [
        'Issued capital increase from EGP 800,000,000 to EGP 1,200,000,000 through a rights issue of 0.5 share for each 1 original share at EGP 5 per share.',
        `Record Date : ${cutOffDate}`,
        `Subscription Period : From ${startDate} To ${endDate}`,
      ].join('\n'),
    },
  });
}

export function createIpoStory(time: DateTime): ItemRecord[] {
  const name = formatIssuer(NAKHIL);
  const startDate = formatSessionDate(time, 4);
  const endDate = formatSessionDate(time, 8);
  return [
    ...createRelease(time, NAKHIL, {
      title: { ar: `الطرح العام الأولي لأسهم ${name.ar}`, en: `Initial Public Offering of ${name.en}` },
      body: {
        ar: `طرح 25% من أسهم الشركة في البورصة المصرية بسعر 12.50 جنيه للسهم.\nفترة الاكتتاب : من ${startDate} إلى ${endDate}`,
        en: `Offering of 25% of the company's shares on EGX at EGP 12.50 per share.\nSubscription Period : From ${startDate} To ${endDate}`,
      },
    }),
    createArticle(
      time.plus({ minutes: 35 }),
      daftar,
      '«نخيل للتقنية» تطرح 25% من أسهمها في البورصة بسعر 12.5 جنيه للسهم',
    ),
    createArticle(
      time.plus({ minutes: 80 }),
      ledger,
      'Nakhil Tech prices its EGX IPO at EGP 12.50 per share',
    ),
  ];
}

export function createContractStory(time: DateTime): ItemRecord[] {
  const name = formatIssuer(QANDIL);
  return [
    ...createRelease(time, QANDIL, {
      title: {
        ar: `بيان من ${name.ar} بشأن توقيع عقد محطة شمسية في أسوان`,
        en: `Release from ${name.en} Concerning the Signing of a Solar Plant Contract in Aswan`,
      },
      body: {
        ar: 'وقعت الشركة عقد إنشاء محطة شمسية في أسوان بقيمة 860 مليون جنيه، وينتهي التنفيذ خلال 18 شهرًا.',
        en: 'The company signed an EGP 860 million contract to build a solar plant in Aswan within 18 months.',
      },
    }),
    createArticle(
      time.plus({ minutes: 18 }),
      jaras,
      '«قنديل الصحراء» توقع عقد محطة شمسية في أسوان بقيمة 860 مليون جنيه',
    ),
    createArticle(
      time.plus({ minutes: 65 }),
      mizan,
      'بـ860 مليون جنيه.. «قنديل الصحراء» تنشئ محطة شمسية بأسوان',
    ),
  ];
}
