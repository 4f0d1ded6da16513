import { randomUUID } from 'node:crypto';
import type { WriteBatch } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { MINUTE_MS } from '../../../domain/common/calendar';
import { DomainError } from '../../../domain/common/DomainError';
import {
  sendMailContract,
  type MailState,
} from '../../../domain/mail/contracts';
import { MAIL_ITEMS, type MailItem } from '../../../domain/mail/MailItem';
import {
  recordSendOutcome,
  updateDispatch,
  type SendOutcome,
} from '../../../domain/mail/moves/dispatchMoves';
import { authorizeMove } from '../../../domain/mail/permissions';
import { MAIL_SUMMARIES } from '../../../domain/mail/MailSummary';
import { MAIL_ROLES } from '../../../domain/organisation/User';
import type { Email } from '../email/Mailer';
import { getCollection, listDocuments } from '../runtime/collections';
import { defineCallable, defineSchedule } from '../runtime/Endpoint';
import { RESOURCE_PROFILES } from '../runtime/resourceProfiles';
import { deriveId, runCommand } from '../runtime/runCommand';
import { createWorkContext, type CallContext } from '../runtime/Services';
import { buildLetterEmail, getLetterMessageId } from './buildLetterEmail';
import { prefetchMailItem, toMailState, updateMailItem } from './mailStore';
import { stageMailChanges } from './stageMailChanges';

/** After this long, the function that began a send can't still be running. */
export const SENDING_TIMEOUT_MS =
  RESOURCE_PROFILES.transfer.timeoutSeconds * 1000 + MINUTE_MS;

/** Bounds the letters whose attachments one process holds in memory, and its SMTP connections. */
const limitSends = pLimit(8);

interface SendRequest {
  commandId: string;
  mailId: string;
  /** Throws if the item must not be sent. */
  assertSendable(item: MailItem): void;
}

/**
 * Sets the dispatch state to `sending`, which only one request can do. This is
 * a lock, so it keeps the version. Returns null if an earlier request with the same command id took it.
 */
async function claimSend(
  callContext: CallContext,
  { commandId, mailId, assertSendable }: SendRequest,
): Promise<Email | null> {
  const attemptId = randomUUID();
  let email: Email | null = null;
  const claimedAttemptId = await runCommand(
    callContext,
    commandId,
    async context => {
      const item = await context.reader.get(MAIL_ITEMS, mailId);
      assertSendable(item);
      // Built before the claim, so that a storage failure leaves the letter ready to send.
      email = await buildLetterEmail(context, item);
      const after: MailItem = {
        ...item,
        dispatch: updateDispatch(item, context.now, {
          state: 'sending',
          providerMessage: null,
        }),
        emailThread: {
          messageId: getLetterMessageId(context, mailId),
          references: item.emailThread?.references ?? [],
        },
      };
      return {
        stage(batch: WriteBatch) {
          stageMailChanges(context, batch, [
            { before: item, after, events: [] },
          ]);
          return attemptId;
        },
      };
    },
  );
  return claimedAttemptId === attemptId ? email : null;
}

async function readMailState(
  context: CallContext,
  mailId: string,
): Promise<MailState> {
  return toMailState(
    await createWorkContext(context).reader.get(MAIL_ITEMS, mailId),
  );
}

async function claimAndSend(
  context: CallContext,
  request: SendRequest,
): Promise<MailState> {
  const email = await claimSend(context, request);
  if (!email) {
    return readMailState(context, request.mailId);
  }
  const outcome = await context.mailer.send(email);
  const [change] = await updateMailItem(
    createWorkContext(context),
    request.mailId,
    (pair, { now }) =>
      recordSendOutcome({ ...pair, caller: context.caller, now }, outcome),
  );
  return toMailState(change.after);
}

function sendLetterOnce(
  context: CallContext,
  request: SendRequest,
): Promise<MailState> {
  // SENDING_TIMEOUT_MS counts from the claim, not from the wait before it.
  return limitSends(() =>
    claimAndSend({ ...context, now: context.getNow() }, request),
  );
}

/** Completes a command that may have left an e-mail letter ready to send. `state` is that command's result. */
export async function sendIfReady(
  callContext: CallContext,
  commandId: string,
  state: MailState,
): Promise<MailState> {
  if (state.channel !== 'email' || state.dispatchState !== 'ready') {
    return state;
  }
  function assertSendable(item: MailItem): void {
    if (item.version !== state.version || item.dispatch?.state !== 'ready') {
      throw new DomainError('common.versionConflict');
    }
  }
  const context = createWorkContext(callContext);
  try {
    return await sendLetterOnce(context, {
      commandId: deriveId(context, commandId, 'send'),
      mailId: state.mailId,
      assertSendable,
    });
  } catch (error) {
    if (
      error instanceof DomainError &&
      error.code === 'common.versionConflict'
    ) {
      return readMailState(context, state.mailId);
    }
    throw error;
  }
}

export const sendMail = defineCallable(
  sendMailContract,
  { roles: MAIL_ROLES, profile: 'transfer', prefetch: prefetchMailItem },
  (context, { commandId, mailId, version }) =>
    sendLetterOnce(context, {
      commandId,
      mailId,
      assertSendable: item =>
        authorizeMove(
          context.caller,
          item,
          { action: 'sendEmail', version },
          context.now,
        ),
    }),
);

/** Hands a send whose function died to a person, as `unknown`. Nothing is sent again. */
export const expireInterruptedSends = defineSchedule(
  { name: 'expireInterruptedSends', schedule: '*/5 * * * *', profile: 'light' },
  async context => {
    const outcome: SendOutcome = { state: 'unknown', providerMessage: null };
    const summaries = await listDocuments(
      getCollection(context.firestore, MAIL_SUMMARIES).where(
        'dispatchState',
        '==',
        'sending',
      ),
    );
    for (const summary of summaries) {
      await updateMailItem(context, summary.id, (pair, { now }) => {
        const { dispatch } = pair.item;
        const isInterrupted =
          dispatch?.state === 'sending' &&
          now - dispatch.stateChangedAt > SENDING_TIMEOUT_MS;
        return isInterrupted
          ? recordSendOutcome({ ...pair, caller: null, now }, outcome)
          : [];
      });
    }
  },
);
