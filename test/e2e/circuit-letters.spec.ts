import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createMailClient } from '../../dev/backend/createMailClient';
import { stageUpload } from '../../dev/backend/stageUpload';
import { SMTP_REFUSAL_MESSAGE } from '../../dev/servers/SmtpCatcher';
import { createApprovalStep } from '../../domain/approvals/ApprovalStep';
import { ATTACHMENTS } from '../../domain/files/Attachment';
import { saveLetterTemplateContract } from '../../domain/letters/contracts';
import { UNITS } from '../../domain/organisation/Unit';
import { computeSha256 } from '../../functions/src/files/storedFiles';
import { readDeviceStorage } from '../support/deviceStorage';
import { createPdf } from '../support/documentFixtures';
import { expect, test } from '../support/e2e';
import { confirmMove, getButton, getSheet } from '../../dev/driver/mailSteps';
import { pickFiles } from '../support/pickFiles';

const FRENCH_SENTENCE =
  'Après étude du dossier déposé à la préfecture, les travaux de façade et de gros œuvre sont autorisés. ';
const ARABIC_SENTENCE =
  'بعد دراسة الملف رقم 42 المقدم إلى المديرية، تمت الموافقة على إعادة بناء الواجهة وفق الشروط المذكورة. ';
const THREE_PAGE_BODY = [
  'Madame,',
  ...Array(4).fill(
    `${FRENCH_SENTENCE.repeat(9)}\n\n${ARABIC_SENTENCE.repeat(7)}`,
  ),
  'Veuillez agréer nos salutations distinguées.',
].join('\n\n');

const getField = (page: Page, name: string) =>
  page.getByRole('textbox', { name });

async function submitLetter(page: Page): Promise<string> {
  await getButton(page, 'Submit for approval').click();
  await page.waitForURL(/\/mail\//);
  return String(page.url().split('/').at(-1));
}

test('a three-page paper letter passes two approval steps and is dispatched', async ({
  app,
  backend,
  users,
  units,
}, testInfo) => {
  await backend.updateDocument(UNITS, units.legal.id, {
    approvalSteps: [
      createApprovalStep('manager'),
      createApprovalStep('nextManager'),
    ],
  });
  const author = await app.openAs(users.legalProcessor, { path: '/compose' });
  await getField(author, 'Recipient').fill('Zoé Benaïssa');
  await getField(author, 'Postal address').fill(
    '12, rue de l’Église\n69002 Lyon',
  );
  await getField(author, 'Subject').fill('Permis <b>accordé</b>');
  await getField(author, 'Body').fill(THREE_PAGE_BODY);
  await author.getByRole('radio', { name: 'Français' }).click();
  const mailId = await submitLetter(author);

  for (const approver of [users.legalManager, users.director]) {
    await confirmMove(
      await app.openAs(approver, { path: `/mail/${mailId}` }),
      'Approve',
    );
  }

  const clerk = await app.openAs(users.clerk, {
    path: '/dispatch',
    device: 'phone',
    theme: 'dark',
  });
  await clerk.getByText('Permis <b>accordé</b>').click();
  const [download] = await Promise.all([
    clerk.waitForEvent('download', { timeout: testInfo.timeout }),
    getButton(clerk, 'Print').click(),
  ]);
  const pdfPath = testInfo.outputPath('letter.pdf');
  await download.saveAs(pdfPath);
  await getButton(clerk, 'Confirm dispatch').click();
  await getField(clerk, 'Tracking number').fill('1A 234 567');
  await getButton(
    getSheet(clerk, 'Confirm dispatch'),
    'Confirm dispatch',
  ).click();
  await expect(clerk.getByText(/The letter left on/)).toBeVisible();

  const { status, dispatch } = await createMailClient(backend).getItem(mailId);
  expect([status, dispatch?.trackingNumber]).toEqual([
    'dispatched',
    '1A 234 567',
  ]);
  expect(
    await backend.getDocument(
      ATTACHMENTS,
      String(dispatch?.letterAttachmentId),
    ),
  ).toMatchObject({
    pageCount: 3,
    sha256: computeSha256(await readFile(pdfPath)),
  });
});

test('an e-mail that the server refuses is sent once after Retry', async ({
  app,
  backend,
  users,
  units,
}) => {
  const address = 'retry@post.example';
  const { mailId } = await createMailClient(backend).registerMail(
    users.clerk,
    units.finance.id,
    { channel: 'email', correspondentEmail: address },
  );
  const page = await app.openAs(users.manager, {
    path: `/compose?originalId=${mailId}`,
  });
  await getField(page, 'Body').fill('Your permit is granted.');
  backend.smtp.behavior = 'refuse';
  await getButton(page, 'Send').click();
  await expect(page.getByText(SMTP_REFUSAL_MESSAGE).first()).toBeVisible();

  backend.smtp.behavior = 'accept';
  await getButton(page, 'Retry').click();
  await expect(page.getByText(/The letter left on/)).toBeVisible();
  expect(backend.smtp.listMessagesTo(address)).toHaveLength(1);
});

test('a draft made from a template survives a restart with its file', async ({
  app,
  backend,
  users,
}) => {
  await backend.call(users.admin, saveLetterTemplateContract, {
    target: null,
    fields: {
      name: 'Welcome',
      language: 'en',
      subject: 'Welcome to {{unit}}',
      body: 'Dear {{recipient}},',
    },
  });
  const page = await app.openAs(users.processor, { path: '/compose' });
  const composerUrl = page.url();
  await getButton(page, 'Insert a template').click();
  await page.getByText('Welcome', { exact: true }).click();
  await pickFiles(page, { 'plan.pdf': await createPdf() });
  await getButton(page, 'Open plan.pdf').waitFor();
  await getButton(page, 'Back').click();
  await expect.poll(() => readDeviceStorage(page)).toContain('plan.pdf');

  await page.goto(composerUrl);
  await getField(page, 'Recipient').fill('Ms Benali');
  const mailId = await submitLetter(page);
  expect(await createMailClient(backend).getItem(mailId)).toMatchObject({
    subject: 'Welcome to Finance',
    body: 'Dear Ms Benali,',
    attachmentCount: 1,
  });
});

test('a clerk dispatches a restricted letter from its reference and address alone', async ({
  app,
  backend,
  users,
  units,
}) => {
  const mail = createMailClient(backend);
  const { mailId, reference } = await mail.submitNewLetter(
    users.manager,
    units.finance.id,
    {
      mode: 'send',
      channel: 'paper',
      confidentiality: 'restricted',
      subject: 'Disciplinary hearing',
      correspondentAddress: '4 Mill Lane',
    },
  );
  const upload = await stageUpload(backend, users.manager, {
    fileName: 'letter.pdf',
    content: await createPdf(),
  });
  await mail.moveMail(users.manager, mailId, {
    action: 'attachLetterPdf',
    upload,
  });

  const page = await app.openAs(users.clerk, { path: '/dispatch' });
  await page.getByText(reference).click();
  await expect(page.getByText('4 Mill Lane')).toBeVisible();
  await expect(page.getByText('Disciplinary')).toHaveCount(0);
  await getButton(page, 'Confirm dispatch').click();
  await expect(page.getByText(`${reference} was dispatched`)).toBeVisible();
});

test('sending a reply again after a lost response sends one e-mail', async ({
  app,
  backend,
  users,
  units,
}) => {
  const address = 'interim@post.example';
  const { mailId } = await createMailClient(backend).registerMail(
    users.clerk,
    units.finance.id,
    { channel: 'email', correspondentEmail: address },
  );
  const page = await app.openAs(users.manager, {
    path: `/compose?originalId=${mailId}`,
  });
  await getField(page, 'Body').fill('We are looking into it.');
  await page.getByRole('switch', { name: 'Interim reply' }).click();
  await expect.poll(() => readDeviceStorage(page)).toMatch(/isInterim\W+true/);
  await page.route(
    '**/submitLetter',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, 'Send').click();
  await page.getByText('The server could not be reached').waitFor();

  await page.reload();
  await getButton(page, 'Send').click();

  await page.getByText('The e-mail was sent').waitFor();
  expect(backend.smtp.listMessagesTo(address)).toHaveLength(1);
});
