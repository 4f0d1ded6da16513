import type { Page } from '@playwright/test';
import {
  PAPER_LETTER_SUBJECT,
  REFUSED_EMAIL_SUBJECT,
} from '../../dev/sample/letters';
import { findMailId, SCANNED_MAIL_SUBJECT } from './files';
import type { Scene, SceneContext, SceneData } from './runner/Scene';

const TEMPLATE_NAME = 'Holding reply';

const getReplyPath = async (data: SceneData) =>
  `/compose?originalId=${await findMailId(data, SCANNED_MAIL_SUBJECT)}`;

function getButton(page: Page, { translate }: SceneContext, key: string) {
  return page.getByRole('button', { name: translate(key), exact: true });
}

async function openDispatchRow(
  page: Page,
  context: SceneContext,
  subject: string,
) {
  await page.getByText(subject).click();
  await getButton(
    page,
    context,
    'letters:dispatch.changeChannel.label',
  ).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'reply',
    user: 'processor',
    path: getReplyPath,
    async prepare(page, context) {
      await getButton(page, context, 'letters:composer.insertTemplate').click();
      await page.getByText(TEMPLATE_NAME).click();
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'reply-original',
    user: 'processor',
    device: 'tablet',
    path: getReplyPath,
    async prepare(page, { translate }) {
      await page
        .getByText(translate('letters:composer.tabs.original'), { exact: true })
        .click();
      await page.locator('iframe[title]').waitFor();
    },
  },
  {
    name: 'new-invalid',
    user: 'manager',
    path: '/compose',
    async prepare(page, context) {
      await page
        .getByRole('radio', { name: context.translate('mail:channel.email') })
        .click();
      await getButton(page, context, 'letters:composer.send').click();
      await page
        .getByText(context.translate('mail:errors.subjectRequired'))
        .waitFor();
    },
  },
  {
    name: 'dispatch',
    user: 'clerk',
    path: '/dispatch',
    prepare: (page, context) =>
      openDispatchRow(page, context, PAPER_LETTER_SUBJECT),
  },
  {
    name: 'refused',
    user: 'manager',
    path: async data =>
      `/mail/${await findMailId(data, REFUSED_EMAIL_SUBJECT)}`,
    prepare: (page, context) =>
      getButton(page, context, 'common:actions.retry').waitFor(),
  },
  {
    name: 'change-channel',
    user: 'clerk',
    path: '/dispatch',
    async prepare(page, context) {
      await openDispatchRow(page, context, REFUSED_EMAIL_SUBJECT);
      await getButton(
        page,
        context,
        'letters:dispatch.changeChannel.label',
      ).click();
      await page.getByRole('dialog').waitFor();
    },
    device: 'tablet',
  },
  {
    name: 'dispatch-empty',
    user: 'clerk',
    state: 'empty',
    path: '/dispatch',
    prepare: (page, { translate }) =>
      page.getByText(translate('letters:dispatch.emptyTitle')).waitFor(),
  },
  {
    name: 'templates',
    user: 'admin',
    path: '/letter-templates',
    prepare: page => page.getByText(TEMPLATE_NAME).waitFor(),
  },
  {
    name: 'template-editor',
    user: 'admin',
    path: '/letter-templates',
    async prepare(page, context) {
      await page.getByText(TEMPLATE_NAME).click();
      await getButton(page, context, 'common:actions.save').waitFor();
    },
  },
];
