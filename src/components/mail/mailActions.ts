import type { MailItem } from '../../../domain/mail/MailItem';
import type { MailAction } from '../../../domain/mail/Move';

/** In order of prominence. `start` is sent on opening, and DispatchPanel has the actions of an approved letter. */
const DETAIL_ACTIONS = [
  'approve',
  'reject',
  'reviseLetter',
  'annotate',
  'reply',
  'close',
  'assign',
  'recall',
  'archive',
  'reopen',
  'forwardToPerson',
  'forwardToUnit',
  'sendBack',
  'requestApproval',
  'copy',
  'correct',
  'delete',
] as const satisfies readonly MailAction[];

export type DetailAction = (typeof DETAIL_ACTIONS)[number];

export interface RankedActions {
  /** The one likely next action, or null if the item doesn't wait for the user. */
  primary: DetailAction | null;
  others: DetailAction[];
}

type RankingFields = Pick<MailItem, 'status' | 'isWithRegistry'>;

function listLikelyActions({
  status,
  isWithRegistry,
}: RankingFields): DetailAction[] {
  switch (status) {
    case 'registered':
      return isWithRegistry ? ['forwardToUnit'] : ['assign'];
    case 'assigned':
    case 'in_progress':
      return ['reviseLetter', 'reply'];
    case 'awaiting_approval':
      return ['approve'];
    case 'dispatched':
      return ['close'];
    case 'closed':
      return ['archive'];
    case 'archived':
      return [];
  }
}

export function rankActions(
  item: RankingFields,
  allowedActions: readonly MailAction[],
): RankedActions {
  const isAllowed = (action: DetailAction) => allowedActions.includes(action);
  const primary = listLikelyActions(item).find(isAllowed) ?? null;
  return {
    primary,
    others: DETAIL_ACTIONS.filter(
      action => isAllowed(action) && action !== primary,
    ),
  };
}
