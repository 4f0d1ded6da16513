import { DAY_MS } from '../../../domain/common/calendar';

/** A document that a TTL policy of firestore.indexes.json deletes. The policy ignores numbers, hence the Date. */
export interface Expiring {
  expiresAt: Date;
}

export function buildExpiry(now: number, retentionDays: number): Expiring {
  return { expiresAt: new Date(now + retentionDays * DAY_MS) };
}
