import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';

const modeShape = {
  order: z.enum(['ASCENDING', 'DESCENDING']).optional(),
  arrayConfig: z.literal('CONTAINS').optional(),
};
const queryScopeSchema = z
  .enum(['COLLECTION', 'COLLECTION_GROUP'])
  .default('COLLECTION');

export const indexSchema = z.object({
  collectionGroup: z.string(),
  queryScope: queryScopeSchema,
  fields: z.array(z.object({ fieldPath: z.string(), ...modeShape })),
});

/** The content of firestore.indexes.json. */
export const indexConfigSchema = z.object({
  indexes: z.array(indexSchema),
  fieldOverrides: z.array(
    z.object({
      collectionGroup: z.string(),
      fieldPath: z.string(),
      indexes: z.array(
        z.object({ queryScope: queryScopeSchema, ...modeShape }),
      ),
    }),
  ),
});

export type Index = z.output<typeof indexSchema>;
export type IndexConfig = z.output<typeof indexConfigSchema>;
type IndexField = Index['fields'][number];

/**
 * The emulator reports `a == x && b == y` and `a == x order by b` alike. A last
 * field counts as ordered, unless its name shows a map key, an id, a flag or an enum.
 */
const EQUALITY_FIELD_PATTERN =
  /\.|(Id|Key|Type|State)$|^(is|has)[A-Z]|^(active|channel|direction|kind|role|state|status|type)$/;

/** Drops a last `__name__` that has the direction Firestore would give it anyway. */
export function removeImplicitNameField(index: Index): Index {
  const implicitField = {
    fieldPath: '__name__',
    order: index.fields.at(-2)?.order ?? 'ASCENDING',
  };
  const isImplicit = isDeepStrictEqual(index.fields.at(-1), implicitField);
  return isImplicit ? { ...index, fields: index.fields.slice(0, -1) } : index;
}

/** The emulator lists equality fields first, ascending and in alphabetical order. */
function countEqualityFields(fields: IndexField[]): number {
  const firstOrderedIndex = fields.findIndex((field, index) => {
    const isOutOfOrder = field.fieldPath < (fields[index - 1]?.fieldPath ?? '');
    const isOrderedLastField =
      index === fields.length - 1 &&
      !field.arrayConfig &&
      !EQUALITY_FIELD_PATTERN.test(field.fieldPath);
    return field.order === 'DESCENDING' || isOutOfOrder || isOrderedLastField;
  });
  return firstOrderedIndex === -1 ? fields.length : firstOrderedIndex;
}

/** The direction of an index field doesn't matter to an equality filter. */
function isSameFilter(left: IndexField, right: IndexField): boolean {
  return (
    left.fieldPath === right.fieldPath && left.arrayConfig === right.arrayConfig
  );
}

function hasSingleFieldIndex(
  query: Index,
  field: IndexField,
  config: IndexConfig,
): boolean {
  const overrides = config.fieldOverrides.filter(
    ({ collectionGroup }) => collectionGroup === query.collectionGroup,
  );
  const override =
    overrides.find(({ fieldPath }) =>
      `${field.fieldPath}.`.startsWith(`${fieldPath}.`),
    ) ?? overrides.find(({ fieldPath }) => fieldPath === '*');
  if (!override) {
    return query.queryScope === 'COLLECTION';
  }
  return override.indexes.some(
    ({ queryScope, order }) =>
      queryScope === query.queryScope && order === field.order,
  );
}

/** The equality fields of each declared index that filters only on `filters` and then sorts by `ordering`. */
function listMergeableFilters(
  query: Index,
  filters: IndexField[],
  ordering: IndexField[],
  config: IndexConfig,
): IndexField[][] {
  return config.indexes
    .filter(
      index =>
        index.collectionGroup === query.collectionGroup &&
        index.queryScope === query.queryScope,
    )
    .map(removeImplicitNameField)
    .flatMap(({ fields }) => {
      const prefix = fields.slice(0, fields.length - ordering.length);
      const isMergeable =
        isDeepStrictEqual(fields.slice(prefix.length), ordering) &&
        prefix.every(field =>
          filters.some(filter => isSameFilter(field, filter)),
        );
      return isMergeable ? [prefix] : [];
    });
}

/**
 * True if production serves the query shape `query` from `config`: by a
 * single-field index, one composite index, or a merge of equality indexes with
 * the same ordering. An array filter beside any other needs a composite index.
 */
export function isQueryServed(query: Index, config: IndexConfig): boolean {
  const { fields } = removeImplicitNameField(query);
  if (fields.length <= 1) {
    return fields.every(field => hasSingleFieldIndex(query, field, config));
  }
  const filters = fields.slice(0, countEqualityFields(fields));
  const ordering = fields.slice(filters.length);
  const mergeableFilters = listMergeableFilters(
    query,
    filters,
    ordering,
    config,
  );
  if (filters.length === 0) {
    return mergeableFilters.length > 0;
  }
  return filters.every(
    filter =>
      mergeableFilters.flat().some(field => isSameFilter(field, filter)) ||
      (ordering.length === 0 &&
        !filter.arrayConfig &&
        hasSingleFieldIndex(query, filter, config)),
  );
}
