import type { SendOutcome } from '../../../domain/mail/moves/dispatchMoves';

export interface EmailAttachment {
  fileName: string;
  mime: string;
  content: Buffer;
}

/** A plain-text e-mail to one recipient. */
export interface Email {
  to: { name: string; address: string };
  fromName: string;
  subject: string;
  text: string;
  attachments?: EmailAttachment[];
  messageId?: string;
  /** Earlier message ids of the thread, oldest first. */
  references?: string[];
  /** Marks a message that no person wrote, so that auto-responders ignore it (RFC 3834). */
  isAutomatic: boolean;
}

export interface Mailer {
  /** Makes one delivery attempt. A failure is an outcome, never an exception. */
  send(email: Email): Promise<SendOutcome>;
  /** Connects and authenticates without sending. */
  isReachable(): Promise<boolean>;
}
