import { removeDuplicates } from '../common/arrays';
import { REFERENCE_PREFIXES } from '../common/reference';
import type { Confidentiality, Priority } from '../mail/MailItem';
import type { Registration } from '../mail/schemas';
import { getEntryText, type IntakeEntry, type MailLink } from './IntakeEntry';

const OUTGOING_REFERENCE_PATTERN = new RegExp(
  String.raw`\b${REFERENCE_PREFIXES.out}-[A-Z0-9]{3}-\d{4}-\d{6,}`,
  'gi',
);

type RouteReason =
  | { kind: 'separator' }
  | { kind: 'rule'; ruleName: string }
  | { kind: 'answer'; reference: string }
  | { kind: 'history'; reference: string }
  | { kind: 'onlyUnit' };

export interface ProposedRoute {
  unitId: string;
  unitName: string;
  priority: Priority;
  reason: RouteReason;
}

export type Duplicate =
  | ({ kind: 'sameFile' | 'sameReference' | 'sameMessage' } & MailLink)
  | { kind: 'inTray'; entryId: string };

/** What the office's records say about an entry. */
export interface Proposal {
  entryId: string;
  route: ProposedRoute | null;
  duplicates: Duplicate[];
  answeredLetter: (MailLink & { confidentiality: Confidentiality }) | null;
  /** How this correspondent's last mail was registered. */
  knownCorrespondent: { name: string; organisation: string | null } | null;
}

export function listQuotedReferences(entry: IntakeEntry): string[] {
  const matches = getEntryText(entry)
    .replace(/[\u2010-\u2015]/g, '-')
    .match(OUTGOING_REFERENCE_PATTERN);
  return removeDuplicates((matches ?? []).map(match => match.toUpperCase()));
}

/** The Register Mail form as the tray fills it in. A required text that isn't known is empty. */
export function buildProposedRegistration(
  { draft, receivedAt }: IntakeEntry,
  proposal: Proposal | null,
): Registration {
  const known = proposal?.knownCorrespondent;
  const hasOwnName =
    draft.channel === 'email' &&
    draft.correspondentName !== draft.correspondentEmail;
  return {
    ...draft,
    direction: 'in',
    receivedAt,
    correspondentName:
      known && !hasOwnName ? known.name : draft.correspondentName,
    correspondentOrg: known?.organisation ?? null,
    correspondentAddress: null,
    ownerUnitId: proposal?.route?.unitId ?? '',
    priority: proposal?.route?.priority ?? 'normal',
    confidentiality: proposal?.answeredLetter?.confidentiality ?? 'normal',
    linkedMailId: proposal?.answeredLetter?.mailId ?? null,
    dueDate: null,
    sendingUnitId: null,
    paperLabel: null,
  };
}
