import type { Language, Localized } from '@egx/rules/language';
import type { Action } from './reading';

/** In points from the top left corner of the page, after its skew is corrected. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Word {
  text: string;
  box: Box;
  /** From 0 to 100. A word of a text layer has 100. */
  confidence: number;
}

export interface Line {
  /** In reading order. */
  words: Word[];
  box: Box;
  lang: Language;
  source: 'layer' | 'ocr';
}

export interface DocumentPage {
  /** Starts at 1. */
  number: number;
  lines: Line[];
  /** The clockwise angle of a scan's lines. */
  skewDegrees: number;
}

/** A WebP image of a part of a scanned page, with a passage marked. */
export interface Crop {
  image: Uint8Array;
  width: number;
  height: number;
}

/** A sentence that tells a document's news. */
export interface Passage {
  page: number;
  lang: Language;
  /** Unconfirmed digits are masked. */
  text: string;
  /** Comparable between documents. */
  score: number;
  /** Only for a scan, whose `text` has OCR errors. */
  crop?: Crop;
}

/** What a filing's documents add to its reading. */
export interface DocumentFindings {
  /** They hold confirmed facts only. */
  actions: Action[];
  /** True if a passage tells news of substance, with or without an action. */
  hasNews: boolean;
  /** That passage in each language that has it in a text layer. */
  excerpt: Partial<Localized>;
  /** True if an action lacks a figure that its scan shows. */
  hasUnconfirmedFigure: boolean;
}

export interface DocumentReading {
  findings: DocumentFindings;
  pageCount: number;
  scannedPageNumbers: number[];
  /** Best first. */
  passages: Passage[];
  /** The sentences that search may index, one on a line. */
  text: string;
}

/** What is known of a document before it is opened. */
export interface DocumentContext {
  publishedAt: Date;
  /** The attachment's names, then the filing's titles. */
  titles: string[];
  /** The filing's own text in both languages. */
  filingText: string;
  /** An action of a company with another name is not read. Empty if the issuer is unknown. */
  issuerNames: string[];
  maxScannedPages: number;
}

export interface DocumentReader {
  readDocument(bytes: Uint8Array, context: DocumentContext): Promise<DocumentReading>;
  /** Aborted by `stop`. */
  signal: AbortSignal;
  /** Rejects the readings in progress. */
  stop(): Promise<void>;
}
