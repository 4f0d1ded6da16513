import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import type { Language } from '../../../domain/common/Preferences';
import type { User } from '../../../domain/organisation/User';
import { exportMailContract } from '../../../domain/reports/contracts';
import { computeSha256 } from '../../../functions/src/files/storedFiles';
import { buildEntryName } from '../../../functions/src/reports/mailExport/MailExport';
import { getOutcome } from '../../support/getOutcome';
import { fetchDownload, readPdfPages } from '../../support/readDownloads';
import { createPdfFile, setUpMailBackend } from '../mail/setUpMailBackend';

const { backend, users, mail, createRegisteredItem, createAssignedItem } =
  await setUpMailBackend();

async function exportMail(
  user: User,
  mailId: string,
  language: Language = 'en',
) {
  const entries = unzipSync(
    await fetchDownload(
      await backend.call(user, exportMailContract, { mailId, language }),
    ),
  );
  const readEntry = (path: string) => Buffer.from(entries[path] ?? []);
  const { reference } = await mail.getItem(mailId);
  return {
    readEntry,
    record: JSON.parse(String(readEntry(`${reference}.json`))),
    pages: await readPdfPages(readEntry(`${reference}.pdf`)),
  };
}

test('two originals of one name are both exported unchanged, with their hashes', async () => {
  const files = [
    await createPdfFile('reçu.pdf', 'First'),
    await createPdfFile('reçu.pdf', 'Second'),
  ];
  const hashes = files.map(({ content }) =>
    computeSha256(Buffer.from(content)),
  );
  const paths = ['documents/01-reçu.pdf', 'documents/02-reçu.pdf'];

  const { readEntry } = await exportMail(
    users.clerk,
    await createRegisteredItem({}, files),
  );

  expect(paths.map(path => computeSha256(readEntry(path)))).toEqual(hashes);
  expect(String(readEntry('SHA256SUMS.txt'))).toBe(
    `${hashes[0]}  ${paths[0]}\n${hashes[1]}  ${paths[1]}\n`,
  );
});

test('the PDF and the JSON both hold the timeline', async () => {
  const mailId = await createAssignedItem();
  await mail.moveMail(users.manager, mailId, {
    action: 'annotate',
    comment: 'À vérifier',
  });

  const { record, pages } = await exportMail(users.processor, mailId, 'fr');

  expect(record.events).toMatchObject([
    { action: 'register', fromUserName: 'Clara Jensen' },
    { action: 'assign', toUserName: 'Priya Shah' },
    { action: 'annotate', comment: 'À vérifier' },
  ]);
  expect(pages.join(' ')).toMatch(
    /Détails.*Clara Jensen.*Marc Dubois.*Priya Shah.*À vérifier/,
  );
});

test('a body longer than a page loses no line', async () => {
  const lines = Array.from({ length: 200 }, (_, index) => `Clause ${index}`);
  const mailId = await createRegisteredItem({ body: lines.join('\n') });

  const { pages } = await exportMail(users.clerk, mailId);

  expect(pages.length).toBeGreaterThan(3);
  expect(pages.join(' ').match(/Clause \d+/g)).toEqual(lines);
});

test('exporting a restricted item logs a view, which the export includes', async () => {
  const mailId = await createRegisteredItem({ confidentiality: 'restricted' });

  const { record } = await exportMail(users.manager, mailId);

  expect(record.events.at(-1)).toMatchObject({
    action: 'view',
    fromUserName: 'Marc Dubois',
  });
});

test('a user who cannot read an item cannot export it', async () => {
  const mailId = await createRegisteredItem({ confidentiality: 'restricted' });

  expect(await getOutcome(exportMail(users.clerk, mailId))).toBe(
    'common.forbidden',
  );
});

test.each([
  ['../..\\a:b.pdf', '01-.._.._a_b.pdf'],
  [`${'a'.repeat(250)}.pdf`, `01-${'a'.repeat(76)}.pdf`],
])('the entry name of %s is safe to extract', (fileName, expected) => {
  expect(buildEntryName(fileName, 0)).toBe(expected);
});
