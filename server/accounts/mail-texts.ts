import { CODE_LIFETIME_MINUTES, type CodePurpose } from '@egx/rules/accounts';
import type { Language, Localized } from '@egx/rules/language';
import type { MailContent } from '../platform/mail/content';

type MailText = Pick<MailContent, 'subject' | 'introduction'>;

const CODE_TEXTS: Record<CodePurpose, Localized<MailText>> = {
  sign_up: {
    ar: { subject: 'رمز تأكيد حسابك', introduction: 'أدخل هذا الرمز في التطبيق لإتمام إنشاء حسابك:' },
    en: {
      subject: 'Your confirmation code',
      introduction: 'Enter this code in the app to finish creating your account:',
    },
  },
  sign_in: {
    ar: { subject: 'رمز تسجيل الدخول', introduction: 'أدخل هذا الرمز في التطبيق لتسجيل الدخول:' },
    en: { subject: 'Your sign-in code', introduction: 'Enter this code in the app to sign in:' },
  },
  password_reset: {
    ar: {
      subject: 'رمز إعادة تعيين كلمة المرور',
      introduction: 'أدخل هذا الرمز في التطبيق لتأكيد كلمة المرور الجديدة:',
    },
    en: {
      subject: 'Your password reset code',
      introduction: 'Enter this code in the app to confirm your new password:',
    },
  },
  deletion: {
    ar: { subject: 'رمز حذف حسابك', introduction: 'أدخل هذا الرمز في صفحة حذف الحساب لحذف حسابك نهائيًا:' },
    en: {
      subject: 'Your account deletion code',
      introduction: 'Enter this code on the deletion page to delete your account for good:',
    },
  },
};

const ACCOUNT_EXISTS_TEXT: Localized<MailText> = {
  ar: {
    subject: 'لديك حساب بالفعل',
    introduction:
      'وصلنا طلب لإنشاء حساب بهذا البريد، ولديك حساب به بالفعل. سجّل الدخول من التطبيق، أو أعد تعيين كلمة المرور إن نسيتها.',
  },
  en: {
    subject: 'You already have an account',
    introduction:
      'We were asked to create an account for this address, but it already has one. Sign in from the app, or reset your password if you have forgotten it.',
  },
};

const NO_ACCOUNT_TEXT: Localized<MailText> = {
  ar: {
    subject: 'لا يوجد حساب بهذا البريد',
    introduction: 'وصلنا طلب رمز لهذا البريد، ولا يوجد حساب مسجّل به. ربما أنشأت حسابك ببريد آخر.',
  },
  en: {
    subject: 'This address has no account',
    introduction:
      'We were asked for a code for this address, but it has no account. You may have signed up with another address.',
  },
};

const PASSWORD_CHANGED_TEXT: Localized<Omit<MailContent, 'lang'>> = {
  ar: {
    subject: 'تغيّرت كلمة المرور',
    introduction: 'تغيّرت كلمة مرور حسابك، وسجّلنا خروجك من الأجهزة الأخرى.',
    footnote: 'إن لم تكن أنت من غيّرها فأعد تعيينها من التطبيق الآن، وتأكد من أمان بريدك.',
  },
  en: {
    subject: 'Your password was changed',
    introduction: 'Your password was changed, and your other devices were signed out.',
    footnote: 'If this was not you, reset it from the app now and check that your mailbox is secure.',
  },
};

const VALIDITY_NOTE: Localized = {
  ar: `الرمز صالح لمرة واحدة خلال ${CODE_LIFETIME_MINUTES} دقائق. لا تشاركه مع أحد.`,
  en: `The code works once, within ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
};
const IGNORE_NOTE: Localized = {
  ar: 'إن لم تكن صاحب الطلب فتجاهل هذه الرسالة.',
  en: 'If this was not you, ignore this message.',
};
const PASSWORD_KNOWN_NOTE: Localized = {
  ar: 'إن لم تكن صاحب الطلب فهناك من يعرف كلمة مرورك، فغيّرها الآن.',
  en: 'If this was not you, someone knows your password: change it now.',
};

export function composeCodeMail(lang: Language, purpose: CodePurpose, code: string): MailContent {
  const warning = purpose === 'sign_in' ? PASSWORD_KNOWN_NOTE : IGNORE_NOTE;
  return { lang, ...CODE_TEXTS[purpose][lang], code, footnote: `${VALIDITY_NOTE[lang]} ${warning[lang]}` };
}

export function composeNoCodeMail(lang: Language, hasAccount: boolean): MailContent {
  const text = hasAccount ? ACCOUNT_EXISTS_TEXT : NO_ACCOUNT_TEXT;
  return { lang, ...text[lang], footnote: IGNORE_NOTE[lang] };
}

export function composePasswordChangedMail(lang: Language): MailContent {
  return { lang, ...PASSWORD_CHANGED_TEXT[lang] };
}
