import type { Pool } from 'pg';
import type { DestinationStream, Logger } from 'pino';
import type { PushSender } from './alerts/push-sender';
import type { Config } from './config';
import type { Database } from './db/database';
import type { JobQueue } from './db/jobs';
import type { NotificationListener } from './db/notifications';
import type { Explainer } from './events/event';
import type { CompanyCache } from './market/company-cache';
import type { ErrorReporter } from './monitoring/error-reporter';
import type { MarketFeed } from './sources/market-feed';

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
}
