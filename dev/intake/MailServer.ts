/** An IMAP server on loopback, with one account. */
export interface MailServer {
  port: number;
  username: string;
  password: string;
  deliver(
    mailboxPath: string,
    message: Buffer,
    arrivedAt?: number,
  ): Promise<void>;
  stop(): Promise<void>;
}
