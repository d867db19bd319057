import { MINUTE_MS } from '@egx/rules/durations';

export const MAX_FILE_BYTES = 30 * 1024 * 1024;
export const MAX_DOCUMENTS_PER_FILING = 6;
/** Later pages of a file are not read. */
export const MAX_PAGES = 40;
export const MAX_SCANNED_PAGES_PER_DOCUMENT = 8;
export const MAX_SCANNED_PAGES_PER_FILING = 16;
export const MAX_CHARACTERS_PER_PAGE = 20_000;
/** A4 at 200 dpi has 3.9 million. A larger page is rendered at a lower resolution. */
export const MAX_PIXELS_PER_PAGE = 5_000_000;
/** The slowest real file takes a minute of CPU time, and a busy machine gives a worker a fraction of a core. */
export const READ_TIMEOUT_MS = 10 * MINUTE_MS;
/** For a worker's JavaScript heap, and for each of its three WebAssembly memories. */
export const MAX_HEAP_MEGABYTES = 512;
export const MAX_CROP_BYTES = 30_000;
export const MAX_PASSAGE_LENGTH = 700;
