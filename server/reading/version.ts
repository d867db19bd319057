/** Increment it with every change to readings or composed wording, so that stored items are read again. */
export const READER_VERSION = 9;
