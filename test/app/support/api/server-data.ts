import { createViewer } from '../records';

/** What the default resolvers serve. A test assigns its own records. */
export const serverData = {};

beforeEach(() => {
  Object.assign(serverData, {
    /** The published events, in feed order. */
    events: [],
    companies: [],
    calendarEntries: [],
    /** The one account, with its watchlist and inbox. */
    user: createViewer(),
    watchlist: [],
    alerts: [],
  });
});
