import { randomUUID } from 'node:crypto';
import type { Timestamp } from 'firebase-admin/firestore';
import { beforeEach, expect, test } from 'vitest';
import {
  buildLetterContent,
  createMailClient,
} from '../../dev/backend/createMailClient';
import {
  buildPurchaseInput,
  createFormsClient,
} from '../../dev/forms/createFormsClient';
import { PURCHASE_DEFINITION } from '../../dev/forms/templateDefinitions';
import { requestCodeContract } from '../../domain/auth/contracts';
import { DAY_MS, HOUR_MS } from '../../domain/common/calendar';
import { DomainError } from '../../domain/common/DomainError';
import { JOBS } from '../../domain/common/Job';
import { submitLetterContract } from '../../domain/mail/contracts';
import indexConfig from '../../firestore.indexes.json';
import { MAX_JOB_ATTEMPT_COUNT } from '../../functions/src/jobs/runJob';
import { runCommand } from '../../functions/src/runtime/runCommand';
import { createWorkContext } from '../../functions/src/runtime/Services';
import { indexMailItem } from '../../functions/src/search/indexMailItem';
import { setUpBackend } from '../support/setUpBackend';
import { createUniquePdf } from './createUniquePdf';

const { backend, users, units } = await setUpBackend({ triggersJobs: false });
const mail = createMailClient(backend);
const forms = createFormsClient(backend);
const template = await forms.saveTemplate(users.admin, PURCHASE_DEFINITION);
beforeEach(() => {
  backend.smtp.reset();
  backend.clock.reset();
});

async function approveForm(): Promise<void> {
  const { id } = await forms.submitForm(
    users.employee,
    template,
    buildPurchaseInput('10'),
  );
  await forms.decideForm(users.manager, id);
  await backend.waitForJobs();
}

async function runScheduleLater(name: string): Promise<void> {
  backend.clock.advanceTime(HOUR_MS);
  await backend.runSchedule(name);
  await backend.waitForJobs();
}

test('a notice arrives once after an outage that outlasts the attempts of its job', async () => {
  backend.smtp.behavior = 'refuse';
  await approveForm();
  for (let attempt = 1; attempt < MAX_JOB_ATTEMPT_COUNT; attempt += 1) {
    await runScheduleLater('resumeJobs');
  }
  expect(await backend.listDocuments(JOBS)).toContainEqual(
    expect.objectContaining({ status: 'failed' }),
  );

  backend.smtp.behavior = 'accept';
  await runScheduleLater('retryServerJobs');

  expect(backend.smtp.listMessagesTo(users.employee.email)).toHaveLength(1);
});

test('a repeat that is overtaken by the first call returns its result, not a refusal', async () => {
  const commandId = randomUUID();
  const createContext = () =>
    createWorkContext({
      ...backend.services,
      caller: users.admin,
      callableName: 'saveUser',
    });

  const result = await runCommand<string>(
    createContext(),
    commandId,
    async () => {
      await runCommand(createContext(), commandId, async () => ({
        stage: () => 'saved',
      }));
      throw new DomainError('admin.emailTaken');
    },
  );

  expect(result).toBe('saved');
});

test('indexing an item again, as a resumed job does, leaves it unchanged', async () => {
  const { mailId } = await mail.registerMail(users.clerk, units.finance.id);
  const item = await mail.getItem(mailId);

  await indexMailItem(createWorkContext(backend.services), mailId);

  expect(await mail.getItem(mailId)).toEqual(item);
});

test('the sweep deletes the file that a revision removed, and keeps the other', async () => {
  const files = [await createUniquePdf(), await createUniquePdf()];
  const { mailId } = await mail.submitNewLetter(
    users.processor,
    units.finance.id,
    { files },
  );
  const [removed, kept] = await mail.listAttachments(mailId);
  const { version } = await mail.moveMail(users.processor, mailId, {
    action: 'recall',
  });
  const { bucket } = backend.fileServer;
  bucket.listKeys('unconfirmed/').forEach(key => bucket.deleteObject(key));

  await backend.call(users.processor, submitLetterContract, {
    target: {
      kind: 'revision',
      mailId,
      version,
      removedAttachmentIds: [String(removed?.id)],
    },
    content: buildLetterContent(),
    mode: 'approval',
  });
  backend.clock.advanceTime(8 * DAY_MS);
  await backend.runSchedule('sweepFiles');

  expect(bucket.listKeys('originals/')).toEqual([kept?.storageKey]);
});

test.each([
  ['commands', 90],
  ['jobs', 7],
  ['noticeClaims', 7],
  ['signInCodes', 1],
])(
  'a TTL policy deletes finished %s on day %i',
  async (collectionGroup, dayCount) => {
    backend.clock.advanceTime(30 * DAY_MS);
    await approveForm();
    await backend.call(null, requestCodeContract, {
      email: `${collectionGroup}@post.example`,
    });
    const { docs } = await backend.firestore.collection(collectionGroup).get();
    const expiryTimes: Timestamp[] = docs.map(document =>
      document.get('expiresAt'),
    );
    const latestExpiry = Math.max(...expiryTimes.map(time => time.toMillis()));

    expect((latestExpiry - backend.clock.getNow()) / DAY_MS).toBeCloseTo(
      dayCount,
    );
    expect(indexConfig.fieldOverrides).toContainEqual({
      collectionGroup,
      fieldPath: 'expiresAt',
      ttl: true,
      indexes: [],
    });
  },
);
