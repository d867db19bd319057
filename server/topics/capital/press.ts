import { CAPITAL_ACTION_PHRASES } from './phrases';

export const CAPITAL_VOCABULARY = {
  capitalChange: [
    ...Object.values(CAPITAL_ACTION_PHRASES).flat(),
    'توزيع|توزع|يوزع|توزيعات أسهم|أسهما|سهم|سهما|سهمين|مجاني',
    'توزيع|توزع|يوزع أرباح|أرباحا في|على صورة|شكل|هيئة أسهم',
    'سهم|سهما|سهمين|أسهم منحة|لكل|الزيادة',
    'إعدام|تعدم|إصدار أسهم',
    'إصدار|تصدر|يصدر|قيد|إعدام|تعدم NUM مليون|ملايين|مليار سهم',
    'رأسمال|رأس-مال المصدر|المرخص|المدفوع|المصرح إلى|به|من',
    'capital injection|top-up',
    'bn|mn raise',
  ],
  capital: ['رأسمال|رأس-مال|قاعدة-رأسمالية', 'its|issued|paid-in|authorized capital'],
  notCapital: [
    'زيادة|رفع|ترفع|يرفع| رأسمال|رأس-مال سوقي|عامل|بشري|مخاطر|جريء',
    'كفاية رأس المال',
    'حصيلة|متحصلات اكتتاب| زيادة رأسمال|رأس-مال',
    'capital raise|increase proceeds',
  ],
} as const;
