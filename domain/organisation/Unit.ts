import type { ApprovalStep } from '../approvals/ApprovalStep';
import { defineCollection } from '../common/collection';
import type { Searchable } from './Searchable';

export interface Unit extends Searchable {
  id: string;
  siteId: string;
  name: string;
  /** The parent may belong to another site. */
  parentUnitId: string | null;
  /** Unit ids from the root down to this unit, inclusive. */
  path: string[];
  managerUserId: string | null;
  active: boolean;
  /** Lets the unit's processors send letters without approval. */
  canProcessorsSend: boolean;
  /** The steps for the unit's letters. Empty means one step, the unit's manager. */
  approvalSteps: ApprovalStep[];
}

export const UNITS = defineCollection<Unit>('units');
