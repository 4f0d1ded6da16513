import type { WriteBatch } from 'firebase-admin/firestore';
import { DomainError } from '../../../../domain/common/DomainError';
import { saveRoutingRulesContract } from '../../../../domain/intake/contracts';
import {
  ROUTING_RULE_SETS,
  type RoutingRule,
} from '../../../../domain/intake/RoutingRule';
import { UNITS } from '../../../../domain/organisation/Unit';
import { getDocumentRef } from '../../runtime/collections';
import { defineCallable } from '../../runtime/Endpoint';
import { runCommand } from '../../runtime/runCommand';
import type { CallContext } from '../../runtime/Services';
import { assertAtSite } from '../assertAtSite';

/** A retired unit is accepted, so that one stale rule doesn't block edits to the others. Proposals skip it. */
async function addUnitName({ reader }: CallContext, rule: RoutingRule) {
  const unit = await reader.find(UNITS, rule.unitId);
  if (!unit) {
    throw new DomainError('intake.unitUnavailable', { ruleName: rule.name });
  }
  return { ...rule, unitName: unit.name };
}

export const saveRoutingRules = defineCallable(
  saveRoutingRulesContract,
  { roles: ['admin'] },
  (callContext, { commandId, siteId, version, rules }) =>
    runCommand(callContext, commandId, async context => {
      const { firestore, reader } = context;
      assertAtSite(context, siteId);
      const stored = await reader.find(ROUTING_RULE_SETS, siteId);
      if ((stored?.version ?? 0) !== version) {
        throw new DomainError('common.versionConflict');
      }
      const ruleSet = {
        id: siteId,
        version: version + 1,
        rules: await Promise.all(rules.map(rule => addUnitName(context, rule))),
      };
      const ruleSetRef = getDocumentRef(firestore, ROUTING_RULE_SETS, siteId);
      return {
        stage(batch: WriteBatch) {
          if (stored) {
            const precondition = reader.getPrecondition(
              ROUTING_RULE_SETS,
              siteId,
            );
            batch.update(ruleSetRef, ruleSet, precondition);
          } else {
            batch.create(ruleSetRef, ruleSet);
          }
          return null;
        },
      };
    }),
);
