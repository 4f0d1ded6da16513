import { Filter, type Firestore } from 'firebase-admin/firestore';
import type { Directory } from '../../../domain/organisation/Directory';
import {
  DEFAULT_ORGANISATION_SETTINGS,
  ORGANISATION_SETTINGS_ID,
  SETTINGS,
} from '../../../domain/organisation/OrganisationSettings';
import { SITES } from '../../../domain/organisation/Site';
import { UNITS, type Unit } from '../../../domain/organisation/Unit';
import { USERS, type User } from '../../../domain/organisation/User';
import { getCollection, listDocuments } from './collections';
import type { DocumentReader } from './DocumentReader';

/** Only tells `prefetchUnit` which documents to read. No decision uses it, so it may be stale. */
const lastSeenUnits = new Map<string, Pick<Unit, 'siteId' | 'managerUserId'>>();

async function readUnit(reader: DocumentReader, unitId: string): Promise<Unit> {
  const unit = await reader.get(UNITS, unitId);
  lastSeenUnits.set(unitId, {
    siteId: unit.siteId,
    managerUserId: unit.managerUserId,
  });
  return unit;
}

/** Prefetches a unit and, if this process has read it before, its site and manager. */
export function prefetchUnit(reader: DocumentReader, unitId: string): void {
  reader.prefetch(UNITS, unitId);
  reader.prefetch(SITES, lastSeenUnits.get(unitId)?.siteId);
  reader.prefetch(USERS, lastSeenUnits.get(unitId)?.managerUserId);
}

export function getActiveAdminsQuery(firestore: Firestore) {
  return getCollection(firestore, USERS)
    .where('active', '==', true)
    .where(
      Filter.or(
        Filter.where('role', '==', 'admin'),
        Filter.where('extraRoles', 'array-contains', 'admin'),
      ),
    );
}

export function createDirectory(
  firestore: Firestore,
  reader: DocumentReader,
): Directory {
  let activeAdmins: Promise<User[]> | undefined;
  return {
    getUser: userId => reader.get(USERS, userId),
    getUnit: unitId => readUnit(reader, unitId),
    getSite: siteId => reader.get(SITES, siteId),
    getSettings: async () =>
      (await reader.find(SETTINGS, ORGANISATION_SETTINGS_ID)) ??
      DEFAULT_ORGANISATION_SETTINGS,
    listActiveAdmins: () =>
      (activeAdmins ??= listDocuments(getActiveAdminsQuery(firestore))),
  };
}
