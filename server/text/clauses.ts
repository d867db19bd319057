import type { Sentence } from './sentences';

/** Returns the index of the token after the first comma, or -1. */
export function findCommaIndex({ separators }: Sentence): number {
  return separators.findIndex((separator) => /[,،]/.test(separator));
}
