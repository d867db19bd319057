import type { Command } from 'commander';
import { listCampaigns } from '../ads/campaigns';
import { printLines, runWithDatabase, type AdminContext } from './context';

export function addCampaignCommands(program: Command, context: AdminContext): void {
  program
    .command('list-campaigns')
    .description("print each campaign's dates, views and taps")
    .action(() => printCampaigns(context));
}

async function printCampaigns(context: AdminContext): Promise<void> {
  const campaigns = await runWithDatabase(context, listCampaigns);
  const lines = campaigns.map(({ id, startDate, endDate, viewCount, tapCount, isPaused }) => {
    const label = isPaused ? `${id} (paused)` : id;
    return `${label}: ${startDate} to ${endDate}, ${viewCount} views, ${tapCount} taps`;
  });
  printLines(context, lines, 'No campaigns. Add them with import-campaigns.');
}
