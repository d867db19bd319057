import { computeDigest } from '@egx/server/platform/digest';
import { startSourceServer } from './source-server';

/** Serves `items` as RSS at any path, with an ETag. A test edits `items`. */
export async function startRssServer() {
  const outlet = await startSourceServer((request) => {
    const body = renderRss(outlet.items);
    const etag = `"${computeDigest(body)}"`;
    if (request.headers['if-none-match'] === etag) return { status: 304 };
    return { headers: { 'content-type': 'application/rss+xml; charset=UTF-8', etag }, body };
  });
  return Object.assign(outlet, { items: [] });
}

/** Keys are element names and values are raw XML. An undefined value omits its element. */
export function createRssItem(id, overrides = {}) {
  return {
    title: `Story ${id}`,
    link: `https://paper.example/stories/${id}`,
    guid: `https://paper.example/?p=${id}`,
    pubDate: 'Sun, 16 Aug 2026 08:30:00 +0000',
    description: `The lead of story ${id}.`,
    ...overrides,
  };
}

export function renderRss(items, encoding = 'UTF-8') {
  return (
    `<?xml version="1.0" encoding="${encoding}"?>\n` +
    `<rss version="2.0"><channel><title>Paper</title>${items.map(renderItem).join('\n')}</channel></rss>`
  );
}

function renderItem(item) {
  const elements = Object.entries(item).filter(([, value]) => value !== undefined);
  return `<item>${elements.map(([name, value]) => `<${name}>${value}</${name}>`).join('')}</item>`;
}
