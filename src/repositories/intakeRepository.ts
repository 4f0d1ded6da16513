import {
  OPEN_INTAKE_ENTRIES,
  type IntakeEntry,
  type TrayStatus,
} from '../../domain/intake/IntakeEntry';
import { MAIL_SOURCES, type MailSource } from '../../domain/intake/MailSource';
import { SCAN_BATCHES, type ScanBatch } from '../../domain/intake/ScanBatch';
import type { User } from '../../domain/organisation/User';
import type { ListQuery } from './ListQuery';

/** Waiting entries come oldest first, and those set aside newest first. */
export function buildTrayQuery(
  user: User,
  status: TrayStatus,
): ListQuery<IntakeEntry> {
  return {
    collection: OPEN_INTAKE_ENTRIES,
    filters: [
      ['siteId', 'in', user.siteIds],
      ['status', '==', status],
    ],
    orderBy: [['receivedAt', status === 'waiting' ? 'asc' : 'desc']],
  };
}

export function buildWaitingSinceQuery(
  user: User,
  receivedAt: number,
): ListQuery<IntakeEntry> {
  const query = buildTrayQuery(user, 'waiting');
  return {
    ...query,
    filters: [...query.filters, ['receivedAt', '>=', receivedAt]],
  };
}

export function buildUnfinishedBatchesQuery(user: User): ListQuery<ScanBatch> {
  return {
    collection: SCAN_BATCHES,
    filters: [
      ['siteId', 'in', user.siteIds],
      ['state', 'in', ['analysing', 'splitting']],
    ],
    orderBy: [['receivedAt', 'asc']],
  };
}

export function buildMailSourcesQuery(
  siteIds: string[],
): ListQuery<MailSource> {
  return {
    collection: MAIL_SOURCES,
    filters: [['siteId', 'in', siteIds]],
    orderBy: [['name', 'asc']],
  };
}
