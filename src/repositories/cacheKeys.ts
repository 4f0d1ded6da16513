import type { Collection } from '../../domain/common/collection';
import type { ListQuery } from './ListQuery';

export function getDocumentKey(
  collection: Collection<unknown>,
  id: string,
): string {
  return `${collection.name}/${id}`;
}

export function getListKey<Row>(
  listQuery: ListQuery<Row>,
  pageSize: number,
): string {
  return JSON.stringify([listQuery, pageSize]);
}
