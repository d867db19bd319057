import { calendarDateSchema } from '@egx/rules/calendar';
import { getMarketDay } from '@egx/rules/market-time';
import type { Command } from 'commander';
import { AdminError, printLines, runWithDatabase, type AdminContext } from './context';

export function addHolidayCommands(program: Command, context: AdminContext): void {
  program
    .command('list-holidays')
    .description('print the holidays and shortened sessions from today on')
    .action(() => printHolidays(context));
  program
    .command('remove-holiday <YYYY-MM-DD>')
    .description('make a holiday an ordinary day again')
    .action((day: string) => removeHoliday(context, day));
}

async function printHolidays(context: AdminContext): Promise<void> {
  const today = getMarketDay(context.now());
  const holidays = await runWithDatabase(context, (db) =>
    db.selectFrom('holidays').selectAll().where('day', '>=', today).orderBy('day').execute(),
  );
  const lines = holidays.map(({ day, earlyCloseTime }) =>
    earlyCloseTime ? `${day}: closes at ${earlyCloseTime}` : `${day}: closed`,
  );
  printLines(context, lines, 'No coming holidays. Add them with import-holidays.');
}

async function removeHoliday(context: AdminContext, day: string): Promise<void> {
  if (!calendarDateSchema.isValidSync(day)) throw new AdminError('The day must be a date as YYYY-MM-DD');
  const { numDeletedRows } = await runWithDatabase(context, (db) =>
    db.deleteFrom('holidays').where('day', '=', day).executeTakeFirstOrThrow(),
  );
  if (!numDeletedRows) throw new AdminError(`${day} is not a holiday`);
  context.output.log(`${day} is no longer a holiday.`);
}
