import { availableParallelism } from 'node:os';

/** A worker opens up to 20 connections, and PostgreSQL allows 100 by default. */
const MAX_WORKER_COUNT = 4;

export const WORKER_COUNT = Math.min(availableParallelism(), MAX_WORKER_COUNT);
