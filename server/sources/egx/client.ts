import { isPlainObject } from 'es-toolkit';
import { SourceError } from '../errors';
import { sendRequest, type Endpoint } from '../http';

const MAX_REQUESTS_PER_LIST = 100;

/** Fields are validated later, one record at a time, so an invalid row does not fail its page. */
export type Row = Record<string, unknown>;

export interface Page {
  rows: Row[];
  totalCount: number;
  pageCount: number;
}

interface ServiceRequest {
  path: string;
  /** Sent as JSON with POST. A request without it is a GET. */
  payload?: object;
  signal: AbortSignal;
}

export async function fetchPage(endpoint: Endpoint, request: ServiceRequest): Promise<Page> {
  return parsePage(await fetchReply(endpoint, request));
}

/** For a reply whose `data` is one object and not a list. */
export async function fetchObject(endpoint: Endpoint, request: ServiceRequest): Promise<Row> {
  const { data } = await fetchReply(endpoint, request);
  if (!isPlainObject(data)) throw new SourceError('Response has no "data" object');
  return data;
}

async function fetchReply(endpoint: Endpoint, { path, payload, signal }: ServiceRequest): Promise<Row> {
  const response = await sendRequest({
    url: `${endpoint.url.replace(/\/$/, '')}/${path}`,
    timeoutMs: endpoint.timeoutMs,
    method: payload ? 'POST' : 'GET',
    headers: {
      accept: 'application/json',
      ...(payload && { 'content-type': 'application/json' }),
      ...endpoint.headers,
    },
    body: payload && JSON.stringify(payload),
    // A redirect would forward the operator's headers to another host.
    redirect: 'manual',
    signal,
  });
  const reply = parseReply(new TextDecoder().decode(response.body));
  if (reply.success === false) throw new SourceError(`Request refused: ${getText(reply, 'message')}`);
  return reply;
}

/** Reads every page of a list. A row that is added meanwhile makes another row appear twice. */
export async function fetchAllRows(fetchPageByNumber: (pageNumber: number) => Promise<Page>): Promise<Row[]> {
  let pages: Page[] = [];
  for (let requestCount = 0; requestCount < MAX_REQUESTS_PER_LIST; requestCount++) {
    const page = await fetchPageByNumber(pages.length + 1);
    if (page.totalCount < (pages.at(-1)?.totalCount ?? 0)) {
      // A deletion has moved an unread row to a page that was already read.
      pages = [];
      continue;
    }
    pages.push(page);
    if (page.rows.length === 0 || pages.length >= page.pageCount) return pages.flatMap(({ rows }) => rows);
  }
  throw new SourceError(`List did not end within ${MAX_REQUESTS_PER_LIST} requests`);
}

/** Returns a text field of `row`, or an empty string. */
export function getText(row: Row, field: string): string {
  const value = row[field];
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

function parsePage(reply: Row): Page {
  // market-watch nests its rows one level deeper than news-search.
  const list: Row = isPlainObject(reply.data) ? { ...reply, ...reply.data } : reply;
  if (!Array.isArray(list.data)) throw new SourceError('Response has no "data" array');
  return {
    rows: list.data.filter(isPlainObject),
    totalCount: Number(list.totalCount) || 0,
    pageCount: Number(list.totalPages) || 1,
  };
}

function parseReply(text: string): Row {
  if (text.trimStart().startsWith('<'))
    throw new SourceError('Request refused: received HTML, expected JSON');
  try {
    return { ...(JSON.parse(text) as Row) };
  } catch {
    throw new SourceError('Response is not valid JSON');
  }
}
