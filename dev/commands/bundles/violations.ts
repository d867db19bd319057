export const MAX_BUNDLE_BYTES = 8_000_000;

export interface Bundle {
  platform: string;
  byteCount: number;
  /** The `sources` of its source map. Expo writes them from the workspace root, as in `/app/index.ts`. */
  sources: string[];
}

/** Describes each reason why `bundle` must not be released. */
export function findViolations({ platform, byteCount, sources }: Bundle): string[] {
  const violations = sources
    .filter((source) => /^\/(dev|test)\//.test(source))
    .map((source) => `contains ${source}`);
  // If Expo changed the form of the paths, the filter above would pass every bundle.
  if (!sources.includes('/app/index.ts')) violations.push('has a source map without /app/index.ts');
  if (byteCount > MAX_BUNDLE_BYTES) violations.push(`is larger than ${formatMegabytes(MAX_BUNDLE_BYTES)}`);
  return violations.map((violation) => `The ${platform} bundle ${violation}`);
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}
