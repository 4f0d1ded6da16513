import { expect, test } from 'vitest';
import { buildSite, buildUnit, buildUser } from '../../../dev/backend/builders';
import { getClientFirestore } from '../../../dev/backend/getClientFirestore';
import { buildMailItem, seedMail } from '../../../dev/backend/seedMail';
import { DAY_MS } from '../../../domain/common/calendar';
import type { Site } from '../../../domain/organisation/Site';
import type { Unit } from '../../../domain/organisation/Unit';
import { USERS } from '../../../domain/organisation/User';
import { listRows } from '../../../src/repositories/listRows';
import { buildInboxQuery } from '../../../src/repositories/mailRepository';
import { setUpEmptyBackend } from '../../support/setUpBackend';

const backend = await setUpEmptyBackend();

function buildUnits(
  siteCount: number,
  unitCountPerSite: number,
): [Site, Unit][] {
  return Array.from({ length: siteCount }, () => buildSite()).flatMap(site =>
    Array.from({ length: unitCountPerSite }, (): [Site, Unit] => [
      site,
      buildUnit(site),
    ]),
  );
}

test.each([
  { siteCount: 40, unitCountPerSite: 1, unitStep: 1 },
  { siteCount: 1, unitCountPerSite: 500, unitStep: 13 },
])(
  'a manager of $unitCountPerSite units at each of $siteCount sites gets a complete inbox, earliest due first',
  async ({ siteCount, unitCountPerSite, unitStep }) => {
    const units = buildUnits(siteCount, unitCountPerSite);
    const manager = buildUser(null, {
      role: 'manager',
      siteIds: [...new Set(units.map(([site]) => site.id))],
      managedUnitIds: units.map(([, unit]) => unit.id),
    });
    const newestFirst = units
      .filter((_, index) => index % unitStep === 0)
      .map(([site, unit], index) =>
        buildMailItem(site, unit, index + 1, {
          receivedAt: Date.now() - index * DAY_MS,
          responsibleUnitId: unit.id,
        }),
      );
    await Promise.all([
      backend.putDocuments(USERS, [manager]),
      seedMail(backend, newestFirst),
    ]);

    const rows = await listRows(
      getClientFirestore(backend, manager),
      buildInboxQuery(manager, 'ToProcess'),
      100,
    );

    expect(rows.map(row => row.id)).toEqual(
      newestFirst.map(item => item.id).reverse(),
    );
  },
);
