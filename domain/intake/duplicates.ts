import { isPresent, removeDuplicates } from '../common/arrays';
import { splitWords } from '../common/text';
import type { IntakeDraft, IntakeEntry } from './IntakeEntry';

type ReferenceFields = Pick<
  IntakeDraft,
  | 'correspondentName'
  | 'correspondentEmail'
  | 'correspondentFax'
  | 'externalRef'
>;

/** One key for each way of naming the sender, joined with the sender's own reference. */
export function listReferenceKeys(fields: ReferenceFields): string[] {
  const compact = (text: string | null) => splitWords(text ?? '').join('');
  const reference = compact(fields.externalRef);
  const senders = [
    fields.correspondentEmail,
    fields.correspondentFax,
    fields.correspondentName,
  ].map(compact);
  return senders
    .filter(sender => sender !== '' && reference !== '')
    .map(sender => `${sender}:${reference}`);
}

/** At most 14 values, within the 30 that one Firestore query compares. */
export function listFingerprints(entry: IntakeEntry): string[] {
  return removeDuplicates(
    [
      ...entry.files.map(file => file.sha256),
      ...listReferenceKeys(entry.draft),
      entry.emailThread?.messageId,
    ].filter(isPresent),
  );
}
