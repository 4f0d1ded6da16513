import { expect, onTestFinished, test } from 'vitest';
import { buildUser } from '../../../dev/backend/builders';
import { getClientFirestore } from '../../../dev/backend/getClientFirestore';
import { defineCollection } from '../../../domain/common/collection';
import type { DomainError } from '../../../domain/common/DomainError';
import { listWaitingKeys } from '../../../domain/mail/access';
import {
  MAIL_SUMMARIES,
  type MailSummary,
} from '../../../domain/mail/MailSummary';
import { USERS, type User } from '../../../domain/organisation/User';
import type { ListQuery } from '../../../src/repositories/ListQuery';
import {
  countRows,
  listRows,
  watchRows,
} from '../../../src/repositories/listRows';
import { PAGE_SIZE } from '../../../src/repositories/paging/PagedList';
import { setUpEmptyBackend } from '../../support/setUpBackend';

type Row = Pick<MailSummary, 'id' | 'siteId' | 'waitingFor' | 'updatedAt'>;
const ROWS = defineCollection<Row>(MAIL_SUMMARIES.name);
const POLL_OPTIONS = { timeout: 20_000 };

const backend = await setUpEmptyBackend();

/** A user with 40 sites and 3 keys, and 60 rows that wait for them. Pairs of rows share a sort value. */
async function setUpInbox(name: string) {
  const siteIds = Array.from(
    { length: 40 },
    (_, index) => `${name}-site-${index}`,
  );
  const user = buildUser(null, {
    role: 'clerk',
    extraRoles: ['manager'],
    managedUnitIds: ['unit'],
    siteIds,
  });
  const keys = listWaitingKeys(user);
  const rows = Array.from({ length: 60 }, (_, index): Row => ({
    id: `${name}-${100 + index}`,
    siteId: `${name}-site-${(index * 7) % 40}`,
    waitingFor: keys.slice(index % 3),
    updatedAt: Math.floor(index / 2),
  }));
  await Promise.all([
    backend.putDocuments(USERS, [user]),
    backend.putDocuments(ROWS, rows),
  ]);
  const listQuery: ListQuery<Row> = {
    collection: ROWS,
    filters: [
      ['siteId', 'in', siteIds],
      ['waitingFor', 'array-contains-any', keys],
    ],
    orderBy: [['updatedAt', 'desc']],
  };
  return { user, listQuery, orderedIds: rows.map(row => row.id).reverse() };
}

function openList(user: User, listQuery: ListQuery<Row>) {
  const state: { ids?: string[]; error?: DomainError } = {};
  const list = watchRows(
    getClientFirestore(backend, user),
    listQuery,
    PAGE_SIZE,
    {
      onData: ({ rows }) => (state.ids = rows.map(row => row.id)),
      onError: error => (state.error = error),
    },
  );
  onTestFinished(() => list.close());
  const expectIds = (ids: string[]) =>
    expect.poll(() => state, POLL_OPTIONS).toEqual({ ids });
  return { list, state, expectIds };
}

const inbox = await setUpInbox('shared');

test('pages through the rows of 40 sites in order', async () => {
  const { list, expectIds } = openList(inbox.user, inbox.listQuery);
  for (const rowCount of [25, 50, 60]) {
    await expectIds(inbox.orderedIds.slice(0, rowCount));
    expect(list.loadMore()).toBe(rowCount < 60);
  }
});

test('a row of the second page moves to the top when it is updated', async () => {
  const { user, listQuery, orderedIds } = await setUpInbox('live');
  const { list, expectIds } = openList(user, listQuery);
  await expectIds(orderedIds.slice(0, 25));
  list.loadMore();
  await expectIds(orderedIds.slice(0, 50));

  await backend.updateDocument(ROWS, 'live-120', { updatedAt: 1_000 });

  await expectIds([
    'live-120',
    ...orderedIds.slice(0, 50).filter(id => id !== 'live-120'),
  ]);
});

test('a list that the rules refuse reports a refusal', async () => {
  const employee = buildUser(null, { siteIds: inbox.user.siteIds });
  await backend.putDocuments(USERS, [employee]);
  const { state } = openList(employee, inbox.listQuery);
  await expect
    .poll(() => state.error?.code, POLL_OPTIONS)
    .toBe('common.forbidden');
});

test('a one-off read returns the first rows', async () => {
  const rows = await listRows(
    getClientFirestore(backend, inbox.user),
    inbox.listQuery,
    5,
  );
  expect(rows.map(row => row.id)).toEqual(inbox.orderedIds.slice(0, 5));
});

test.each([
  [100, 60],
  [20, 20],
])('a count of 60 rows capped at %i is %i', async (cap, expectedCount) => {
  const firestore = getClientFirestore(backend, inbox.user);
  expect(await countRows(firestore, inbox.listQuery, cap)).toBe(expectedCount);
});
