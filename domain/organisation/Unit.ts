import type { ApprovalStep } from '../approvals/ApprovalStep';
import { defineCollection } from '../common/collection';
import type { Searchable } from './Searchable';

export interface Unit extends Searchable {
  id: string;
  siteId: string;
  siteName: string;
  /** Unique within the site, ignoring case and accents. */
  name: string;
  /** The parent may belong to another site. */
  parentUnitId: string | null;
  /** Unit ids from the root down to this unit, inclusive. */
  path: string[];
  /** The units whose `parentUnitId` is this unit, retired ones included. */
  childCount: number;
  managerUserId: string | null;
  managerName: string | null;
  active: boolean;
  /** The unit that took over when this one was merged or retired. */
  successorUnitId: string | null;
  /** Lets the unit's processors send letters without approval. */
  canProcessorsSend: boolean;
  /** The steps for the unit's letters. Empty means one step, the unit's manager. */
  approvalSteps: ApprovalStep[];
}

export const UNITS = defineCollection<Unit>('units');
