import { orderBy } from 'es-toolkit';
import { startSourceServer } from './source-server';

const MAX_NEWS_PAGE_SIZE = 200;

/**
 * Imitates the exchange's JSON service. A test edits `filings`, `sessionFilings` (the list of
 * `marketSessionNews: true`), `quotes`, `indices` and `summaries`.
 * A request without `requiredHeaders` gets an empty 404.
 * `beforeReply(request)` can return a reply to send instead.
 */
export async function startExchangeServer({ requiredHeaders = {} } = {}) {
  const exchange = await startSourceServer((request) => {
    const isAllowed = Object.entries(requiredHeaders).every(
      ([name, value]) => request.headers[name.toLowerCase()] === value,
    );
    if (!isAllowed) return { status: 404 };
    const replacement = exchange.beforeReply?.(request);
    if (replacement) return replacement;
    const route = `${request.method} ${request.url.pathname}`;
    if (route === 'POST /news-search') return createJsonReply(searchNews(exchange, JSON.parse(request.body)));
    if (route === 'GET /market-watch') return createJsonReply(listQuotes(exchange, request.url.searchParams));
    if (route === 'GET /index-data') return createJsonReply(getIndexData(exchange, request.url.searchParams));
    if (route === 'GET /market-summaries')
      return createJsonReply({ data: { records: exchange.summaries }, success: true });
    return { status: 404 };
  });
  return Object.assign(exchange, {
    filings: [],
    sessionFilings: [],
    quotes: [],
    indices: { CASE30: createIndexData(), EGX70_EWI: createIndexData() },
    summaries: [],
    beforeReply: undefined,
  });
}

/** Returns a news-search row of an invented company. `dateStamp` is Cairo time. */
export function createFilingRow(code, overrides = {}) {
  return {
    code,
    dateStamp: '2026-08-16T11:00:00',
    heading: `Nile Paper Mills (NPML.CA) - Release ${code}`,
    headingArabic: `مصانع النيل للورق (NPML.CA) - بيان ${code}`,
    content:
      'Company Name : Nile Paper Mills<br />ISIN Code : EGS99991C011<br />Reuters Code : NPML.CA<br />' +
      'Content : <br />The company has started a new production line.',
    contentArabic:
      'اسم الشركة : مصانع النيل للورق<br />كود الترقيم الدولي : EGS99991C011<br />كود رويترز : NPML.CA<br />' +
      'مضمون الاعلان : <br />بدأت الشركة تشغيل خط إنتاج جديد.',
    secId: 3,
    isin: 'EGS99991C011',
    ...overrides,
  };
}

/** Returns a row of the session list: no heading or section, and Arabic in `content`. */
export function createSessionRow(code, overrides = {}) {
  return {
    code,
    dateStamp: '2026-08-16T11:00:00',
    content:
      'العنوان : إيقاف التعامل على أسهم مصانع النيل للورق<BR>\nاسم الشركة : مصانع النيل للورق<BR>\n' +
      'كود الترقيم الدولي : EGS99991C011<BR>\nكود رويترز : NPML.CA<BR>\n' +
      'مضمون الإعلان : قررت إدارة البورصة إيقاف التعامل على أسهم الشركة لحين الرد على استفساراتها.',
    contentArabic: null,
    attachments: [{ attachmentId: 1, fileName: `${code}_1.pdf`, webFlag: 'Y' }],
    ...overrides,
  };
}

/** Returns a market-watch row of the same invented company. `writeTime` is Cairo time. */
export function createQuoteRow(overrides = {}) {
  return {
    isin: 'EGS99991C011',
    reuters: 'NPML.CA',
    symbolType: 'C',
    name: 'Nile Paper Mills',
    nameA: 'مصانع النيل للورق',
    sector: 'Paper & Packaging',
    sectorA: 'ورق و مواد تعبئة و تغليف',
    currShort: 'L.E',
    case30: 'N',
    egx70: null,
    shariah: null,
    prevClose: 12.65,
    openPrice: 12.65,
    high: 12.9,
    low: 12.3,
    volume: 40_000,
    value: 502_000,
    closePrice: 12.5,
    lastPrice: 12.7,
    chgPer: -1.2,
    mc: 2_500_000_000,
    writeTime: '202608161130',
    ...overrides,
  };
}

/** Returns the reply for one index. By default it has a session without points. */
export function createIndexData(overrides = {}) {
  return {
    liveIndex: { indexDay: '2026-08-16T00:00:00', indexClose: 40_400, change: 400, changePer: 1 },
    dailyIndex: [],
    intervalIndex: [],
    ...overrides,
  };
}

function getIndexData(exchange, parameters) {
  const data = exchange.indices[parameters.get('indexName')];
  return { data: parameters.get('interval') === '1' ? { ...data, intervalIndex: [] } : data, success: true };
}

function searchNews(exchange, { marketSessionNews, secIds, dateFrom, dateTo, pageNumber, pageSize }) {
  const rows = (marketSessionNews ? exchange.sessionFilings : exchange.filings).filter((row) => {
    const day = row.dateStamp.slice(0, 10);
    return (!secIds || secIds.includes(row.secId)) && day >= dateFrom && day <= dateTo;
  });
  const sortedRows = orderBy(rows, ['dateStamp', 'code'], ['desc', 'desc']);
  return createPage(sortedRows, pageNumber, Math.min(pageSize, MAX_NEWS_PAGE_SIZE));
}

function listQuotes(exchange, parameters) {
  const page = createPage(
    exchange.quotes,
    Number(parameters.get('Page')),
    Number(parameters.get('PageSize')),
  );
  // The service reports a total of 1 for an empty list.
  return { ...page, data: { data: page.data }, totalCount: page.totalCount || 1 };
}

function createPage(rows, pageNumber, pageSize) {
  return {
    data: rows.slice((pageNumber - 1) * pageSize, pageNumber * pageSize),
    success: true,
    message: null,
    totalCount: rows.length,
    pageNumber,
    pageSize,
    totalPages: Math.ceil(rows.length / pageSize),
  };
}

function createJsonReply(value) {
  return { headers: { 'content-type': 'application/json' }, body: JSON.stringify(value) };
}
