import { runCommand } from '../../tooling/command';
import { CommandError } from '../../tooling/errors';
import { exportBundles, readBundles } from './export';
import { findViolations, formatMegabytes } from './violations';

await runCommand(async ({ signal }) => {
  await exportBundles(signal);
  const bundles = await readBundles();
  for (const { platform, byteCount, sources } of bundles) {
    console.log(`${platform}: ${formatMegabytes(byteCount)} of Hermes bytecode from ${sources.length} files`);
  }
  const violations = bundles.flatMap(findViolations);
  if (violations.length > 0) throw new CommandError(violations.join('\n'));
});
