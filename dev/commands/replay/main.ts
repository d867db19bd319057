import { Command } from 'commander';
import { runCommand } from '../../tooling/command';
import { resolveArgumentPath } from '../../tooling/paths';
import { replayFile } from './replay-file';

await new Command('npm run -s replay --')
  .description('Runs records through the pipeline and prints the final state of each as a JSON line.')
  .argument('<file>', 'a JSON Lines file of item and quote records', resolveArgumentPath)
  .action((filePath: string) =>
    runCommand(async ({ signal }) => {
      process.stdout.write(await replayFile(filePath, signal));
    }),
  )
  .parseAsync();
