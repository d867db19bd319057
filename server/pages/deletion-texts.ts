import type { Localized } from '@egx/rules/language';

const ENGLISH_TEXTS = {
  title: 'Delete your account',
  introduction:
    'This deletes your e-mail address, settings, watchlist, devices, reports and alert history at once. It cannot be undone. We will e-mail you a code to confirm.',
  emailLabel: 'E-mail address',
  sendCode: 'Send the code',
  codeSent: 'If this address has an account, we have sent it a code:',
  codeLabel: 'Code',
  confirm: 'Delete my account',
  requestNewCode: 'Ask for a new code',
  deleted: 'Your account and its data have been deleted, and you are signed out on all your devices.',
  invalidEmail: 'Enter a valid e-mail address.',
  invalidCode: 'That code is not right. Check it and try again.',
  expiredCode: 'That code no longer works. Ask for a new one.',
  rateLimited: 'Too many attempts. Try again in an hour.',
  mailFailed: 'We could not send the message. Check the address and try again shortly.',
  unexpectedError: 'Something went wrong. Try again shortly.',
};

export type DeletionTextKey = keyof typeof ENGLISH_TEXTS;

export const DELETION_TEXTS: Localized<Record<DeletionTextKey, string>> = {
  en: ENGLISH_TEXTS,
  ar: {
    title: 'حذف حسابك',
    introduction:
      'سنحذف فورًا بريدك الإلكتروني وإعداداتك وقائمة أسهمك وأجهزتك وبلاغاتك وسجل تنبيهاتك، ولا يمكن التراجع عن ذلك. سنرسل إلى بريدك رمزًا للتأكيد.',
    emailLabel: 'البريد الإلكتروني',
    sendCode: 'أرسل الرمز',
    codeSent: 'إن كان هذا البريد مسجّلًا لدينا فقد أرسلنا إليه الرمز:',
    codeLabel: 'الرمز',
    confirm: 'احذف حسابي نهائيًا',
    requestNewCode: 'اطلب رمزًا جديدًا',
    deleted: 'حذفنا حسابك وبياناته، وسجّلنا خروجك من كل أجهزتك.',
    invalidEmail: 'أدخل بريدًا إلكترونيًا صحيحًا.',
    invalidCode: 'الرمز غير صحيح. راجعه وحاول مرة أخرى.',
    expiredCode: 'لم يعد هذا الرمز صالحًا. اطلب رمزًا جديدًا.',
    rateLimited: 'محاولات كثيرة. حاول مرة أخرى بعد ساعة.',
    mailFailed: 'تعذّر إرسال الرسالة. راجع البريد وحاول بعد قليل.',
    unexpectedError: 'حدث خطأ. حاول مرة أخرى بعد قليل.',
  },
};
