import type { Command } from 'commander';
import { setAlertsPaused } from '../alerts/pause';
import { runWithDatabase, type AdminContext } from './context';

export function addAlertCommands(program: Command, context: AdminContext): void {
  program
    .command('pause-alerts')
    .description('stop sending pushes from all server processes')
    .action(async () => {
      await runWithDatabase(context, (db) => setAlertsPaused(db, true));
      context.output.log('Alerts are paused. Pushes that fall due meanwhile are not sent later.');
    });
  program
    .command('resume-alerts')
    .description('send pushes again')
    .action(async () => {
      await runWithDatabase(context, (db) => setAlertsPaused(db, false));
      context.output.log('Alerts are on.');
    });
}
