import type { Pool } from 'pg';
import type { DestinationStream, Logger } from 'pino';
import type { Config } from './config';
import type { CompanyCache } from './model/company';
import type { DocumentReader } from './model/document';
import type { Explainer } from './model/event';
import type { MarketFeed } from './model/market-feed';
import type { PushSender } from './model/push-sender';
import type { Database } from './platform/db/database';
import type { NotificationListener } from './platform/db/notifications';
import type { JobQueue } from './platform/jobs/queue';
import type { ErrorReporter } from './platform/monitoring/error-reporter';

/** What an entry point passes to `startServer`. */
export interface Services {
  feeds: MarketFeed[];
  /** Without one, alerts reach the inbox only. */
  pushSender?: PushSender;
  explain: Explainer;
  /** The clock of every product rule. Code reads neither `Date.now()` nor SQL `now()` for one. */
  now: () => Date;
  /** Receives each error-level log entry. */
  errorReporter?: ErrorReporter;
  /** Defaults to standard output. */
  logDestination?: DestinationStream;
}

/** The dependencies of one server process. */
export interface Runtime extends Services {
  config: Config;
  log: Logger;
  pool: Pool;
  db: Database;
  jobs: JobQueue;
  listener: NotificationListener;
  companies: CompanyCache;
  documentReader: DocumentReader;
}

/** What an item needs on its way to an event. An admin command has these without a server's settings. */
export type PipelineRuntime = Pick<Runtime, 'db' | 'jobs' | 'companies' | 'log' | 'explain' | 'now'>;
