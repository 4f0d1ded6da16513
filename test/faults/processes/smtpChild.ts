/** An SMTP server that logs each message before it replies. Crash points: `beforeData` and `afterData`. */
import { once } from 'node:events';
import { appendFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream } from 'smtp-server';
import { LOOPBACK_HOST } from '../../../dev/servers/startHttpServer';
import { runChildServer } from './childProtocol';

export interface SmtpChildOptions {
  /** Gets one line for each message: its subject. */
  logPath: string;
}

runChildServer<SmtpChildOptions>(({ port, options, passCrashPoint }) => {
  async function logMessage(stream: SMTPServerDataStream): Promise<void> {
    const { subject } = await PostalMime.parse(await buffer(stream));
    appendFileSync(options.logPath, `${subject}\n`);
    passCrashPoint('afterData');
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo(_address, _session, callback) {
      passCrashPoint('beforeData');
      callback();
    },
    onData(stream, _session, callback) {
      logMessage(stream).then(() => callback(), callback);
    },
  });
  // A killed client resets its connection.
  server.on('error', () => undefined);
  return once(server.listen(port, LOOPBACK_HOST), 'listening');
});
