import { createHash } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export async function digestStringAsync(algorithm, text, { encoding }) {
  return createHash(algorithm).update(text).digest(encoding);
}
