import { Filter, type Firestore } from 'firebase-admin/firestore';
import type { Directory } from '../../../domain/organisation/Directory';
import {
  DEFAULT_ORGANISATION_SETTINGS,
  ORGANISATION_SETTINGS_ID,
  SETTINGS,
} from '../../../domain/organisation/OrganisationSettings';
import { SITES } from '../../../domain/organisation/Site';
import { UNITS } from '../../../domain/organisation/Unit';
import { USERS, type User } from '../../../domain/organisation/User';
import { getCollection, listDocuments } from './collections';
import type { DocumentReader } from './DocumentReader';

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
    getUnit: unitId => reader.get(UNITS, unitId),
    getSite: siteId => reader.get(SITES, siteId),
    getSettings: async () =>
      (await reader.find(SETTINGS, ORGANISATION_SETTINGS_ID)) ??
      DEFAULT_ORGANISATION_SETTINGS,
    listActiveAdmins: () =>
      (activeAdmins ??= listDocuments(getActiveAdminsQuery(firestore))),
  };
}
