import '../accounts/api/sign-in';
import '../accounts/api/user';
import '../ads/api/ads';
import '../ads/api/review';
import '../alerts/api/devices';
import '../alerts/api/inbox';
import '../calendar/api';
import '../events/api/event';
import '../events/api/feed';
import '../events/api/manifest';
import '../events/api/subscription';
import '../events/api/thread';
import '../events/api/withdrawal';
import '../market/api';
import '../review/api/calendar-entries';
import '../review/api/edits';
import '../review/api/event-review';
import '../review/api/manual-events';
import '../review/api/queue';
import '../review/api/reports';
import '../search/api';
import '../sources/api';
import '../stock/api';
import '../stock/watched-stocks-api';
import '../watchlist/api';
import { builder } from './builder';

/** Each import above registers its subject's types and fields on `builder`. */
export const schema = builder.toSchema();
