import type { WriteBatch } from 'firebase-admin/firestore';
import pMap from 'p-map';
import {
  DomainError,
  toErrorDetails,
} from '../../../domain/common/DomainError';
import type { Attachment } from '../../../domain/files/Attachment';
import {
  moveMailContract,
  moveManyMailContract,
  type BulkMoveResult,
  type MailState,
} from '../../../domain/mail/contracts';
import type { Move } from '../../../domain/mail/Move';
import { applyMove } from '../../../domain/mail/moves/applyMove';
import { authorizeMove } from '../../../domain/mail/permissions';
import { MAIL_ROLES, USERS } from '../../../domain/organisation/User';
import type { MailTarget } from '../../../domain/mail/MailTarget';
import { acceptUploads } from '../files/acceptUploads';
import { prefetchUnit } from '../runtime/createDirectory';
import type { DocumentReader } from '../runtime/DocumentReader';
import { defineCallable } from '../runtime/Endpoint';
import { logFailure } from '../runtime/logFailure';
import { deriveId, runCommand } from '../runtime/runCommand';
import type { CallContext } from '../runtime/Services';
import {
  listMailAttachments,
  prefetchAttachments,
  setAttachments,
  stageNewAttachments,
} from './mailAttachments';
import { loadMailPair, prefetchMailItem, toMailState } from './mailStore';
import { sendIfReady } from './sendMail';
import { stageMailChanges } from './stageMailChanges';

const BULK_CONCURRENCY = 10;

interface MoveCommand extends MailTarget {
  commandId: string;
  move: Move;
}

async function acceptMoveUploads(
  context: CallContext,
  { mailId, move }: MoveCommand,
): Promise<Attachment[]> {
  const parent = { parentType: 'mail', parentId: mailId } as const;
  if (move.action === 'attachLetterPdf') {
    return acceptUploads(context, parent, [move.upload], 'letter');
  }
  return move.action === 'correct'
    ? acceptUploads(context, parent, move.uploads)
    : [];
}

function executeMove(
  callContext: CallContext,
  command: MoveCommand,
): Promise<MailState> {
  const { commandId, mailId, version, move } = command;
  return runCommand(callContext, commandId, async context => {
    const pair = await loadMailPair(context, mailId);
    const rule = authorizeMove(
      context.caller,
      pair.item,
      { action: move.action, version },
      context.now,
    );
    const newAttachments = await acceptMoveUploads(context, command);
    const [change, ...pairedChanges] = await applyMove(
      { ...context, ...pair, newAttachments },
      move,
      rule,
    );
    const indexedChange =
      move.action === 'correct' || newAttachments.length > 0
        ? setAttachments(change, [
            ...(await listMailAttachments(context, pair.item)),
            ...newAttachments,
          ])
        : change;
    return {
      stage(batch: WriteBatch) {
        stageMailChanges(context, batch, [indexedChange, ...pairedChanges]);
        stageNewAttachments(context, batch, newAttachments);
        return toMailState(change.after);
      },
    };
  });
}

function prefetchMove(reader: DocumentReader, command: MoveCommand): void {
  const { move, readHints } = command;
  prefetchMailItem(reader, command);
  if ('userId' in move) {
    reader.prefetch(USERS, move.userId);
  }
  if (move.action === 'correct') {
    prefetchAttachments(reader, command);
  }
  if (move.action === 'forwardToUnit') {
    prefetchUnit(reader, move.unitId);
  }
  if (move.action === 'sendBack' && readHints?.returnTarget) {
    prefetchUnit(reader, readHints.returnTarget.unitId);
    reader.prefetch(USERS, readHints.returnTarget.userId);
  }
  if (['requestApproval', 'reopen'].includes(move.action) && readHints) {
    prefetchUnit(reader, readHints.ownerUnitId);
  }
}

export const moveMail = defineCallable(
  moveMailContract,
  { roles: MAIL_ROLES, profile: 'transfer', prefetch: prefetchMove },
  async (context, command) =>
    sendIfReady(
      context,
      command.commandId,
      await executeMove(context, command),
    ),
);

async function executeBulkItem(
  context: CallContext,
  command: MoveCommand,
): Promise<BulkMoveResult> {
  try {
    await executeMove(context, command);
    return { mailId: command.mailId, error: null };
  } catch (error) {
    if (!(error instanceof DomainError)) {
      logFailure(`Bulk move failed: mailId=${command.mailId}`, error);
    }
    return { mailId: command.mailId, error: toErrorDetails(error) };
  }
}

/** Each item is a command of its own, so one refusal doesn't stop the others. */
export const moveManyMail = defineCallable(
  moveManyMailContract,
  { roles: MAIL_ROLES },
  (context, { commandId, items, move }) => {
    const commands = items.map(item => ({
      ...item,
      move,
      commandId: deriveId(context, commandId, item.mailId),
    }));
    return pMap(commands, command => executeBulkItem(context, command), {
      concurrency: BULK_CONCURRENCY,
    });
  },
);
