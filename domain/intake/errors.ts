import type { ErrorCatalog } from '../common/errors';

export const INTAKE_ERRORS = {
  'intake.invalidHost': 'invalid',
  'intake.invalidPort': 'invalid',
  'intake.passwordRequired': 'invalid',
  'intake.passwordUnreadable': 'refused',
  'intake.tooManySources': 'refused',
  'intake.serverUnreachable': 'refused',
  'intake.tlsFailed': 'refused',
  'intake.loginRefused': 'refused',
  'intake.mailboxMissing': 'refused',
  'intake.connectionLost': 'refused',

  'intake.messageUnreadable': 'refused',
  'intake.messageTooLarge': 'refused',
  'intake.messageNotServed': 'refused',
  'intake.messageEncrypted': 'refused',
  'intake.messageWithheld': 'refused',

  'intake.alreadyRegistered': 'conflict',
  'intake.entryClosed': 'conflict',
  'intake.entrySetAside': 'conflict',
  'intake.receivedAfterArrival': 'invalid',

  'intake.batchWrongType': 'invalid',
  'intake.batchAlreadyImported': 'refused',
  'intake.batchChanged': 'conflict',
  'intake.noPagesKept': 'invalid',
  'intake.letterTooLarge': 'refused',

  'intake.conditionRequired': 'invalid',
  'intake.unitUnavailable': 'invalid',
  'intake.tooManyRules': 'invalid',
} as const satisfies ErrorCatalog;
