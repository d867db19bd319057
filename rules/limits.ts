export const QUOTE_DELAY_MINUTES = 15;
export const MAX_GUEST_STOCKS = 10;
export const MAX_USER_STOCKS = 100;
export const MAX_EXPLANATION_LENGTH = 400;
export const MAX_SEARCH_LENGTH = 100;
export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
