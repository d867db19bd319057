import { readAttachments } from '@egx/server/sources/egx/attachments';
import { parseItemRecord } from '@egx/server/sources/records';
import { expect, test } from 'vitest';

const SITE_URL = 'https://exchange.example';

function parseAttachments(attachments) {
  const record = { kind: 'disclosure', title: 'Notice', publishedAt: '2026-06-17', attachments };
  return parseItemRecord(record, 'feed').attachments;
}

test('reads the name, address and size of a linked file', () => {
  const html = '<img src="/pdf.gif"> <a href="/downloads/7_1.PDF">Minutes &amp; Decisions (1,250 KB)</a>';
  expect(readAttachments({}, html, SITE_URL)).toEqual([
    { name: 'Minutes & Decisions', url: `${SITE_URL}/downloads/7_1.PDF`, sizeBytes: 1_280_000 },
  ]);
});

test('keeps a closing remark that is not a size in the name', () => {
  expect(readAttachments({}, '<A HREF=/a.pdf>المحضر (موثق)</A>', SITE_URL)).toEqual([
    { name: 'المحضر (موثق)', url: `${SITE_URL}/a.pdf` },
  ]);
});

test('ignores links to web pages and mail addresses', () => {
  const html = '<a href="/en/hours.aspx">here</a> <a href="mailto:a@b.pdf">mail</a>';
  expect(readAttachments({}, html, SITE_URL)).toEqual([]);
});

test('reads the public files of the attachments field', () => {
  const attachments = [{ fileName: '9 1.pdf', webFlag: 'Y' }, { fileName: '9_2.pdf', webFlag: 'N' }, null];
  expect(readAttachments({ attachments }, '', SITE_URL)).toEqual([
    { name: '9 1.pdf', url: `${SITE_URL}/downloads/News/9%201.pdf` },
  ]);
});

test('drops an attachment that is not http or https', () => {
  expect(parseAttachments([{ name: 'Release', url: 'javascript:alert(1)' }])).toEqual([]);
});

test('names an unnamed attachment after its file', () => {
  expect(parseAttachments([{ url: `${SITE_URL}/files/7.pdf` }])).toMatchObject([{ name: '7.pdf' }]);
});
