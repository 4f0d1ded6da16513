import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createMailClient } from '../../../dev/backend/createMailClient';
import { stageUpload } from '../../../dev/backend/stageUpload';
import {
  getFileLinkContract,
  getPageLinksContract,
  type FileLocator,
} from '../../../domain/files/contracts';
import {
  deleteMailContract,
  readMailContract,
} from '../../../domain/mail/contracts';
import type { Confidentiality } from '../../../domain/mail/MailItem';
import type { User } from '../../../domain/organisation/User';
import {
  getPageImageKey,
  getPreviewPrefix,
} from '../../../functions/src/files/storageKeys';
import { createLockedPdf, createPdf } from '../../support/documentFixtures';
import { getOutcome } from '../../support/getOutcome';
import { setUpBackend } from '../../support/setUpBackend';

const { backend, users, units } = await setUpBackend();
const { bucket } = backend.fileServer;
const pdf = await createPdf(2);

const readMail = (mailId: string) =>
  backend.call(users.admin, readMailContract, { mailId });
const getFileLink = (user: User, locator: FileLocator) =>
  backend.call(user, getFileLinkContract, locator);
const getPageLinks = (user: User, locator: FileLocator, pageIndexes = [0]) =>
  backend.call(user, getPageLinksContract, {
    ...locator,
    size: 'thumbnail',
    pageIndexes,
  });
const downloadContent = async (url: unknown) =>
  Buffer.from(await (await fetch(String(url))).arrayBuffer());

async function registerFile(
  content = pdf,
  confidentiality: Confidentiality = 'normal',
) {
  const { mailId } = await createMailClient(backend).registerMail(
    users.clerk,
    units.finance.id,
    { confidentiality },
    [{ fileName: 'Arrêté.pdf', content }],
  );
  const [attachment] = (await readMail(mailId)).attachments;
  expect.assert(attachment);
  return { ...attachment, fileId: attachment.id };
}

test('a reader downloads the original byte for byte', async () => {
  const { url } = await getFileLink(users.processor, await registerFile());
  expect(await downloadContent(url)).toEqual(pdf);
});

test('a page link gives a JPEG of the requested size', async () => {
  const { pages } = await getPageLinks(users.processor, await registerFile());
  expect(
    await sharp(await downloadContent(pages[0]?.url)).metadata(),
  ).toMatchObject({ format: 'jpeg', height: 480 });
});

test('only the requested page of a 500-page file is rendered', async () => {
  const file = await registerFile(await createPdf(500));
  await getPageLinks(users.clerk, file, [499, 500]);
  expect(bucket.listKeys(getPreviewPrefix(file.storageKey))).toEqual([
    getPageImageKey(file.storageKey, 'thumbnail', 499),
  ]);
});

test('a page that was rendered before does not need the original', async () => {
  const file = await registerFile();
  await getPageLinks(users.clerk, file);
  bucket.deleteObject(file.storageKey);
  expect(await getOutcome(getPageLinks(users.clerk, file))).toBe('ok');
});

test('a locked PDF says why it has no pages', async () => {
  expect(
    await getOutcome(
      getPageLinks(users.clerk, await registerFile(await createLockedPdf())),
    ),
  ).toBe('files.needsPassword');
});

test.each([
  ['employee', 'normal'],
  ['legalProcessor', 'normal'],
  ['branchClerk', 'normal'],
  ['clerk', 'restricted'],
] as const)(
  '%s gets no link to %s mail of the finance unit',
  async (userKey, confidentiality) => {
    const file = await registerFile(pdf, confidentiality);
    expect(await getOutcome(getFileLink(users[userKey], file))).toBe(
      'common.forbidden',
    );
    expect(await getOutcome(getPageLinks(users[userKey], file))).toBe(
      'common.forbidden',
    );
  },
);

test('a file is not served through another item', async () => {
  const { fileId } = await registerFile(pdf, 'restricted');
  expect(
    await getOutcome(
      getFileLink(users.clerk, { ...(await registerFile()), fileId }),
    ),
  ).toBe('common.notFound');
});

test.each([
  ['file', getFileLink],
  ['page', getPageLinks],
])('a %s link to restricted mail logs a view', async (_kind, getLink) => {
  const file = await registerFile(pdf, 'restricted');
  await getLink(users.manager, file);
  const { events } = await readMail(file.parentId);
  expect(
    events.filter(
      event => event.isView && event.fromUserId === users.manager.id,
    ),
  ).toHaveLength(1);
});

test.each([
  ['clerk', 'ok'],
  ['admin', 'common.notFound'],
] as const)(
  "the preview of a clerk's staged file by the %s gives %s",
  async (userKey, expected) => {
    const { uploadId } = await stageUpload(backend, users.clerk, {
      fileName: 'scan.pdf',
      content: pdf,
    });
    expect(
      await getOutcome(
        getPageLinks(users[userKey], {
          parentType: 'upload',
          parentId: 'attachment',
          fileId: uploadId,
        }),
      ),
    ).toBe(expected);
  },
);

test('deleting an item deletes its original and page images', async () => {
  const file = await registerFile();
  await getPageLinks(users.clerk, file);
  await backend.call(users.clerk, deleteMailContract, {
    mailId: file.parentId,
    version: 1,
  });
  expect(
    bucket.listKeys().filter(key => key.includes(file.storageKey)),
  ).toEqual([]);
});
