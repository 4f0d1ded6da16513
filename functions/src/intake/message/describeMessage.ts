import { removeDuplicates } from '../../../../domain/common/arrays';
import { getDateInTimeZone } from '../../../../domain/common/calendar';
import { emailSchema } from '../../../../domain/common/schemas';
import { findFaxNumber } from '../../../../domain/intake/findFaxNumber';
import {
  createEmptyDraft,
  type IntakeDraft,
  type IntakeEntry,
} from '../../../../domain/intake/IntakeEntry';
import {
  CHANNELS_BY_SOURCE_KIND,
  type SourceKind,
} from '../../../../domain/intake/MailSource';
import type { EmailThread } from '../../../../domain/mail/MailItem';
import { findExternalRef } from '../../../../domain/reading/fields/findExternalRef';
import { layOutPlainText } from '../../../../domain/reading/layout';
import { getHeader, listMessageIds, type ParsedMessage } from './parseMessage';
import type { UnpackedMessage } from './unpackMessage';

const MAX_THREAD_REFERENCE_COUNT = 20;
const MAX_SEARCHED_TEXT_LENGTH = 2_000;
const QUOTATION_START_PATTERN = /^(?:>|From ?:|De ?:)/m;

type MessageDescription = Pick<
  IntakeEntry,
  'draft' | 'emailThread' | 'forwardedBy'
>;

export interface DescriptionSettings {
  kind: SourceKind;
  timeZone: string;
  /** The organisation's own sending address. */
  ownAddress: string;
}

function readThread(message: ParsedMessage): EmailThread {
  const references = ['references', 'in-reply-to'].flatMap(key =>
    listMessageIds(getHeader(message, key)),
  );
  return {
    messageId: listMessageIds(getHeader(message, 'message-id'))[0] ?? null,
    references: removeDuplicates(references).slice(-MAX_THREAD_REFERENCE_COUNT),
  };
}

function getDomain(address: string | null): string | undefined {
  return address?.toLowerCase().split('@').at(-1);
}

/** The outside message that a colleague forwarded as an attachment, if this is such a forward. */
function findForwardedMessage(
  { message, attachedMessages: [attached] }: UnpackedMessage,
  ownAddress: string,
): ParsedMessage | null {
  const ownDomain = getDomain(ownAddress);
  return attached?.fromAddress &&
    getDomain(message.fromAddress) === ownDomain &&
    getDomain(attached.fromAddress) !== ownDomain
    ? attached
    : null;
}

/** Searches the opening lines only, and no quoted ones, where "Our ref" is the organisation's own. */
function findReferenceInText(text: string): string | null {
  const [ownText = ''] = text
    .slice(0, MAX_SEARCHED_TEXT_LENGTH)
    .split(QUOTATION_START_PATTERN);
  return findExternalRef(layOutPlainText(ownText));
}

function describeEmail(
  unpacked: UnpackedMessage,
  { timeZone, ownAddress }: DescriptionSettings,
): MessageDescription {
  const forwarded = findForwardedMessage(unpacked, ownAddress);
  const message = forwarded ?? unpacked.message;
  const { subject, fromName, fromAddress, sentAt } = message;
  const correspondentEmail = emailSchema.safeParse(fromAddress).data ?? null;
  return {
    draft: {
      ...createEmptyDraft('email'),
      subject,
      correspondentName: fromName || (correspondentEmail ?? ''),
      correspondentEmail,
      letterDate: sentAt === null ? null : getDateInTimeZone(sentAt, timeZone),
      externalRef: findReferenceInText(message.text),
      body: unpacked.text,
    },
    emailThread: readThread(message),
    forwardedBy: forwarded
      ? (emailSchema.safeParse(unpacked.message.fromAddress).data ?? null)
      : null,
  };
}

/** A gateway or scanner isn't the correspondent, so its address is left out. */
function describeDeviceMessage(
  { message, text }: UnpackedMessage,
  kind: SourceKind,
): IntakeDraft {
  const faxNumber = kind === 'fax' ? findFaxNumber(message) : null;
  return {
    ...createEmptyDraft(CHANNELS_BY_SOURCE_KIND[kind]),
    subject: message.subject,
    correspondentName: faxNumber ?? '',
    correspondentFax: faxNumber,
    body: text,
  };
}

export function describeMessage(
  unpacked: UnpackedMessage,
  settings: DescriptionSettings,
): MessageDescription {
  return settings.kind === 'email'
    ? describeEmail(unpacked, settings)
    : {
        draft: describeDeviceMessage(unpacked, settings.kind),
        emailThread: null,
        forwardedBy: null,
      };
}
