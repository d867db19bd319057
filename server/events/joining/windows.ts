/** Similar wording joins two items this many days apart. */
export const WORDING_WINDOW_DAYS = 2;
/** Equal facts join two items this many days apart. No event spans longer. */
export const EVENT_WINDOW_DAYS = 7;
/** A denial or a correction answers an event this many days older. */
export const ANSWER_WINDOW_DAYS = 30;
/** Two stages of a dividend, capital change, deal, halt or IPO are linked this many days apart. */
export const STAGE_WINDOW_DAYS = 180;
