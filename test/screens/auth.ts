import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Scene, SceneContext } from './runner/Scene';

/** Each request names a new address, so that none is throttled. */
async function requestCode(page: Page, { translate }: SceneContext) {
  await page
    .getByLabel(translate('auth:email.label'))
    .fill(`guest.${randomUUID().slice(0, 4)}@northfield.example`);
  await page
    .getByRole('button', { name: translate('auth:email.submit') })
    .click();
}

export const scenes: Scene[] = [
  {
    name: 'sign-in',
    user: null,
    prepare: (page, { translate }) =>
      page.getByLabel(translate('auth:email.label')).waitFor(),
  },
  {
    name: 'sign-in-code',
    user: null,
    async prepare(page, context) {
      await requestCode(page, context);
      await page.getByLabel(context.translate('auth:code.label')).waitFor();
    },
  },
  {
    name: 'sign-in-error',
    user: null,
    state: 'error',
    async prepare(page, context) {
      await context.failRequests('functions');
      await requestCode(page, context);
      await page
        .getByText(context.translate('common:errors.unavailable'))
        .waitFor();
    },
  },
  {
    name: 'account',
    user: 'manager',
    path: '/account',
    prepare: (page, { translate }) =>
      page.getByText(translate('shell:account.digestHint')).waitFor(),
  },
  {
    name: 'licences',
    user: 'clerk',
    path: '/account',
    async prepare(page, { translate }) {
      await page
        .getByRole('button', { name: translate('shell:licences.title') })
        .click();
      await page.getByRole('button', { name: 'PaddleOCR' }).waitFor();
    },
  },
  {
    name: 'licence-text',
    user: 'clerk',
    path: '/licences',
    async prepare(page) {
      await page.getByRole('button', { name: 'zxcvbn-ts' }).click();
      await page.getByText('OpenSubtitles').waitFor();
    },
  },
  {
    name: 'more',
    user: 'clerk',
    path: '/more',
    device: 'phone',
    prepare: (page, { translate }) =>
      page
        .getByRole('heading', { name: translate('shell:destinations.More') })
        .waitFor(),
  },
];
