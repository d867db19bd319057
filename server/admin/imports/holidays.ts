import type { IsoDate, IsoTime } from '@egx/rules/market-time';
import { parseDateCell, parseTimeCell } from '../../platform/csv/cells';
import type { Importer } from './import-rows';

export const holidayImporter: Importer<{ day: IsoDate; earlyCloseTime?: IsoTime }> = {
  columns: {
    day: { header: 'day', isRequired: true, parseCell: parseDateCell },
    earlyCloseTime: { header: 'early_close_time', parseCell: parseTimeCell },
  },
  async saveRow({ transaction }, { day, earlyCloseTime }) {
    const holiday = { day, earlyCloseTime: earlyCloseTime ?? null };
    const stored = await transaction
      .selectFrom('holidays')
      .selectAll()
      .where('day', '=', day)
      .executeTakeFirst();
    await transaction
      .insertInto('holidays')
      .values(holiday)
      .onConflict((conflict) => conflict.column('day').doUpdateSet(holiday))
      .execute();
    return { id: day, previous: stored, current: holiday };
  },
};
