import path from 'node:path';
import { LANGUAGES, type Language } from '@egx/rules/language';
import { chromium } from '@playwright/test';
import { Command, Option } from 'commander';
import { startDevServer } from '../../stand-ins/dev-server';
import { startDocumentServer } from '../../stand-ins/document-server';
import { createSampleMarket } from '../../stand-ins/markets';
import { findChromiumPath, PHONE_OPTIONS } from '../../tooling/browser/chromium';
import type { StoreStates } from '../../tooling/browser/storage-state';
import { exportWebApp, serveWebApp } from '../../tooling/browser/web-app';
import { runCommand } from '../../tooling/command';
import { createDatabaseName, dropDatabase } from '../../tooling/databases';
import { resolveArgumentPath, resolveProjectPath } from '../../tooling/paths';
import { waitForDocuments } from '../../tooling/pipeline';
import { addMarketOptions, loadRequestedMarket, type MarketOptions } from '../market-options';
import { captureScreenshot } from './capture';
import { getRouteName, resolveRoute } from './routes';
import {
  ARCHIVE_SHARE_COUNTS,
  createWatchlist,
  README_SCENES,
  SAMPLE_SHARE_COUNTS,
  SAMPLE_TIME,
  type ColorScheme,
  type Scene,
} from './scenes';

interface Options extends MarketOptions {
  route?: string[];
  language: Language[];
  scheme: ColorScheme[];
  width: number;
  height: number;
  stores: StoreStates;
  output: string;
}

const COLOR_SCHEMES = ['light', 'dark'];

const options = addMarketOptions(new Command('npm run screenshots --'))
  .description("Saves the README's screenshots, or one for each --route, language and colour scheme.")
  .option(
    '--route <routes...>',
    ':TOPIC stands for the id of the top event of that topic, :SYMBOL for that of a company',
  )
  .addOption(new Option('--language <languages...>').choices(LANGUAGES).default(LANGUAGES))
  .addOption(new Option('--scheme <schemes...>').choices(COLOR_SCHEMES).default(COLOR_SCHEMES))
  .option('--width <points>', 'viewport width', Number, PHONE_OPTIONS.viewport.width)
  .option('--height <points>', 'viewport height', Number, PHONE_OPTIONS.viewport.height)
  .option(
    '--stores <json>',
    "the state of the app's stores, by name",
    (json) => JSON.parse(json) as StoreStates,
    {},
  )
  .option(
    '--output <directory>',
    'output directory',
    resolveArgumentPath,
    resolveProjectPath('docs/screenshots'),
  )
  .parse()
  .opts<Options>();

await runCommand(async ({ signal, addCleanup }) => {
  const executablePath = findChromiumPath();
  const documentServer = await startDocumentServer();
  addCleanup(documentServer.stop);
  const market =
    (await loadRequestedMarket(options, signal)) ??
    createSampleMarket(() => SAMPLE_TIME, documentServer.origin);
  await exportWebApp(signal);

  const databaseName = createDatabaseName('screenshots');
  addCleanup(() => dropDatabase(databaseName));
  const server = await startDevServer({ databaseName, market, settings: { PORT: '0' } });
  addCleanup(server.stop);
  const webApp = await serveWebApp();
  addCleanup(webApp.stop);
  // Playwright's own SIGINT handler would exit before the database is dropped.
  const browser = await chromium.launch({ executablePath, handleSIGINT: false });
  addCleanup(() => browser.close());

  const shareCounts = options.archive ? ARCHIVE_SHARE_COUNTS : SAMPLE_SHARE_COUNTS;
  await waitForDocuments(server.runtime);
  const watchlist = createWatchlist(shareCounts, server.runtime.companies.getDirectory(), market.now());
  for (const { name, route, language, colorScheme } of options.route?.flatMap(listScenes) ?? README_SCENES) {
    const outputPath = path.join(options.output, `${name}-${language}-${colorScheme}.png`);
    await captureScreenshot(browser, {
      url: new URL(await resolveRoute(server.runtime, route), webApp.url).href,
      apiUrl: server.url,
      dataSource: (options.archive ?? options.feed) ? 'file' : 'sample',
      time: market.now(),
      language,
      colorScheme,
      viewport: { width: options.width, height: options.height },
      stores: { watchlist, ...options.stores },
      outputPath,
    });
    console.log(outputPath);
  }
});

function listScenes(route: string): Scene[] {
  return options.language.flatMap((language) =>
    options.scheme.map((colorScheme) => ({ name: getRouteName(route), route, language, colorScheme })),
  );
}
