import { expect, test } from 'vitest';
import { buildSite, buildUnit, buildUser } from '../../../dev/backend/builders';
import { getClientFirestore } from '../../../dev/backend/getClientFirestore';
import { buildMailItem, seedMail } from '../../../dev/backend/seedMail';
import { DAY_MS } from '../../../domain/common/calendar';
import type { MailItem } from '../../../domain/mail/MailItem';
import type { Site } from '../../../domain/organisation/Site';
import type { Unit } from '../../../domain/organisation/Unit';
import { USERS, type User } from '../../../domain/organisation/User';
import { listRows } from '../../../src/repositories/listRows';
import { buildInboxQuery } from '../../../src/repositories/mailRepository';
import { setUpEmptyBackend } from '../../support/setUpBackend';

const backend = await setUpEmptyBackend();

const listIds = (documents: { id: string }[]) => documents.map(({ id }) => id);

/** A later `index` gives a later due date. */
function buildItem(site: Site, unit: Unit, index: number): MailItem {
  return buildMailItem(site, unit, index + 1, {
    receivedAt: Date.UTC(2026, 0, 1) + index * DAY_MS,
  });
}

async function listInboxIds(user: User, items: MailItem[]): Promise<string[]> {
  await Promise.all([
    backend.putDocuments(USERS, [user]),
    seedMail(backend, items),
  ]);
  return listIds(
    await listRows(
      getClientFirestore(backend, user),
      buildInboxQuery(user, 'ToProcess'),
      100,
    ),
  );
}

test('a clerk of 40 sites gets a complete inbox, earliest due first', async () => {
  const sites = Array.from({ length: 40 }, () => buildSite());
  const items = sites.map((site, index) =>
    buildItem(site, buildUnit(site), index),
  );
  const clerk = buildUser(null, {
    role: 'clerk',
    siteIds: listIds(sites).reverse(),
  });

  expect(await listInboxIds(clerk, items)).toEqual(listIds(items));
});

test('a manager of 500 units gets a complete inbox, earliest due first', async () => {
  const site = buildSite();
  const manager = buildUser(null, { role: 'manager', siteIds: [site.id] });
  const units = Array.from({ length: 500 }, () =>
    buildUnit(site, { managerUserId: manager.id }),
  );
  const items = units
    .filter((_, index) => index % 25 === 0)
    .map((unit, index) => buildItem(site, unit, index));

  expect(
    await listInboxIds(
      { ...manager, managedUnitIds: listIds(units).reverse() },
      items,
    ),
  ).toEqual(listIds(items));
});
