import type { WriteBatch } from 'firebase-admin/firestore';
import { DomainError } from '../../../../domain/common/DomainError';
import {
  deleteMailSourceContract,
  saveMailSourceContract,
  testMailSourceContract,
  type MailSourceInput,
} from '../../../../domain/intake/contracts';
import {
  isSameAccount,
  MAIL_SOURCES,
  MAX_SOURCES_PER_SITE,
  type MailSource,
} from '../../../../domain/intake/MailSource';
import { getCollection, getDocumentRef } from '../../runtime/collections';
import { defineCallable } from '../../runtime/Endpoint';
import { deriveId, runCommand } from '../../runtime/runCommand';
import type { CallContext } from '../../runtime/Services';
import { assertAtSite } from '../assertAtSite';
import { decryptPassword, encryptPassword, SOURCE_STATES } from './SourceState';

async function loadSource(
  context: CallContext,
  sourceId: string,
): Promise<MailSource> {
  const source = await context.reader.get(MAIL_SOURCES, sourceId);
  assertAtSite(context, source.siteId);
  return source;
}

/** Checks the caller's sites, and returns the typed password or else the stored one. */
async function resolveInput(context: CallContext, input: MailSourceInput) {
  assertAtSite(context, input.settings.siteId);
  const stored = input.sourceId
    ? await loadSource(context, input.sourceId)
    : null;
  if (input.password) {
    return { stored, password: input.password };
  }
  if (!stored || !isSameAccount(stored, input.settings)) {
    throw new DomainError('intake.passwordRequired', { field: 'password' });
  }
  const state = await context.reader.get(SOURCE_STATES, stored.id);
  return {
    stored,
    password: decryptPassword(context.settings, stored.id, state),
  };
}

async function assertBelowSourceLimit(
  { firestore }: CallContext,
  siteId: string,
): Promise<void> {
  const snapshot = await getCollection(firestore, MAIL_SOURCES)
    .where('siteId', '==', siteId)
    .count()
    .get();
  if (snapshot.data().count >= MAX_SOURCES_PER_SITE) {
    throw new DomainError('intake.tooManySources', {
      maxCount: MAX_SOURCES_PER_SITE,
    });
  }
}

export const saveMailSource = defineCallable(
  saveMailSourceContract,
  { roles: ['admin'] },
  (callContext, { commandId, ...input }) =>
    runCommand(callContext, commandId, async context => {
      const { firestore, settings } = context;
      const { stored, password } = await resolveInput(context, input);
      if (stored?.siteId !== input.settings.siteId) {
        await assertBelowSourceLimit(context, input.settings.siteId);
      }
      const sourceId = stored?.id ?? deriveId(context, commandId, 'source');
      return {
        stage(batch: WriteBatch) {
          batch.set(getDocumentRef(firestore, MAIL_SOURCES, sourceId), {
            ...input.settings,
            id: sourceId,
            lastCheckedAt: null,
            lastSuccessAt: stored?.lastSuccessAt ?? null,
            lastError: null,
          });
          batch.set(
            getDocumentRef(firestore, SOURCE_STATES, sourceId),
            {
              encryptedPassword: encryptPassword(settings, sourceId, password),
              ...(stored ? {} : { cursor: null }),
            },
            { merge: true },
          );
          return { sourceId };
        },
      };
    }),
);

export const testMailSource = defineCallable(
  testMailSourceContract,
  { roles: ['admin'] },
  async (context, input) => {
    const { password } = await resolveInput(context, input);
    const { openImapMailbox } = await import('../polling/openImapMailbox');
    const mailbox = await openImapMailbox(input.settings, password);
    await mailbox.close();
    return { messageCount: mailbox.messageCount };
  },
);

export const deleteMailSource = defineCallable(
  deleteMailSourceContract,
  { roles: ['admin'] },
  (callContext, { commandId, sourceId }) =>
    runCommand(callContext, commandId, async context => {
      const { firestore } = context;
      await loadSource(context, sourceId);
      return {
        stage(batch: WriteBatch) {
          batch.delete(getDocumentRef(firestore, MAIL_SOURCES, sourceId));
          batch.delete(getDocumentRef(firestore, SOURCE_STATES, sourceId));
          return null;
        },
      };
    }),
);
