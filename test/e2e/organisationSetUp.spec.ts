import { createFirstAdmin } from '../../functions/src/admin/createFirstAdmin';
import { expect, test } from '../support/e2e';

test('an empty deployment reaches its first reference through the screens alone', async ({
  app,
  backend,
}) => {
  const admin = await createFirstAdmin(backend.firestore, {
    email: 'ada@office.example',
    displayName: 'Ada Okafor',
  });
  const page = await app.signInWithCode(admin, { device: 'phone' });
  const pressButton = (name: string) =>
    page.getByRole('button', { name, exact: true }).click();

  await test.step('add the first site', async () => {
    await page.getByLabel('Organisation name').fill('Okafor and Partners');
    await pressButton('Continue');
  });

  await test.step('add the first unit', async () => {
    await page.getByLabel('Unit name').fill('Front office');
    await pressButton('Continue');
  });

  await test.step('add a colleague', async () => {
    await page.getByLabel('Full name').fill('Max Roy');
    await page.getByLabel('E-mail address').fill('max@office.example');
    await pressButton('Add colleague');
    await expect(page.getByText('Processor · Front office')).toBeVisible();
    await expect(page.getByLabel('Full name')).toBeEmpty();
  });

  await test.step('register a letter, with no unit to choose', async () => {
    await pressButton('Register a first letter');
    await page.getByLabel('Subject').fill('Lease renewal');
    await page.getByLabel('Correspondent name').fill('Nadia Benali');
    await expect(page.getByText('Target unit')).toBeHidden();
    await pressButton('Save');
    await expect(
      page.getByRole('heading', {
        name: `IN-HQ1-${new Date().getUTCFullYear()}-000001`,
      }),
    ).toBeVisible();
  });
});
