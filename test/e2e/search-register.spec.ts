import { unzipSync } from 'fflate';
import { createMailClient } from '../../dev/backend/createMailClient';
import { LEASE_LETTER, scanLetter } from '../../dev/sample/scanLetter';
import { getDateInTimeZone } from '../../domain/common/calendar';
import { JOBS } from '../../domain/common/Job';
import { deleteMailContract } from '../../domain/mail/contracts';
import { exportRegisterContract } from '../../domain/reports/contracts';
import { getPeriods } from '../../domain/reports/periods';
import { expect, test } from '../support/e2e';
import { getButton, getRow } from '../../dev/driver/mailSteps';
import { clickAndDownload, readPdfPages } from '../support/readDownloads';

test('a clerk exports the register as PDF and CSV', async ({
  app,
  backend,
  users,
  units,
}) => {
  const mail = createMailClient(backend);
  const clerk = users.branchClerk;
  await mail.registerMail(clerk, units.branch.id, { subject: 'Mooring fees' });
  await mail.registerMail(clerk, units.branch.id, {
    subject: 'Disciplinary hearing',
    confidentiality: 'restricted',
  });
  const { mailId } = await mail.registerMail(clerk, units.branch.id);
  await backend.call(clerk, deleteMailContract, await mail.getTarget(mailId));
  const page = await app.openAs(clerk, { path: '/register-book' });

  await getButton(page, 'Export').click();
  await expect(page.getByText('3 lines · 1 page')).toBeVisible();
  const pdf = await clickAndDownload(getButton(page, 'Download PDF'));
  const csv = await clickAndDownload(getButton(page, 'Download CSV'));

  const [pdfText] = await readPdfPages(pdf.content);
  for (const text of [pdfText, String(csv.content)]) {
    expect(text).toMatch(
      /000001.*Mooring fees.*000002.*Restricted mail.*000003.*Cancelled/s,
    );
    expect(text).not.toContain('Disciplinary');
  }
});

test('an item’s whole file downloads as one ZIP', async ({
  app,
  backend,
  users,
  units,
}) => {
  const { mailId, reference } = await createMailClient(backend).registerMail(
    users.clerk,
    units.finance.id,
  );
  const page = await app.openAs(users.manager, { path: `/mail/${mailId}` });

  const { fileName, content } = await clickAndDownload(
    getRow(page, 'Download the whole file'),
  );

  expect(fileName).toBe(`${reference}.zip`);
  expect(Object.keys(unzipSync(content))).toEqual([
    `${reference}.pdf`,
    `${reference}.json`,
    'SHA256SUMS.txt',
  ]);
});

test('a word inside a scanned image is found', async ({
  app,
  backend,
  users,
  units,
}) => {
  const mail = createMailClient(backend);
  const scan = await scanLetter(LEASE_LETTER);
  await mail.registerMail(users.clerk, units.finance.id);
  await mail.registerMail(
    users.clerk,
    units.finance.id,
    { subject: 'Letter from the landlord' },
    [{ fileName: 'scan.jpg', content: await scan.jpeg().toBuffer() }],
  );
  await backend.waitForJobs();
  const page = await app.openAs(users.processor, { path: '/search' });

  await page.getByRole('searchbox').fill('winter');

  await expect(page.getByText('1 result', { exact: true })).toBeVisible();
  await expect(getRow(page, 'Letter from the landlord')).toContainText(
    'winter',
  );
});

test('Resume finishes an export that failed', async ({
  app,
  backend,
  sites,
  units,
  users,
}) => {
  await createMailClient(backend).registerMail(users.clerk, units.finance.id);
  const { thisYear } = getPeriods(
    getDateInTimeZone(Date.now(), sites.hq.timeZone),
  );
  const { jobId } = await backend.call(users.clerk, exportRegisterContract, {
    request: {
      siteId: sites.hq.id,
      direction: 'in',
      language: 'en',
      ...thisYear,
    },
  });
  await backend.waitForJobs();
  await backend.updateDocument(JOBS, jobId, {
    status: 'failed',
    error: { code: 'common.unavailable', params: {} },
    cursor: null,
    result: null,
  });
  const page = await app.openAs(users.clerk, { path: '/register-book' });

  await getButton(page, 'Resume').click();

  await expect(getButton(page, 'Download PDF')).toBeVisible();
});
