import type { Page } from '@playwright/test';
import type { Scene, SceneContext } from './runner/Scene';

type Translate = SceneContext['translate'];

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last();
}

async function openScanner(
  page: Page,
  translate: Translate,
  permissions: string[],
) {
  await page.context().grantPermissions(permissions);
  await getButton(page, translate('files:field.scan')).click();
}

async function scanThreePages(page: Page, translate: Translate) {
  await openScanner(page, translate, ['camera']);
  for (const number of [1, 2, 3]) {
    await getButton(page, translate('scan:takePhoto')).click();
    await getButton(page, translate('scan:page', { number })).waitFor();
  }
}

const REGISTER_MAIL = { user: 'clerk', path: '/register-mail' } as const;

export const scenes: Scene[] = [
  {
    ...REGISTER_MAIL,
    name: 'camera',
    prepare: (page, { translate }) => scanThreePages(page, translate),
  },
  {
    ...REGISTER_MAIL,
    name: 'review',
    async prepare(page, { translate }) {
      await scanThreePages(page, translate);
      await getButton(page, translate('scan:page', { number: 2 })).click();
      await getButton(page, translate('scan:rotate')).click();
    },
  },
  {
    ...REGISTER_MAIL,
    name: 'denied',
    state: 'error',
    async prepare(page, { translate }) {
      await openScanner(page, translate, []);
      await page.getByText(translate('scan:denied.title')).waitFor();
    },
  },
];
