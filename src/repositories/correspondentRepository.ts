import type { Firestore } from 'firebase/firestore';
import { removeDuplicates } from '../../domain/common/arrays';
import {
  CORRESPONDENTS,
  getContact,
  joinNameWords,
  type Contact,
  type Correspondent,
} from '../../domain/correspondents/Correspondent';
import { listRows } from './listRows';
import {
  getQueryToken,
  listTokenFilters,
  matchesSearch,
  NAME_PAGE_SIZE,
  type NameSearch,
} from './organisation/nameSearch';

const MAX_SUGGESTION_COUNT = 4;

export function buildCorrespondentSearch(
  siteIds: readonly string[],
  searchText: string,
): NameSearch<Correspondent> {
  return {
    listQuery: {
      collection: CORRESPONDENTS,
      filters: [
        ...listTokenFilters(searchText),
        ['isListed', '==', true],
        ['siteId', 'in', siteIds],
        ['survivorCount', '==', 0],
      ],
      orderBy: [['sortName', 'asc']],
    },
    isMatch: entry => matchesSearch(entry, searchText),
  };
}

/** Names that start with `typedText` come first. A contact that several sites hold is listed once. */
export async function listContactSuggestions(
  firestore: Firestore,
  siteIds: readonly string[],
  typedText: string,
): Promise<Contact[]> {
  const tokens = removeDuplicates([
    joinNameWords(typedText),
    getQueryToken(typedText),
  ]);
  const pages = await Promise.all(
    tokens.map(token =>
      listRows(
        firestore,
        buildCorrespondentSearch(siteIds, token).listQuery,
        NAME_PAGE_SIZE,
      ),
    ),
  );
  const contacts = pages
    .flat()
    .filter(entry => matchesSearch(entry, typedText))
    .map(getContact);
  const contactsByJson = new Map(
    contacts.map(contact => [JSON.stringify(contact), contact]),
  );
  return [...contactsByJson.values()].slice(0, MAX_SUGGESTION_COUNT);
}
