import pLimit from 'p-limit';

/** Bounds the uploads that one process holds in memory, across all its requests. */
export const limitTransfers = pLimit(12);
