import pMap from 'p-map';
import { isPresent } from '../../../../domain/common/arrays';
import { listIntakeProposalsContract } from '../../../../domain/intake/contracts';
import {
  INTAKE_ENTRIES,
  type IntakeEntry,
} from '../../../../domain/intake/IntakeEntry';
import {
  listRouteCandidates,
  type RouteEvidence,
} from '../../../../domain/intake/listRouteCandidates';
import type {
  Proposal,
  ProposedRoute,
} from '../../../../domain/intake/Proposal';
import { ROUTING_RULE_SETS } from '../../../../domain/intake/RoutingRule';
import { resolveCurrentUnitId } from '../../../../domain/organisation/Directory';
import { UNITS } from '../../../../domain/organisation/Unit';
import { isActiveAtSite } from '../../../../domain/organisation/User';
import { getCollection, listDocuments } from '../../runtime/collections';
import { defineCallable } from '../../runtime/Endpoint';
import type { CallContext } from '../../runtime/Services';
import { assertAtSite } from '../assertAtSite';
import {
  findAnsweredLetter,
  findLastMailFromSender,
  toMailLink,
} from './findMail';
import { listDuplicates } from './listDuplicates';

const CONCURRENT_ENTRY_COUNT = 10;

async function proposeOnlyUnit(
  { firestore }: CallContext,
  siteId: string,
): Promise<ProposedRoute | null> {
  const [unit, secondUnit] = await listDocuments(
    getCollection(firestore, UNITS)
      .where('siteId', '==', siteId)
      .where('active', '==', true)
      .limit(2),
  );
  if (!unit || secondUnit) {
    return null;
  }
  return {
    unitId: unit.id,
    unitName: unit.name,
    priority: 'normal',
    reason: { kind: 'onlyUnit' },
  };
}

/** Follows merges. Null for an unknown id, as on a separator sheet of another organisation. */
async function findCurrentUnit(
  { reader, directory }: CallContext,
  unitId: string,
) {
  return (await reader.find(UNITS, unitId))
    ? directory.getUnit(await resolveCurrentUnitId(directory, unitId))
    : null;
}

async function proposeRoute(
  context: CallContext,
  entry: IntakeEntry,
  evidence: RouteEvidence,
): Promise<ProposedRoute | null> {
  for (const candidate of listRouteCandidates(entry, evidence)) {
    const unit = await findCurrentUnit(context, candidate.unitId);
    if (unit?.active && isActiveAtSite(context.caller, unit.siteId)) {
      return { ...candidate, unitId: unit.id, unitName: unit.name };
    }
  }
  return proposeOnlyUnit(context, entry.siteId);
}

async function buildProposal(
  context: CallContext,
  entry: IntakeEntry,
): Promise<Proposal> {
  const [ruleSet, letter, lastMail, duplicates] = await Promise.all([
    context.reader.find(ROUTING_RULE_SETS, entry.siteId),
    findAnsweredLetter(context, entry),
    findLastMailFromSender(context, entry),
    listDuplicates(context, entry),
  ]);
  const answeredLetter =
    letter && isActiveAtSite(context.caller, letter.siteId) ? letter : null;
  const rules = ruleSet?.rules ?? [];
  return {
    entryId: entry.id,
    route: await proposeRoute(context, entry, {
      rules,
      answeredLetter,
      lastMail,
    }),
    duplicates,
    answeredLetter: answeredLetter && {
      ...toMailLink(answeredLetter),
      confidentiality: answeredLetter.confidentiality,
    },
    knownCorrespondent: lastMail && {
      name: lastMail.correspondentName,
      organisation: lastMail.correspondentOrg,
    },
  };
}

/** Proposals are made on request, so that they reflect the latest rules and registrations. */
export const listIntakeProposals = defineCallable(
  listIntakeProposalsContract,
  { roles: ['clerk'] },
  async (context, { entryIds }) => {
    const proposals = await pMap(
      entryIds,
      async entryId => {
        const entry = await context.reader.get(INTAKE_ENTRIES, entryId);
        assertAtSite(context, entry.siteId);
        return entry.status === 'closed' ? null : buildProposal(context, entry);
      },
      { concurrency: CONCURRENT_ENTRY_COUNT },
    );
    return proposals.filter(isPresent);
  },
);
