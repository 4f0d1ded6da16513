import { expect, test } from 'vitest';
import {
  saveSiteContract,
  saveUnitContract,
  saveUserContract,
} from '../../../domain/admin/contracts';
import { UNITS } from '../../../domain/organisation/Unit';
import { USERS } from '../../../domain/organisation/User';
import { createFirstAdmin } from '../../../functions/src/admin/createFirstAdmin';
import { setUpEmptyBackend } from '../../support/setUpBackend';

const backend = await setUpEmptyBackend();
const admin = await createFirstAdmin(backend.firestore, {
  email: ' Ada@Office.example ',
  displayName: 'Ada Okafor',
});

test('the first admin is active and has no site or unit', async () => {
  expect(await backend.getDocument(USERS, admin.id)).toMatchObject({
    email: 'ada@office.example',
    role: 'admin',
    active: true,
    siteIds: [],
    unitId: null,
  });
});

test('a second first admin is refused', async () => {
  await expect(
    createFirstAdmin(backend.firestore, {
      email: 'eve@office.example',
      displayName: 'Eve',
    }),
  ).rejects.toMatchObject({ code: 'admin.adminExists' });
});

test('the first admin builds an office from nothing', async () => {
  const site = await backend.call(admin, saveSiteContract, {
    site: { name: 'Head office', code: 'hq1', timeZone: 'Europe/Paris' },
  });
  const unitFields = { name: 'Office', siteId: site.id };
  const unit = await backend.call(admin, saveUnitContract, {
    unit: unitFields,
  });
  const manager = await backend.call(admin, saveUserContract, {
    user: {
      email: 'max@office.example',
      displayName: 'Max Roy',
      role: 'manager',
      unitId: unit.id,
      siteIds: [site.id],
    },
  });
  await backend.call(admin, saveUnitContract, {
    unitId: unit.id,
    unit: { ...unitFields, managerUserId: manager.id },
  });
  await backend.waitForJobs();

  expect(await backend.getDocument(USERS, admin.id)).toMatchObject({
    siteIds: [site.id],
    unitId: unit.id,
    unitName: 'Office',
  });
  expect(await backend.getDocument(USERS, manager.id)).toMatchObject({
    managedUnitIds: [unit.id],
  });
  expect(await backend.getDocument(UNITS, unit.id)).toMatchObject({
    managerName: 'Max Roy',
    path: [unit.id],
  });
});
