import { v5 as uuidV5 } from 'uuid';
import { isPresent } from '../common/arrays';
import { defineCollection } from '../common/collection';
import { splitWords } from '../common/text';
import {
  isRestricted,
  type MailDetails,
  type MailItem,
} from '../mail/MailItem';
import { buildSearchable, type Searchable } from '../organisation/Searchable';

const CORRESPONDENT_ID_NAMESPACE = '3d9a7c1e-52b4-4f68-8e0d-b71c4a96f2e5';

export const CONTACT_FIELDS = [
  'correspondentName',
  'correspondentOrg',
  'correspondentEmail',
  'correspondentAddress',
  'correspondentFax',
] as const;

export type ContactField = (typeof CONTACT_FIELDS)[number];
export type Contact = Pick<MailDetails, ContactField>;
type ContactName = Pick<Contact, 'correspondentName' | 'correspondentOrg'>;

/** What a clerk decided about an entry. */
interface Curation {
  /** The automatic entries whose mail belongs to this one. */
  aliasIds: string[];
  /** The values that a clerk typed. They win over those of any mail. */
  overrides: Partial<Contact>;
}

/**
 * An entry of a site's directory. Mail writes an automatic entry without reading
 * it, under an id derived from the name. Editing or merging replaces automatic
 * entries with a curated one, which mail never writes.
 */
export interface Correspondent extends Searchable {
  id: string;
  siteId: string;
  /** Null, with `isListed` false, while no normal mail is known to name the entry. */
  contact: Partial<Contact> | null;
  isListed: boolean;
  /** 1 once `survivorId` is set, else 0. A number, because `increment(0)` initialises it without a read. */
  survivorCount: number;
  /** The curated entry that replaced this one. */
  survivorId?: string;
  curation?: Curation;
}

export const CORRESPONDENTS = defineCollection<Correspondent>('correspondents');

/** The id of an automatic entry. Case, accents and punctuation don't change it. */
export function getAliasId(siteId: string, contact: ContactName): string {
  const names = [contact.correspondentName, contact.correspondentOrg ?? ''];
  const keys = names.map(name => splitWords(name).join(' '));
  return uuidV5([siteId, ...keys].join('/'), CORRESPONDENT_ID_NAMESPACE);
}

/** Null for restricted and internal mail, which the directory leaves out. */
export function getMailAliasId(item: MailItem): string | null {
  return isRestricted(item) || item.direction === 'internal'
    ? null
    : getAliasId(item.siteId, item);
}

export function listAliasIds(entry: Correspondent): string[] {
  return entry.curation?.aliasIds ?? [entry.id];
}

/** Takes each field from the first of `sources` that has it. */
export function combineContacts(
  ...sources: (Partial<Contact> | null)[]
): Contact {
  const findValue = (field: ContactField) =>
    sources.map(source => source?.[field]).find(isPresent) ?? null;
  return {
    correspondentName: findValue('correspondentName') ?? '',
    correspondentOrg: findValue('correspondentOrg'),
    correspondentEmail: findValue('correspondentEmail'),
    correspondentAddress: findValue('correspondentAddress'),
    correspondentFax: findValue('correspondentFax'),
  };
}

export function getContact(entry: Correspondent): Contact {
  return combineContacts(entry.contact);
}

/** A name as one word. Its prefixes find a name whose separate words are all common. */
export function joinNameWords(name: string): string {
  return splitWords(name).join('');
}

/** The fields that make an entry show in lists as `contact`. */
export function buildListing(contact: Contact) {
  const name = contact.correspondentName;
  return {
    contact,
    isListed: true,
    ...buildSearchable(
      name,
      joinNameWords(name),
      contact.correspondentOrg ?? '',
    ),
  };
}
