import { availableParallelism } from 'node:os';

// Each worker runs a server, and more than four could exhaust PostgreSQL's default of 100 connections.
export const TEST_WORKER_COUNT = Math.min(4, availableParallelism());
