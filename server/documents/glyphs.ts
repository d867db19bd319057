import { range } from 'es-toolkit';
import type { Box } from '../model/document';
import { MAX_CHARACTERS_PER_PAGE } from './limits';
import type { PdfPage } from './pdf';

const FPDF_PAGEOBJ_TEXT = 1;
const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_TEXTRENDERMODE_INVISIBLE = 3;
/** PDFium maps a point to whole device units, so the device is made this much larger than the page. */
const DEVICE_UNITS_PER_POINT = 100;
const OUTPUT_BYTES = 256;
/** Acrobat's OCR redraws a scan with fonts that it names in these ways. */
const OCR_FONT_PATTERN = /^(?:[A-Z]{6}\+)?(?:\*.+-\d+|Fd\d+)(?:-Identity-H)?$/;

export interface Glyph {
  text: string;
  /** As wide as the glyph's advance and as high as its font. */
  box: Box;
}

/**
 * Returns the glyphs that the page's author typed, in PDFium's order. Text that a scanner's OCR added is left out,
 * since its figures are no more reliable than ours and come without a confidence.
 */
export function readGlyphs(page: PdfPage): Glyph[] {
  if (isTextBehindScan(page)) return [];
  const { library } = page;
  const textPage = library.FPDFText_LoadPage(page.handle);
  const output = library.pdfium.wasmExports.malloc(OUTPUT_BYTES);
  const count = Math.min(library.FPDFText_CountChars(textPage), MAX_CHARACTERS_PER_PAGE);
  const glyphs = range(count).flatMap((index) => {
    if (library.FPDFText_IsGenerated(textPage, index)) return [];
    const renderMode = library.FPDFTextObj_GetTextRenderMode(library.FPDFText_GetTextObject(textPage, index));
    const nameLength = library.FPDFText_GetFontInfo(textPage, index, output, OUTPUT_BYTES, 0);
    const fontName = nameLength > 0 && nameLength <= OUTPUT_BYTES ? library.pdfium.UTF8ToString(output) : '';
    if (renderMode === FPDF_TEXTRENDERMODE_INVISIBLE || OCR_FONT_PATTERN.test(fontName)) return [];
    if (!library.FPDFText_GetLooseCharBox(textPage, index, output)) return [];
    return { text: readCharacter(page, textPage, index), box: toDisplayedBox(page, output) };
  });
  library.pdfium.wasmExports.free(output);
  library.FPDFText_ClosePage(textPage);
  return glyphs;
}

function readCharacter({ library }: PdfPage, textPage: number, index: number): string {
  if (library.FPDFText_IsHyphen(textPage, index)) return '-';
  if (library.FPDFText_HasUnicodeMapError(textPage, index)) return '\ufffd';
  return String.fromCodePoint(library.FPDFText_GetUnicode(textPage, index));
}

function readFloats({ library }: PdfPage, address: number): [number, number, number, number] {
  const [first = 0, second = 0, third = 0, fourth = 0] = library.pdfium.HEAPF32.subarray(
    address / 4,
    address / 4 + 4,
  );
  return [first, second, third, fourth];
}

/** Converts the `FS_RECTF` at `address`, applying the page's rotation and crop box. */
function toDisplayedBox(page: PdfPage, address: number): Box {
  const { library, handle, width, height } = page;
  const [left, top, right, bottom] = readFloats(page, address);
  function mapPoint(x: number, y: number): [number, number] {
    const [deviceWidth, deviceHeight] = [width * DEVICE_UNITS_PER_POINT, height * DEVICE_UNITS_PER_POINT];
    library.FPDF_PageToDevice(handle, 0, 0, deviceWidth, deviceHeight, 0, x, y, address, address + 4);
    const [deviceX = 0, deviceY = 0] = library.pdfium.HEAP32.subarray(address / 4, address / 4 + 2);
    return [deviceX / DEVICE_UNITS_PER_POINT, deviceY / DEVICE_UNITS_PER_POINT];
  }
  const [x1, y1] = mapPoint(left, top);
  const [x2, y2] = mapPoint(right, bottom);
  return { left: Math.min(x1, x2), top: Math.min(y1, y2), right: Math.max(x1, x2), bottom: Math.max(y1, y2) };
}

/** True if an opaque image of about the page's size is painted after the last text. */
function isTextBehindScan(page: PdfPage): boolean {
  const { library, handle, width, height } = page;
  const objects = range(library.FPDFPage_CountObjects(handle)).map((index) =>
    library.FPDFPage_GetObject(handle, index),
  );
  const lastTextIndex = objects.findLastIndex(
    (object) => library.FPDFPageObj_GetType(object) === FPDF_PAGEOBJ_TEXT,
  );
  const output = library.pdfium.wasmExports.malloc(OUTPUT_BYTES);
  const isCovered = objects.slice(lastTextIndex + 1).some((object) => {
    if (library.FPDFPageObj_GetType(object) !== FPDF_PAGEOBJ_IMAGE) return false;
    library.FPDFPageObj_GetBounds(object, output, output + 4, output + 8, output + 12);
    const [left, bottom, right, top] = readFloats(page, output);
    return (right - left) * (top - bottom) > 0.8 * width * height;
  });
  library.pdfium.wasmExports.free(output);
  return isCovered;
}
