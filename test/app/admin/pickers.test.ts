import { describe, expect, test } from 'vitest';
import { buildSite, buildUnit, buildUser } from '../../../dev/backend/builders';
import { getClientFirestore } from '../../../dev/backend/getClientFirestore';
import { SITES } from '../../../domain/organisation/Site';
import { UNITS } from '../../../domain/organisation/Unit';
import { USERS, type User } from '../../../domain/organisation/User';
import {
  readNamePage,
  type NameCursor,
  type NamedRow,
  type NamePage,
  type NameSearch,
} from '../../../src/repositories/organisation/nameSearch';
import { buildSiteSearch } from '../../../src/repositories/organisation/siteRepository';
import { buildUnitSearch } from '../../../src/repositories/organisation/unitRepository';
import {
  buildUserListSearch,
  readUserChoices,
  type UserCursor,
  type UserScope,
} from '../../../src/repositories/organisation/userRepository';
import { setUpBackend } from '../../support/setUpBackend';

const { backend, users, units, sites } = await setUpBackend();
const firestore = getClientFirestore(backend, users.admin);

const regionSites = Array.from({ length: 40 }, (_, index) =>
  buildSite({ name: `Region ${index + 10}`, code: `R${index + 10}` }),
);
const regionUnits = regionSites.map(site =>
  buildUnit(site, { name: 'Registry' }),
);
const regionSiteIds = regionSites.map(site => site.id);
const lawyers = Array.from({ length: 25 }, (_, index) =>
  buildUser(units.legal, {
    role: 'processor',
    displayName: `Zoé Lawyer ${index + 10}`,
  }),
);
await Promise.all([
  backend.putDocuments(SITES, regionSites),
  backend.putDocuments(UNITS, regionUnits),
  backend.putDocuments(USERS, lawyers),
]);

async function readAllPages<Item, Cursor>(
  readPage: (cursor: Cursor | null) => Promise<NamePage<Item, Cursor>>,
  cursor: Cursor | null = null,
): Promise<Item[]> {
  const { items, nextCursor } = await readPage(cursor);
  return nextCursor
    ? [...items, ...(await readAllPages(readPage, nextCursor))]
    : items;
}

async function listIds<Row extends NamedRow>(search: NameSearch<Row>) {
  const rows = await readAllPages<Row, NameCursor>(cursor =>
    readNamePage(firestore, search, cursor),
  );
  return rows.map(row => row.id);
}

async function listUserNames(scope: UserScope, searchText = '') {
  const choices = await readAllPages<User, UserCursor>(cursor =>
    readUserChoices(firestore, scope, searchText, cursor),
  );
  return choices.map(user => user.displayName);
}

describe('the user picker', () => {
  test('lists only the people who handle mail at the site', async () => {
    expect(await listUserNames({ siteId: sites.branch.id })).toEqual([
      'Ada Novak',
      'Bella Moreau',
      'Ben Larsen',
      'Bruno Haddad',
    ]);
  });

  test('lists every member of the preferred unit first, and nobody twice', async () => {
    expect(
      await listUserNames({
        siteId: sites.hq.id,
        preferredUnitId: units.legal.id,
      }),
    ).toEqual([
      'Laura Klein',
      'Leo Santos',
      ...lawyers.map(user => user.displayName),
      'Ada Novak',
      'Clara Jensen',
      'Diana Okafor',
      'Marc Dubois',
      'Priya Shah',
      'Simon Weber',
    ]);
  });

  test.each(['dubois', 'DUB már', 'marc.dubois@northfield.example'])(
    'finds a person at a site by "%s"',
    async searchText => {
      expect(await listUserNames({ siteId: sites.hq.id }, searchText)).toEqual([
        'Marc Dubois',
      ]);
    },
  );

  test('leaves out inactive users', async () => {
    expect(await listUserNames({}, 'ivan')).toEqual([]);
  });
});

test('the admin’s list includes inactive users', async () => {
  expect(await listIds(buildUserListSearch([sites.hq.id], 'ivan'))).toEqual([
    users.inactiveProcessor.id,
  ]);
});

describe.each([30, 40])('a user with %i sites', siteCount => {
  const siteIds = regionSiteIds.slice(0, siteCount);

  test('gets each of their sites, in name order', async () => {
    expect(await listIds(buildSiteSearch({ siteIds }, 'region'))).toEqual(
      siteIds,
    );
  });

  test('gets each of their units once, although all have one name', async () => {
    const expectedIds = regionUnits
      .slice(0, siteCount)
      .map(unit => unit.id)
      .sort();
    expect(await listIds(buildUnitSearch({ siteIds }, 'reg'))).toEqual(
      expectedIds,
    );
  });
});
