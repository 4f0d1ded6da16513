import { randomUUID } from 'node:crypto';
import {
  buildLetterContent,
  buildRegistration,
  createMailClient,
} from '../../../dev/backend/createMailClient';
import { stageUpload } from '../../../dev/backend/stageUpload';
import { setDeputyContract } from '../../../domain/approvals/contracts';
import {
  getDashboardContract,
  listFigureMailContract,
} from '../../../domain/dashboard/contracts';
import * as fileContracts from '../../../domain/files/contracts';
import * as contracts from '../../../domain/mail/contracts';
import { MAIL_STATUSES } from '../../../domain/mail/MailItem';
import { readUploadTextContract } from '../../../domain/reading/contracts';
import { searchMailContract } from '../../../domain/search/contracts';
import { createPdf } from '../../support/documentFixtures';
import { createUniquePdf } from '../createUniquePdf';
import {
  CLERKS,
  defineCase,
  EVERYONE,
  MAIL_STAFF,
  NO_SITE_RECORD,
  REGISTRY,
  SUPERVISORS,
  type CallableCase,
} from './CallableCase';
import { getCurrentPeriod, type Fixture } from './Fixture';

const SITE_CLERKS = { roles: CLERKS, otherSite: 'common.forbidden' } as const;
const SITE_STAFF = {
  roles: MAIL_STAFF,
  otherSite: 'common.forbidden',
} as const;

async function createScan() {
  return {
    fileName: 'scan.pdf',
    content: await createPdf(),
    ocrText: 'Page 1',
  };
}

async function registerItem({ backend, users, units }: Fixture) {
  const mail = createMailClient(backend);
  const { mailId } = await mail.registerMail(
    users.clerk,
    units.finance.id,
    {},
    [await createScan()],
  );
  return mail.getTarget(mailId);
}

async function createCopiedItem(fixture: Fixture) {
  const { backend, users } = fixture;
  const { mailId } = await registerItem(fixture);
  await createMailClient(backend).moveMail(users.clerk, mailId, {
    action: 'copy',
    userId: users.legalManager.id,
  });
  return { mailId };
}

async function createRefusedEmail({ backend, users, units }: Fixture) {
  backend.smtp.behavior = 'refuse';
  const { mailId, version } = await createMailClient(backend).submitNewLetter(
    users.manager,
    units.finance.id,
    { mode: 'send' },
  );
  backend.smtp.behavior = 'accept';
  return { mailId, version };
}

async function createPrintedLetter({ backend, users, units }: Fixture) {
  const mail = createMailClient(backend);
  const { mailId } = await mail.submitNewLetter(
    users.manager,
    units.finance.id,
    { mode: 'send', channel: 'paper' },
  );
  const upload = await stageUpload(backend, users.clerk, await createScan());
  await mail.moveMail(users.clerk, mailId, {
    action: 'attachLetterPdf',
    upload,
  });
  return { mailId };
}

export async function createMailCases(
  fixture: Fixture,
): Promise<CallableCase[]> {
  const { backend, users, units } = fixture;
  const period = getCurrentPeriod();
  const move = {
    action: 'assign',
    userId: users.processor.id,
    comment: 'For you',
  } as const;
  return [
    defineCase(contracts.registerMailContract, SITE_CLERKS, {
      registration: buildRegistration(units.finance.id, {
        dueDate: period.endDate,
        externalRef: 'NB/12',
        body: 'Dear Sir',
      }),
      uploads: [],
    }),
    defineCase(contracts.moveMailContract, SITE_STAFF, {
      ...(await registerItem(fixture)),
      move,
    }),
    defineCase(
      contracts.moveManyMailContract,
      {
        roles: MAIL_STAFF,
        otherSite: [{ error: { code: 'common.forbidden' } }],
      },
      { items: [await registerItem(fixture)], move },
    ),
    defineCase(contracts.submitLetterContract, SITE_STAFF, {
      target: { kind: 'reply', ...(await registerItem(fixture)) },
      content: buildLetterContent(),
      uploads: [await stageUpload(backend, users.manager, await createScan())],
      mode: 'approval',
    }),
    defineCase(
      contracts.sendMailContract,
      SITE_STAFF,
      await createRefusedEmail(fixture),
    ),
    defineCase(
      contracts.deleteMailContract,
      SITE_CLERKS,
      await registerItem(fixture),
    ),
    defineCase(
      contracts.dismissCopyContract,
      { ...SITE_STAFF, caller: users.legalManager },
      await createCopiedItem(fixture),
    ),
    defineCase(contracts.readMailContract, SITE_STAFF, {
      mailId: (await registerItem(fixture)).mailId,
    }),
    defineCase(
      contracts.readDispatchLabelContract,
      { roles: REGISTRY, otherSite: 'common.forbidden' },
      await createPrintedLetter(fixture),
    ),
    defineCase(
      setDeputyContract,
      { roles: MAIL_STAFF, otherSite: 'approvals.invalidDeputy' },
      { deputy: { userId: users.processor.id, ...period } },
    ),
  ];
}

export async function createFileCases(
  fixture: Fixture,
): Promise<CallableCase[]> {
  const { backend, users } = fixture;
  const { mailId } = await registerItem(fixture);
  const [attachment] = await createMailClient(backend).listAttachments(mailId);
  const locator = {
    parentType: 'mail',
    parentId: mailId,
    fileId: String(attachment?.id),
  } as const;
  const readers = {
    roles: EVERYONE,
    otherSite: 'common.forbidden',
    caller: users.clerk,
  } as const;
  const { uploadId, fileName, sizeBytes, sha256 } = await stageUpload(
    backend,
    users.clerk,
    await createUniquePdf(),
  );
  const uploaders = { roles: EVERYONE, otherSite: NO_SITE_RECORD };
  return [
    defineCase(fileContracts.createUploadLinksContract, uploaders, {
      files: [
        { uploadId: randomUUID(), fileName: 'scan.pdf', sizeBytes: 1_000 },
      ],
    }),
    defineCase(fileContracts.removeUploadContract, uploaders, {
      uploadId: randomUUID(),
    }),
    defineCase(
      readUploadTextContract,
      { roles: CLERKS, otherSite: 'files.uploadMissing' },
      { uploadId, fileName, sizeBytes, sha256 },
    ),
    defineCase(fileContracts.getFileLinkContract, readers, locator),
    defineCase(fileContracts.getPageLinksContract, readers, {
      ...locator,
      size: 'thumbnail',
      pageIndexes: [0],
    }),
  ];
}

export async function createSearchCases({
  units,
}: Fixture): Promise<CallableCase[]> {
  const unitId = units.finance.id;
  return [
    defineCase(
      searchMailContract,
      { roles: MAIL_STAFF, otherSite: { rows: [] } },
      {
        criteria: {
          text: 'permit',
          unitId,
          toDate: getCurrentPeriod().endDate,
        },
        cursor: '',
      },
    ),
    defineCase(
      getDashboardContract,
      {
        roles: SUPERVISORS,
        otherSite: { statusCounts: MAIL_STATUSES.map(() => ({ count: 0 })) },
      },
      { unitId },
    ),
    defineCase(
      listFigureMailContract,
      { roles: SUPERVISORS, otherSite: { rows: [] } },
      {
        figure: { kind: 'status', status: 'registered' },
        scope: { unitId },
      },
    ),
  ];
}
