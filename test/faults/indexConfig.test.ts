import { expect, test } from 'vitest';
import indexFile from '../../firestore.indexes.json';
import { indexConfigSchema } from '../support/indexes/indexCoverage';

/** With billing enabled, for composite indexes and for field overrides alike. */
const MAX_ENTRY_COUNT = 1_000;

/** The server's queries on one field. The emulator neither enforces nor reports their indexes. */
const SINGLE_FIELD_QUERIES = {
  approvals: ['approverKey'],
  attachments: ['sha256'],
  auditEntries: ['at'],
  counters: ['siteCode'],
  jobs: ['leaseExpiresAt'],
  mailItems: [
    'reference',
    'externalRef',
    'emailThread.messageId',
    'assigneeId',
    'ownerUnitId',
    'siteId',
    'unitPath',
  ],
  mailSummaries: ['dispatchState', 'status', 'openDueDate', 'closedAt'],
  routingEvents: ['mailId'],
  searchEntries: ['correspondentAliasId'],
  sites: ['code', 'sortName'],
  units: ['path', 'siteId', 'sortName'],
  users: ['email', 'siteIds', 'sortName', 'unitId'],
};

const { indexes, fieldOverrides } = indexConfigSchema.parse(indexFile);

test('the index file is within the limits of a production database', () => {
  expect(indexes.length).toBeLessThanOrEqual(MAX_ENTRY_COUNT);
  expect(fieldOverrides.length).toBeLessThanOrEqual(MAX_ENTRY_COUNT);
});

test('every composite index has several fields, and at most one array field', () => {
  const invalidIndexes = indexes.filter(
    ({ fields }) =>
      fields.length < 2 || fields.filter(field => field.arrayConfig).length > 1,
  );

  expect(invalidIndexes).toEqual([]);
});

test.each(Object.entries(SINGLE_FIELD_QUERIES))(
  'no override removes an index that a query on %s needs',
  (collectionGroup, fieldPaths) => {
    const overrides = fieldOverrides.filter(
      override => override.collectionGroup === collectionGroup,
    );
    const overriddenPaths = fieldPaths.filter(queriedPath =>
      overrides.some(
        ({ fieldPath }) =>
          fieldPath === '*' || `${queriedPath}.`.startsWith(`${fieldPath}.`),
      ),
    );

    expect(overriddenPaths).toEqual([]);
  },
);
