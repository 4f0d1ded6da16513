import type { ErrorCatalog } from '../common/errors';

export const MAIL_ERRORS = {
  'mail.subjectRequired': 'invalid',
  'mail.correspondentRequired': 'invalid',
  'mail.emailRequired': 'invalid',
  'mail.sendingUnitRequired': 'invalid',
  'mail.dueBeforeReceived': 'invalid',
  'mail.dueInPast': 'invalid',
  'mail.dateInFuture': 'invalid',
  /** Params: maxCount. */
  'mail.tooManyAttachments': 'invalid',
  /** Params: maxMegabytes. */
  'mail.emailTooLarge': 'invalid',
  'mail.nothingChanged': 'invalid',
  'mail.moveNotAllowed': 'denied',
  'mail.sendNotAllowed': 'denied',
  /** Params: name. */
  'mail.recipientNotEligible': 'refused',
  /** Params: name. */
  'mail.alreadyAssigned': 'refused',
  /** Params: name. */
  'mail.unitNotActive': 'refused',
  /** Params: maxCount. */
  'mail.tooManyParticipants': 'refused',
  'mail.confidentialityLocked': 'refused',
  'mail.letterPdfRequired': 'refused',
} as const satisfies ErrorCatalog;
