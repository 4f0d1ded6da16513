import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import pWaitFor from 'p-wait-for';
import PostalMime, { type Email } from 'postal-mime';
import {
  SMTPServer,
  type SMTPServerDataStream,
  type SMTPServerSession,
} from 'smtp-server';
import { LOOPBACK_HOST } from './startHttpServer';

const WAIT_TIMEOUT_MS = 30_000;

export const SMTP_REFUSAL_MESSAGE = 'Mailbox unavailable';

export type SmtpBehavior =
  | 'accept'
  /** Answers RCPT TO with 550 and `SMTP_REFUSAL_MESSAGE`. */
  | 'refuse'
  /** Destroys the connection at RCPT TO, so no message is stored. */
  | 'dropBeforeData'
  /** Stores the message, then destroys the connection without a reply. */
  | 'dropAfterData';

export interface CaughtEmail extends Email {
  /** The envelope's addresses. */
  recipients: string[];
  raw: Buffer;
  receivedAt: number;
}

/** A real SMTP server that keeps each message in memory and relays none. */
export class SmtpCatcher {
  /** Oldest first. */
  readonly messages: CaughtEmail[] = [];
  behavior: SmtpBehavior = 'accept';
  private server: SMTPServer | null = null;
  private readonly socketsByRemotePort = new Map<number | undefined, Socket>();

  /** A `port` of 0 is replaced by a free port at the first start. */
  constructor(public port = 0) {}

  async start(): Promise<void> {
    const server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: (_address, session, callback) =>
        callback(this.checkRecipient(session)),
      onData: (stream, session, callback) => {
        this.storeMessage(stream, session).then(() => callback(), callback);
      },
    });
    // A client that disconnects in mid-transaction is not a failure of the catcher.
    server.on('error', () => undefined);
    server.server.on('connection', socket => this.trackSocket(socket));
    await once(server.listen(this.port, LOOPBACK_HOST), 'listening');
    this.port = (server.server.address() as AddressInfo).port;
    this.server = server;
  }

  /** Also destroys open connections. Messages are kept. */
  async stop(): Promise<void> {
    const { server } = this;
    this.server = null;
    this.socketsByRemotePort.forEach(socket => socket.destroy());
    if (server) {
      await new Promise<void>(resolve => server.close(resolve));
    }
  }

  /** Listens again on the same port. */
  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  /** Deletes the messages and restores the `accept` behaviour. */
  reset(): void {
    this.messages.length = 0;
    this.behavior = 'accept';
  }

  listMessagesTo(address: string): CaughtEmail[] {
    return this.messages.filter(({ recipients }) =>
      recipients.includes(address),
    );
  }

  /** Resolves with the newest message to `address`, once more than `knownCount` have arrived. */
  waitForMessageTo(address: string, knownCount = 0): Promise<CaughtEmail> {
    return pWaitFor(
      () => {
        const message = this.listMessagesTo(address).slice(knownCount).at(-1);
        return message ? pWaitFor.resolveWith(message) : false;
      },
      {
        timeout: {
          milliseconds: WAIT_TIMEOUT_MS,
          message: `No new e-mail arrived for address=${address}`,
        },
      },
    );
  }

  private trackSocket(socket: Socket): void {
    const { remotePort } = socket;
    this.socketsByRemotePort.set(remotePort, socket);
    socket.on('close', () => this.socketsByRemotePort.delete(remotePort));
  }

  private dropConnection({ remotePort }: SMTPServerSession): void {
    this.socketsByRemotePort.get(remotePort)?.destroy();
  }

  private checkRecipient(session: SMTPServerSession): Error | null {
    if (this.behavior === 'dropBeforeData') {
      this.dropConnection(session);
    }
    return this.behavior === 'refuse'
      ? Object.assign(new Error(SMTP_REFUSAL_MESSAGE), { responseCode: 550 })
      : null;
  }

  private async storeMessage(
    stream: SMTPServerDataStream,
    session: SMTPServerSession,
  ): Promise<void> {
    const recipients = session.envelope.rcptTo.map(({ address }) => address);
    const raw = await buffer(stream);
    const email = await PostalMime.parse(raw);
    this.messages.push({ ...email, recipients, raw, receivedAt: Date.now() });
    if (this.behavior === 'dropAfterData') {
      this.dropConnection(session);
    }
  }
}
