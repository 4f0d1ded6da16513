import { defineCollection } from '../../../../domain/common/collection';
import type { MessageStub } from '../polling/Mailbox';
import type { EncryptedPassword } from './passwordCipher';

/** Where polling resumes. It only saves work: entry ids are what prevent duplicates. */
export interface MailboxCursor {
  /** Names the account, folder, UIDVALIDITY and start date for which the cursor holds. */
  scope: string;
  /** This message and all before it are in the tray. */
  lastMessage: MessageStub;
}

/** The server-only half of a mail source, under the same id. */
export interface SourceState {
  password: EncryptedPassword;
  cursor: MailboxCursor | null;
}

export const SOURCE_STATES = defineCollection<SourceState>('mailSourceStates');
