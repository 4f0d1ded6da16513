import type { Attachment } from '../../files/Attachment';
import type { Directory } from '../../organisation/Directory';
import type { User } from '../../organisation/User';
import type { MailChange } from '../MailChange';
import type { MailItem } from '../MailItem';

export interface CommandContext {
  caller: User;
  now: number;
  directory: Directory;
}

export interface MailPair {
  item: MailItem;
  /** The item named by `item.pairedMailId`. */
  paired: MailItem | null;
}

export interface MoveContext extends CommandContext, MailPair {
  /** The checked files that the move adds to the item. */
  newAttachments: Attachment[];
}

/** The change of the item acted on, then that of its paired item, if any. */
export type MailChanges = [MailChange, ...MailChange[]];
