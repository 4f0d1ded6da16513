import { beforeAll, describe, expect, test, vi } from 'vitest';
import { createImportClient } from '../../../dev/backend/createImportClient';
import { listAuditEntriesContract } from '../../../domain/admin/contracts';
import {
  TABLE_KINDS,
  type ImportReport,
} from '../../../domain/admin/import/ImportReport';
import { JOBS } from '../../../domain/common/Job';
import { UNITS } from '../../../domain/organisation/Unit';
import { USERS } from '../../../domain/organisation/User';
import { createFirstAdmin } from '../../../functions/src/admin/createFirstAdmin';
import { STEP_ROW_COUNT } from '../../../functions/src/admin/importJob';
import { OrganisationWriter } from '../../../functions/src/admin/OrganisationWriter';
import { setUpEmptyBackend } from '../../support/setUpBackend';
import { setUpAdminTests } from './setUpAdminTests';

const { backend, users, units, sites, admin, mail, getUser, getUnit } =
  await setUpAdminTests();
const emptyBackend = await setUpEmptyBackend();
const { startImport, importTable, exportTable } = createImportClient(backend);

const buildUsersFile = (...rows: string[]) =>
  ['email,name,role,unit,sites,active', ...rows].join('\n');
const importUsers = (...rows: string[]) =>
  importTable(users.admin, 'users', buildUsersFile(...rows));
const importUnits = (...rows: string[]) =>
  importTable(
    users.admin,
    'units',
    ['name,site,parent,active', ...rows].join('\n'),
  );

function listRefusals(report: ImportReport) {
  return report.rows.refused.map(row => [row.rowNumber, row.problem?.code]);
}

async function findUser(email: string) {
  return (await backend.listDocuments(USERS)).find(
    user => user.email === email,
  );
}

describe('a users file', () => {
  test('in a dry run is reported by row and cause, and saves nothing', async () => {
    const storedUsers = await backend.listDocuments(USERS);
    const file = buildUsersFile(
      'new@northfield.example,New Person,employee,Finance,HQ1,yes',
      `${users.employee.email},Emma Rossi,clerk,Finance,HQ1,yes`,
      `${users.processor.email},Priya Shah,processor,Finance,HQ1,yes`,
      'a@northfield.example,A,employee,Nowhere,HQ1,yes',
      'b@northfield.example,B,employee,Finance,ZZZ,yes',
      'c@northfield.example,C,employee,Finance,BR2,yes',
    );
    const report = await importTable(users.admin, 'users', file, {
      isDryRun: true,
    });

    expect(report.counts).toMatchObject({ added: 1, changed: 1, unchanged: 1 });
    expect(report.rows.changed[0]?.changes).toEqual([
      { field: 'role', before: 'employee', after: 'clerk' },
    ]);
    expect(listRefusals(report)).toEqual([
      [5, 'admin.unknownUnit'],
      [6, 'admin.unknownSite'],
      [7, 'admin.unitSiteMissing'],
    ]);
    expect(await backend.listDocuments(USERS)).toEqual(storedUsers);
  });

  test('changes nothing on a second run', async () => {
    const row = 'twice@northfield.example,Twice,processor,Legal,BR2 HQ1,yes';
    await importUsers(row);
    expect((await importUsers(row)).counts).toMatchObject({
      added: 0,
      changed: 0,
      unchanged: 1,
    });
  });

  test('keeps the values of the columns that it lacks', async () => {
    const user = await admin.addUser(units.legal, {
      phone: '+33612345678',
      extraRoles: ['clerk'],
    });
    await importUsers(`${user.email},New Name,processor,Legal,HQ1,`);
    expect(await getUser(user)).toMatchObject({
      displayName: 'New Name',
      phone: '+33612345678',
      extraRoles: ['clerk'],
      active: true,
    });
  });

  test('returns the mail of a user whom it demotes to the unit', async () => {
    const user = await admin.addUser(units.finance);
    const { mailId } = await mail.registerMail(users.clerk, units.finance.id);
    await mail.moveMail(users.manager, mailId, {
      action: 'assign',
      userId: user.id,
    });
    await importUsers(`${user.email},Sam Taylor,employee,Finance,HQ1,yes`);
    expect(await mail.getItem(mailId)).toMatchObject({
      assigneeId: null,
      status: 'registered',
    });
  });

  test('cannot demote the admin who imports it', async () => {
    const report = await importUsers(
      `${users.admin.email},Ada Novak,employee,Directorate,HQ1,yes`,
    );
    expect(listRefusals(report)).toEqual([[2, 'admin.ownRightsInImport']]);
  });

  test('cannot reach beyond the sites of a site admin', async () => {
    const siteAdmin = await admin.addUser(units.branch, { role: 'admin' });
    const report = await importTable(
      siteAdmin,
      'users',
      buildUsersFile('far@northfield.example,Far,admin,Finance,HQ1,yes'),
    );
    expect(listRefusals(report)).toEqual([[2, 'admin.outsideOwnSites']]);
  });

  test('must name the site of a unit whose name two of the row’s sites have', async () => {
    const branchLegal = await admin.addUnit({
      name: 'Legal',
      siteId: sites.branch.id,
    });
    const report = await importUsers(
      'vague@northfield.example,Vague,employee,Legal,HQ1 BR2,yes',
      'exact@northfield.example,Exact,employee,br2 / legal,HQ1 BR2,yes',
    );
    expect(listRefusals(report)).toEqual([[2, 'admin.ambiguousUnit']]);
    expect((await findUser('exact@northfield.example'))?.unitId).toBe(
      branchLegal.id,
    );
  });

  test('is logged with the users that it adds', async () => {
    await importUsers(
      'logged@northfield.example,Logged,employee,Finance,HQ1,yes',
    );
    const { entries } = await backend.call(
      users.admin,
      listAuditEntriesContract,
      { after: null },
    );
    expect(entries[0]).toMatchObject({
      action: 'usersImported',
      changes: [{ after: ['logged@northfield.example'] }],
    });
  });

  test('and an editor that race for an address add one user', async () => {
    const email = 'raced@northfield.example';
    await startImport(
      users.admin,
      'users',
      buildUsersFile(`${email},Raced,employee,Finance,HQ1,yes`),
    );
    await Promise.allSettled([
      backend.waitForJobs(),
      admin.addUser(units.finance, { email }),
    ]);
    const storedUsers = await backend.listDocuments(USERS);
    expect(storedUsers.filter(user => user.email === email)).toHaveLength(1);
  });

  test('resumes from its last step after a failed write', async () => {
    const firstStepRows = Array<string>(STEP_ROW_COUNT).fill(
      'early@northfield.example,Early,employee,Finance,HQ1,yes',
    );
    const file = buildUsersFile(
      ...firstStepRows,
      'late@northfield.example,Late,employee,Finance,HQ1,yes',
    );
    const jobId = await startImport(users.admin, 'users', file);
    const { commitChanges } = OrganisationWriter.prototype;
    vi.spyOn(OrganisationWriter.prototype, 'commitChanges')
      .mockImplementationOnce(commitChanges)
      .mockRejectedValueOnce(new Error('Injected write failure'));
    await backend.waitForJobs();
    expect(await backend.getDocument(JOBS, jobId)).toMatchObject({
      doneCount: STEP_ROW_COUNT,
      result: null,
    });

    await backend.runSchedule('resumeJobs');
    await backend.waitForJobs();
    expect(await backend.getDocument(JOBS, jobId)).toMatchObject({
      status: 'done',
      result: { counts: { added: 2 } },
    });
  });

  test('without a required column fails as a whole', async () => {
    await expect(
      importTable(
        users.admin,
        'users',
        'email,name,role,unit,active\na,b,c,d,e',
      ),
    ).rejects.toMatchObject({
      code: 'admin.csvMissingColumns',
      params: { columns: 'sites' },
    });
  });
});

describe('a units file', () => {
  test('may list a child before its parent', async () => {
    await importUnits(
      'Payroll,HQ1,Staff',
      'Staff,BR2,Resources',
      'Resources,HQ1,Directorate',
    );
    const payroll = (await backend.listDocuments(UNITS)).find(
      unit => unit.name === 'Payroll',
    );
    expect(payroll?.path).toHaveLength(4);
  });

  test('may turn a branch of the tree upside down', async () => {
    const top = await admin.addUnit({ name: 'Top' });
    const middle = await admin.addUnit({
      name: 'Middle',
      parentUnitId: top.id,
    });
    const bottom = await admin.addUnit({
      name: 'Bottom',
      parentUnitId: middle.id,
    });
    await importUnits('Top,HQ1,Bottom', 'Middle,HQ1,');
    expect((await getUnit(top)).path).toEqual([middle.id, bottom.id, top.id]);
  });

  test('may retire a parent together with its child', async () => {
    await importUnits('Typing,HQ1,', 'Telex,HQ1,Typing');
    const report = await importUnits('Typing,HQ1,,no', 'Telex,HQ1,Typing,no');
    expect(report.counts).toMatchObject({ changed: 2, refused: 0 });
  });

  test('cannot put a stored unit under its own child', async () => {
    expect(listRefusals(await importUnits('Directorate,HQ1,Finance'))).toEqual([
      [2, 'admin.unitCycle'],
    ]);
  });
});

describe('an export', () => {
  beforeAll(async () => {
    const letterhead = {
      ...sites.hq.letterhead,
      footer: '- "Quoted", and\n=two lines',
    };
    await admin.changeSite(sites.hq, {
      holidays: ['2027-05-01', '2027-12-25'],
      letterhead,
    });
    const unit = await admin.addUnit({ name: '@Tax/Customs' });
    await admin.addUser(unit, {
      displayName: '=HYPERLINK("x")',
      phone: '+33612345678',
      extraRoles: ['clerk', 'manager'],
    });
  });

  test('keeps a name that starts like a formula as text', async () => {
    expect(await exportTable(users.admin, 'users')).toContain(
      `"'=HYPERLINK(""x"")"`,
    );
  });

  test.each(TABLE_KINDS)('of %s imports back unchanged', async kind => {
    const report = await importTable(
      users.admin,
      kind,
      await exportTable(users.admin, kind),
    );
    expect(report.counts).toMatchObject({
      added: 0,
      changed: 0,
      refused: 0,
      incomplete: 0,
    });
  });

  test('for a site admin holds only their sites', async () => {
    const siteAdmin = await admin.addUser(units.branch, { role: 'admin' });
    const text = await exportTable(siteAdmin, 'users');
    expect(text).toContain(users.branchClerk.email);
    expect(text).not.toContain(users.clerk.email);
  });

  test('rebuilds the organisation in an empty deployment', async () => {
    const firstAdmin = await createFirstAdmin(
      emptyBackend.firestore,
      users.admin,
    );
    const target = createImportClient(emptyBackend);
    for (const kind of ['sites', 'units', 'users', 'units'] as const) {
      await target.importTable(
        firstAdmin,
        kind,
        await exportTable(users.admin, kind),
      );
    }

    const sortLines = (text: string) => text.split('\r\n').sort();
    for (const kind of TABLE_KINDS) {
      expect(sortLines(await target.exportTable(firstAdmin, kind))).toEqual(
        sortLines(await exportTable(users.admin, kind)),
      );
    }
  });
});
