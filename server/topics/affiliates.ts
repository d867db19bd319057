import { compileVocabulary } from '@egx/rules/phrases';
import { findAmounts } from '../text/amounts';
import { findCueBefore } from '../text/cues';
import { getPunctuation, OPENING_QUOTE, type Sentence } from '../text/sentences';

const CUES = compileVocabulary({
  affiliate: [
    'تابعة|التابع|شقيقة|ذراع',
    'المشاركة|المساهمة|تشارك|يشارك|تساهم|يساهم|تكتتب|يكتتب في زيادة',
    'subsidiary|affiliate|arm|unit',
    'participate|participates|participating|participation|subscribes|subscribing in|to the|a| capital',
  ],
  /** Before a quoted name, which is then not the verb's subject. */
  capitalOf: ['ترفع|يرفع|تزيد|يزيد|تضاعف|يضاعف رأسمال|رأس-مال'],
  /** An affiliate after one of these is the issuer itself, or the purpose or the cause of its action. */
  other: [
    'تابعة للشركة-القابضة|للقابضة|لوزارة',
    'لتمويل|لدعم|للاستثمار|للاستحواذ|لسداد|بغرض|بهدف|بدعم|بفضل|بعد',
    'to finance|fund|support|acquire|repay',
    'after|backed|driven',
  ],
  /** Other items in a list of the issuer's decisions. */
  unrelated: [
    'وشركاتها|وشركاته|والشركات التابعة',
    'تأسيس|إنشاء|تؤسس|يؤسس شركة|شركات جديدة| تابعة',
    'establish|establishes|establishing|establishment-of a new| subsidiary',
  ],
});

/** True when `sentence` names an affiliate before its first amount, which is then not the issuer's own. */
export function concernsAffiliate(sentence: Sentence): boolean {
  const cue = CUES.findLongest(sentence.tokens).find(({ value, end }) =>
    value === 'capitalOf' ? OPENING_QUOTE.test(getPunctuation(sentence, end)) : value !== 'unrelated',
  );
  return cue !== undefined && cue.value !== 'other' && !findCueBefore(findAmounts(sentence), cue);
}
