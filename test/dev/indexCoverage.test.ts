import { expect, test } from 'vitest';
import { isQueryServed, type Index } from '../support/indexes/indexCoverage';

/** In `notation`, `-a` is descending and `a[]` is an array filter. */
function parseIndex(notation: string): Index {
  return {
    collectionGroup: 'items',
    queryScope: 'COLLECTION',
    fields: notation.split(' ').map(field => {
      const fieldPath = field.replace(/\W/g, '');
      return field.endsWith('[]')
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : {
            fieldPath,
            order: field.startsWith('-') ? 'DESCENDING' : 'ASCENDING',
          };
    }),
  };
}

function isServedBy(query: string, indexes: string[]): boolean {
  return isQueryServed(parseIndex(query), {
    indexes: indexes.map(parseIndex),
    fieldOverrides: [],
  });
}

test.each<[string, string, string[]]>([
  ['the exact composite index', 'siteId -at -__name__', ['siteId -at']],
  [
    'equality fields in another order',
    'readers[] siteId -at',
    ['siteId readers[] -at'],
  ],
  [
    'merged indexes with the same ordering',
    'siteId status -at',
    ['siteId -at', 'status -at'],
  ],
  ['merged single-field indexes', 'siteId status __name__', []],
  ['a composite index of two orderings', '-at name', ['-at name']],
])('a query is served by %s', (_description, query, indexes) => {
  expect(isServedBy(query, indexes)).toBe(true);
});

test.each<[string, string, string[]]>([
  ['single-field indexes when it is ordered', 'siteId sortName __name__', []],
  ['single-field indexes when it has an array filter', 'active roles[]', []],
  ['an index of the opposite direction', 'siteId -at', ['siteId at']],
  ['an index with an extra field', 'siteId -at', ['siteId status -at']],
  ['indexes that cover only some filters', 'siteId status -at', ['siteId -at']],
  [
    'indexes with different orderings',
    'siteId status -at',
    ['siteId -at', 'status -dueAt'],
  ],
  [
    'an index whose document order differs',
    'siteId -at __name__',
    ['siteId -at'],
  ],
])('a query is not served by %s', (_description, query, indexes) => {
  expect(isServedBy(query, indexes)).toBe(false);
});

test('an exempted field has no single-field index', () => {
  const fieldOverrides = [
    { collectionGroup: 'items', fieldPath: 'status', indexes: [] },
  ];
  expect(
    isQueryServed(parseIndex('siteId status'), { indexes: [], fieldOverrides }),
  ).toBe(false);
});

test('a collection group has no automatic index', () => {
  const query: Index = {
    ...parseIndex('siteId'),
    queryScope: 'COLLECTION_GROUP',
  };
  expect(isQueryServed(query, { indexes: [], fieldOverrides: [] })).toBe(false);
});
