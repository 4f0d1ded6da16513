import {
  MAX_BODY_LENGTH,
  MAX_EXTERNAL_REF_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SUBJECT_LENGTH,
} from '../mail/schemas';
import type { ReadingResult } from '../reading/readPage';
import { listFingerprints } from './duplicates';
import {
  MAX_RECOGNISED_TEXT_LENGTH,
  type IntakeDraft,
  type IntakeEntry,
} from './IntakeEntry';

/** Cuts `text` to `maxLength` without leaving half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength
    ? `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`
    : text;
}

export function toLine(text: string, maxLength: number): string {
  return truncateText(text.replace(/[\s\p{Cc}]+/gu, ' ').trim(), maxLength);
}

/** Fits each text to its field of the Register Mail form. */
function fitDraft(draft: IntakeDraft): IntakeDraft {
  return {
    ...draft,
    subject: toLine(draft.subject, MAX_SUBJECT_LENGTH),
    correspondentName: toLine(draft.correspondentName, MAX_NAME_LENGTH),
    externalRef:
      toLine(draft.externalRef ?? '', MAX_EXTERNAL_REF_LENGTH) || null,
    body: truncateText(draft.body?.trim() ?? '', MAX_BODY_LENGTH) || null,
  };
}

export function findReadableFile({ files }: IntakeEntry) {
  return files.find(file => file.previewError === null) ?? null;
}

/** Sets the fields that follow from an entry's content. */
export function completeEntry(entry: IntakeEntry): IntakeEntry {
  const fitted = { ...entry, draft: fitDraft(entry.draft) };
  return {
    ...fitted,
    fingerprints: listFingerprints(fitted),
    isAwaitingText:
      entry.recognisedText === null &&
      entry.mark === null &&
      findReadableFile(entry) !== null,
  };
}

/** An e-mail's own headers outrank its attachment's text. A fax gateway's headers don't. */
export function applyReading(
  entry: IntakeEntry,
  { text, suggestions }: ReadingResult,
): IntakeEntry {
  const { draft } = entry;
  const choose = (fromHeaders: string | null, fromFile: string | null) =>
    draft.channel === 'email'
      ? fromHeaders || fromFile
      : fromFile || fromHeaders;
  // A date such as 01/02/2026 has two readings, so it is left for the clerk.
  const letterDate = suggestions.alternativeLetterDate
    ? null
    : suggestions.letterDate;
  return completeEntry({
    ...entry,
    recognisedText: truncateText(text, MAX_RECOGNISED_TEXT_LENGTH),
    draft: {
      ...draft,
      subject: choose(draft.subject, suggestions.subject) ?? '',
      correspondentName:
        choose(draft.correspondentName, suggestions.sender) ?? '',
      letterDate: choose(draft.letterDate, letterDate),
      externalRef: choose(draft.externalRef, suggestions.externalRef),
    },
  });
}
