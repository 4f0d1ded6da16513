import { MAIL_ITEMS } from '../../domain/mail/MailItem';
import { createPdf } from '../support/documentFixtures';
import { pickFiles } from '../support/pickFiles';
import type { Scene, SceneData } from './runner/Scene';

export const SCANNED_MAIL_SUBJECT =
  'Drainage capacity for the Millbrook housing scheme';

export async function findMailId({ backend }: SceneData, subject: string) {
  const { docs } = await backend.firestore
    .collection(MAIL_ITEMS.name)
    .where('subject', '==', subject)
    .get();
  return docs[0]?.id;
}

export const scenes: Scene[] = [
  {
    name: 'viewer',
    user: 'clerk',
    path: async data => `/mail/${await findMailId(data, SCANNED_MAIL_SUBJECT)}`,
    async prepare(page) {
      await page.getByRole('button', { name: /\.pdf$/ }).click();
      await page.getByRole('dialog').locator('iframe').waitFor();
    },
  },
  {
    name: 'field',
    user: 'clerk',
    path: '/register-mail',
    async prepare(page, { translate }) {
      const files = {
        'Annual report.pdf': await createPdf(14),
        'Appendix.pdf': await createPdf(),
        'Notes.txt': Buffer.from('Notes'),
      };
      await pickFiles(page, files, translate('files:field.file'));
      await page.getByTitle('Annual report.pdf').waitFor();
      await page.getByText('Notes.txt').scrollIntoViewIfNeeded();
    },
  },
];
