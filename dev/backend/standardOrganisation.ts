import { randomUUID } from 'node:crypto';
import { SITES, type Site } from '../../domain/organisation/Site';
import { UNITS, type Unit } from '../../domain/organisation/Unit';
import { USERS, type Role, type User } from '../../domain/organisation/User';
import { buildSite, buildUnit, buildUser } from './builders';
import type { DocumentAccess } from './createDocumentAccess';

function buildMember(
  unit: Unit,
  role: Role,
  displayName: string,
  fields: Partial<User> = {},
): User {
  const email = `${displayName.toLowerCase().replace(' ', '.')}@northfield.example`;
  return buildUser(unit, { role, displayName, email, ...fields });
}

function buildManagedUnit(
  site: Site,
  fields: Partial<Unit> & { managerName: string },
  parent?: Unit,
): [Unit, User] {
  const managerUserId = randomUUID();
  const unit = buildUnit(site, { ...fields, managerUserId }, parent);
  return [
    unit,
    buildMember(unit, 'manager', fields.managerName, {
      id: managerUserId,
      managedUnitIds: [unit.id],
    }),
  ];
}

/**
 * Directorate (HQ1) is the parent of Finance (HQ1), Legal (HQ1) and Branch
 * Office (BR2). Ids are new on each call, because all backends share one Auth project.
 */
export function buildOrganisation() {
  const hq = buildSite();
  const branchSite = buildSite({ name: 'Riverside Branch', code: 'BR2' });
  const [root, director] = buildManagedUnit(hq, {
    name: 'Directorate',
    managerName: 'Diana Okafor',
    childCount: 3,
  });
  const [finance, manager] = buildManagedUnit(
    hq,
    { name: 'Finance', managerName: 'Marc Dubois' },
    root,
  );
  const [legal, legalManager] = buildManagedUnit(
    hq,
    { name: 'Legal', managerName: 'Laura Klein' },
    root,
  );
  const [branch, branchManager] = buildManagedUnit(
    branchSite,
    { name: 'Branch Office', managerName: 'Bruno Haddad' },
    root,
  );
  return {
    sites: { hq, branch: branchSite },
    units: { root, finance, legal, branch },
    users: {
      admin: buildMember(root, 'admin', 'Ada Novak', {
        siteIds: [hq.id, branchSite.id],
      }),
      clerk: buildMember(root, 'clerk', 'Clara Jensen'),
      director,
      manager,
      processor: buildMember(finance, 'processor', 'Priya Shah'),
      secondProcessor: buildMember(finance, 'processor', 'Simon Weber'),
      employee: buildMember(finance, 'employee', 'Emma Rossi'),
      inactiveProcessor: buildMember(finance, 'processor', 'Ivan Petrov', {
        active: false,
      }),
      legalManager,
      legalProcessor: buildMember(legal, 'processor', 'Leo Santos'),
      branchClerk: buildMember(branch, 'clerk', 'Bella Moreau'),
      branchManager,
      branchProcessor: buildMember(branch, 'processor', 'Ben Larsen'),
    },
  };
}

export type Organisation = ReturnType<typeof buildOrganisation>;

/** Writes the organisation's documents directly. */
export async function seedOrganisation(
  backend: DocumentAccess,
  organisation = buildOrganisation(),
): Promise<Organisation> {
  await Promise.all([
    backend.putDocuments(SITES, Object.values(organisation.sites)),
    backend.putDocuments(UNITS, Object.values(organisation.units)),
    backend.putDocuments(USERS, Object.values(organisation.users)),
  ]);
  return organisation;
}
