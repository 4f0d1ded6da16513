import type { Page } from '@playwright/test';
import { createMailClient } from '../../dev/backend/createMailClient';
import type { Backend } from '../../dev/backend/startBackend';
import type { AppDriver } from '../../dev/driver/AppDriver';
import { goOffline, goOnline } from '../../dev/driver/goOffline';
import { PREFERENCES } from '../../domain/common/Preferences';
import { ATTACHMENTS } from '../../domain/files/Attachment';
import { MAIL_ITEMS } from '../../domain/mail/MailItem';
import { UNITS } from '../../domain/organisation/Unit';
import type { User } from '../../domain/organisation/User';
import { listDeviceFiles, readDeviceStorage } from '../support/deviceStorage';
import { createImage } from '../support/documentFixtures';
import { expect, test } from '../support/e2e';
import { pickFiles } from '../support/pickFiles';
import { signOut } from '../support/signOut';

test.use({ expectedConsoleError: /Could not reach Cloud Firestore backend/ });

function createScan(background: string): Promise<Buffer> {
  return createImage(210, 297, background).png().toBuffer();
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

async function findItem(backend: Backend, subject: string) {
  return (await backend.listDocuments(MAIL_ITEMS)).find(
    item => item.subject === subject,
  );
}

/** Opens the inbox, and cuts the network once the units are cached. */
async function openOfflineAsClerk(app: AppDriver, clerk: User): Promise<Page> {
  const page = await app.openAs(clerk);
  await expect.poll(() => readDeviceStorage(page)).toContain('Legal');
  await goOffline(page);
  return page;
}

async function chooseTargetUnit(page: Page, unitName: string): Promise<void> {
  await page.getByRole('button', { name: /^Target unit/ }).click();
  await page.getByRole('dialog').getByText(unitName, { exact: true }).click();
}

async function queueLetter(
  page: Page,
  subject: string,
  unitName: string,
  scans: Buffer[] = [],
) {
  await page.getByRole('button', { name: 'Register mail' }).click();
  if (scans.length > 0) {
    await pickFiles(
      page,
      Object.fromEntries(
        scans.map((scan, index) => [`page-${index + 1}.png`, scan]),
      ),
    );
    await page.getByText(`page-${scans.length}.png`).first().waitFor();
  }
  await page.getByLabel('Subject').fill(subject);
  await page.getByLabel('Correspondent name').fill('Nadia Benali');
  await chooseTargetUnit(page, unitName);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText('Write this label on the letter').waitFor();
}

async function signIn(app: AppDriver, page: Page, user: User): Promise<void> {
  const code = await app.requestCode(page, user.email);
  await page.getByLabel('Six-digit code').fill(code);
  await page.getByRole('tab', { name: 'Account' }).waitFor();
}

test('Acceptance 9: an item registered offline is queued, then gets its reference', async ({
  app,
  backend,
  users,
}) => {
  const page = await openOfflineAsClerk(app, users.clerk);
  await queueLetter(page, 'Flood damage claim', 'Finance', [
    await createScan('white'),
    await createScan('ivory'),
  ]);
  await expect(page.getByRole('button', { name: '1 queued' })).toBeVisible();
  await expect(getVisibleText(page, 'Reference pending')).toBeVisible();

  await goOnline(page);

  await page.getByRole('button', { name: '1 new reference' }).waitFor();
  const item = await findItem(backend, 'Flood damage claim');
  await expect(getVisibleText(page, /^IN-HQ1-/)).toHaveText(
    `${item?.reference}`,
  );
  await expect(getVisibleText(page, /^Label /)).toHaveText(
    `Label ${item?.paperLabel}`,
  );
  const attachments = await backend.listDocuments(ATTACHMENTS);
  expect(
    attachments.filter(({ parentId }) => parentId === item?.id),
  ).toHaveLength(2);
});

test('a cold start offline opens the cached inbox, item and scan, read-only', async ({
  app,
  backend,
  units,
  users,
}) => {
  const subject = 'Roof repair invoice';
  await createMailClient(backend).registerMail(
    users.clerk,
    units.finance.id,
    { subject },
    [{ fileName: 'invoice.png', content: await createScan('white') }],
  );
  const page = await app.openAs(users.manager, { device: 'phone' });
  const scanImage = page.frameLocator('iframe').last().locator('img');
  await page.getByText(subject).click();
  await expect(
    page.getByRole('button', { name: 'Assign', exact: true }),
  ).toBeEnabled();
  await page.getByText('invoice.png').click();
  await scanImage.waitFor();

  await goOffline(page);
  await page.goto('/');

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await page.getByText(subject).click();
  await expect(page.getByText(/copy from \d+ \w+ \d{4}/)).toHaveCount(2);
  await expect(
    page.getByRole('button', { name: 'Assign', exact: true, disabled: false }),
  ).toBeHidden();
  await page.getByText('invoice.png').click();
  await expect(scanImage).toBeVisible();
});

test('an opened restricted item is not stored on the device', async ({
  app,
  backend,
  units,
  users,
}) => {
  const subject = 'Disciplinary hearing';
  const { reference } = await createMailClient(backend).registerMail(
    users.clerk,
    units.finance.id,
    {
      subject,
      confidentiality: 'restricted',
    },
  );
  const page = await app.openAs(users.manager);
  await page.getByText(reference).click();
  await page.getByText(subject).waitFor();

  const storage = await readDeviceStorage(page);
  expect(storage).toContain(reference);
  expect(storage).not.toContain(subject);
});

test('a cached item that became restricted is erased with its pages', async ({
  app,
  backend,
  units,
  users,
}) => {
  const mail = createMailClient(backend);
  const { mailId } = await mail.registerMail(
    users.clerk,
    units.finance.id,
    { subject: 'Medical report' },
    [{ fileName: 'diagnosis.png', content: await createScan('white') }],
  );
  const page = await app.openAs(users.manager, { path: `/mail/${mailId}` });
  // The page image and its thumbnail.
  await expect.poll(() => listDeviceFiles(page)).toHaveLength(2);
  await page.goto('about:blank');
  await mail.moveMail(users.manager, mailId, {
    action: 'correct',
    details: { ...(await mail.getItem(mailId)), confidentiality: 'restricted' },
  });

  await page.goto('/inbox');

  await expect.poll(() => listDeviceFiles(page)).toEqual([]);
  await expect
    .poll(() => readDeviceStorage(page))
    .not.toMatch(/Medical report|diagnosis/);
});

test('the next user sees nothing of the last, whose queue waits for them', async ({
  app,
  backend,
  users,
}) => {
  const subject = 'Left in the queue';
  const page = await openOfflineAsClerk(app, users.clerk);
  await queueLetter(page, subject, 'Finance');
  await page.getByRole('button', { name: 'Done' }).click();
  await signOut(page);
  await goOnline(page);

  await signIn(app, page, users.branchClerk);
  await page.getByText('No mail to process').waitFor();
  await expect(page.getByText(subject)).toBeHidden();
  expect(await readDeviceStorage(page)).not.toContain(
    `cache/${users.clerk.id}`,
  );
  await signOut(page);
  expect(await findItem(backend, subject)).toBeUndefined();

  await signIn(app, page, users.clerk);
  await expect
    .poll(() => findItem(backend, subject))
    .toMatchObject({ createdBy: users.clerk.id });
});

test('a refused registration is edited and then registered', async ({
  app,
  backend,
  units,
  users,
}) => {
  const subject = 'For a closed unit';
  const page = await openOfflineAsClerk(app, users.clerk);
  await queueLetter(page, subject, 'Legal', [await createScan('white')]);
  await backend.updateDocument(UNITS, units.legal.id, { active: false });
  await goOnline(page);
  await expect(page.getByRole('button', { name: '1 not sent' })).toBeVisible();

  await page.getByRole('button', { name: 'Edit' }).click();
  await chooseTargetUnit(page, 'Finance');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await page.getByText(/^Saved as IN-HQ1-/).waitFor();
  await expect(getVisibleText(page, 'page-1.png').first()).toBeVisible();
  expect(await findItem(backend, subject)).toMatchObject({
    ownerUnitId: units.finance.id,
  });
});

test('a theme chosen offline reaches the server after a restart', async ({
  app,
  backend,
  users,
}) => {
  const findPreferences = () =>
    backend.findDocument(PREFERENCES, users.processor.id);
  const page = await app.openAs(users.processor, { path: '/account' });
  const darkOption = page.getByRole('radio', { name: 'Dark' });
  await expect.poll(findPreferences).toMatchObject({ themeMode: 'system' });
  await darkOption.waitFor();
  await page.context().setOffline(true);
  await darkOption.click();
  await expect
    .poll(() => readDeviceStorage(page))
    .toMatch(/unsentPreferences[^}]*dark/);

  await page.goto('about:blank');
  await goOnline(page);
  await page.goto('/account');

  await expect.poll(findPreferences).toMatchObject({ themeMode: 'dark' });
  await expect(darkOption).toBeChecked();
});
