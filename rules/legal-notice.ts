import type { Localized } from './language';

interface LegalNotice {
  title: string;
  sections: { heading: string; paragraphs: string[] }[];
}

/** Shown by the app and by the `/privacy` page. It must change whenever the stored data does. */
export const LEGAL_NOTICE: Localized<LegalNotice> = {
  ar: {
    title: 'الخصوصية والإشعار القانوني',
    sections: [
      {
        heading: 'للمعلومات فقط',
        paragraphs: [
          'المحتوى للمعلومات فقط، وليس نصيحة استثمارية ولا دعوة إلى التعامل في أي ورقة مالية. لا يمكن التداول من خلال التطبيق.',
          'الأسعار متأخرة 15 دقيقة على الأقل وفق قواعد البورصة. تُعدّ الملخصات آليًا من الإفصاحات والأخبار وقد تقع فيها أخطاء، والمرجع هو المصدر الأصلي المذكور مع كل حدث. حقوق الأخبار لناشريها.',
        ],
      },
      {
        heading: 'إذا استخدمت التطبيق دون حساب',
        paragraphs: [
          'تُحفظ قائمة أسهمك على هاتفك. يرسل التطبيق إلى خادمنا الأسهم التي تتابعها أو تملكها ووقت آخر اطلاع على كل منها ليعرض أخبارها، ولا نحتفظ بذلك.',
          'بحساب أو دونه، يُرسل نص البحث أو الرسالة التي تتحقق منها إلى خادمنا للرد عليك، ولا يُحفظ فيه.',
        ],
      },
      {
        heading: 'ما نحفظه إذا أنشأت حسابًا',
        paragraphs: [
          'بريدك الإلكتروني، وبصمة لكلمة المرور لا الكلمة نفسها، ووقت إنشاء الحساب، ووقت بدء كل تسجيل دخول وآخر تجديد له.',
          'لغتك ومنطقتك الزمنية وإعدادات التنبيهات، والأسهم التي تتابعها وترتيبها وما تملكه منها ووقت آخر اطلاع على كل سهم، ومعرّف عشوائي لمزامنة كل هاتف. ولإتاحة التراجع، تبقى آخر عشرة أسهم أزلتها حتى يمر يوم دون تعديل من ذلك الهاتف.',
          'رمز الإشعارات الخاص بهاتفك ونوع نظامه ولغة التطبيق عليه إذا فعّلت التنبيهات، وسجل تنبيهاتك، والبلاغات التي ترسلها.',
          'إذا كنت محررًا فنحفظ سجلًا بتعديلاتك وأوقاتها، ويبقى بعد حذف حسابك دون ما يدل عليك.',
          'عدد الأسهم التي تملكها لا يغادر هاتفك أبدًا.',
        ],
      },
      {
        heading: 'حماية بياناتك',
        paragraphs: [
          'تنتقل البيانات مشفّرة. عند طلب رمز تحقق نحفظ البريد الإلكتروني مؤقتًا، ونحصي المحاولات ببصمة للبريد ولعنوان الإنترنت (IP) لمنع إساءة الاستخدام. وللغرض نفسه نحصي مشاهدات الإعلانات والنقر عليها ببصمة لعنوان الإنترنت، حتى دون حساب، ولا نربطها بإعلان بعينه. تُحذف هذه السجلات خلال ساعتين.',
        ],
      },
      {
        heading: 'من تصل إليه البيانات',
        paragraphs: [
          'يتلقى مزوّد البريد عنوانك ورسائلنا إليك. تتلقى Google أو Apple رمز الإشعارات ونص التنبيه لتوصيله. تصل تقارير الأعطال إلى Rollbar دون بريدك أو أسهمك.',
          'لا نبيع بياناتك. تأتي الإعلانات من خادمنا، دون تتبّع ودون استخدام أسهمك.',
        ],
      },
      {
        heading: 'حقوقك',
        paragraphs: [
          'يمكنك من الإعدادات تعديل تفضيلاتك وتنزيل نسخة من بياناتك وحذف حسابك. ويمكنك حذفه أيضًا من صفحة حذف الحساب على موقعنا.',
          'الحذف فوري ونهائي، ويشمل كل بيانات الحساب المذكورة أعلاه. أما النسخ الاحتياطية السابقة للحذف فتبقى حتى تنتهي مدة حفظها. ونحتفظ ببصمة لرقم الحساب وبوقتَي إنشائه وحذفه فقط، حتى يُمسح من هواتفك الأخرى ولا يعود عند استعادة نسخة احتياطية.',
          'لأي سؤال عن بياناتك، يمكنك الرد على أي رسالة وصلتك منا.',
        ],
      },
    ],
  },
  en: {
    title: 'Privacy and legal notice',
    sections: [
      {
        heading: 'For information only',
        paragraphs: [
          'The content is for information only. It is not investment advice or an invitation to deal in any security. You cannot trade through the app.',
          'Prices are delayed by at least 15 minutes under exchange rules. Summaries are prepared automatically from filings and news and may contain errors; the original source named with each event prevails. News belongs to its publishers.',
        ],
      },
      {
        heading: 'If you use the app without an account',
        paragraphs: [
          'Your watchlist is kept on your phone. To show their news, the app sends our server the stocks you follow or own and when you last read each one. We do not keep this.',
          'With or without an account, the text of a search or of a message that you check goes to our server for the answer, and is not kept there.',
        ],
      },
      {
        heading: 'What we store if you create an account',
        paragraphs: [
          'Your e-mail address, a fingerprint of your password (never the password itself), when you created the account, and when each sign-in began and was last renewed.',
          'Your language, time zone and alert settings; the stocks you follow, their order, which of them you own and when you last read each one; and a random identifier for syncing each phone. For Undo, the last ten stocks you removed stay until that phone has made no change for a day.',
          'Your phone’s notification token, platform and app language if you turn alerts on, your alert history, and the reports you send.',
          'If you are an editor, a log of your edits and their times. It remains after you delete your account, without anything that identifies you.',
          'The number of shares you own never leaves your phone.',
        ],
      },
      {
        heading: 'Protecting your data',
        paragraphs: [
          'Data is encrypted in transit. When a code is requested we keep the e-mail address temporarily, and to prevent abuse we count attempts under a fingerprint of that address and of the internet (IP) address. For the same purpose we count ad views and taps under a fingerprint of the internet address, even without an account, and do not link them to any one ad. These records are deleted within two hours.',
        ],
      },
      {
        heading: 'Who receives data',
        paragraphs: [
          'Our mail provider receives your address and our messages to you. Google or Apple receives the notification token and the text of an alert in order to deliver it. Error reports go to Rollbar without your address or your stocks.',
          'We do not sell your data. Ads come from our own server, with no tracking and no use of your stocks.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          'In Settings you can change your preferences, download a copy of your data and delete your account. You can also delete it on the account deletion page of our website.',
          'Deletion is immediate and final, and covers all the account data listed above. Backups made before the deletion remain until they expire. We keep only a fingerprint of the account’s number, and when it was created and deleted, so that your other phones erase it and a restored backup cannot bring it back.',
          'For any question about your data, reply to any e-mail from us.',
        ],
      },
    ],
  },
};
