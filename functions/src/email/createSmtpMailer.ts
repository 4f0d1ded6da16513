import { createTransport, type NodemailerError } from 'nodemailer';
import type { SendOutcome } from '../../../domain/mail/moves/dispatchMoves';
import { isLoopbackHost, type Settings } from '../runtime/settings';
import type { Email, Mailer } from './Mailer';

const IMPLICIT_TLS_PORT = 465;
const CONNECTION_TIMEOUT_MS = 15_000;
const SOCKET_TIMEOUT_MS = 120_000;
const MAX_PROVIDER_MESSAGE_LENGTH = 1_000;
const CONNECTION_LOSS_CODES = ['ECONNECTION', 'ESOCKET', 'EPROTOCOL'];

/** A connection that ends with no SMTP reply may have ended after the server took the message. */
function toFailedOutcome(error: NodemailerError): SendOutcome {
  const wasConnectionLost =
    error.timeoutType === 'SOCKET_TIMEOUT' ||
    CONNECTION_LOSS_CODES.includes(error.code ?? '');
  const isUnknown =
    wasConnectionLost && !error.responseCode && error.syscall !== 'connect';
  const providerMessage = (error.response ?? error.message).slice(
    0,
    MAX_PROVIDER_MESSAGE_LENGTH,
  );
  return { state: isUnknown ? 'unknown' : 'failed', providerMessage };
}

export function createSmtpMailer(settings: Settings): Mailer {
  const isLoopback = isLoopbackHost(settings.SMTP_HOST);
  const transport = createTransport({
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    secure: settings.SMTP_PORT === IMPLICIT_TLS_PORT,
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    auth: settings.SMTP_USER
      ? { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD ?? '' }
      : undefined,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  async function send(email: Email): Promise<SendOutcome> {
    try {
      await transport.sendMail({
        from: { name: email.fromName, address: settings.MAIL_FROM },
        to: email.to,
        subject: email.subject,
        text: email.text,
        messageId: email.messageId,
        references: email.references,
        inReplyTo: email.references?.at(-1),
        headers: email.isAutomatic
          ? { 'Auto-Submitted': 'auto-generated' }
          : {},
        attachments: email.attachments?.map(({ fileName, mime, content }) => ({
          filename: fileName,
          contentType: mime,
          content,
        })),
      });
      return { state: 'sent' };
    } catch (error) {
      return toFailedOutcome(error as NodemailerError);
    }
  }

  return { send, isReachable: () => transport.verify().catch(() => false) };
}
