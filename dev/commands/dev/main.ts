import { Command } from 'commander';
import { startDevServer } from '../../stand-ins/dev-server';
import { startDocumentServer } from '../../stand-ins/document-server';
import { printMail } from '../../stand-ins/mailbox';
import { createSampleMarket } from '../../stand-ins/markets';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '../../stand-ins/sample-accounts';
import { runCommand } from '../../tooling/command';
import { createDatabaseName, dropDatabase } from '../../tooling/databases';
import { CommandError } from '../../tooling/errors';
import { computePathId, resolveProjectPath } from '../../tooling/paths';
import { addMarketOptions, loadRequestedMarket, type MarketOptions } from '../market-options';
import { runAppServer } from './app-server';
import { findLanAddress, parsePort, resolveFreePort } from './network';

interface Options extends MarketOptions {
  apiPort: number;
  appPort: number;
  lan?: string | true;
  temporary?: boolean;
}

const DOCUMENT_PORT_OFFSET = 100;

const options = addMarketOptions(new Command('npm run dev --'))
  .description('Starts the API and the app on an invented market.')
  .option('--api-port <port>', 'port of the API; 0 takes a free one', parsePort, 4000)
  .option('--app-port <port>', 'port of the app; 0 takes a free one', parsePort, 8081)
  .option('--lan [address]', 'accept phones on the local network')
  .option('--temporary', 'use a new database, and drop it on exit')
  .parse()
  .opts<Options>();

await runCommand(async ({ signal, addCleanup }) => {
  const requestedMarket = await loadRequestedMarket(options, signal);
  const dataPath = options.archive ?? options.feed;
  const apiPort = await resolveFreePort(options.apiPort, '--api-port');
  const appPort = await resolveFreePort(options.appPort, '--app-port');
  if (apiPort === appPort)
    throw new CommandError(`--api-port and --app-port are both ${apiPort}. Change one.`);
  const lanAddress = options.lan === true ? findLanAddress() : options.lan;
  const host = lanAddress ?? 'localhost';
  const apiUrl = `http://${host}:${apiPort}`;

  // Stored links keep their port, so it follows the API's.
  const documentServer = await startDocumentServer(
    options.apiPort && (await resolveFreePort(apiPort + DOCUMENT_PORT_OFFSET, '--api-port')),
  );
  addCleanup(documentServer.stop);
  const market = requestedMarket ?? createSampleMarket(undefined, documentServer.origin);

  const databaseName = options.temporary ? createDatabaseName('dev') : getPersistentDatabaseName(dataPath);
  if (options.reset) await dropDatabase(databaseName);
  if (options.temporary) addCleanup(() => dropDatabase(databaseName));

  const settings = { ...process.env, HOST: lanAddress ? '0.0.0.0' : '127.0.0.1', PORT: String(apiPort) };
  const server = await startDevServer({ databaseName, market, settings, onMail: printMail });
  addCleanup(server.stop);

  function printAddresses(): void {
    console.log(
      [
        `App       http://${host}:${appPort} (browser or development build)`,
        `API       ${apiUrl}/graphql (health: ${apiUrl}/healthz)`,
        `Data      ${dataPath ?? 'invented sample market'}`,
        `Database  ${databaseName}`,
        `Accounts  ${SAMPLE_ACCOUNTS.map((account) => account.email).join(', ')}`,
        `Password  ${SAMPLE_PASSWORD} (mailed codes are printed here)`,
        'Press Ctrl-C to stop.',
      ].join('\n'),
    );
  }
  const appSettings = {
    EXPO_PUBLIC_API_PORT: String(apiPort),
    EXPO_PUBLIC_PUSH_PORT: String(server.pushPort),
    EXPO_PUBLIC_DATA_SOURCE: dataPath ? 'file' : 'sample',
  };
  console.log('Building the app. The first build takes about a minute.');
  await runAppServer({ port: appPort, appSettings, lanAddress, signal, onReady: printAddresses });
});

/** Each checkout, and each feed file or archive in it, has its own database. */
function getPersistentDatabaseName(dataPath = ''): string {
  return `egx_${dataPath ? 'feed' : 'dev'}_${computePathId(resolveProjectPath(), dataPath)}`;
}
