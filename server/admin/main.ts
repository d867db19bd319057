import { runAdminCommand } from './program';

process.exitCode = await runAdminCommand(process.argv.slice(2), {
  environment: process.env,
  now: () => new Date(),
  output: console,
});
