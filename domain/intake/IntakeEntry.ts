import { defineCollection } from '../common/collection';
import { DomainError, type ErrorDetails } from '../common/DomainError';
import type { StoredFile } from '../files/StoredFile';
import type { EmailThread, MailItem } from '../mail/MailItem';

export const MAX_RECOGNISED_TEXT_LENGTH = 8_000;

/** What the message or the scan says about itself. Unknown text is empty. */
export type IntakeDraft = Pick<
  MailItem,
  | 'channel'
  | 'subject'
  | 'correspondentName'
  | 'correspondentEmail'
  | 'correspondentFax'
  | 'externalRef'
  | 'letterDate'
  | 'body'
>;

export type OtherPartReason = 'type' | 'size' | 'count' | 'logo';

/** A part of a message that didn't become an attachment. */
export interface OtherPart {
  /** Among all the parts of the message, once unpacked. */
  partIndex: number;
  fileName: string;
  sizeBytes: number;
  reason: OtherPartReason;
}

export interface MailLink {
  mailId: string;
  reference: string;
}

export type AutomaticMark =
  | { kind: 'autoReply' }
  | { kind: 'bounce'; diagnostic: string | null; letter: MailLink | null };

export interface SetAsideRecord {
  /** Null when the entry came back because its item was deleted. */
  reason: string | null;
  cancelledReference: string | null;
  userName: string;
  at: number;
}

export const TRAY_STATUSES = ['waiting', 'setAside'] as const;
export type TrayStatus = (typeof TRAY_STATUSES)[number];

/** One piece of mail in the tray. */
export interface IntakeEntry {
  id: string;
  siteId: string;
  status: TrayStatus;
  receivedAt: number;
  /** Null for a batch that was picked in the app. */
  sourceId: string | null;
  /** The name of the mailbox, or of the picked file. */
  sourceName: string;
  draft: IntakeDraft;
  files: StoredFile[];
  originalMessage: StoredFile | null;
  otherParts: OtherPart[];
  emailThread: EmailThread | null;
  /** The colleague who forwarded the correspondent's message. */
  forwardedBy: string | null;
  mark: AutomaticMark | null;
  /** Why all or part of the mail couldn't be read. */
  problem: ErrorDetails | null;
  scan: {
    batchId: string;
    /** The unit that the separator sheet names. */
    unitId: string | null;
    blankPageCount: number;
  } | null;
  isAwaitingText: boolean;
  /** The start of the first file's text. */
  recognisedText: string | null;
  /** Two entries that share one are likely duplicates. See `listFingerprints`. */
  fingerprints: string[];
  setAside: SetAsideRecord | null;
}

/** What stays of an entry that left the tray. It holds no content, and stops a second import. */
export interface ClosedIntakeEntry {
  id: string;
  siteId: string;
  status: 'closed';
  /** Null unless it was registered: it may have been split into letters, or filed as a bounce. */
  reference: string | null;
}

export type StoredIntakeEntry = IntakeEntry | ClosedIntakeEntry;

export const INTAKE_ENTRIES =
  defineCollection<StoredIntakeEntry>('intakeEntries');

/** `INTAKE_ENTRIES`, typed for queries whose filters exclude closed entries. */
export const OPEN_INTAKE_ENTRIES = defineCollection<IntakeEntry>(
  INTAKE_ENTRIES.name,
);

export type EntryOrigin = Pick<
  IntakeEntry,
  'id' | 'siteId' | 'receivedAt' | 'sourceId' | 'sourceName'
>;

export function createEmptyDraft(channel: IntakeDraft['channel']): IntakeDraft {
  return {
    channel,
    subject: '',
    correspondentName: '',
    correspondentEmail: null,
    correspondentFax: null,
    externalRef: null,
    letterDate: null,
    body: null,
  };
}

export function createEmptyEntry(
  { id, siteId, receivedAt, sourceId, sourceName }: EntryOrigin,
  draft: IntakeDraft,
): IntakeEntry {
  return {
    id,
    siteId,
    status: 'waiting',
    receivedAt,
    sourceId,
    sourceName,
    draft,
    files: [],
    originalMessage: null,
    otherParts: [],
    emailThread: null,
    forwardedBy: null,
    mark: null,
    problem: null,
    scan: null,
    isAwaitingText: false,
    recognisedText: null,
    fingerprints: [],
    setAside: null,
  };
}

export function closeEntry(
  { id, siteId }: Pick<IntakeEntry, 'id' | 'siteId'>,
  reference: string | null = null,
): ClosedIntakeEntry {
  return { id, siteId, status: 'closed', reference };
}

export function getClosedEntryError({
  reference,
}: ClosedIntakeEntry): DomainError {
  return reference
    ? new DomainError('intake.alreadyRegistered', { reference })
    : new DomainError('intake.entryClosed');
}

/** All the text by which rules and references are matched. */
export function getEntryText({ draft, recognisedText }: IntakeEntry): string {
  return [draft.subject, draft.body, recognisedText].join('\n');
}
