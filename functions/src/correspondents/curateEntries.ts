import type { Transaction } from 'firebase-admin/firestore';
import { removeDuplicates } from '../../../domain/common/arrays';
import { DomainError } from '../../../domain/common/DomainError';
import { pickChangedFields } from '../../../domain/common/objects';
import { MAX_DISJUNCTION_COUNT } from '../../../domain/common/queryLimits';
import {
  DIRECTORY_EDITOR_ROLES,
  editCorrespondentContract,
  mergeCorrespondentsContract,
} from '../../../domain/correspondents/contracts';
import {
  buildListing,
  combineContacts,
  CORRESPONDENTS,
  getAliasId,
  getContact,
  listAliasIds,
  type Contact,
  type Correspondent,
} from '../../../domain/correspondents/Correspondent';
import { assertAtSite } from '../intake/assertAtSite';
import { getCollection, getDocumentRef } from '../runtime/collections';
import { defineCallable } from '../runtime/Endpoint';
import { deriveId, runTransactionalCommand } from '../runtime/runCommand';
import type { CallContext } from '../runtime/Services';

interface CurationContext extends CallContext {
  transaction: Transaction;
  commandId: string;
}

async function findEntry(
  { firestore, transaction }: CurationContext,
  id: string,
) {
  const snapshot = await transaction.get(
    getDocumentRef(firestore, CORRESPONDENTS, id),
  );
  return snapshot.data();
}

async function getListedEntry(
  context: CurationContext,
  id: string,
): Promise<Correspondent> {
  const entry = await findEntry(context, id);
  if (entry) {
    assertAtSite(context, entry.siteId);
  }
  if (!entry?.isListed || entry.survivorId) {
    throw new DomainError('correspondents.entryReplaced');
  }
  return entry;
}

/** The aliases of `sources`, plus `newAliasId` so that mail under a new name finds the entry. */
async function collectAliasIds(
  context: CurationContext,
  sources: Correspondent[],
  newAliasId: string,
): Promise<string[]> {
  const ownIds = sources.flatMap(listAliasIds);
  if (!ownIds.includes(newAliasId) && (await findEntry(context, newAliasId))) {
    throw new DomainError('correspondents.nameTaken');
  }
  const aliasIds = removeDuplicates([...ownIds, newAliasId]);
  if (aliasIds.length > MAX_DISJUNCTION_COUNT) {
    throw new DomainError('correspondents.tooManySpellings', {
      maxCount: MAX_DISJUNCTION_COUNT,
    });
  }
  return aliasIds;
}

/** Replaces `sources` with one curated entry: the first source, with `edits` applied and gaps filled from the others. */
async function replaceEntries(
  context: CurationContext,
  sources: [Correspondent, ...Correspondent[]],
  edits: Partial<Contact>,
) {
  const { firestore, transaction, commandId } = context;
  const [survivor, ...duplicates] = sources;
  const { siteId } = survivor;
  const { correspondentName, correspondentOrg } = getContact(survivor);
  const overrides = { ...survivor.curation?.overrides, ...edits };
  const contact = {
    ...combineContacts(...sources.map(getContact)),
    correspondentName,
    correspondentOrg,
    ...overrides,
  };
  const aliasIds = await collectAliasIds(
    context,
    sources,
    getAliasId(siteId, contact),
  );
  const id = survivor.curation
    ? survivor.id
    : deriveId(context, commandId, 'correspondent');

  const entries = getCollection(firestore, CORRESPONDENTS);
  transaction.set(entries.doc(id), {
    ...buildListing(contact),
    id,
    siteId,
    survivorCount: 0,
    curation: { aliasIds, overrides },
  });
  for (const aliasId of aliasIds) {
    transaction.set(
      entries.doc(aliasId),
      { id: aliasId, siteId, survivorCount: 1, survivorId: id },
      { merge: true },
    );
  }
  for (const duplicate of duplicates.filter(({ curation }) => curation)) {
    transaction.delete(entries.doc(duplicate.id));
  }
  return { correspondentId: id };
}

/** The details that a clerk typed into `duplicate` and that `survivor` lacks. */
function pickInheritedEdits(
  survivor: Correspondent,
  duplicate: Correspondent,
): Partial<Contact> {
  const fields = [
    'correspondentEmail',
    'correspondentAddress',
    'correspondentFax',
  ] as const;
  const typedDetails = duplicate.curation?.overrides ?? {};
  return Object.fromEntries(
    fields
      .filter(field => typedDetails[field] && !survivor.contact?.[field])
      .map(field => [field, typedDetails[field]]),
  );
}

export const editCorrespondent = defineCallable(
  editCorrespondentContract,
  { roles: DIRECTORY_EDITOR_ROLES },
  (callContext, { commandId, correspondentId, contact }) =>
    runTransactionalCommand(callContext, commandId, async transaction => {
      const context = { ...callContext, transaction, commandId };
      const entry = await getListedEntry(context, correspondentId);
      return replaceEntries(
        context,
        [entry],
        pickChangedFields(getContact(entry), contact),
      );
    }),
);

export const mergeCorrespondents = defineCallable(
  mergeCorrespondentsContract,
  { roles: DIRECTORY_EDITOR_ROLES },
  (callContext, { commandId, survivorId, duplicateId }) =>
    runTransactionalCommand(callContext, commandId, async transaction => {
      const context = { ...callContext, transaction, commandId };
      const survivor = await getListedEntry(context, survivorId);
      const duplicate = await getListedEntry(context, duplicateId);
      if (survivor.siteId !== duplicate.siteId) {
        throw new DomainError('correspondents.differentSites');
      }
      return replaceEntries(
        context,
        [survivor, duplicate],
        pickInheritedEdits(survivor, duplicate),
      );
    }),
);
