import type { WriteBatch } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { sumBy } from '../../../domain/common/arrays';
import { DomainError } from '../../../domain/common/DomainError';
import type { Attachment } from '../../../domain/files/Attachment';
import {
  submitLetterContract,
  type MailState,
} from '../../../domain/mail/contracts';
import { MAIL_ITEMS, type MailItem } from '../../../domain/mail/MailItem';
import type { MailAction } from '../../../domain/mail/Move';
import { assertAttachmentCount } from '../../../domain/mail/moves/correctMail';
import { authorizeMove } from '../../../domain/mail/permissions';
import {
  prepareNewLetter,
  reviseLetter,
  type LetterSubmission,
  type NewLetterTarget,
} from '../../../domain/mail/prepareLetter';
import {
  ORGANISATION_SETTINGS_ID,
  SETTINGS,
} from '../../../domain/organisation/OrganisationSettings';
import { MAIL_ROLES } from '../../../domain/organisation/User';
import { acceptUploads } from '../files/acceptUploads';
import { markUnconfirmed } from '../files/markUnconfirmed';
import { prefetchUnit } from '../runtime/createDirectory';
import type { DocumentReader } from '../runtime/DocumentReader';
import { defineCallable } from '../runtime/Endpoint';
import { deriveId, runCommand, type CommandPlan } from '../runtime/runCommand';
import type { CallContext } from '../runtime/Services';
import {
  listMailAttachments,
  prefetchAttachments,
  setAttachments,
  stageNewAttachments,
  stageRemovedAttachments,
} from './mailAttachments';
import { loadMailPair, prefetchMailItem, toMailState } from './mailStore';
import { sendIfReady } from './sendMail';
import { stageMailChanges } from './stageMailChanges';

/** Above what mail servers commonly accept, and low enough to hold a message in memory. */
const MAX_EMAIL_MEGABYTES = 40;

type SubmitCommand = z.output<typeof submitLetterContract.input>;
type RevisionTarget = Extract<SubmitCommand['target'], { kind: 'revision' }>;

function buildSubmission(
  { content, mode }: SubmitCommand,
  documents: Attachment[],
): LetterSubmission {
  assertAttachmentCount(documents.length);
  const totalBytes = sumBy(documents, ({ sizeBytes }) => sizeBytes);
  if (
    content.channel === 'email' &&
    totalBytes > MAX_EMAIL_MEGABYTES * 1024 * 1024
  ) {
    throw new DomainError('mail.emailTooLarge', {
      maxMegabytes: MAX_EMAIL_MEGABYTES,
    });
  }
  return { content, mode, attachmentCount: documents.length };
}

async function loadAuthorizedItem(
  context: CallContext,
  target: { mailId: string; version: number },
  action: MailAction,
): Promise<MailItem> {
  const item = await context.reader.get(MAIL_ITEMS, target.mailId);
  authorizeMove(
    context.caller,
    item,
    { action, version: target.version },
    context.now,
  );
  return item;
}

async function planNewLetter(
  context: CallContext,
  command: SubmitCommand,
  target: Omit<NewLetterTarget, 'mailId'>,
): Promise<CommandPlan<MailState>> {
  const mailId = deriveId(context, command.commandId, 'mail');
  const attachments = await acceptUploads(
    context,
    { parentType: 'mail', parentId: mailId },
    command.uploads,
  );
  const { series, buildChanges } = await prepareNewLetter(
    context,
    { ...target, mailId },
    buildSubmission(command, attachments),
  );
  return {
    series,
    stage(batch, issued) {
      const [change, ...pairedChanges] = buildChanges(issued);
      stageMailChanges(context, batch, [
        setAttachments(change, attachments),
        ...pairedChanges,
      ]);
      stageNewAttachments(context, batch, attachments);
      return toMailState(change.after);
    },
  };
}

async function planRevision(
  context: CallContext,
  command: SubmitCommand,
  target: RevisionTarget,
): Promise<CommandPlan<MailState>> {
  const item = await loadAuthorizedItem(context, target, 'reviseLetter');
  const mailId = item.id;
  const [pair, existing, added] = await Promise.all([
    loadMailPair(context, mailId),
    listMailAttachments(context, item),
    acceptUploads(
      context,
      { parentType: 'mail', parentId: mailId },
      command.uploads,
    ),
  ]);
  // A PDF of an earlier wording never left, so it goes too.
  const kept = existing.filter(
    ({ id, purpose }) =>
      purpose === 'document' && !target.removedAttachmentIds.includes(id),
  );
  const removed = existing.filter(attachment => !kept.includes(attachment));
  const documents = [...kept, ...added];
  const [change, ...pairedChanges] = await reviseLetter(
    { ...context, ...pair },
    buildSubmission(command, documents),
  );
  await markUnconfirmed(context, removed);
  return {
    stage(batch: WriteBatch) {
      stageMailChanges(context, batch, [
        setAttachments(change, documents),
        ...pairedChanges,
      ]);
      stageRemovedAttachments(context, batch, removed);
      stageNewAttachments(context, batch, added);
      return toMailState(change.after);
    },
  };
}

async function planSubmission(
  context: CallContext,
  command: SubmitCommand,
): Promise<CommandPlan<MailState>> {
  const { target } = command;
  switch (target.kind) {
    case 'new':
      return planNewLetter(context, command, {
        ownerUnitId: target.ownerUnitId,
        original: null,
      });
    case 'reply': {
      const original = await loadAuthorizedItem(context, target, 'reply');
      return planNewLetter(context, command, {
        ownerUnitId: original.ownerUnitId,
        original,
      });
    }
    case 'revision':
      return planRevision(context, command, target);
  }
}

function prefetchTarget(
  reader: DocumentReader,
  { target }: SubmitCommand,
): void {
  if (target.kind === 'revision') {
    prefetchAttachments(reader, target);
  } else {
    reader.prefetch(SETTINGS, ORGANISATION_SETTINGS_ID);
  }
  if (target.kind !== 'new') {
    prefetchMailItem(reader, target);
  }
  const unitId =
    target.kind === 'new' ? target.ownerUnitId : target.readHints?.ownerUnitId;
  if (unitId) {
    prefetchUnit(reader, unitId);
  }
}

export const submitLetter = defineCallable(
  submitLetterContract,
  { roles: MAIL_ROLES, profile: 'transfer', prefetch: prefetchTarget },
  async (callContext, command) => {
    const state = await runCommand(callContext, command.commandId, context =>
      planSubmission(context, command),
    );
    return sendIfReady(callContext, command.commandId, state);
  },
);
