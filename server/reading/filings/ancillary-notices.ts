import { compileVocabulary } from '@egx/rules/phrases';
import { removeReferenceClause } from '../../text/clauses';
import { listCueValues } from '../../text/cues';
import type { ItemText } from '../../text/item-text';
import { DEAL_PHRASES } from '../../topics/deal/read';

const CUES = compileVocabulary({
  ...DEAL_PHRASES,
  ancillary: [
    'مستشار|مستشارا مالي|ماليا|قانوني|قانونيا',
    'دراسة|تقرير القيمة العادلة',
    'مد|تمديد فترة|مدة|مهلة|سريان|أجل|عرض',
    'استثناء|إعفاء|تظلم',
    'رأي مجلس',
    'أسهم|كمية|كميات معروضة|مستجيبة',
    'رفض|رفضت الهيئة| طلب| تعديل',
    'rejects|rejected|refuses|refused the| amendment|amending',
    'financial|legal advisor|adviser|advisors|advisers',
    'fair value study|report',
    'extend|extends|extended|extending|extension|exempt|exempts|exempted|exempting|exemption|appeal|grievance',
    'board|board-s|directors|BoD opinion',
    'opinion of the board',
    'shares|quantity|quantities tendered',
    'tendered shares|quantity|quantities',
  ],
  boardRefusal: [
    'رفض|يرفض مجلس',
    'مجلس إدارة| الشركة| رفض|يرفض|عدم',
    'board of-directors| rejects|rejected|refuses|refused',
  ],
  other: ['رفض|يرفض مجلس إدارة الهيئة', 'FRA|FRA-s board rejects|rejected|refuses|refused'],
});

/**
 * True when a deal's filing is about an adviser, a valuation, an extension, an exemption, a refused amendment,
 * an opinion or a count of tendered shares. Its "approved" or "rejected" is then not said of the deal.
 */
export function isAncillaryNotice({ title, body }: ItemText): boolean {
  return [title, body.map(removeReferenceClause)].some((sentences) => {
    const [first, ...rest] = listCueValues(CUES, sentences);
    // A tender offer goes to the shareholders, so the target's board cannot end it.
    return first === 'ancillary' || (first === 'boardRefusal' && rest.includes('tender_offer'));
  });
}
