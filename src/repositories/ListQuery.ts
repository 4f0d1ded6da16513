import type { Collection } from '../../domain/common/collection';

type Field<Row> = keyof Row & string;
type FieldPath<Row> = Field<Row> | `${Field<Row>}.${string}`;

type FilterValue = string | number | boolean | null;

/** Matches any of its values. The planner splits a list that exceeds Firestore's limits. */
export type DisjunctiveFilter<Row> = readonly [
  field: FieldPath<Row>,
  operator: 'in' | 'array-contains-any',
  values: readonly FilterValue[],
];

type SimpleFilter<Row> = readonly [
  field: FieldPath<Row>,
  operator: '==' | '<' | '<=' | '>' | '>=' | 'array-contains',
  value: FilterValue,
];

export type Filter<Row> = SimpleFilter<Row> | DisjunctiveFilter<Row>;

/** The field must hold a `FilterValue`. */
export type SortOrder<Row> = readonly [
  field: Field<Row>,
  direction: 'asc' | 'desc',
];

/** A serialisable description of a list, which may take several Firestore queries to read. */
export interface ListQuery<Row> {
  collection: Collection<Row>;
  filters: readonly Filter<NoInfer<Row>>[];
  /** A row must also match every filter of at least one of these branches. */
  anyOf?: readonly (readonly Filter<NoInfer<Row>>[])[];
  /** Must include every field that has a range filter. Ties are ordered by document id. */
  orderBy: readonly SortOrder<NoInfer<Row>>[];
}
