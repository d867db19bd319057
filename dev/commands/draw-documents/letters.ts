import { LOTUS, NAWL, SANABEL, type Issuer } from '../../sample-market/issuers';

export interface ScanOptions {
  dotsPerInch: number;
  skewDegrees: number;
}

export interface Letter {
  issuer: Issuer;
  /** Paragraphs, as HTML. */
  ar: string[];
  /** Set in a column beside the Arabic. */
  en?: string[];
  /** Without it, the PDF has a text layer. */
  scan?: ScanOptions;
}

const SHAREHOLDER_TABLE = `<table>
  <tr><th>اسم المساهم</th><th>عدد الأسهم</th></tr>
  <tr><td>رمسيس عبد الجواد الطحاوي عن نفسه وبصفته وليًا على أبنائه</td><td>120,000</td></tr>
  <tr><td>نفيسة متولي الدمنهوري</td><td>48,500</td></tr>
</table>`;

function listBoardDecisions(decision: string): string[] {
  return [
    'السادة / البورصة المصرية - إدارة الإفصاح<br>تحية طيبة وبعد،',
    'نتشرف بإحاطة سيادتكم بأن مجلس إدارة الشركة قد اجتمع اليوم بمقرها، وفيما يلي ملخص قرارات مجلس الإدارة:',
    'أولًا: التصديق على محضر الجلسة السابقة.',
    'ثانيًا: اعتماد تقرير لجنة المراجعة عن السنة المالية المنتهية.',
    `ثالثًا: ${decision} وعرضه على الجمعية العامة العادية.`,
    'رابعًا: تفويض رئيس المجلس في اتخاذ الإجراءات اللازمة.',
    'وتفضلوا بقبول فائق الاحترام،',
  ];
}

export const LETTERS: Record<string, Letter> = {
  'dividend-in-words.pdf': {
    issuer: SANABEL,
    ar: listBoardDecisions('اقتراح توزيع أرباح نقدية على المساهمين بواقع ١٫٩٠ جنيه للسهم (جنيه وتسعون قرشًا)'),
    scan: { dotsPerInch: 130, skewDegrees: 1.6 },
  },
  'dividend-in-digits.pdf': {
    issuer: LOTUS,
    ar: listBoardDecisions('اقتراح توزيع أرباح نقدية على المساهمين بواقع ٢٫٣٥ جنيه للسهم'),
    scan: { dotsPerInch: 100, skewDegrees: -2.5 },
  },
  'factory-stop.pdf': {
    issuer: NAWL,
    ar: [
      'السادة / البورصة المصرية',
      'بالإشارة إلى خطابنا السابق بشأن أعمال الصيانة.',
      'نحيط سيادتكم علمًا بأن الشركة قررت إيقاف الإنتاج في مصنع الغزل لمدة ٤٥ يومًا لاستبدال الغلاية الرئيسية.',
      'وتفضلوا بقبول فائق الاحترام،',
    ],
    en: [
      'To the Egyptian Exchange',
      'With reference to our earlier letter on the maintenance works.',
      'We would like to inform you that the company has halted production at its spinning plant for 45 days to replace the main boiler.',
      'Yours faithfully,',
    ],
    scan: { dotsPerInch: 150, skewDegrees: 0.7 },
  },
  'assembly-decisions.pdf': {
    issuer: SANABEL,
    ar: [
      'ملخص قرارات الجمعية العامة العادية',
      'وافقت الجمعية على إبراء ذمة أعضاء مجلس الإدارة.',
      'وافقت الجمعية على توزيع أرباح نقدية بواقع 1.90 جنيه للسهم.',
      'أحيطت الجمعية بخطة تجديد صوامع الغلال في المنصورة.',
      SHAREHOLDER_TABLE,
    ],
    en: [
      'Resolutions of the Ordinary General Assembly',
      'The assembly approved discharging the directors.',
      'The assembly approved a cash dividend of EGP 1.90 per share.',
      'The assembly was briefed on the renovation of the grain silos in Mansoura.',
    ],
  },
  'shareholders.pdf': { issuer: SANABEL, ar: ['كشف حضور المساهمين', SHAREHOLDER_TABLE] },
};
