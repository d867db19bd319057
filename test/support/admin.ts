import { runAdminCommand } from '@egx/server/admin/program';

/** Runs an admin command in this process, with `environment` as its settings. */
export async function runAdmin(commandArguments, environment = {}) {
  const outputLines = [];
  const errorLines = [];
  const exitCode = await runAdminCommand(commandArguments, {
    environment,
    now: () => new Date(),
    output: { log: (line) => outputLines.push(line), error: (line) => errorLines.push(line) },
  });
  return { exitCode, stdout: outputLines.join('\n'), stderr: errorLines.join('\n') };
}
