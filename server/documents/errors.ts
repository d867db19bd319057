/** A document that cannot be fetched or read. Editors see the message. */
export class DocumentError extends Error {
  override name = 'DocumentError';
}
