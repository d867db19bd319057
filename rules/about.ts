import type { Localized } from './language';

interface AboutTexts {
  title: string;
  introduction: string;
  contactHeading: string;
  sourcesHeading: string;
  officialSourcesLabel: string;
  pressSourcesLabel: string;
  listSeparator: string;
  sections: { heading: string; paragraphs: string[] }[];
}

/** Shown by the app's About screen and by the landing page, with the operator's details. */
export const ABOUT_TEXTS: Localized<AboutTexts> = {
  ar: {
    title: 'من نحن',
    introduction:
      'إفصاحات البورصة المصرية وأخبارها في مكان واحد: ماذا حدث، وهل الخبر رسمي، وما المواعيد التي تهمك.',
    contactHeading: 'الناشر وبيانات التواصل',
    sourcesHeading: 'مصادرنا',
    officialSourcesLabel: 'جهات رسمية',
    pressSourcesLabel: 'صحف ومواقع إخبارية',
    listSeparator: '، ',
    sections: [
      {
        heading: 'كيف نرتّب الأخبار؟',
        paragraphs: [
          'نجمع ما يُنشر عن الحدث الواحد في بطاقة واحدة، ونذكر كل مصدر مع رابطه.',
          'تحدد قواعد ثابتة أهمية كل حدث من 1 إلى 5، وفق نوعه وحجمه وعدد مصادره وما إذا كان رسميًا. يظهر الأهم أولًا في كل يوم، وعند تساوي الأهمية تتقدم أسهمك ثم الشركات الأكبر.',
          'ما تنفرد به الصحافة يحمل وصف «تقرير صحفي غير مؤكد». الإعلانات مميَّزة بوضوح، ولا تؤثر في الترتيب.',
        ],
      },
      {
        heading: 'كيف نصحّح الأخطاء؟',
        paragraphs: [
          'تُعدّ العناوين والملخصات آليًا من نص المصدر وقد تقع فيها أخطاء، والمرجع دائمًا هو المصدر الأصلي.',
          'إذا صحّحت الشركة إفصاحًا أو ألغته أو نفت خبرًا، نربط ذلك بالحدث الأصلي وننبّه من وصله تنبيه عنه وما زال يتابع السهم.',
          'إذا وجدت خطأ فأبلغنا من صفحة الخبر في التطبيق أو راسلنا. يراجع محرر البلاغ، ويمكنه تصحيح الخبر أو سحبه.',
        ],
      },
    ],
  },
  en: {
    title: 'About us',
    introduction:
      'The filings and news of the Egyptian Exchange in one place: what happened, whether it is official, and which dates matter.',
    contactHeading: 'Publisher and contact',
    sourcesHeading: 'Our sources',
    officialSourcesLabel: 'Official',
    pressSourcesLabel: 'Press',
    listSeparator: ', ',
    sections: [
      {
        heading: 'How we rank',
        paragraphs: [
          'All reports of one event share one card, which names and links each source.',
          'Fixed rules give an event an importance from 1 to 5, by its kind, its size, its number of sources and whether it is official. Each day lists the most important first, and among equals your stocks lead, then larger companies.',
          'What only the press says is labelled “Unconfirmed report”. Ads are clearly marked and have no effect on the order.',
        ],
      },
      {
        heading: 'How we correct',
        paragraphs: [
          'Titles and summaries are composed automatically from the source, and can be wrong. The original source is always the reference.',
          'When a company corrects or cancels a filing, or denies a report, we link that to the original event and notify those who were alerted to it and still follow the stock.',
          'If you find an error, report it from the event in the app, or write to us. An editor reviews the report, and can correct or withdraw the event.',
        ],
      },
    ],
  },
};

export function getTelephoneUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/[^+\d]/g, '')}`;
}
