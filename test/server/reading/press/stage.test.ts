import { describe, expect, it } from 'vitest';
import { classifyWithCompany } from './classify';

describe('the stage of a press item', () => {
  it.each([
    ['intended', 'الشركة تتفاوض للاستحواذ على مصنع أدوية'],
    ['intended', 'مجلس إدارة الشركة يوافق على دراسة الاندماج مع «دلتا»'],
    ['intended', 'الشركة تدرس إلغاء زيادة رأس المال'],
    ['intended', 'Acme in talks to sell its stake in Delta'],
    ['proposed', '«دلتا» تتقدم بعرض شراء إجباري لأسهم الشركة'],
    ['proposed', 'مجلس إدارة الشركة يوافق على توزيع جنيه للسهم'],
    ['proposed', 'Acme recommends a cash dividend'],
    ['approved', 'حماية المنافسة يوافق على استحواذ الشركة على «دلتا»'],
    ['approved', 'عمومية الشركة توافق على مقترح توزيع الأرباح'],
    ['approved', "FRA approves Acme's rights issue"],
    ['declared', 'الشركة تحدد موعد صرف الكوبون'],
    ['completed', 'الشركة تعلن إتمام الاستحواذ على «دلتا»'],
    ['postponed', 'تأجيل عمومية الشركة لعدم اكتمال النصاب'],
    ['postponed', 'Acme delays its capital increase'],
    ['cancelled', 'الشركة تتراجع عن بيع حصتها في «دلتا»'],
    ['cancelled', 'عمومية الشركة تقرر عدم توزيع أرباح'],
    ['cancelled', 'الشركة: لم نوافق على عرض الاستحواذ'],
    ['correction', 'الشركة تصحح أرقام أرباح الربع الأول'],
    ['unstated', 'مجلس إدارة الشركة يعتمد نتائج أعمال النصف الأول'],
    ['unstated', 'الشركة تقر توزيع 2 جنيه للسهم'],
    ['unstated', 'الشركة تبدأ تنفيذ مصنعها الثالث'],
  ])('is %s for "%s"', (stage, title) => {
    expect(classifyWithCompany(title).stage).toBe(stage);
  });

  it.each([
    'الشركة: لم نتلقَّ أي عروض استحواذ',
    'الشركة: لا صحة لأنباء زيادة رأس المال',
    'الشركة: لا توجد خطط للشطب من البورصة',
    'الشركة: لا علم لنا بمفاوضات لبيع حصة',
    'Acme denies merger talks',
    'Acme says it has not received a takeover offer',
  ])('is a denial, as company news, for "%s"', (title) => {
    expect(classifyWithCompany(title)).toEqual({ topic: 'company', stage: 'denial' });
  });

  it('comes from the lead when the headline states none', () => {
    const lead = 'نفت الشركة ما تردد عن بيع مصنعها.';
    expect(classifyWithCompany('الشركة ترد على أنباء متداولة', lead).stage).toBe('denial');
  });
});

it("does not take an assembly's stage from its agenda", () => {
  expect(classifyWithCompany('الشركة تدعو العمومية لمناقشة إلغاء عقد شراكة').stage).toBe('unstated');
});

it("does not take a dividend's stage from a second decision", () => {
  expect(classifyWithCompany('عمومية الشركة تقر توزيع 2 جنيه للسهم وتؤجل زيادة رأس المال')).toEqual({
    topic: 'dividend',
    stage: 'approved',
  });
});
