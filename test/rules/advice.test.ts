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
    'كيما تبيع حصتها',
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
