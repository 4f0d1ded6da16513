import { isPresent } from '../../../../domain/common/arrays';
import { listReferenceKeys } from '../../../../domain/intake/duplicates';
import {
  OPEN_INTAKE_ENTRIES,
  type IntakeEntry,
} from '../../../../domain/intake/IntakeEntry';
import type { Duplicate } from '../../../../domain/intake/Proposal';
import { canReadMail } from '../../../../domain/mail/access';
import { isRestricted, type MailItem } from '../../../../domain/mail/MailItem';
import { getCollection, listDocuments } from '../../runtime/collections';
import type { CallContext } from '../../runtime/Services';
import { listMailByField, listMailWithSameFile, toMailLink } from './findMail';

const MAX_DUPLICATE_COUNT = 3;

async function listMailWithSameReference(
  context: CallContext,
  { draft }: IntakeEntry,
): Promise<MailItem[]> {
  const { externalRef } = draft;
  const spellings = externalRef
    ? [externalRef, externalRef.toUpperCase(), externalRef.toLowerCase()]
    : [];
  const keys = listReferenceKeys(draft);
  const items = await listMailByField(context, 'externalRef', spellings);
  return items.filter(item =>
    listReferenceKeys(item).some(key => keys.includes(key)),
  );
}

/** A match would tell what a restricted item contains without logging a view, so those are left out. */
async function listRegisteredDuplicates(
  context: CallContext,
  entry: IntakeEntry,
): Promise<Duplicate[]> {
  const messageIds = [entry.emailThread?.messageId].filter(isPresent);
  const [sameMessage, sameFile, sameReference] = await Promise.all([
    listMailByField(context, 'emailThread.messageId', messageIds),
    listMailWithSameFile(context, entry),
    listMailWithSameReference(context, entry),
  ]);
  const matches = [
    ...sameMessage.map(item => ({ kind: 'sameMessage' as const, item })),
    ...sameFile.map(item => ({ kind: 'sameFile' as const, item })),
    ...sameReference.map(item => ({ kind: 'sameReference' as const, item })),
  ];
  return matches
    .filter(
      ({ item }, index) =>
        index === matches.findIndex(match => match.item.id === item.id) &&
        item.direction !== 'out' &&
        !isRestricted(item) &&
        canReadMail(context.caller, item, context.now),
    )
    .map(({ kind, item }) => ({ kind, ...toMailLink(item) }));
}

async function listTrayDuplicates(
  { firestore }: CallContext,
  entry: IntakeEntry,
): Promise<Duplicate[]> {
  if (entry.fingerprints.length === 0) {
    return [];
  }
  const entries = await listDocuments(
    getCollection(firestore, OPEN_INTAKE_ENTRIES)
      .where('fingerprints', 'array-contains-any', entry.fingerprints)
      .where('siteId', '==', entry.siteId)
      .where('status', '==', 'waiting')
      .limit(MAX_DUPLICATE_COUNT + 1),
  );
  return entries
    .filter(({ id }) => id !== entry.id)
    .map(({ id }) => ({ kind: 'inTray', entryId: id }));
}

export async function listDuplicates(
  context: CallContext,
  entry: IntakeEntry,
): Promise<Duplicate[]> {
  const duplicates = await Promise.all([
    listRegisteredDuplicates(context, entry),
    listTrayDuplicates(context, entry),
  ]);
  return duplicates.flat().slice(0, MAX_DUPLICATE_COUNT);
}
