import { randomUUID } from 'node:crypto';
import { buildRegistration } from '../../../dev/backend/createMailClient';
import { stageUpload } from '../../../dev/backend/stageUpload';
import { buildMessage } from '../../../dev/intake/buildMessage';
import {
  buildSourceInput,
  createIntakeClient,
} from '../../../dev/intake/createIntakeClient';
import type { MailServer } from '../../../dev/intake/MailServer';
import { startStandInMailbox } from '../../../dev/intake/startStandInMailbox';
import * as contracts from '../../../domain/intake/contracts';
import { SCAN_BATCHES } from '../../../domain/intake/ScanBatch';
import { createUniquePdf } from '../createUniquePdf';
import {
  ADMINS,
  CLERKS,
  defineCase,
  MAIL_STAFF,
  REGISTRY,
  type CallableCase,
} from './CallableCase';
import type { Fixture } from './Fixture';

const SITE_ADMINS = { roles: ADMINS, otherSite: 'common.forbidden' } as const;
const SITE_CLERKS = { roles: CLERKS, otherSite: 'common.forbidden' } as const;

async function receiveEntry({ backend, users }: Fixture, mailbox: MailServer) {
  const intake = createIntakeClient(backend, users);
  const subject = randomUUID();
  const attachments = [{ filename: 'notes.txt', content: 'Notes' }];
  await mailbox.deliver('INBOX', await buildMessage({ subject, attachments }));
  await intake.checkSources();
  const entry = (await intake.listEntries()).find(
    ({ draft }) => draft.subject === subject,
  );
  if (!entry?.originalMessage) {
    throw new Error(`No complete entry has subject=${subject}`);
  }
  return {
    entryId: entry.id,
    fileId: entry.originalMessage.id,
    receivedAt: entry.receivedAt,
  };
}

async function createTrayCases(
  fixture: Fixture,
  mailbox: MailServer,
): Promise<CallableCase[]> {
  const { users, units } = fixture;
  async function createRegistration() {
    const { entryId, receivedAt } = await receiveEntry(fixture, mailbox);
    return {
      entryId,
      registration: buildRegistration(units.finance.id, { receivedAt }),
    };
  }
  const { entryId, fileId } = await receiveEntry(fixture, mailbox);
  const entryIds = [entryId];
  const locator = { parentType: 'intake', parentId: entryId, fileId } as const;
  const readers = {
    roles: MAIL_STAFF,
    otherSite: 'common.forbidden',
    caller: users.clerk,
  } as const;
  return [
    defineCase(contracts.listIntakeProposalsContract, SITE_CLERKS, {
      entryIds,
    }),
    defineCase(contracts.setAsideIntakeEntriesContract, SITE_CLERKS, {
      entryIds,
      reason: 'Advertising',
    }),
    defineCase(contracts.restoreIntakeEntriesContract, SITE_CLERKS, {
      entryIds,
    }),
    defineCase(contracts.listOtherPartsContract, readers, locator),
    defineCase(contracts.getMessagePartLinkContract, readers, {
      ...locator,
      partIndex: 0,
    }),
    defineCase(
      contracts.registerIntakeEntryContract,
      SITE_CLERKS,
      await createRegistration(),
    ),
    defineCase(
      contracts.registerIntakeEntriesContract,
      { roles: CLERKS, otherSite: [{ error: { code: 'common.forbidden' } }] },
      { items: [await createRegistration()] },
    ),
  ];
}

export async function createMailboxCases(
  fixture: Fixture,
): Promise<CallableCase[]> {
  const { backend, users, units, sites } = fixture;
  const siteId = sites.hq.id;
  const mailbox = await startStandInMailbox();
  backend.addCleanup(mailbox.stop);
  const sourceId = await createIntakeClient(backend, users).addSource(mailbox, {
    siteId,
  });
  // Names the caller's own site, and asks for the stored password of the other site's mailbox.
  const movedSource = {
    ...buildSourceInput(mailbox, { siteId: sites.branch.id }),
    sourceId,
    password: '',
  };
  return [
    ...(await createTrayCases(fixture, mailbox)),
    defineCase(
      contracts.checkMailSourcesContract,
      { roles: REGISTRY, otherSite: [] },
      {},
    ),
    defineCase(contracts.testMailSourceContract, SITE_ADMINS, movedSource),
    defineCase(contracts.saveMailSourceContract, SITE_ADMINS, movedSource),
    defineCase(contracts.deleteMailSourceContract, SITE_ADMINS, { sourceId }),
    defineCase(contracts.saveRoutingRulesContract, SITE_ADMINS, {
      siteId,
      version: 0,
      rules: [
        {
          id: randomUUID(),
          name: 'Enquiries',
          unitId: units.finance.id,
          priority: 'normal',
          sourceId,
        },
      ],
    }),
  ];
}

export async function createScanBatchCases({
  backend,
  users,
  sites,
}: Fixture): Promise<CallableCase[]> {
  const siteId = sites.hq.id;
  const batchId = await createIntakeClient(backend, users).importBatch(
    siteId,
    await createUniquePdf(),
  );
  await backend.waitForJobs();
  const { version } = await backend.getDocument(SCAN_BATCHES, batchId);
  return [
    defineCase(contracts.importScanBatchContract, SITE_CLERKS, {
      siteId,
      upload: await stageUpload(
        backend,
        users.clerk,
        await createUniquePdf(),
        'scanBatch',
      ),
    }),
    defineCase(contracts.getBatchPageLinksContract, SITE_CLERKS, {
      batchId,
      size: 'thumbnail',
      pageIndexes: [0],
    }),
    defineCase(contracts.saveBatchLayoutContract, SITE_CLERKS, {
      batchId,
      version,
      pages: [{ quarterTurns: 1, isDropped: false, startsLetter: true }],
    }),
  ];
}
