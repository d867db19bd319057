import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { readFileSync } from 'node:fs';
import { MAX_CROP_BYTES } from '@egx/server/documents/limits';
import { listPagesByLikelihood } from '@egx/server/documents/pages';
import { createDocumentReader } from '@egx/server/reading/documents/worker-pool';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { DOCUMENT_DIRECTORY } from '../../../dev/sample-market/document-stories';
import { runAdmin } from '../../support/admin';
import { DOCUMENT_CONTEXT } from '../../support/document-pages';
import { BLOCK_PAGE } from '../../support/source-server';

const PROPOSAL = 'The board proposed a cash dividend of EGP 2.75 per share for the year.';
const PARAGRAPHS = [
  PROPOSAL,
  ...Array(3).fill('This paragraph is only here so that the page has enough words for a layer.'),
];

const reader = createDocumentReader(1);
afterAll(() => reader.stop());

const loadSample = (name) => readFileSync(`${DOCUMENT_DIRECTORY}/${name}.pdf`);
const readFile = (bytes, context = {}) => reader.readDocument(bytes, { ...DOCUMENT_CONTEXT, ...context });

/** Writes a PDF of one page without a cross-reference table, which PDFium rebuilds. */
function createPdf({
  paragraphs = PARAGRAPHS,
  renderMode = 0,
  size = '595 842',
  trailer = '',
  font = '',
} = {}) {
  const text = paragraphs.map((paragraph) => `(${paragraph}) Tj 0 -50 Td`).join(' ');
  const content = `BT /F 12 Tf ${renderMode} Tr 60 700 Td ${text} ET`;
  return Buffer.from(`%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 ${size}] /Contents 4 0 R
  /Resources << /Font << /F << /Type /Font /Subtype /Type1 /BaseFont /Helvetica ${font} >> >> >> >> endobj
4 0 obj << /Length ${content.length} >> stream\n${content}\nendstream endobj
5 0 obj << >> stream\n2 beginbfchar <65> <00F0> <32> <0039> endbfchar\nendstream endobj
trailer << /Root 1 0 R ${trailer} >>
%%EOF`);
}

test('quotes both columns of a text layer as text, without OCR', async () => {
  const { passages, scannedPageNumbers } = await readFile(loadSample('assembly-decisions'));
  expect(scannedPageNumbers).toEqual([]);
  expect(passages.map(({ text, crop }) => [text, crop]).sort()).toEqual([
    ['The assembly approved a cash dividend of EGP 1.90 per share.', undefined],
    ['وافقت الجمعية على توزيع أرباح نقدية بواقع 1.90 جنيه للسهم.', undefined],
  ]);
});

test('reads the amount in words from a skewed and stamped Arabic scan', async () => {
  const { findings } = await readFile(loadSample('dividend-in-words'));
  expect(findings.actions).toEqual([
    { topic: 'dividend', stage: 'proposed', facts: { perShare: 1.9, currency: 'EGP' } },
  ]);
});

test('gives each column of a bilingual scan a small crop', async () => {
  const { passages } = await readFile(loadSample('factory-stop'));
  expect(Object.fromEntries(passages.map(({ lang, text }) => [lang, text]))).toEqual({
    ar: expect.stringContaining('إيقاف الإنتاج'),
    en: expect.stringContaining('halted production at its spinning plant for 45 days'),
  });
  for (const { crop } of passages) expect(crop.image.length).toBeLessThan(MAX_CROP_BYTES);
});

test('reads no scanned page beyond the budget', async () => {
  expect(await readFile(loadSample('factory-stop'), { maxScannedPages: 0 })).toMatchObject({
    passages: [],
    pageCount: 1,
  });
});

test('reads the start, the middle and the end of a long file first', () => {
  expect(listPagesByLikelihood(20).slice(0, 8)).toEqual([1, 2, 3, 11, 12, 4, 19, 20]);
});

test("ignores the invisible text of a scanner's OCR", async () => {
  expect((await readFile(createPdf())).findings.actions).toHaveLength(1);
  expect((await readFile(createPdf({ renderMode: 3 }))).findings.actions).toEqual([]);
});

test('reads what the page shows when its character map is wrong', async () => {
  const { passages } = await readFile(createPdf({ font: '/ToUnicode 5 0 R' }));
  expect(passages).toMatchObject([{ text: PROPOSAL, crop: expect.any(Object) }]);
});

test('renders an enormous page within the pixel limit', async () => {
  expect(await readFile(createPdf({ paragraphs: [], size: '14400 14400' }))).toMatchObject({
    scannedPageNumbers: [1],
  });
});

test.each([
  ['Received HTML, expected a PDF', Buffer.from(BLOCK_PAGE.body)],
  ['The file is not a PDF', Buffer.alloc(0)],
  ['The PDF is truncated', loadSample('factory-stop').subarray(0, 20_000)],
  ['The PDF is damaged', Buffer.from('%PDF-1.4\n%%EOF')],
  [
    'The PDF is encrypted',
    createPdf({
      trailer: `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O (${'o'.repeat(32)}) /U (${'u'.repeat(32)}) >>`,
    }),
  ],
])('rejects with "%s"', async (expectedMessage, bytes) => {
  await expect(readFile(bytes)).rejects.toThrow(expectedMessage);
});

test('rejects a reading that exceeds the timeout', async () => {
  const limitedReader = createDocumentReader(1, 1);
  onTestFinished(() => limitedReader.stop());
  await expect(limitedReader.readDocument(createPdf(), DOCUMENT_CONTEXT)).rejects.toThrow(
    'Reading timed out after 1 ms',
  );
});

test('reads the next file after a worker has crashed', async () => {
  const crashingReader = createDocumentReader(1);
  onTestFinished(() => crashingReader.stop());
  const killWorker = ({ process: child }) => child.once('spawn', () => child.kill('SIGKILL'));
  subscribe('child_process', killWorker);
  const reading = crashingReader.readDocument(createPdf(), DOCUMENT_CONTEXT);
  unsubscribe('child_process', killWorker);
  await expect(reading).rejects.toThrow('The worker process crashed');
  expect(await crashingReader.readDocument(createPdf(), DOCUMENT_CONTEXT)).toMatchObject({ pageCount: 1 });
});

test('read-document prints the passages and actions without a database', async () => {
  const { stdout } = await runAdmin([
    'read-document',
    `${DOCUMENT_DIRECTORY}/assembly-decisions.pdf`,
    '--symbol',
    'SNBL',
    '--date',
    '2026-11-15',
  ]);
  expect(JSON.parse(stdout)).toMatchObject({
    passages: expect.arrayContaining([{ page: 1, lang: 'en', text: expect.stringContaining('EGP 1.90') }]),
    actions: [{ topic: 'dividend', stage: 'approved', facts: { perShare: 1.9, currency: 'EGP' } }],
  });
});

test('read-document names a file that it cannot open', async () => {
  expect(await runAdmin(['read-document', 'missing.pdf'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Cannot read missing.pdf'),
  });
});
