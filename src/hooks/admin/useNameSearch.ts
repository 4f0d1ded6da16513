import type { PagedItems } from '../../components/ui';
import {
  NAME_PAGE_SIZE,
  type NamedRow,
  type NameSearch,
} from '../../repositories/organisation/nameSearch';
import { usePagedQuery } from '../usePagedQuery';

/** The live, paged rows of a search. */
export function useNameSearch<Row extends NamedRow>({
  listQuery,
  isMatch,
}: NameSearch<Row>): PagedItems<Row> {
  const { rows, ...list } = usePagedQuery(listQuery, {
    pageSize: NAME_PAGE_SIZE,
  });
  return { ...list, items: rows.filter(isMatch) };
}
