import type { Firestore, Transaction } from 'firebase-admin/firestore';
import {
  buildListing,
  combineContacts,
  CONTACT_FIELDS,
  CORRESPONDENTS,
  getAliasId,
  getContact,
  listAliasIds,
  type Contact,
  type Correspondent,
} from '../../../domain/correspondents/Correspondent';
import { isPresent, removeDuplicates } from '../../../domain/common/arrays';
import { MAIL_ITEMS } from '../../../domain/mail/MailItem';
import { SEARCH_ENTRIES } from '../../../domain/search/SearchEntry';
import { getCollection, getDocumentRef } from '../runtime/collections';
import { defineJob } from '../runtime/Endpoint';

const MAX_SOURCE_ITEM_COUNT = 50;

/** The contact details of the latest normal mail under `aliasIds`, newest first. */
async function listMailContacts(
  firestore: Firestore,
  transaction: Transaction,
  aliasIds: string[],
): Promise<Contact[]> {
  const searchEntries = await transaction.get(
    getCollection(firestore, SEARCH_ENTRIES)
      .where('correspondentAliasId', 'in', aliasIds)
      .select('summary.id')
      .limit(MAX_SOURCE_ITEM_COUNT),
  );
  if (searchEntries.empty) {
    return [];
  }
  const items = await transaction.getAll(
    ...searchEntries.docs.map(document =>
      getDocumentRef(firestore, MAIL_ITEMS, document.data().summary.id),
    ),
    { fieldMask: [...CONTACT_FIELDS] },
  );
  return items.map(item => item.data()).filter(isPresent);
}

/** Null if the entry has no mail. It keeps its name if a clerk typed it or an item still has it. */
async function rebuildContact(
  firestore: Firestore,
  transaction: Transaction,
  entry: Correspondent,
): Promise<Contact | null> {
  const current = getContact(entry);
  const overrides = entry.curation?.overrides ?? {};
  const aliasIds = listAliasIds(entry);
  const nameAliasId = entry.curation
    ? getAliasId(entry.siteId, current)
    : entry.id;
  const contacts = [
    ...(await listMailContacts(firestore, transaction, [nameAliasId])),
    ...(aliasIds.length > 1
      ? await listMailContacts(firestore, transaction, aliasIds)
      : []),
  ];
  const [preferred] = contacts;
  if (!preferred) {
    return null;
  }
  const wasRenamed =
    'correspondentName' in overrides || 'correspondentOrg' in overrides;
  const { correspondentName, correspondentOrg } = wasRenamed
    ? current
    : preferred;
  return {
    ...combineContacts(...contacts),
    correspondentName,
    correspondentOrg,
    ...overrides,
  };
}

/** Rewrites an entry from the mail that still names it, or deletes it if none does. */
export const rebuildCorrespondentJob = defineJob<
  { aliasId: string },
  null,
  null
>('rebuildCorrespondent', async ({ firestore }, { input }) => {
  const entries = getCollection(firestore, CORRESPONDENTS);
  await firestore.runTransaction(async transaction => {
    const alias = (await transaction.get(entries.doc(input.aliasId))).data();
    const entry = alias?.survivorId
      ? (await transaction.get(entries.doc(alias.survivorId))).data()
      : alias;
    if (!entry) {
      return;
    }
    const contact = await rebuildContact(firestore, transaction, entry);
    if (contact) {
      transaction.update(entries.doc(entry.id), buildListing(contact));
      return;
    }
    for (const id of removeDuplicates([entry.id, ...listAliasIds(entry)])) {
      transaction.delete(entries.doc(id));
    }
  });
  return { isDone: true, result: null };
});
