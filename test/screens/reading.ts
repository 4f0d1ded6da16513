import { attachLetterPhoto } from '../support/attachLetterPhoto';
import type { Scene } from './runner/Scene';

export const scenes: Scene[] = [
  {
    name: 'suggestions',
    user: 'clerk',
    path: '/register-mail',
    async prepare(page, { translate }) {
      await page
        .getByRole('textbox', { name: translate('mail:fields.externalRef') })
        .fill('HE-417');
      await attachLetterPhoto(page, translate('files:field.photoLibrary'));
      await page
        .getByRole('button', { name: translate('reading:start') })
        .click();
      await page
        .getByText(translate('reading:done'))
        .waitFor({ timeout: 120_000 });
      await page
        .getByRole('button', { name: translate('reading:fields.subject') })
        .click();
    },
  },
];
