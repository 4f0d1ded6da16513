import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildUser } from '../../../dev/backend/builders';
import { buildOrganisation } from '../../../dev/backend/standardOrganisation';
import {
  canManageAtSite,
  isActiveAdmin,
} from '../../../domain/admin/adminScope';
import { applyDeactivation } from '../../../domain/admin/applyDeactivation';
import { applyRetirement } from '../../../domain/admin/applyRetirement';
import { applyUnit } from '../../../domain/admin/applyUnit';
import { applyUser } from '../../../domain/admin/applyUser';
import type { TableSource } from '../../../domain/admin/DraftTable';
import {
  getUnitFields,
  getUserFields,
} from '../../../domain/admin/editableFields';
import { OrganisationDraft } from '../../../domain/admin/OrganisationDraft';
import { DomainError } from '../../../domain/common/DomainError';
import type { Unit } from '../../../domain/organisation/Unit';
import { ROLES, type User } from '../../../domain/organisation/User';
import { buildUserSearchable } from '../../../domain/organisation/userSearch';

const organisation = buildOrganisation();
const storedSites = Object.values(organisation.sites);
const storedUnits = Object.values(organisation.units);
const storedUsers = Object.values(organisation.users);

function createTableSource<Document extends { id: string }>(
  documents: Document[],
): TableSource<Document> {
  return {
    getById: async id =>
      documents.find(document => document.id === id) ??
      expect.unreachable(`No document has id=${id}`),
    listByKeys: async () => documents,
  };
}

/** The source returns whole tables, which the draft filters. */
function createDraft(): OrganisationDraft {
  const source = {
    sites: createTableSource(storedSites),
    units: createTableSource(storedUnits),
    users: createTableSource(storedUsers),
    listSubtree: async () => storedUnits,
    listMembers: async () => storedUsers,
    listActiveAdmins: async () => storedUsers,
    countSites: async () => storedSites.length,
    isSiteCodeUsed: async () => false,
    listSiteUnits: async () => storedUnits,
    hasOpenMail: async () => false,
  };
  return new OrganisationDraft(source, organisation.users.admin.id, () =>
    crypto.randomUUID(),
  );
}

const createIdArbitrary = (documents: { id: string }[]) =>
  fc.constantFrom(...documents.map(({ id }) => id));
const siteId = createIdArbitrary(storedSites);
const unitId = createIdArbitrary(storedUnits);
const userId = createIdArbitrary(storedUsers);
const name = fc.constantFrom('Alpha', 'Beta', 'Finance');

const commandArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('saveUnit' as const),
    id: unitId,
    fields: fc.oneof(
      fc.record({ name }),
      fc.record({ parentUnitId: fc.option(unitId) }),
      fc.record({ siteId, managerUserId: fc.option(userId, { freq: 2 }) }),
    ),
  }),
  fc.record({
    type: fc.constant('saveUser' as const),
    id: userId,
    fields: fc.record(
      {
        displayName: name,
        role: fc.constantFrom(...ROLES),
        unitId,
        siteIds: fc.uniqueArray(siteId),
        active: fc.boolean(),
      },
      { requiredKeys: [] },
    ),
  }),
  fc.record({
    type: fc.constant('retireUnit' as const),
    id: unitId,
    successorId: unitId,
  }),
  fc.record({
    type: fc.constant('deactivateUser' as const),
    id: userId,
    successorId: userId,
  }),
);
type Command =
  typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyCommand(
  draft: OrganisationDraft,
  command: Command,
): Promise<unknown> {
  const { units, users } = draft;
  switch (command.type) {
    case 'saveUnit': {
      const unit = await units.getById(command.id);
      return applyUnit(draft, unit, {
        ...getUnitFields(unit),
        ...command.fields,
      });
    }
    case 'saveUser': {
      const user = await users.getById(command.id);
      return applyUser(draft, user, {
        ...getUserFields(user),
        ...command.fields,
      });
    }
    case 'retireUnit':
      return applyRetirement(
        draft,
        await units.getById(command.id),
        await units.getById(command.successorId),
      );
    case 'deactivateUser':
      return applyDeactivation(
        draft,
        await users.getById(command.id),
        await users.getById(command.successorId),
      );
  }
}

interface State {
  units: Unit[];
  users: User[];
  isRefused: boolean;
  changeCount: number;
}

/** Runs random commands, and calls `assertState` after each. */
function assertInvariant(assertState: (state: State) => void) {
  const property = fc.asyncProperty(
    fc.array(commandArbitrary, { minLength: 8 }),
    async commands => {
      const draft = createDraft();
      for (const command of commands) {
        const isRefused = await applyCommand(draft, command).then(
          () => false,
          error =>
            error instanceof DomainError ? true : Promise.reject(error),
        );
        assertState({
          units: draft.units.overlayResult(storedUnits, () => true),
          users: draft.users.overlayResult(storedUsers, () => true),
          isRefused,
          changeCount: draft.changeCount,
        });
        draft.takeChanges();
      }
    },
  );
  return fc.assert(property, { seed: 4, numRuns: 30 });
}

test('a refused command changes nothing', () =>
  assertInvariant(({ isRefused, changeCount }) => {
    expect(isRefused && changeCount > 0).toBe(false);
  }));

test('paths and child counts follow the parents', () =>
  assertInvariant(({ units }) => {
    for (const unit of units) {
      const parent = units.find(({ id }) => id === unit.parentUnitId);
      expect(unit.path).toEqual([...(parent?.path ?? []), unit.id]);
      expect(unit.childCount).toBe(
        units.filter(child => child.parentUnitId === unit.id).length,
      );
    }
  }));

test('each manager is eligible, and agrees with their units', () =>
  assertInvariant(({ units, users }) => {
    for (const user of users) {
      const managedUnits = units.filter(unit => unit.managerUserId === user.id);
      expect([...user.managedUnitIds].sort()).toEqual(
        managedUnits.map(({ id }) => id).sort(),
      );
      expect(
        managedUnits.every(
          unit =>
            unit.managerName === user.displayName &&
            canManageAtSite(user, unit.siteId),
        ),
      ).toBe(true);
    }
  }));

test('each user is in an active unit at one of their sites, and has its name', () =>
  assertInvariant(({ units, users }) => {
    for (const user of users) {
      const unit = units.find(({ id }) => id === user.unitId);
      expect([unit?.active, unit?.name]).toEqual([true, user.unitName]);
      expect(user.siteIds).toContain(unit?.siteId);
    }
  }));

test('search tokens follow each user', () =>
  assertInvariant(({ users }) => {
    for (const user of users.filter(
      candidate => !storedUsers.includes(candidate),
    )) {
      expect(user.nameTokens.join()).toBe(
        buildUserSearchable(user).nameTokens.join(),
      );
    }
  }));

test('a unit with more than 1,000 members cannot be merged', async () => {
  const { finance, legal } = organisation.units;
  const draft = createDraft();
  const member = buildUser(finance);
  for (let index = 0; index < 1_000; index += 1) {
    draft.users.putDocument({ ...member, id: `member-${index}` });
  }
  await expect(applyRetirement(draft, finance, legal)).rejects.toThrow(
    'admin.tooManyMembers',
  );
});

test('an active admin remains', () =>
  assertInvariant(({ users }) => {
    expect(users.some(isActiveAdmin)).toBe(true);
  }));
