import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  deactivateUserContract,
  listAuditEntriesContract,
  retireUnitContract,
  saveSettingsContract,
  saveUnitContract,
  saveUserContract,
} from '../../../domain/admin/contracts';
import {
  getExpectedUnitFields,
  getUserFields,
} from '../../../domain/admin/editableFields';
import { DEFAULT_ORGANISATION_SETTINGS } from '../../../domain/organisation/OrganisationSettings';
import { USERS, type User } from '../../../domain/organisation/User';
import { setUpAdminTests } from './setUpAdminTests';

const { backend, users, units, sites, admin, mail, getUser } =
  await setUpAdminTests();

/** The error code of each request, or 'saved', in alphabetical order. */
async function listOutcomes(requests: Promise<unknown>[]): Promise<string[]> {
  const results = await Promise.allSettled(requests);
  return results
    .map(result =>
      result.status === 'rejected' ? result.reason.code : 'saved',
    )
    .sort();
}

describe('the last admin', () => {
  test('cannot be demoted', async () => {
    await expect(
      admin.changeUser(users.admin, { role: 'clerk' }),
    ).rejects.toMatchObject({ code: 'admin.lastAdmin' });
  });

  test('cannot be deactivated', async () => {
    await expect(
      backend.call(users.admin, deactivateUserContract, {
        userId: users.admin.id,
      }),
    ).rejects.toMatchObject({ code: 'admin.lastAdmin' });
  });

  test('cannot give up a site', async () => {
    await expect(
      admin.changeUser(users.admin, { siteIds: [sites.hq.id] }),
    ).rejects.toMatchObject({ code: 'admin.lastOrganisationAdmin' });
  });

  test('remains when two admins demote themselves at once', async () => {
    const second = await admin.addUser(units.root, {
      role: 'admin',
      siteIds: users.admin.siteIds,
    });
    const outcomes = await listOutcomes(
      [users.admin, second].map(user =>
        admin.changeUser(user, { role: 'clerk' }, user),
      ),
    );
    await backend.putDocuments(USERS, [
      users.admin,
      { ...second, role: 'clerk' },
    ]);

    expect(outcomes).toEqual(['admin.lastAdmin', 'saved']);
  });
});

describe('racing requests', () => {
  test('give an e-mail address to one user', async () => {
    const emails = [
      'race@northfield.example',
      'RACE@northfield.example',
      ' race@northfield.example',
    ];
    const outcomes = await listOutcomes(
      emails.map(email => admin.addUser(units.root, { email })),
    );
    expect(outcomes).toEqual(['admin.emailTaken', 'admin.emailTaken', 'saved']);
  });

  test('give a code to one site', async () => {
    const outcomes = await listOutcomes(
      ['RC1', 'rc1'].map(code => admin.addSite(code)),
    );
    expect(outcomes).toEqual(['admin.siteCodeTaken', 'saved']);
  });

  test('cannot put two units under each other', async () => {
    const [first, second] = [await admin.addUnit(), await admin.addUnit()];
    const outcomes = await listOutcomes([
      admin.changeUnit(first, { parentUnitId: second.id }),
      admin.changeUnit(second, { parentUnitId: first.id }),
    ]);
    expect(outcomes).toEqual(['admin.unitCycle', 'saved']);
  });
});

test('a repeated command returns the first result', async () => {
  const input = {
    commandId: randomUUID(),
    unit: { name: 'Repeated', siteId: sites.hq.id },
  };
  const first = await backend.call(users.admin, saveUnitContract, input);
  expect(await backend.call(users.admin, saveUnitContract, input)).toEqual(
    first,
  );
});

test('a stale editor cannot undo a deactivation', async () => {
  const user = await admin.addUser(units.finance);
  const expectedFields = getUserFields(user);
  await backend.call(users.admin, deactivateUserContract, { userId: user.id });

  await expect(
    backend.call(users.admin, saveUserContract, {
      userId: user.id,
      expectedFields,
      user: expectedFields,
    }),
  ).rejects.toMatchObject({ code: 'common.versionConflict' });
});

test('a stale editor cannot undo a retirement', async () => {
  const unit = await admin.addUnit();
  const expectedFields = getExpectedUnitFields(unit);
  await backend.call(users.admin, retireUnitContract, {
    unitId: unit.id,
    isMerge: false,
  });

  await expect(
    backend.call(users.admin, saveUnitContract, {
      unitId: unit.id,
      expectedFields,
      unit: expectedFields,
    }),
  ).rejects.toMatchObject({ code: 'common.versionConflict' });
});

test('a site code is frozen once a reference uses it', async () => {
  await mail.registerMail(users.clerk, units.finance.id);
  await expect(
    admin.changeSite(sites.hq, { code: 'HQ9' }),
  ).rejects.toMatchObject({ code: 'admin.siteCodeFrozen' });
});

test('a site with active units cannot be deactivated', async () => {
  await expect(
    admin.changeSite(sites.branch, { active: false }),
  ).rejects.toMatchObject({ code: 'admin.siteHasUnits' });
});

test('a unit name is unique within its site', async () => {
  await expect(admin.addUnit({ name: 'FINANCE' })).rejects.toMatchObject({
    code: 'admin.unitNameTaken',
  });
});

test('a processor cannot be named manager of a unit', async () => {
  await expect(
    admin.addUnit({ managerUserId: users.processor.id }),
  ).rejects.toMatchObject({ code: 'admin.invalidManager' });
});

test('a manager cannot give themselves a role', async () => {
  await expect(
    admin.changeUser(users.manager, { extraRoles: ['admin'] }, users.manager),
  ).rejects.toMatchObject({ code: 'common.forbidden' });
});

describe('a site admin', () => {
  let siteAdmin: User;
  beforeAll(async () => {
    siteAdmin = await admin.addUser(units.branch, { role: 'admin' });
  });

  test.each<[string, () => Promise<unknown>]>([
    [
      'take another site',
      () =>
        admin.changeUser(
          siteAdmin,
          { siteIds: users.admin.siteIds },
          siteAdmin,
        ),
    ],
    [
      'change another site',
      () => admin.changeSite(sites.hq, { name: 'Mine' }, siteAdmin),
    ],
    ['add a unit to another site', () => admin.addUnit({}, siteAdmin)],
    [
      'move a unit from another site',
      () =>
        admin.changeUnit(units.legal, { siteId: sites.branch.id }, siteAdmin),
    ],
    [
      'detach a unit from a parent on another site',
      () => admin.changeUnit(units.branch, { parentUnitId: null }, siteAdmin),
    ],
    [
      'add a user to another site',
      () => admin.addUser(units.finance, {}, siteAdmin),
    ],
    [
      'change the address of a user who has more sites',
      () =>
        admin.changeUser(
          users.admin,
          { email: 'mine@northfield.example' },
          siteAdmin,
        ),
    ],
    [
      'deactivate a user of another site',
      () =>
        backend.call(siteAdmin, deactivateUserContract, {
          userId: users.clerk.id,
        }),
    ],
    [
      'merge a unit into another site',
      () =>
        backend.call(siteAdmin, retireUnitContract, {
          unitId: units.branch.id,
          successorUnitId: units.legal.id,
          isMerge: true,
        }),
    ],
  ])('cannot %s', async (_action, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({
      code: 'admin.outsideOwnSites',
    });
  });

  test('cannot change the settings of the whole organisation', async () => {
    await expect(
      backend.call(siteAdmin, saveSettingsContract, {
        settings: DEFAULT_ORGANISATION_SETTINGS,
      }),
    ).rejects.toMatchObject({ code: 'admin.needsEverySite' });
  });

  test('reads only the log of their own sites', async () => {
    await admin.changeUser(users.employee, { displayName: 'Emma Bianchi' });
    await admin.changeUser(users.branchProcessor, { displayName: 'Ben Olsen' });
    const { entries } = await backend.call(
      siteAdmin,
      listAuditEntriesContract,
      { after: null },
    );
    const names = entries.map(entry => entry.subjectName);
    expect(names).toContain('Ben Olsen');
    expect(names).not.toContain('Emma Bianchi');
  });

  test('shares a new site with the admins of every site', async () => {
    const site = await admin.addSite('NEW', siteAdmin);
    expect((await getUser(siteAdmin)).siteIds).toEqual([
      sites.branch.id,
      site.id,
    ]);
    expect((await getUser(users.admin)).siteIds).toContain(site.id);
  });
});

test('the log says who changed what', async () => {
  await admin.changeUser(users.legalProcessor, {
    role: 'clerk',
    siteIds: [sites.hq.id, sites.branch.id],
  });
  const { entries } = await backend.call(
    users.admin,
    listAuditEntriesContract,
    { after: null },
  );

  expect(entries[0]).toMatchObject({
    actorName: users.admin.displayName,
    subjectName: users.legalProcessor.displayName,
    changes: [
      { field: 'role', before: 'processor', after: 'clerk' },
      { field: 'sites', before: ['HQ1'], after: ['HQ1', 'BR2'] },
    ],
  });
});
