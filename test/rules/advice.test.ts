import { containsAdvice } from '@egx/rules/advice';
import { describe, expect, it } from 'vitest';

describe('containsAdvice', () => {
  it.each([
    'Buy Delta Sanabel before the cut-off',
    'Manara Bank: SELL',
    'Broker lifts its target price to EGP 40',
    'Keep a stop-loss at 12.5',
    'Investors should hold the share',
    'Delta Sanabel upgraded to buy',
    'You may want to sell before the meeting',
    'Consider buying on weakness',
    'A good share to hold',
    'Shareholders can sell at a profit',
    'من الأفضل أن تحتفظ حتى موعد الكوبون',
    'على المستثمر أن يبيع قبل الجمعية',
    'يفضل شراء السهم قبل التجزئة',
    'السهم يقترب من مستوى المقاومة',
    'وننصح بالحذر',
    'رفع السعر المستهدف لسهم سنابل الدلتا',
    'توصية بالشراء على سهم المنارة',
    'محلل ينصح المستثمرين بالاحتفاظ',
    'اِشْتَرِ السهم',
    'فبيعوا قبل الهبوط',
    'احتفظ بأسهمك',
    'مع وقف الخسارة عند 10 جنيهات',
  ])('stops "%s" in both modes', (text) => {
    expect([containsAdvice(text, 'strict'), containsAdvice(text, 'source')]).toEqual([true, true]);
  });

  it.each([
    'Delta Sanabel to hold its AGM in March',
    'Manara Bank agrees to buy a leasing firm',
    'Founder will sell a 5% stake',
    'The bank will hold its general meeting on 3 March',
    'كيما تبيع حصتها',
    'الشركة تحتفظ بأرباح العام',
    'سنابل الدلتا ستشتري مصنعًا وتبيعه لاحقًا',
    'اشترى بنك المنارة حصة في شركة تأجير',
  ])('stops "%s" in strict mode only', (text) => {
    expect([containsAdvice(text, 'strict'), containsAdvice(text, 'source')]).toEqual([true, false]);
  });

  it.each([
    'Delta Holding thanks its shareholders',
    'CBE holds rates',
    'Buy-back programme ends',
    'Sell-off deepens',
    'ارتفاع المبيعات مع تراجع سعر الغاز الطبيعي',
    'عرض شراء إجباري لأسهم الشركة المستهدفة',
    'شراء أسهم خزينة بعد نتائج الربع الأول',
    'مجلس الإدارة يوصي بتوزيع أرباح',
    '',
  ])('passes "%s" in both modes', (text) => {
    expect([containsAdvice(text, 'strict'), containsAdvice(text, 'source')]).toEqual([false, false]);
  });
});
