import type { Firestore, Transaction } from 'firebase-admin/firestore';
import {
  buildListing,
  combineContacts,
  CONTACT_FIELDS,
  CORRESPONDENTS,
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

/** The contact details of the entry's latest normal mail, newest first. */
async function listMailContacts(
  firestore: Firestore,
  transaction: Transaction,
  entry: Correspondent,
): Promise<Contact[]> {
  const searchEntries = await transaction.get(
    getCollection(firestore, SEARCH_ENTRIES)
      .where('correspondentAliasId', 'in', listAliasIds(entry))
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
    const contacts = await listMailContacts(firestore, transaction, entry);
    if (contacts.length > 0) {
      const contact = {
        ...combineContacts(...contacts),
        ...entry.curation?.overrides,
      };
      transaction.update(entries.doc(entry.id), buildListing(contact));
      return;
    }
    for (const id of removeDuplicates([entry.id, ...listAliasIds(entry)])) {
      transaction.delete(entries.doc(id));
    }
  });
  return { isDone: true, result: null };
});
