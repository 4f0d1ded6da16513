import { DomainError } from '../../domain/common/DomainError';
import type { Directory } from '../../domain/organisation/Directory';
import {
  DEFAULT_ORGANISATION_SETTINGS,
  type OrganisationSettings,
} from '../../domain/organisation/OrganisationSettings';
import type { Site } from '../../domain/organisation/Site';
import type { Unit } from '../../domain/organisation/Unit';
import { hasRole, type User } from '../../domain/organisation/User';

export interface OrganisationDocuments {
  sites: Record<string, Site>;
  units: Record<string, Unit>;
  users: Record<string, User>;
}

async function getById<Document extends { id: string }>(
  documents: Record<string, Document>,
  id: string,
): Promise<Document> {
  const document = Object.values(documents).find(
    candidate => candidate.id === id,
  );
  if (!document) {
    throw new DomainError('common.notFound');
  }
  return document;
}

/** A Directory over `organisation` that sees later changes to it. */
export function createMemoryDirectory(
  organisation: OrganisationDocuments,
  settings: Partial<OrganisationSettings> = {},
): Directory {
  return {
    getUser: id => getById(organisation.users, id),
    getUnit: id => getById(organisation.units, id),
    getSite: id => getById(organisation.sites, id),
    getSettings: async () => ({
      ...DEFAULT_ORGANISATION_SETTINGS,
      ...settings,
    }),
    listActiveAdmins: async () =>
      Object.values(organisation.users).filter(
        user => user.active && hasRole(user, 'admin'),
      ),
  };
}
