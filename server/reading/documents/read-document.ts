import { memoize } from 'es-toolkit';
import { getHeight, getHorizontalOverlap, uniteBoxes } from '../../documents/boxes';
import { createCrop, renderCropSource } from '../../documents/crop';
import { rereadLine } from '../../documents/ocr';
import { extractPages } from '../../documents/pages';
import { openPdf } from '../../documents/pdf';
import type { Box, DocumentContext, DocumentPage, DocumentReading, Passage } from '../../model/document';
import { readPages } from './read-pages';
import type { DocumentSentence } from './sentences';

/**
 * Reads a PDF into what can be published without an editor. It blocks for seconds, so a server calls it in a worker.
 * @throws DocumentError if the file cannot be read.
 */
export async function readDocument(bytes: Uint8Array, context: DocumentContext): Promise<DocumentReading> {
  const pdf = await openPdf(bytes);
  try {
    const { pages, scans } = await extractPages(pdf, context.maxScannedPages);
    const reading = await readPages(pages, context, async (page, line) => {
      const scan = scans.get(page.number);
      return scan ? rereadLine(scan, line) : [];
    });
    const getCropSource = memoize((page: DocumentPage) => renderCropSource(pdf, page));
    const passages: Passage[] = [];
    for (const sentence of reading.passages) {
      const { page, lang, text, score, isScanned } = sentence;
      const crop = isScanned
        ? await createCrop(await getCropSource(page), findCropArea(sentence), listMarks(sentence))
        : undefined;
      passages.push({ page: page.number, lang, text, score, crop });
    }
    return { ...reading, passages, pageCount: pdf.pageCount, scannedPageNumbers: [...scans.keys()] };
  } finally {
    pdf.close();
  }
}

/** The sentence's lines, with the line above and the line below. */
function findCropArea({ page, lines, lang }: DocumentSentence): Box {
  const area = uniteBoxes(lines.map(({ box }) => box));
  const reach = getHeight(area) / lines.length;
  const neighbors = page.lines.filter(
    ({ box, ...line }) =>
      line.lang === lang &&
      getHorizontalOverlap(box, area) > 0 &&
      box.bottom > area.top - reach &&
      box.top < area.bottom + reach,
  );
  return uniteBoxes([area, ...neighbors.map(({ box }) => box)]);
}

function listMarks({ lines, words }: DocumentSentence): Box[] {
  return lines.map((line) =>
    uniteBoxes(line.words.filter((word) => words.includes(word)).map(({ box }) => box)),
  );
}
