import { randomUUID } from 'node:crypto';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { DomainError } from '../../../domain/common/DomainError';
import type { Language } from '../../../domain/common/Preferences';
import { composeAcknowledgement } from '../../../domain/correspondents/Acknowledgement';
import {
  readAcknowledgementContract,
  recordAcknowledgementSlipContract,
  sendAcknowledgementContract,
} from '../../../domain/correspondents/contracts';
import { composeEmail } from '../../../domain/letters/composeEmail';
import { changeMail } from '../../../domain/mail/MailChange';
import { MAIL_ITEMS, type MailItem } from '../../../domain/mail/MailItem';
import type { SendOutcome } from '../../../domain/mail/moves/dispatchMoves';
import { getReplyThread } from '../../../domain/mail/prepareLetter';
import type { Email } from '../email/Mailer';
import { prefetchMailItem } from '../mail/mailStore';
import { stageMailChanges } from '../mail/stageMailChanges';
import { getDocumentRef } from '../runtime/collections';
import { retryOnContention } from '../runtime/contention';
import { defineCallable } from '../runtime/Endpoint';
import { runCommand } from '../runtime/runCommand';
import { createWorkContext, type CallContext } from '../runtime/Services';
import { getAcknowledgementMessageId } from './acknowledgementBounces';
import {
  ACKNOWLEDGEMENT_EMAILS,
  buildAcknowledgement,
  findDelivery,
  loadAcknowledgeableItem,
} from './acknowledgementStore';

type SendRequest = z.output<typeof sendAcknowledgementContract.input>;

const CALLABLE_OPTIONS = {
  roles: ['clerk'],
  prefetch: prefetchMailItem,
} as const;

/** `emailAddress` is null for a slip. */
function stageAcknowledgeEvent(
  context: CallContext,
  batch: WriteBatch,
  item: MailItem,
  emailAddress: string | null,
): void {
  stageMailChanges(context, batch, [
    changeMail(
      context,
      item,
      {},
      { action: 'acknowledge', comment: emailAddress },
    ),
  ]);
}

async function buildEmail(
  context: CallContext,
  item: MailItem,
  language: Language,
): Promise<Email> {
  if (!item.correspondentEmail) {
    throw new DomainError('correspondents.noEmailAddress');
  }
  const composed = composeAcknowledgement(
    await buildAcknowledgement(context, item),
    language,
  );
  return {
    ...composeEmail(composed.item, composed.letter),
    to: {
      name: composed.item.correspondentName,
      address: item.correspondentEmail,
    },
    fromName: composed.letter.letterhead.organisationName,
    messageId: getAcknowledgementMessageId(context, item.id),
    references: getReplyThread(item).references,
    isAutomatic: true,
  };
}

/** Sets the delivery state to `sending`, which only one request can do. Returns null to the others. */
async function claimSend(
  callContext: CallContext,
  { commandId, mailId, language, isResend }: SendRequest,
): Promise<Email | null> {
  const attemptId = randomUUID();
  let email: Email | null = null;
  const claimedAttemptId = await runCommand<string | null>(
    callContext,
    commandId,
    async context => {
      const { firestore, reader, now } = context;
      const item = await loadAcknowledgeableItem(context, mailId);
      const previous = await findDelivery(context, item);
      const isSendable =
        !previous ||
        previous.state === 'failed' ||
        (previous.state === 'unknown' && isResend);
      if (!isSendable) {
        return { stage: () => null };
      }
      email = await buildEmail(context, item, language);
      const attemptRef = getDocumentRef(
        firestore,
        ACKNOWLEDGEMENT_EMAILS,
        mailId,
      );
      const attempt = {
        delivery: { state: 'sending' },
        startedAt: now,
      } as const;
      return {
        stage(batch: WriteBatch) {
          if (previous) {
            batch.update(
              attemptRef,
              attempt,
              reader.getPrecondition(ACKNOWLEDGEMENT_EMAILS, mailId),
            );
          } else {
            batch.create(attemptRef, attempt);
          }
          return attemptId;
        },
      };
    },
  );
  return claimedAttemptId === attemptId ? email : null;
}

async function recordOutcome(
  callContext: CallContext,
  mailId: string,
  email: Email,
  outcome: SendOutcome,
): Promise<void> {
  await retryOnContention(createWorkContext(callContext), async context => {
    const item = await context.reader.find(MAIL_ITEMS, mailId);
    const batch = context.firestore.batch();
    batch.update(
      getDocumentRef(context.firestore, ACKNOWLEDGEMENT_EMAILS, mailId),
      {
        delivery: outcome,
      },
    );
    if (item && outcome.state === 'sent') {
      stageAcknowledgeEvent(context, batch, item, email.to.address);
    }
    await batch.commit();
  });
}

export const readAcknowledgement = defineCallable(
  readAcknowledgementContract,
  CALLABLE_OPTIONS,
  async (context, { mailId }) =>
    buildAcknowledgement(
      context,
      await loadAcknowledgeableItem(context, mailId),
    ),
);

export const sendAcknowledgement = defineCallable(
  sendAcknowledgementContract,
  { ...CALLABLE_OPTIONS, profile: 'transfer' },
  async (context, request) => {
    const item = await loadAcknowledgeableItem(context, request.mailId);
    const email = await claimSend(context, request);
    if (email) {
      const outcome = await context.mailer.send(email);
      await recordOutcome(context, request.mailId, email, outcome);
    }
    return findDelivery(createWorkContext(context), item);
  },
);

export const recordAcknowledgementSlip = defineCallable(
  recordAcknowledgementSlipContract,
  CALLABLE_OPTIONS,
  (callContext, { commandId, mailId }) =>
    runCommand(callContext, commandId, async context => {
      const item = await loadAcknowledgeableItem(context, mailId);
      return {
        stage(batch: WriteBatch) {
          stageAcknowledgeEvent(context, batch, item, null);
          return null;
        },
      };
    }),
);
