import type { ImapFlowError } from 'imapflow';
import {
  DomainError,
  type ErrorCode,
} from '../../../../domain/common/DomainError';

const TLS_CODE_PATTERN = /SSL|TLS_|CERT|UNABLE_TO_VERIFY|^EPROTO$/;
const UNREACHABLE_CODE_PATTERN =
  /^(ENOTFOUND|EAI_AGAIN|ECONNREFUSED|E(HOST|NET)UNREACH|ETIMEDOUT|(CONNECT|GREETING)_TIMEOUT)$/;
/** RFC 5530 codes for a refusal that a later attempt may not meet. */
const TRANSIENT_RESPONSE_CODES = ['UNAVAILABLE', 'INUSE', 'LIMIT'];

function getErrorCode(error: ImapFlowError): ErrorCode {
  if (error.tlsFailed || TLS_CODE_PATTERN.test(error.code ?? '')) {
    return 'intake.tlsFailed';
  }
  if (error.authenticationFailed) {
    return 'intake.loginRefused';
  }
  if (error.mailboxMissing) {
    return 'intake.mailboxMissing';
  }
  return UNREACHABLE_CODE_PATTERN.test(error.code ?? '')
    ? 'intake.serverUnreachable'
    : 'intake.connectionLost';
}

/** Rethrows without the library's error, which may quote commands and server responses. */
export function throwMailboxError(error: ImapFlowError): never {
  throw new DomainError(getErrorCode(error));
}

export function isPermanentRefusal(error: ImapFlowError): boolean {
  return (
    error.responseStatus === 'NO' &&
    error.code !== 'ETHROTTLE' &&
    !TRANSIENT_RESPONSE_CODES.includes(error.serverResponseCode ?? '')
  );
}

/** Dovecot refuses a message that it can't read by ending the session with this BYE text. */
export function isFetchAbort(error: ImapFlowError): boolean {
  return /^FETCH failed/.test(error.reason ?? '');
}
