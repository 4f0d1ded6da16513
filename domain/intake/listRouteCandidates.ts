import { isPresent } from '../common/arrays';
import type { MailItem } from '../mail/MailItem';
import type { IntakeEntry } from './IntakeEntry';
import type { ProposedRoute } from './Proposal';
import { listMatchingRules, type RoutingRule } from './RoutingRule';

type RouteCandidate = Omit<ProposedRoute, 'unitName'>;

type RoutedMail = Pick<MailItem, 'ownerUnitId' | 'priority' | 'reference'>;

export interface RouteEvidence {
  rules: RoutingRule[];
  answeredLetter: RoutedMail | null;
  lastMail: RoutedMail | null;
}

/** The routes to propose, best first. The caller takes the first whose unit is still available. */
export function listRouteCandidates(
  entry: IntakeEntry,
  { rules, answeredLetter, lastMail }: RouteEvidence,
): RouteCandidate[] {
  const ruleRoutes = listMatchingRules(rules, entry).map(
    ({ unitId, priority, name }): RouteCandidate => ({
      unitId,
      priority,
      reason: { kind: 'rule', ruleName: name },
    }),
  );
  const separatorUnitId = entry.scan?.unitId;
  const candidates: (RouteCandidate | null)[] = [
    separatorUnitId
      ? {
          unitId: separatorUnitId,
          priority: ruleRoutes[0]?.priority ?? 'normal',
          reason: { kind: 'separator' },
        }
      : null,
    ...ruleRoutes,
    answeredLetter && {
      unitId: answeredLetter.ownerUnitId,
      priority: answeredLetter.priority,
      reason: { kind: 'answer', reference: answeredLetter.reference },
    },
    lastMail && {
      unitId: lastMail.ownerUnitId,
      priority: lastMail.priority,
      reason: { kind: 'history', reference: lastMail.reference },
    },
  ];
  return candidates.filter(isPresent);
}
