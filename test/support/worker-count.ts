/** A test worker opens about 20 connections at most, and PostgreSQL allows 100 by default. */
export const MAX_WORKER_COUNT = 4;
