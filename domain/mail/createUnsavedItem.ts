import type { IssuedReference } from '../common/reference';
import type { MailDetails, MailItem, MailOwnership } from './MailItem';
import type { CommandContext } from './moves/MoveContext';

type RequiredFields = Pick<MailItem, 'id' | 'direction'> &
  IssuedReference &
  MailOwnership &
  MailDetails;

/** An item at version 0, for `changeMail` to turn into its first stored version. */
export function createUnsavedItem(
  { caller, now }: Pick<CommandContext, 'caller' | 'now'>,
  fields: RequiredFields & Partial<MailItem>,
): MailItem {
  return {
    registerSiteId: fields.siteId,
    body: null,
    sendingUnitId: null,
    sendingUnitName: null,
    paperLabel: null,
    emailThread: null,
    attachmentCount: 0,
    attachmentIds: [],
    status: 'registered',
    assigneeId: null,
    assigneeName: null,
    isWithRegistry: false,
    returnTargets: [],
    participantIds: [],
    pendingCopyUserIds: [],
    routedBy: [],
    linkedMailId: null,
    linkedReference: null,
    pairedMailId: null,
    originalDueDate: null,
    letter: null,
    approval: null,
    approverKey: null,
    dispatch: null,
    readers: [],
    searchTokens: [],
    searchExcerpt: '',
    searchEntryId: fields.id,
    closedAt: null,
    createdBy: caller.id,
    createdByName: caller.displayName,
    createdAt: now,
    updatedAt: now,
    version: 0,
    ...fields,
  };
}
