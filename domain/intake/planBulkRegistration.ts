import { registrationSchema, type Registration } from '../mail/schemas';
import type { IntakeEntry } from './IntakeEntry';
import { buildProposedRegistration, type Proposal } from './Proposal';

type ReviewReason =
  | 'gone'
  | 'problem'
  | 'duplicate'
  | 'automatic'
  | 'reading'
  | 'unitMissing'
  | 'incomplete';

export interface BulkLine {
  entry: IntakeEntry;
  registration: Registration;
  unitName: string | null;
  /** Why the entry must be opened rather than registered with the others. */
  reviewReason: ReviewReason | null;
}

function findReviewReason(
  entry: IntakeEntry,
  proposal: Proposal | null,
  registration: Registration,
): ReviewReason | null {
  const checks: [ReviewReason, boolean][] = [
    ['gone', proposal === null],
    ['problem', entry.problem !== null],
    ['duplicate', Boolean(proposal?.duplicates.length)],
    ['automatic', entry.mark !== null],
    ['reading', entry.isAwaitingText],
    ['unitMissing', registration.ownerUnitId === ''],
    ['incomplete', !registrationSchema.safeParse(registration).success],
  ];
  return checks.find(([, applies]) => applies)?.[0] ?? null;
}

/** `fallbackUnit` takes the entries for which no unit is proposed. */
export function planBulkRegistration(
  entries: IntakeEntry[],
  proposals: Proposal[],
  fallbackUnit: { id: string; name: string } | null,
): BulkLine[] {
  return entries.map(entry => {
    const proposal =
      proposals.find(({ entryId }) => entryId === entry.id) ?? null;
    const registration = {
      ...buildProposedRegistration(entry, proposal),
      ownerUnitId: proposal?.route?.unitId ?? fallbackUnit?.id ?? '',
    };
    return {
      entry,
      registration,
      unitName: proposal?.route?.unitName ?? fallbackUnit?.name ?? null,
      reviewReason: findReviewReason(entry, proposal, registration),
    };
  });
}
