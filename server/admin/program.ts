import { Command, CommanderError } from 'commander';
import { SettingsError } from '../platform/environment';
import { addAlertCommands } from './alert-commands';
import { addAuditHistoryCommand } from './audit-history-command';
import { addCampaignCommands } from './campaign-commands';
import { AdminError, type AdminContext } from './context';
import { addDocumentCommands } from './document-commands';
import { addEditorCommands } from './editor-commands';
import { addHistoryCommands } from './history-commands';
import { addHolidayCommands } from './holiday-commands';
import { addImportCommands } from './import-commands';
import { addRereadCommand } from './reread-command';
import { addSourceCommands } from './source-commands';

/** Runs one command line and returns its exit code. */
export async function runAdminCommand(commandArguments: string[], context: AdminContext): Promise<number> {
  const { output } = context;
  const program = new Command('npm run admin --')
    .description('Administers the server. It reads the same settings, from the environment or from .env.')
    .showHelpAfterError('Pass --help for usage.')
    .configureOutput({
      writeOut: (text) => output.log(text.trimEnd()),
      writeErr: (text) => output.error(text.trimEnd()),
    })
    .exitOverride();
  addEditorCommands(program, context);
  addImportCommands(program, context);
  addHolidayCommands(program, context);
  addCampaignCommands(program, context);
  addAlertCommands(program, context);
  addSourceCommands(program, context);
  addHistoryCommands(program, context);
  addAuditHistoryCommand(program, context);
  addRereadCommand(program, context);
  addDocumentCommands(program, context);

  try {
    await program.parseAsync(commandArguments, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (!(error instanceof AdminError || error instanceof SettingsError)) throw error;
    output.error(error.message);
    return 1;
  }
}
