import type { Page } from '@playwright/test';
import { isRestricted } from '../../domain/mail/MailItem';
import { getButton, getRow } from '../../dev/driver/mailSteps';
import { findMailPath } from './mail';
import type { Scene, SceneContext } from './runner/Scene';

async function openEntry(
  page: Page,
  { translate }: SceneContext,
  name: string,
): Promise<void> {
  await getRow(page, name).click();
  await page.getByText(translate('correspondents:exchange.title')).waitFor();
}

const DIRECTORY = { user: 'clerk', path: '/correspondents' } as const;

export const scenes: Scene[] = [
  {
    ...DIRECTORY,
    name: 'list',
    prepare: page => getRow(page, 'Catherine Doyle').waitFor(),
  },
  {
    ...DIRECTORY,
    name: 'list-empty',
    state: 'empty',
    prepare: (page, { translate }) =>
      page.getByText(translate('correspondents:empty.title')).waitFor(),
  },
  {
    ...DIRECTORY,
    name: 'detail',
    prepare: (page, context) => openEntry(page, context, 'Catherine Doyle'),
  },
  {
    ...DIRECTORY,
    name: 'edit',
    async prepare(page, context) {
      await openEntry(page, context, 'Catherine Doyle');
      await getButton(page, context.translate('common:actions.edit')).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    ...DIRECTORY,
    name: 'merge',
    async prepare(page, context) {
      const mergeLabel = context.translate('correspondents:merge.label');
      await page.getByRole('searchbox').fill('hale');
      await getRow(page, 'Catherine Doyle').waitFor({ state: 'hidden' });
      await openEntry(page, context, 'R. Hale');
      await getButton(page, mergeLabel).click();
      const sheet = page.getByRole('dialog');
      await sheet.getByRole('searchbox').fill('hale');
      await sheet.getByText('Rosalind Hale').click();
      await sheet.getByText('Catherine Doyle').waitFor({ state: 'hidden' });
      await getButton(sheet, mergeLabel).waitFor();
    },
  },
  {
    name: 'suggestions',
    user: 'clerk',
    path: '/compose',
    async prepare(page, { translate }) {
      await page
        .getByRole('textbox', { name: translate('letters:fields.recipient') })
        .fill('hale');
      await getRow(page, 'Rosalind Hale').waitFor();
    },
  },
  {
    name: 'acknowledgement',
    user: 'clerk',
    path: findMailPath(
      item =>
        item.status === 'registered' &&
        item.direction === 'in' &&
        !isRestricted(item),
    ),
    async prepare(page, { translate }) {
      await getRow(
        page,
        translate('correspondents:acknowledgement.label'),
      ).click();
      await getButton(
        page,
        translate('correspondents:acknowledgement.print'),
      ).waitFor();
    },
  },
];
