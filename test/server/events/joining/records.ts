import { HOUR_MS } from '@egx/rules/durations';

/** A Sunday, at the opening of the session. Records are timed in hours after it. */
const START_MS = Date.parse('2026-08-09T10:00:00+03:00');

export const COMPANIES = [
  { id: 'LOTS.CA', symbol: 'LOTS.CA', nameAr: 'لوتسيا للزجاج', nameEn: 'Lotusia Glass' },
  { id: 'SNDL.CA', symbol: 'SNDL.CA', nameAr: 'سندالة للتغليف', nameEn: 'Sandala Packaging' },
  {
    id: 'LONG.CA',
    symbol: 'LONG.CA',
    nameEn: 'Upper Valley Spinning Weaving Dyeing Finishing Carpets Blankets Garments and Cotton Ginning',
  },
];

let recordCount = 0;

function createRecord(hour, fields) {
  recordCount += 1;
  return {
    sourceId: String(recordCount),
    publishedAt: new Date(START_MS + hour * HOUR_MS).toISOString(),
    ...fields,
  };
}

export function createFiling(hour, title, fields = {}) {
  return createRecord(hour, { kind: 'disclosure', sourceName: 'EGX', symbol: 'LOTS.CA', title, ...fields });
}

/** Each article has a publisher of its own. */
export function createArticle(hour, title, fields = {}) {
  return createRecord(hour, { kind: 'news', sourceName: `paper${recordCount}.example`, title, ...fields });
}

export function createResultsFiling(
  hour,
  { basis = 'Consolidated', monthCount = 6, netProfit = 225_800_000 } = {},
) {
  const end = { 3: '31/03', 6: '30/06' }[monthCount];
  const body = [
    'Company Name : Lotusia Glass',
    'Currency : EGP',
    `F/S ${basis} Period : From 01/01/2026 To ${end}/2026`,
    `Net ${netProfit < 0 ? 'Loss' : 'Profit'} : ${Math.abs(netProfit).toLocaleString('en-US')}`,
    `F/S ${basis} Period : From 01/01/2025 To ${end}/2025`,
    'Net Comparative Profit : 180,000,000',
  ].join('\n');
  const title = `Lotusia Glass (LOTS.CA) Reports ${monthCount} Months ${basis} Results`;
  return createFiling(hour, title, { kind: 'earnings', body });
}
