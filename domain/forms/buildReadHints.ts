import { isPresent } from '../common/arrays';
import type { Unit } from '../organisation/Unit';
import type { ReadHints } from './contracts';
import type { FormTemplate } from './FormTemplate';

/** The documents that naming the approvers of `template` is likely to read. */
export function buildReadHints(
  { steps }: FormTemplate,
  unit: Unit,
  parentUnit: Unit | null,
): ReadHints {
  return {
    siteId: unit.siteId,
    unitIds: [parentUnit?.id, ...steps.map(step => step.unitId)].filter(
      isPresent,
    ),
    userIds: [unit.managerUserId, parentUnit?.managerUserId].filter(isPresent),
  };
}
