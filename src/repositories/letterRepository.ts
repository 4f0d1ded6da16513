import {
  LETTER_TEMPLATES,
  type LetterTemplate,
} from '../../domain/letters/LetterTemplate';
import { REGISTRY_KEY } from '../../domain/mail/access';
import {
  MAIL_SUMMARIES,
  type MailSummary,
} from '../../domain/mail/MailSummary';
import type { User } from '../../domain/organisation/User';
import type { ListQuery } from './ListQuery';
import {
  listTokenFilters,
  matchesSearch,
  type NameSearch,
} from './organisation/nameSearch';

/** Approved letters that wait for the registry, oldest first. */
export function buildDispatchQuery(user: User): ListQuery<MailSummary> {
  return {
    collection: MAIL_SUMMARIES,
    filters: [
      ['siteId', 'in', user.siteIds],
      ['waitingFor', 'array-contains-any', [REGISTRY_KEY]],
      ['status', '==', 'awaiting_approval'],
    ],
    orderBy: [['createdAt', 'asc']],
  };
}

export function buildLetterTemplateSearch(
  searchText: string,
): NameSearch<LetterTemplate> {
  return {
    listQuery: {
      collection: LETTER_TEMPLATES,
      filters: listTokenFilters(searchText),
      orderBy: [['sortName', 'asc']],
    },
    isMatch: template => matchesSearch(template, searchText),
  };
}
