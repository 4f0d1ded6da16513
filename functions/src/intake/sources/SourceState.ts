import { defineCollection } from '../../../../domain/common/collection';
import { DomainError } from '../../../../domain/common/DomainError';
import { decryptText, encryptText } from '../../runtime/encryption';
import type { Settings } from '../../runtime/settings';
import type { MessageSummary } from '../polling/Mailbox';

/** Where polling resumes. It only saves work: entry ids are what prevent duplicates. */
export interface MailboxCursor {
  /** Names the account, mailbox, UIDVALIDITY and start date for which the cursor holds. */
  scope: string;
  /** This message and all before it are in the tray. */
  lastMessage: MessageSummary;
}

/** The server-only half of a mail source, under the same id. */
export interface SourceState {
  encryptedPassword: string;
  cursor: MailboxCursor | null;
}

export const SOURCE_STATES = defineCollection<SourceState>('mailSourceStates');

/** Each source has its own key, so a ciphertext copied to another source doesn't decrypt. */
function getKeyPurpose(sourceId: string): string {
  return `mailboxPassword/${sourceId}`;
}

export function encryptPassword(
  settings: Settings,
  sourceId: string,
  password: string,
): string {
  return encryptText(settings, getKeyPurpose(sourceId), password);
}

/** Throws `intake.passwordUnreadable` if SERVER_SECRET has changed. */
export function decryptPassword(
  settings: Settings,
  sourceId: string,
  { encryptedPassword }: SourceState,
): string {
  const password = decryptText(
    settings,
    getKeyPurpose(sourceId),
    encryptedPassword,
  );
  if (password === null) {
    throw new DomainError('intake.passwordUnreadable');
  }
  return password;
}
