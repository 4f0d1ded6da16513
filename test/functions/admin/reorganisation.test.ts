import { describe, expect, test, vi } from 'vitest';
import {
  countOpenWorkContract,
  deactivateUserContract,
  retireUnitContract,
} from '../../../domain/admin/contracts';
import { setDeputyContract } from '../../../domain/approvals/contracts';
import { PENDING_APPROVALS } from '../../../domain/approvals/PendingApproval';
import { JOBS } from '../../../domain/common/Job';
import { canReadMail } from '../../../domain/mail/access';
import type { Confidentiality } from '../../../domain/mail/MailItem';
import type { Unit } from '../../../domain/organisation/Unit';
import type { User } from '../../../domain/organisation/User';
import { setUpAdminTests } from './setUpAdminTests';

const { backend, users, units, sites, admin, addTeam, mail, getUser, getUnit } =
  await setUpAdminTests();

type Team = Awaited<ReturnType<typeof addTeam>>;

async function addAssignedMail(
  { unit, manager, processor }: Team,
  confidentiality: Confidentiality = 'normal',
) {
  const { mailId } = await mail.registerMail(users.clerk, unit.id, {
    confidentiality,
  });
  await mail.moveMail(manager, mailId, {
    action: 'assign',
    userId: processor.id,
  });
  return mailId;
}

async function addArchivedMail(team: Team, confidentiality?: Confidentiality) {
  const mailId = await addAssignedMail(team, confidentiality);
  await mail.moveMail(team.manager, mailId, { action: 'close' });
  await mail.moveMail(team.manager, mailId, { action: 'archive' });
  return mailId;
}

async function addPendingLetter({ unit, processor }: Team) {
  return (await mail.submitNewLetter(processor, unit.id)).mailId;
}

async function canRead(user: User, mailId: string) {
  return canReadMail(
    await getUser(user),
    await mail.getItem(mailId),
    Date.now(),
  );
}

async function getApproverKey(mailId: string) {
  return (await backend.getDocument(PENDING_APPROVALS, mailId)).approverKey;
}

/** Earlier jobs finish first, so that only the job of `change` can produce the result. */
async function runChange(change: () => Promise<unknown>) {
  await backend.waitForJobs();
  await change();
  await backend.waitForJobs();
}

function deactivateUser(user: User, successor?: User) {
  return runChange(() =>
    backend.call(users.admin, deactivateUserContract, {
      userId: user.id,
      successorUserId: successor?.id ?? null,
    }),
  );
}

function retireUnit(
  unit: Unit,
  successor: Unit | null,
  { isMerge = false } = {},
) {
  return runChange(() =>
    backend.call(users.admin, retireUnitContract, {
      unitId: unit.id,
      successorUnitId: successor?.id ?? null,
      isMerge,
    }),
  );
}

describe('a leaver', () => {
  test('has their open mail counted', async () => {
    const team = await addTeam();
    await addAssignedMail(team);
    await addArchivedMail(team);
    expect(
      await backend.call(users.admin, countOpenWorkContract, {
        userId: team.processor.id,
      }),
    ).toEqual({ mailCount: 1, approvalCount: 0 });
  });

  test('hands restricted mail to the successor', async () => {
    const team = await addTeam();
    const mailId = await addAssignedMail(team, 'restricted');
    await deactivateUser(team.processor, users.processor);

    expect(await mail.getItem(mailId)).toMatchObject({
      assigneeId: users.processor.id,
      status: 'assigned',
    });
    expect(await canRead(users.processor, mailId)).toBe(true);
  });

  test('without a successor returns mail to the unit', async () => {
    const team = await addTeam();
    const mailId = await addAssignedMail(team);
    await deactivateUser(team.processor);
    expect(await mail.getItem(mailId)).toMatchObject({
      assigneeId: null,
      status: 'registered',
    });
  });

  test('hands approvals and units to a successor who is a manager', async () => {
    const team = await addTeam();
    const letterId = await addPendingLetter(team);
    await deactivateUser(team.manager, users.legalManager);

    expect(await getApproverKey(letterId)).toBe(users.legalManager.id);
    expect((await getUser(users.legalManager)).managedUnitIds).toContain(
      team.unit.id,
    );
  });

  test('stops being a deputy', async () => {
    const deputy = await admin.addUser(units.finance);
    await backend.call(users.manager, setDeputyContract, {
      deputy: {
        userId: deputy.id,
        startDate: '2099-01-01',
        endDate: '2099-01-02',
      },
    });
    await deactivateUser(deputy);
    expect((await getUser(users.manager)).deputy).toBeNull();
  });
});

test('the approvals of a demoted manager go up the tree', async () => {
  const team = await addTeam({ parentUnitId: units.root.id });
  const letterId = await addPendingLetter(team);
  await runChange(() => admin.changeUser(team.manager, { role: 'employee' }));
  expect(await getApproverKey(letterId)).toBe(users.director.id);
});

test('a new manager takes over restricted mail and approvals', async () => {
  const team = await addTeam();
  const mailId = await addAssignedMail(team, 'restricted');
  const letterId = await addPendingLetter(team);
  await runChange(() =>
    admin.changeUnit(team.unit, { managerUserId: users.manager.id }),
  );

  expect(await canRead(users.manager, mailId)).toBe(true);
  expect(await canRead(team.manager, mailId)).toBe(false);
  expect(await getApproverKey(letterId)).toBe(users.manager.id);
});

test('moving a unit moves access to the archives of the units below it', async () => {
  const department = await admin.addUnit({ parentUnitId: units.finance.id });
  const mailId = await addArchivedMail(
    await addTeam({ parentUnitId: department.id }),
  );
  await runChange(() =>
    admin.changeUnit(department, { parentUnitId: units.legal.id }),
  );

  expect(await canRead(users.legalManager, mailId)).toBe(true);
  expect(await canRead(users.manager, mailId)).toBe(false);
});

test('units show the new name of their site', async () => {
  await admin.changeSite(sites.branch, { name: 'Quayside' });
  expect((await getUnit(units.branch)).siteName).toBe('Quayside');
});

describe('a merged unit', () => {
  test('gives its archived restricted mail to the successor', async () => {
    const team = await addTeam();
    const mailId = await addArchivedMail(team, 'restricted');
    await retireUnit(team.unit, units.legal, { isMerge: true });

    expect(await canRead(users.legalManager, mailId)).toBe(true);
    expect(await canRead(team.manager, mailId)).toBe(false);
  });

  test('keeps its assignees when the successor is on another site', async () => {
    const team = await addTeam();
    const mailId = await addAssignedMail(team);
    await retireUnit(team.unit, units.branch, { isMerge: true });
    expect(await mail.getItem(mailId)).toMatchObject({
      siteId: sites.branch.id,
      assigneeId: team.processor.id,
    });
  });
});

describe('a retired unit', () => {
  test('passes on its open mail and keeps its archives', async () => {
    const team = await addTeam();
    const openId = await addAssignedMail(team);
    const archivedId = await addArchivedMail(team);
    await retireUnit(team.unit, units.legal);

    expect((await mail.getItem(openId)).ownerUnitId).toBe(units.legal.id);
    expect((await mail.getItem(archivedId)).ownerUnitId).toBe(team.unit.id);
  });

  test('needs a successor while it has open mail', async () => {
    const unit = await admin.addUnit();
    await mail.registerMail(users.clerk, unit.id);
    await expect(retireUnit(unit, null)).rejects.toMatchObject({
      code: 'admin.unitNotEmpty',
    });
  });

  test('is restored by saving it', async () => {
    const unit = await admin.addUnit();
    await retireUnit(unit, units.legal);
    await admin.changeUnit(unit, {});
    expect(await getUnit(unit)).toMatchObject({
      active: true,
      successorUnitId: null,
    });
  });
});

test('a handover resumes after a failed write', async () => {
  const team = await addTeam();
  const mailIds = [await addAssignedMail(team), await addAssignedMail(team)];
  await backend.waitForJobs();
  const { jobId } = await backend.call(users.admin, deactivateUserContract, {
    userId: team.processor.id,
    successorUserId: users.processor.id,
  });
  vi.spyOn(backend.services.firestore, 'batch').mockImplementationOnce(() => {
    throw new Error('Injected write failure');
  });
  await backend.waitForJobs();
  expect((await backend.getDocument(JOBS, String(jobId))).error).not.toBeNull();

  await backend.runSchedule('resumeJobs');
  await backend.waitForJobs();

  const items = await Promise.all(mailIds.map(mail.getItem));
  expect(items.map(item => item.assigneeId)).toEqual([
    users.processor.id,
    users.processor.id,
  ]);
});
