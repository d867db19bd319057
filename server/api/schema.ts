import './accounts/sign-in';
import './accounts/user';
import './ads/ads';
import './ads/review';
import './alerts/devices';
import './alerts/inbox';
import './calendar/entries';
import './events/event';
import './events/feed';
import './events/manifest';
import './events/subscription';
import './events/thread';
import './events/withdrawal';
import './market/companies';
import './review/calendar-entries';
import './review/edits';
import './review/event-review';
import './review/manual-events';
import './review/queue';
import './review/reports';
import './search/events';
import './review/sources';
import './stocks/stock';
import './stocks/watched-stocks';
import './stocks/watchlist';
import { builder } from './builder';

/** Each import above registers its subject's types and fields on `builder`. */
export const schema = builder.toSchema();
