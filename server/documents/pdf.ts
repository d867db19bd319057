import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { once } from 'es-toolkit';
import { DocumentError } from './errors';
import type { GrayImage } from './image';
import { MAX_PIXELS_PER_PAGE } from './limits';

const POINTS_PER_INCH = 72;
/** PDF readers accept the header and the end marker within this distance of the file's ends. */
const MARKER_WINDOW_BYTES = 1024;
const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
const FPDF_BITMAP_GRAY = 1;
const WHITE = 0xffffffff;

export type Pdfium = WrappedPdfiumModule;

export interface PdfPage {
  library: Pdfium;
  handle: number;
  /** In points, as displayed. */
  width: number;
  height: number;
}

export interface Pdf {
  pageCount: number;
  /** The page is valid only during `read`. */
  readPage: <T>(pageNumber: number, read: (page: PdfPage) => T) => T;
  close: () => void;
}

const loadLibrary = once(async () => {
  const wasmPath = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
  const library = await init({ wasmBinary: new Uint8Array(await readFile(wasmPath)).buffer });
  library.PDFiumExt_Init();
  return library;
});

/** @throws DocumentError if the file is not a PDF, or is truncated, encrypted or damaged. */
export async function openPdf(bytes: Uint8Array): Promise<Pdf> {
  assertWholePdf(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  const library = await loadLibrary();
  const { malloc, free } = library.pdfium.wasmExports;
  const address = malloc(bytes.length);
  library.pdfium.HEAPU8.set(bytes, address);
  const document = library.FPDF_LoadMemDocument(address, bytes.length, '');
  if (!document) {
    const isEncrypted = [FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY].includes(library.FPDF_GetLastError());
    free(address);
    throw new DocumentError(isEncrypted ? 'The PDF is encrypted' : 'The PDF is damaged');
  }
  return {
    pageCount: library.FPDF_GetPageCount(document),
    readPage(pageNumber, read) {
      const handle = library.FPDF_LoadPage(document, pageNumber - 1);
      if (!handle) throw new DocumentError(`Page ${pageNumber} of the PDF is damaged`);
      try {
        const [width, height] = [library.FPDF_GetPageWidthF(handle), library.FPDF_GetPageHeightF(handle)];
        return read({ library, handle, width, height });
      } finally {
        library.FPDF_ClosePage(handle);
      }
    },
    close() {
      library.FPDF_CloseDocument(document);
      free(address);
    },
  };
}

/** PDFium repairs some truncated files without an error, and then shows a part of their content. */
function assertWholePdf(file: Buffer): void {
  const start = file.toString('latin1', 0, MARKER_WINDOW_BYTES);
  if (!start.includes('%PDF-'))
    throw new DocumentError(
      /<(?:!doctype|html|script)/i.test(start) ? 'Received HTML, expected a PDF' : 'The file is not a PDF',
    );
  if (file.lastIndexOf('%%EOF') <= file.lastIndexOf('endobj'))
    throw new DocumentError('The PDF is truncated');
}

export function renderPage({ library, handle, ...size }: PdfPage, dotsPerInch: number): GrayImage {
  const pixelsPerPoint = Math.min(
    dotsPerInch / POINTS_PER_INCH,
    Math.sqrt(MAX_PIXELS_PER_PAGE / (size.width * size.height)),
  );
  const width = Math.max(1, Math.floor(size.width * pixelsPerPoint));
  const height = Math.max(1, Math.floor(size.height * pixelsPerPoint));
  const address = library.pdfium.wasmExports.malloc(width * height);
  const bitmap = library.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_GRAY, address, width);
  library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  library.FPDF_RenderPageBitmap(bitmap, handle, 0, 0, width, height, 0, 0);
  const pixels = library.pdfium.HEAPU8.slice(address, address + width * height);
  library.FPDFBitmap_Destroy(bitmap);
  library.pdfium.wasmExports.free(address);
  return { pixels, width, height, pixelsPerPoint };
}
