import { toLine } from '../../../../domain/intake/describeEntry';
import { getHeader, listMessageIds, type ParsedMessage } from './parseMessage';

const MAX_DIAGNOSTIC_LENGTH = 500;
const MAX_REPORT_PART_BYTES = 64 * 1024;
const STATUS_MIME_PATTERN = /^message\/(global-)?delivery-status$/;
const REPORT_PART_MIME_PATTERN = /^(message\/|text\/rfc822-headers$)/;
const AUTO_REPLY_SUBJECT_PATTERN =
  /^(auto(matic)?[ -]?(reply|response)|out of (the )?office|réponse automatique|absence du bureau)\s*:/i;

/** A mail server's notice about a message that it couldn't deliver, or hasn't yet. */
export interface DeliveryReport {
  /** False for a delay warning or a delivery receipt. */
  hasFailed: boolean;
  diagnostic: string | null;
  /** Candidates for the Message-ID of the returned message, likeliest first. */
  returnedMessageIds: string[];
  /** The report's text, status fields and returned headers. */
  reportText: string;
}

function isDeliveryReport(message: ParsedMessage): boolean {
  const sender = getHeader(message, 'from');
  return (
    message.parts.some(part => STATUS_MIME_PATTERN.test(part.mime)) ||
    getHeader(message, 'x-failed-recipients') !== '' ||
    /\bmailer-daemon\b/i.test(sender) ||
    (/\bpostmaster@/i.test(sender) &&
      getHeader(message, 'return-path') === '<>')
  );
}

/** The values of the header-style lines called `name`, with their continuation lines. */
function listFieldValues(text: string, name: string): string[] {
  const pattern = new RegExp(String.raw`^${name}:(.*(?:\r?\n[ \t].*)*)`, 'gim');
  return [...text.matchAll(pattern)].map(([, value = '']) => value.trim());
}

function findDiagnostic(reportText: string): string | null {
  const diagnostic =
    listFieldValues(reportText, 'diagnostic-code')[0]?.replace(
      /^[\w-]+;/,
      '',
    ) ??
    /\b5\d\d[ -]#?5\.\d+\.\d+.*|\b55\d .*/.exec(reportText)?.[0] ??
    listFieldValues(reportText, 'status')[0];
  return diagnostic ? toLine(diagnostic, MAX_DIAGNOSTIC_LENGTH) : null;
}

/** Reads RFC 3464 reports, and the plain-text ones of Exim, qmail and Gmail. */
export function readDeliveryReport(
  message: ParsedMessage,
): DeliveryReport | null {
  if (!isDeliveryReport(message)) {
    return null;
  }
  const partTexts = message.parts
    .filter(part => REPORT_PART_MIME_PATTERN.test(part.mime))
    .map(part => part.content.toString('utf8', 0, MAX_REPORT_PART_BYTES));
  const reportText = [...partTexts, message.text].join('\n');
  const actions = listFieldValues(reportText, 'action');
  return {
    reportText,
    hasFailed:
      actions.length > 0
        ? actions.some(action => /^failed/i.test(action))
        : !/delay|warning/i.test(message.subject),
    diagnostic: findDiagnostic(reportText),
    returnedMessageIds: [
      ...listFieldValues(reportText, '(?:x-original-)?message-id'),
      getHeader(message, 'in-reply-to'),
    ].flatMap(listMessageIds),
  };
}

/** True if the report returns a notice that `ownAddress` sent by itself, such as a sign-in code or a digest. */
export function returnsOwnNotice(
  { reportText }: DeliveryReport,
  ownAddress: string,
): boolean {
  return (
    listFieldValues(reportText, 'auto-submitted').length > 0 &&
    listFieldValues(reportText, 'from').some(sender =>
      sender.toLowerCase().includes(ownAddress.toLowerCase()),
    )
  );
}

/** `auto-generated` isn't enough: invoices, faxes and scans carry it too. */
export function isAutoReply(message: ParsedMessage): boolean {
  return (
    /^auto-replied/i.test(getHeader(message, 'auto-submitted')) ||
    /^auto[_-]reply/i.test(getHeader(message, 'precedence')) ||
    /^vacation/i.test(getHeader(message, 'x-apple-action')) ||
    message.headers.some(({ key }) => /^x-auto(reply|respond)$/.test(key)) ||
    message.parts.some(
      part => part.mime === 'message/disposition-notification',
    ) ||
    AUTO_REPLY_SUBJECT_PATTERN.test(message.subject)
  );
}
