/** A file of the archive cannot be read. The message is for the operator. */
export class ArchiveError extends Error {}
