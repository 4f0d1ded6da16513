import type { Approval } from '../approvals/Approval';
import type { CalendarDate } from '../common/calendar';
import { defineCollection } from '../common/collection';
import type { Language } from '../common/Preferences';
import type { IssuedReference } from '../common/reference';
import type { Letterhead } from '../organisation/Site';

export const DIRECTIONS = ['in', 'out', 'internal'] as const;
export const CHANNELS = ['paper', 'fax', 'email', 'hand'] as const;
export const PRIORITIES = ['normal', 'urgent'] as const;
export const CONFIDENTIALITIES = ['normal', 'restricted'] as const;
export const OPEN_STATUSES = [
  'registered',
  'assigned',
  'in_progress',
  'awaiting_approval',
  'dispatched',
] as const;
export const MAIL_STATUSES = [...OPEN_STATUSES, 'closed', 'archived'] as const;

export type Direction = (typeof DIRECTIONS)[number];
export type Channel = (typeof CHANNELS)[number];
export type Priority = (typeof PRIORITIES)[number];
export type Confidentiality = (typeof CONFIDENTIALITIES)[number];
export type MailStatus = (typeof MAIL_STATUSES)[number];
export type DispatchState = 'ready' | 'sending' | 'failed' | 'unknown' | 'sent';

/** The progress of an approved letter. */
export interface Dispatch {
  state: DispatchState;
  stateChangedAt: number;
  /** The mail server's own words about the last failure or bounce. */
  providerMessage: string | null;
  /** The PDF of a paper, fax or hand-delivered letter. */
  letterAttachmentId: string | null;
  sentDate: CalendarDate | null;
  trackingNumber: string | null;
  bouncedAt: number | null;
}

/** The parts of a letter written in Chancery, fixed when it is submitted. */
export interface Letter {
  language: Language;
  letterhead: Letterhead;
  signatoryName: string;
  signatoryUnitName: string;
  /** An interim reply leaves its original in progress. */
  isInterim: boolean;
}

/** Message ids include their angle brackets. */
export interface EmailThread {
  messageId: string | null;
  /** Earlier messages of the thread, oldest first. */
  references: string[];
}

/** Where Send back returns an item. */
export interface ReturnTarget {
  kind: 'user' | 'unit' | 'registry';
  unitId: string;
  userId: string;
}

/** The fields that follow from the owner unit. */
export interface MailOwnership {
  siteId: string;
  /** The site's time zone, in which the due date ends. */
  timeZone: string;
  ownerUnitId: string;
  ownerUnitName: string;
  unitPath: string[];
  /** The nearest unit on `unitPath` whose manager can read the item. */
  responsibleUnitId: string | null;
}

/** What a person enters about an item, and can correct later. */
export interface MailDetails {
  channel: Channel;
  subject: string;
  /** Empty for internal mail that names only its sending unit. */
  correspondentName: string;
  correspondentOrg: string | null;
  correspondentEmail: string | null;
  correspondentAddress: string | null;
  correspondentFax: string | null;
  externalRef: string | null;
  letterDate: CalendarDate | null;
  receivedAt: number;
  dueDate: CalendarDate | null;
  priority: Priority;
  confidentiality: Confidentiality;
}

export interface MailItem extends IssuedReference, MailOwnership, MailDetails {
  id: string;
  /** The site that issued the reference. It stays when the item changes site. */
  registerSiteId: string;
  direction: Direction;
  body: string | null;
  sendingUnitId: string | null;
  sendingUnitName: string | null;
  /** The label written on paper that was registered offline. */
  paperLabel: string | null;
  emailThread: EmailThread | null;
  /** Attachments whose purpose is `document`. */
  attachmentCount: number;
  /** Of every purpose, in the order in which they were added. */
  attachmentIds: string[];

  status: MailStatus;
  assigneeId: string | null;
  assigneeName: string | null;
  /** True while a misrouted item waits for the registry. */
  isWithRegistry: boolean;
  /** A stack: Send back returns the item to the last entry. */
  returnTargets: ReturnTarget[];
  /** Users who routed the item, or to whom it was routed or copied. */
  participantIds: string[];
  /** Users who were sent a copy and have neither opened nor dismissed it. */
  pendingCopyUserIds: string[];
  /** Access keys of those who routed the item. */
  routedBy: string[];

  linkedMailId: string | null;
  linkedReference: string | null;
  /** Set on a reply and on its original until the reply leaves or is abandoned. */
  pairedMailId: string | null;
  /** Set on a reply, whose own `dueDate` is null so that a late exchange counts as overdue once. */
  originalDueDate: CalendarDate | null;
  /** Null unless the item was written in the composer. */
  letter: Letter | null;
  approval: Approval | null;
  /** Who decides next. An original shares the value of its paired reply. */
  approverKey: string | null;
  dispatch: Dispatch | null;

  /** Access keys, derived by `buildReaders`. */
  readers: string[];
  /** The next three are set by `indexMailChange`. */
  searchTokens: string[];
  searchExcerpt: string;
  searchEntryId: string;
  closedAt: number | null;
  createdBy: string;
  createdByName: string;
  createdAt: number;
  updatedAt: number;
  version: number;
}

export const MAIL_ITEMS = defineCollection<MailItem>('mailItems');

/** The register line that a deleted item leaves. */
export interface CancelledReference extends IssuedReference {
  id: string;
  registerSiteId: string;
  direction: Direction;
  createdAt: number;
  cancelledBy: string;
  cancelledByName: string;
  cancelledAt: number;
}

export const CANCELLED_REFERENCES = defineCollection<CancelledReference>(
  'cancelledReferences',
);

export function isRestricted(item: Pick<MailItem, 'confidentiality'>): boolean {
  return item.confidentiality === 'restricted';
}

export function isOpen(item: Pick<MailItem, 'status'>): boolean {
  return item.status !== 'closed' && item.status !== 'archived';
}

export function isPairedReply(item: MailItem): boolean {
  return item.letter !== null && item.pairedMailId !== null;
}

export function isUnsentLetter(item: MailItem): boolean {
  return item.letter !== null && item.dispatch?.state !== 'sent';
}
