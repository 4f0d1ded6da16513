import { isPresent } from '../common/arrays';
import { getDateInTimeZone, type CalendarDate } from '../common/calendar';
import { defineCollection } from '../common/collection';
import { getMailAliasId } from '../correspondents/Correspondent';
import type { Attachment } from '../files/Attachment';
import { listReaderKeys } from '../mail/access';
import type { MailChange } from '../mail/MailChange';
import { isRestricted, type MailItem } from '../mail/MailItem';
import { buildMailSummary, type MailSummary } from '../mail/MailSummary';
import {
  hasAnyRole,
  listPrincipalIds,
  MAIL_ROLES,
  type User,
} from '../organisation/User';
import { buildSearchTokens } from './tokens';

const MAX_EXCERPT_LENGTH = 6_000;
const MAX_DATE_NUMBER = 99_999_999;
const MAX_INSTANT_NUMBER = 99_999_999_999_999;

type Flags = Record<string, true>;

/**
 * The searchable form of an item. Its arrays are stored as maps, because a query
 * takes one `array-contains` but any number of equality filters, which Firestore
 * intersects without a composite index. So every document read is a match.
 */
export interface SearchEntry extends SearchEntryState {
  tokens: Flags;
  excerpt: string;
}

/** The part of an entry that a move can change. */
interface SearchEntryState extends Pick<
  MailItem,
  'siteId' | 'direction' | 'status'
> {
  isArchived: boolean;
  readers: Flags;
  units: Flags;
  /** Null for mail that the correspondent directory leaves out. */
  correspondentAliasId: string | null;
  summary: MailSummary;
}

export const SEARCH_ENTRIES = defineCollection<SearchEntry>('searchEntries');

function toFlags(keys: string[]): Flags {
  return Object.fromEntries(keys.map(key => [key, true]));
}

function getDeputyKey(approverKey: string): string {
  return `deputy:${approverKey}`;
}

/** The keys with which `user` matches `SearchEntry.readers`. Equivalent to `canReadMail`. */
export function listSearchKeys(user: User, now: number): string[] {
  const principalIds = hasAnyRole(user, MAIL_ROLES)
    ? listPrincipalIds(user, now)
    : [];
  return [...listReaderKeys(user), ...principalIds.map(getDeputyKey)];
}

/** Entry ids start with this, so later dates sort first and a date range is an id range. */
export function getEntryIdPrefix(receivedDate: CalendarDate): string {
  return String(
    MAX_DATE_NUMBER - Number(receivedDate.replaceAll('-', '')),
  ).padStart(8, '0');
}

function buildEntryId(item: MailItem): string {
  const prefix = getEntryIdPrefix(
    getDateInTimeZone(item.receivedAt, item.timeZone),
  );
  return `${prefix}-${MAX_INSTANT_NUMBER - item.receivedAt}-${item.id}`;
}

export function buildSearchEntryState(item: MailItem): SearchEntryState {
  const deputyKeys =
    item.approverKey && !isRestricted(item)
      ? [getDeputyKey(item.approverKey)]
      : [];
  return {
    siteId: item.siteId,
    direction: item.direction,
    status: item.status,
    isArchived: item.status === 'archived',
    readers: toFlags([...item.readers, ...deputyKeys]),
    units: toFlags(item.unitPath),
    correspondentAliasId: getMailAliasId(item),
    summary: buildMailSummary(item),
  };
}

export function buildSearchEntry(item: MailItem): SearchEntry {
  return {
    ...buildSearchEntryState(item),
    tokens: toFlags(item.searchTokens),
    excerpt: item.searchExcerpt,
  };
}

/** Recomputes the search fields of `change.after`. Needed when its details, body or `attachments` (all of them) change. */
export function indexMailChange(
  change: MailChange,
  attachments: Pick<Attachment, 'ocrText'>[],
): MailChange {
  const item = change.after;
  const attachmentText = attachments
    .map(({ ocrText }) => ocrText)
    .filter(isPresent)
    .join('\n');
  const searchExcerpt = [item.externalRef, item.body, attachmentText]
    .filter(Boolean)
    .join(' · ')
    .slice(0, MAX_EXCERPT_LENGTH)
    .replace(/\s+/g, ' ');
  return {
    ...change,
    after: {
      ...item,
      searchTokens: buildSearchTokens(item, attachmentText),
      searchExcerpt,
      searchEntryId: buildEntryId(item),
    },
  };
}
