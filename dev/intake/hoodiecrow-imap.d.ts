declare module 'hoodiecrow-imap' {
  import type { Server } from 'node:net';

  interface ImapServer {
    server: Server;
    /** `raw` holds one byte in each character. */
    appendMessage(
      path: string,
      flags: string[],
      internalDate: Date,
      raw: string,
    ): void;
  }

  export default function createImapServer(options: {
    /** Serves TLS with a self-signed certificate. */
    secureConnection?: boolean;
    users: Record<string, { password: string }>;
    storage: Record<
      string,
      { separator?: string; folders?: Record<string, object> }
    >;
  }): ImapServer;
}
