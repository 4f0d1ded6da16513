import Papa from 'papaparse';
import { beforeEach, expect, test, vi } from 'vitest';
import { buildMailItem } from '../../../dev/backend/seedMail';
import { DAY_MS } from '../../../domain/common/calendar';
import { retryJobContract } from '../../../domain/common/Job';
import { deleteMailContract } from '../../../domain/mail/contracts';
import { MAIL_ITEMS } from '../../../domain/mail/MailItem';
import type { RegistrationInput } from '../../../domain/mail/schemas';
import { SITES } from '../../../domain/organisation/Site';
import type { User } from '../../../domain/organisation/User';
import {
  exportRegisterContract,
  getRegisterLinkContract,
  MAX_REGISTER_LINE_COUNT,
  REGISTER_JOBS,
  type RegisterFormat,
  type RegisterRequest,
} from '../../../domain/reports/contracts';
import { assertLineCount } from '../../../functions/src/reports/register/exportRegister';
import { STEP_LINE_COUNT } from '../../../functions/src/reports/register/exportRegisterJob';
import { getOutcome } from '../../support/getOutcome';
import { fetchDownload, readPdfPages } from '../../support/readDownloads';
import { setUpMailBackend } from '../mail/setUpMailBackend';

const { backend, users, units, sites, mail } = await setUpMailBackend();

/** Each test has two years of its own, so its numbers start at 1. */
let year = 1980;
beforeEach(() => {
  year += 2;
  backend.clock.setTime(Date.UTC(year, 5, 15, 12));
});

async function registerItem(
  fields: Partial<RegistrationInput> = {},
  clerk: User = users.clerk,
) {
  const { mailId } = await mail.registerMail(clerk, units.finance.id, {
    receivedAt: backend.clock.getNow(),
    ...fields,
  });
  return mailId;
}

async function startExport(
  fields: Partial<RegisterRequest> = {},
  user: User = users.clerk,
) {
  const { jobId } = await backend.call(user, exportRegisterContract, {
    request: {
      siteId: sites.hq.id,
      direction: 'in',
      fromDate: `${year}-01-01`,
      toDate: `${year}-12-31`,
      language: 'en',
      ...fields,
    },
  });
  return jobId;
}

async function readExport(jobId: string, user: User = users.clerk) {
  await backend.waitForJobs();
  const downloadFile = async (format: RegisterFormat) =>
    fetchDownload(
      await backend.call(user, getRegisterLinkContract, { jobId, format }),
    );
  const csv = String(await downloadFile('csv'));
  const rows = Papa.parse<Record<string, string>>(csv, {
    header: true,
    skipEmptyLines: true,
  }).data;
  const pages = await readPdfPages(await downloadFile('pdf'));
  return { csv, rows, pages, pdfText: pages.join(' ') };
}

test('a deleted item leaves a cancelled line between its neighbours', async () => {
  await registerItem();
  const mailId = await registerItem();
  await registerItem();
  await backend.call(
    users.clerk,
    deleteMailContract,
    await mail.getTarget(mailId),
  );

  const { rows, pdfText } = await readExport(await startExport());

  const remark = `Cancelled on 15 Jun ${year} by Clara Jensen`;
  expect(rows).toMatchObject([
    { Reference: `IN-HQ1-${year}-000001`, Status: 'Registered' },
    { Reference: `IN-HQ1-${year}-000002`, Status: 'Cancelled', Remark: remark },
    { Reference: `IN-HQ1-${year}-000003`, Status: 'Registered' },
  ]);
  expect(pdfText).toContain(remark);
});

test('a restricted line is masked, for an admin too', async () => {
  await registerItem({
    confidentiality: 'restricted',
    subject: 'Disciplinary hearing',
    correspondentName: 'Hugo Marchand',
  });

  const { csv, rows, pdfText } = await readExport(
    await startExport({}, users.admin),
    users.admin,
  );

  expect(rows).toMatchObject([{ Remark: 'Restricted mail' }]);
  expect(csv + pdfText).not.toMatch(/Disciplinary|Marchand/);
});

test('a forwarded item stays in the register of its first site, readable by users of its new site', async () => {
  const mailId = await registerItem({ subject: 'Mooring fees' });
  await mail.moveMail(users.clerk, mailId, {
    action: 'forwardToUnit',
    unitId: units.branch.id,
  });

  const clerkExport = await readExport(await startExport());
  const adminExport = await readExport(
    await startExport({}, users.admin),
    users.admin,
  );

  expect(clerkExport.rows).toMatchObject([
    { Subject: '', Remark: 'Forwarded to another site' },
  ]);
  expect(adminExport.rows).toMatchObject([{ Subject: 'Mooring fees' }]);
  expect(
    await getOutcome(startExport({ siteId: sites.branch.id }, users.admin)),
  ).toBe('reports.emptyPeriod');
});

test('a subject that starts like a formula stays text', async () => {
  await registerItem({ subject: '=SUM(A1:A9)' });

  const { rows } = await readExport(await startExport());

  expect(rows).toMatchObject([{ Subject: "'=SUM(A1:A9)" }]);
});

test('the French PDF keeps accents and the whole of a long subject', async () => {
  const subject = 'Réfection du chœur de l’église à Noël, '.repeat(5).trim();
  await registerItem({ subject });

  const { pdfText } = await readExport(await startExport({ language: 'fr' }));

  expect(pdfText).toContain('Registre du courrier arrivée');
  expect(pdfText).toContain(subject);
});

test('a period spans the new year and ends at midnight at the site', async () => {
  await backend.updateDocument(SITES, sites.branch.id, {
    timeZone: 'Asia/Tokyo',
  });
  for (const time of [
    `${year}-12-31T14:00Z`,
    `${year + 1}-01-01T14:50Z`,
    `${year + 1}-01-01T15:00Z`,
  ]) {
    backend.clock.setTime(Date.parse(time));
    await registerItem({ ownerUnitId: units.branch.id }, users.branchClerk);
  }

  const request = { siteId: sites.branch.id, toDate: `${year + 1}-01-01` };
  const { rows } = await readExport(
    await startExport(request, users.admin),
    users.admin,
  );

  expect(rows.map(row => row.Reference)).toEqual([
    `IN-BR2-${year}-000001`,
    `IN-BR2-${year + 1}-000001`,
  ]);
});

test('a job that resumes after a storage failure lists each number once, on consecutive pages', async () => {
  const items = Array.from({ length: STEP_LINE_COUNT + 10 }, (_, index) =>
    buildMailItem(sites.hq, units.finance, index + 1, {
      receivedAt: Date.UTC(year, 2, 1) - index,
    }),
  );
  await backend.putDocuments(MAIL_ITEMS, items);
  const { objectStore } = backend.services;
  const putObject = objectStore.putObject.bind(objectStore);
  const putObjectSpy = vi
    .spyOn(objectStore, 'putObject')
    .mockImplementationOnce(putObject)
    .mockImplementationOnce(putObject)
    .mockRejectedValueOnce(new Error('Injected failure in the second step'));
  const jobId = await startExport();
  await backend.waitForJobs();
  putObjectSpy.mockRestore();
  const interruptedJob = await backend.getDocument(REGISTER_JOBS, jobId);

  await backend.call(users.clerk, retryJobContract, { jobId });
  const { rows, pages, pdfText } = await readExport(jobId);

  const references = items.map(item => item.reference);
  expect(interruptedJob).toMatchObject({
    result: null,
    totalCount: items.length,
  });
  expect(interruptedJob.doneCount).toBeGreaterThan(0);
  expect(rows.map(row => row.Reference)).toEqual(references);
  expect(pdfText.match(/IN-HQ1-\d{4}-\d{6}/g)).toEqual(references);
  expect(pages.map(page => Number(/Page (\d+)/.exec(page)?.[1]))).toEqual(
    pages.map((_, index) => index + 1),
  );
});

test('a period above the line limit is refused', () => {
  expect(() => assertLineCount(MAX_REGISTER_LINE_COUNT)).not.toThrow();
  expect(() => assertLineCount(MAX_REGISTER_LINE_COUNT + 1)).toThrow(
    expect.objectContaining({ code: 'reports.tooManyLines' }),
  );
});

test.each(['manager', 'branchClerk'] as const)(
  '%s cannot export the register',
  async userKey => {
    expect(await getOutcome(startExport({}, users[userKey]))).toBe(
      'common.forbidden',
    );
  },
);

test('only the requester can download an export', async () => {
  await registerItem();

  expect(await getOutcome(readExport(await startExport(), users.admin))).toBe(
    'common.forbidden',
  );
});

test('an export expires after a day', async () => {
  await registerItem();
  const jobId = await startExport();
  backend.clock.advanceTime(DAY_MS + 1);

  expect(await getOutcome(readExport(jobId))).toBe('reports.exportExpired');
});
