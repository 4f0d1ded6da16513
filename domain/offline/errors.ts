import type { ErrorCatalog } from '../common/errors';

export const OFFLINE_ERRORS = {
  'offline.storageFull': 'refused',
  /** Params: maxCount. */
  'offline.queueFull': 'refused',
  /** Params: fileName. */
  'offline.uploadFailed': 'unavailable',
} as const satisfies ErrorCatalog;
