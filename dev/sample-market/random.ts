import { hash } from 'node:crypto';

/** Returns a number in [`minimum`, `maximum`) that depends on `seed` alone, so a restart repeats it. */
export function getSeededNumber(seed: string, minimum: number, maximum: number): number {
  const fraction = hash('sha256', seed, 'buffer').readUInt32BE() / 2 ** 32;
  return minimum + fraction * (maximum - minimum);
}
