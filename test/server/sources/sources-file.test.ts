import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SettingsError } from '@egx/server/platform/environment';
import { resolveServerPath } from '@egx/server/platform/paths';
import { loadFeeds } from '@egx/server/sources/feeds';
import { beforeAll, expect, test } from 'vitest';

const PUBLISHERS = { paper: { ar: 'الجريدة', en: 'The Paper' } };
const RSS_SOURCE = {
  name: 'paper-ar',
  type: 'rss',
  url: 'https://paper.example/feed',
  publisher: 'paper',
  official: false,
};
const EXCHANGE_SOURCE = { ...RSS_SOURCE, type: 'egx-filings', official: true };

let directory;

beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'sources-'));
  return () => rmSync(directory, { recursive: true });
});

function loadFile(content) {
  const filePath = path.join(directory, 'sources.yaml');
  writeFileSync(filePath, content);
  return loadFeeds({ SOURCES_FILE: filePath });
}

function renderFile(sources, publishers = PUBLISHERS) {
  return JSON.stringify({ publishers, sources });
}

test('the example file is valid, and its language editions share a publisher', () => {
  const feeds = loadFeeds({ SOURCES_FILE: resolveServerPath('sources.example.yaml') });
  expect(feeds.filter((feed) => feed.publisher.id === 'amwalalghad.com')).toHaveLength(2);
});

test('a source takes the defaults of its type', () => {
  expect(loadFile(renderFile([EXCHANGE_SOURCE]))).toMatchObject([
    {
      hasFilings: true,
      pollIntervalMs: 3000,
      maxSilenceMs: 5_400_000,
      publisher: { id: 'paper', name: PUBLISHERS.paper },
    },
    { name: 'paper-ar/session', hasFilings: false, maxSilenceMs: undefined },
  ]);
});

test('a source can override the defaults', () => {
  const feeds = loadFile(renderFile([{ ...RSS_SOURCE, pollSeconds: 5, maxSilenceMinutes: 2 }]));
  expect(feeds).toMatchObject([{ pollIntervalMs: 5000, maxSilenceMs: 120_000 }]);
});

test('an official source can use http on loopback', () => {
  expect(loadFile(renderFile([{ ...EXCHANGE_SOURCE, url: 'http://127.0.0.1:8000/' }]))).toHaveLength(2);
});

test('reads a UTF-16 file', () => {
  const [feed] = loadFile(Buffer.from(`\ufeff${renderFile([RSS_SOURCE])}`, 'utf16le'));
  expect(feed.publisher.name.ar).toBe('الجريدة');
});

test.each([
  [{ ...EXCHANGE_SOURCE, url: undefined }, 'sources[0].url is a required field'],
  [{ ...EXCHANGE_SOURCE, url: 'http://exchange.example/' }, 'sources[0].url must use https'],
  [{ ...EXCHANGE_SOURCE, url: 'https://exchange.example/?a=1' }, 'sources[0].url must have no query string'],
  [{ ...EXCHANGE_SOURCE, official: false }, 'sources[0].official must be true'],
  [{ ...EXCHANGE_SOURCE, headers: { 'X Key': 'a' } }, 'sources[0].headers has an invalid header name'],
  [{ ...EXCHANGE_SOURCE, headers: { Key: 'a\nb' } }, 'sources[0].headers.Key must be printable ASCII'],
  [{ ...EXCHANGE_SOURCE, headers: 'Key: a' }, 'sources[0].headers must be a mapping'],
  [{ ...RSS_SOURCE, headers: { Key: 'a' } }, 'sources[0].headers is not supported'],
  [{ ...RSS_SOURCE, url: 'paper.example/feed' }, 'sources[0].url must be an http or https URL'],
  [{ ...RSS_SOURCE, url: 'https://user:secret@paper.example/' }, 'without credentials'],
  [{ ...RSS_SOURCE, type: 'html' }, 'sources[0].type must be one of'],
  [{ ...RSS_SOURCE, official: undefined }, 'sources[0].official is a required field'],
  [{ ...RSS_SOURCE, publisher: 'other' }, 'sources[0].publisher is not listed under publishers'],
  [{ ...RSS_SOURCE, pollSeconds: 0 }, 'sources[0].pollSeconds must be greater than or equal to 1'],
  [{ ...RSS_SOURCE, pollSecond: 5 }, 'sources[0] has an unknown key: pollSecond'],
])('names the error in invalid source %#', (source, message) => {
  expect(() => loadFile(renderFile([source]))).toThrow(message);
});

test.each([
  ['a repeated name', renderFile([RSS_SOURCE, RSS_SOURCE]), 'sources[1].name is already used'],
  [
    'a missing display name',
    renderFile([RSS_SOURCE], { paper: { en: 'Paper' } }),
    'publishers.paper.ar is a required field',
  ],
  ['no content', '# A comment\n', 'the file is empty'],
])('rejects a file with %s', (_name, content, message) => {
  expect(() => loadFile(content)).toThrow(message);
});

test('names the line of a syntax error without quoting it', () => {
  expect(() => loadFile('sources:\n  key: secret: value\n')).toThrow(/: invalid YAML at line 2 \(\w+\)$/);
});

test('names a missing setting', () => {
  expect(() => loadFeeds({})).toThrow('SOURCES_FILE is a required field');
});

test('a missing file is a settings error', () => {
  expect(() => loadFeeds({ SOURCES_FILE: path.join(directory, 'missing.yaml') })).toThrow(SettingsError);
});

test.each(['\r', '\r\n'])('reads the example file with the line end %j', (lineEnd) => {
  const text = readFileSync(resolveServerPath('sources.example.yaml'), 'utf8');
  const listNames = (content) => loadFile(content).map((feed) => feed.name);
  expect(listNames(text.replaceAll('\n', lineEnd))).toEqual(listNames(text));
});
