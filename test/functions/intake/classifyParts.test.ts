import sharp from 'sharp';
import { expect, test } from 'vitest';
import { buildScanPdf } from '../../../dev/intake/buildScans';
import { MAX_ATTACHMENT_BYTES } from '../../../domain/files/StagedUpload';
import { classifyParts } from '../../../functions/src/intake/message/classifyParts';
import { unpackMessage } from '../../../functions/src/intake/message/unpackMessage';
import {
  buildBinaryPart,
  buildMultipart,
  buildSignedData,
  buildTnef,
} from './rawMessages';

const pdf = await buildScanPdf([['Letter']]);
const pdfPart = buildBinaryPart(
  pdf,
  'Content-Type: application/pdf; name=letter.pdf',
);
const messageWithPdf = buildMultipart(['Subject: Inner'], [pdfPart]);

async function classifyMessage(...parts: string[][]) {
  return classifyParts((await unpackMessage(buildMultipart([], parts))).parts);
}

async function buildEmbeddedImagePart(width: number, height: number) {
  const png = await sharp({
    create: { width, height, channels: 3, background: 'green' },
  })
    .png()
    .toBuffer();
  return buildBinaryPart(
    png,
    'Content-Type: image/png',
    'Content-ID: <image>',
    'Content-Disposition: inline; filename=image.png',
  );
}

test.each([
  ['with no disposition', pdfPart, 'letter.pdf'],
  [
    'inline and unnamed',
    buildBinaryPart(
      pdf,
      'Content-Type: application/pdf',
      'Content-Disposition: inline',
    ),
    '1.pdf',
  ],
  [
    'as octet-stream',
    buildBinaryPart(
      pdf,
      'Content-Type: application/octet-stream; name=letter.pdf',
    ),
    'letter.pdf',
  ],
  [
    'with a path in its name',
    buildBinaryPart(
      pdf,
      'Content-Type: application/pdf; name="../../letter.pdf"',
    ),
    'letter.pdf',
  ],
  [
    'in a forwarded message',
    buildBinaryPart(messageWithPdf, 'Content-Type: message/rfc822'),
    'letter.pdf',
  ],
  [
    'in winmail.dat',
    buildBinaryPart(
      buildTnef('Arrêté du maire.pdf', pdf),
      'Content-Type: application/ms-tnef',
    ),
    'Arrêté du maire.pdf',
  ],
  [
    'in signed data',
    buildBinaryPart(
      buildSignedData(messageWithPdf),
      'Content-Type: application/pkcs7-mime; name=smime.p7m',
    ),
    'letter.pdf',
  ],
  [
    'as a signed file',
    buildBinaryPart(
      buildSignedData(pdf),
      'Content-Type: application/octet-stream; name=letter.pdf.p7m',
    ),
    'letter.pdf',
  ],
])('a PDF sent %s becomes an attachment', async (_name, part, fileName) => {
  const { documents } = await classifyMessage(part);

  expect(documents).toMatchObject([
    { part: { fileName, content: pdf }, description: { pageCount: 1 } },
  ]);
});

test('a part of another type is listed, even if it claims to be a PDF', async () => {
  const part = buildBinaryPart(
    Buffer.from('a,b'),
    'Content-Type: application/pdf; name=list.pdf',
  );

  expect(await classifyMessage(part)).toEqual({
    documents: [],
    otherParts: [
      { partIndex: 0, fileName: 'list.pdf', sizeBytes: 3, reason: 'type' },
    ],
  });
});

test('a damaged container is listed', async () => {
  const part = buildBinaryPart(
    Buffer.from('damaged'),
    'Content-Type: application/pkcs7-mime; name=smime.p7m',
  );

  expect((await classifyMessage(part)).otherParts).toMatchObject([
    { fileName: 'smime.p7m' },
  ]);
});

test('an eleventh document is listed', async () => {
  const { otherParts } = await classifyMessage(...Array(11).fill(pdfPart));

  expect(otherParts).toMatchObject([{ partIndex: 10, reason: 'count' }]);
});

test('a document past the size limit is listed', async () => {
  const content = Buffer.concat([pdf], MAX_ATTACHMENT_BYTES + 1);
  const part = {
    partIndex: 0,
    fileName: 'large.pdf',
    mime: 'application/pdf',
    isEmbedded: false,
    content,
  };

  expect((await classifyParts([part])).otherParts).toMatchObject([
    { reason: 'size' },
  ]);
});

test('a signature logo is listed', async () => {
  const { otherParts } = await classifyMessage(
    await buildEmbeddedImagePart(300, 80),
  );

  expect(otherParts).toMatchObject([{ reason: 'logo' }]);
});

test('a photo pasted into the text becomes an attachment', async () => {
  const { documents } = await classifyMessage(
    await buildEmbeddedImagePart(800, 600),
  );

  expect(documents).toHaveLength(1);
});
