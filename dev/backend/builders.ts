import { randomUUID } from 'node:crypto';
import {
  buildSearchable,
  type Searchable,
} from '../../domain/organisation/Searchable';
import type { Site } from '../../domain/organisation/Site';
import type { Unit } from '../../domain/organisation/Unit';
import type { User } from '../../domain/organisation/User';
import { buildUserSearchable } from '../../domain/organisation/userSearch';

export function buildSite(fields: Partial<Site> = {}): Site {
  const { name = 'Headquarters' } = fields;
  return {
    id: randomUUID(),
    name,
    code: 'HQ1',
    active: true,
    timeZone: 'UTC',
    currency: 'EUR',
    language: 'en',
    weekendDays: [0, 6],
    holidays: [],
    letterhead: {
      organisationName: 'Northfield Council',
      address: '1 Market Square\nNorthfield',
      contactLine: 'registry@northfield.example',
      footer: '',
    },
    ...buildSearchable(name),
    ...fields,
  };
}

/** A root unit of `site`, or a child of `parent`. */
export function buildUnit(
  site: Site,
  fields: Partial<Unit> = {},
  parent?: Unit,
): Unit {
  const { id = randomUUID(), name = 'General Affairs' } = fields;
  return {
    id,
    siteId: site.id,
    siteName: site.name,
    name,
    parentUnitId: parent?.id ?? null,
    path: [...(parent?.path ?? []), id],
    childCount: 0,
    managerUserId: null,
    managerName: null,
    active: true,
    successorUnitId: null,
    canProcessorsSend: false,
    approvalSteps: [],
    ...buildSearchable(name),
    ...fields,
  };
}

/** An active member of `unit`, with access to its site. */
export function buildUser(unit: Unit | null, fields: Partial<User> = {}): User {
  const { id = randomUUID(), displayName = 'Sam Taylor' } = fields;
  const user: Omit<User, keyof Searchable> = {
    id,
    authSubject: id,
    email: `${id}@northfield.example`,
    displayName,
    phone: null,
    role: 'employee',
    extraRoles: [],
    unitId: unit?.id ?? null,
    unitName: unit?.name ?? null,
    siteIds: unit ? [unit.siteId] : [],
    active: true,
    managedUnitIds: [],
    deputy: null,
    deputyFor: {},
    ...fields,
  };
  return { ...user, ...buildUserSearchable(user) };
}
