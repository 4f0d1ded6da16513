import { buildPrefixTokens } from '../common/text';
import { buildSearchable, type Searchable } from './Searchable';
import { hasAnyRole, MAIL_ROLES, type User } from './User';

/** Site tokens repeat for each of a user's sites, so they are short. The caller checks the whole word. */
const MAX_SITE_PREFIX_LENGTH = 5;
/** Keeps a user with every site under Firestore's 40,000 index entries a document. */
const MAX_SITE_PREFIX_COUNT = 41;

type SearchedFields = Pick<
  User,
  'displayName' | 'email' | 'role' | 'extraRoles' | 'siteIds' | 'active'
>;

/**
 * Matches the active users with a mail role at one site. A query has only one
 * `array-contains`, so the site is part of the token. An empty `prefix` matches them all.
 */
export function getSiteToken(siteId: string, prefix: string): string {
  return `${siteId}:${[...prefix].slice(0, MAX_SITE_PREFIX_LENGTH).join('')}`;
}

function listSiteTokens(user: SearchedFields): string[] {
  if (!user.active || !hasAnyRole(user, MAIL_ROLES)) {
    return [];
  }
  const [localPart] = user.email.split('@');
  const prefixes = [
    '',
    ...buildPrefixTokens(`${user.displayName} ${localPart}`),
  ];
  return user.siteIds.flatMap(siteId =>
    prefixes
      .filter(prefix => [...prefix].length <= MAX_SITE_PREFIX_LENGTH)
      .slice(0, MAX_SITE_PREFIX_COUNT)
      .map(prefix => getSiteToken(siteId, prefix)),
  );
}

export function buildUserSearchable(user: SearchedFields): Searchable {
  const { sortName, nameTokens } = buildSearchable(
    user.displayName,
    user.email,
  );
  return { sortName, nameTokens: [...nameTokens, ...listSiteTokens(user)] };
}
