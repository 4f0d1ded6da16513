import { expect, test } from 'vitest';
import {
  buildRegistration,
  createMailClient,
} from '../../dev/backend/createMailClient';
import { stageUpload } from '../../dev/backend/stageUpload';
import { getPageLinksContract } from '../../domain/files/contracts';
import {
  MAX_IMAGE_MEGAPIXELS,
  MAX_PAGE_COUNT,
} from '../../domain/files/limits';
import { MAX_ATTACHMENT_BYTES } from '../../domain/files/StagedUpload';
import { registerMailContract } from '../../domain/mail/contracts';
import { openPdf } from '../../functions/src/files/documents/openPdf';
import { RESOURCE_PROFILES } from '../../functions/src/runtime/resourceProfiles';
import { createOversizedJpeg, createPdf } from '../support/documentFixtures';
import { getOutcome } from '../support/getOutcome';
import { setUpBackend } from '../support/setUpBackend';
import {
  createImagePdf,
  createLargePdf,
  createOversizedPng,
  createOversizedTiff,
  JBIG2_ENCODING,
} from './oversizedFiles';
import { startFunctionsProcess } from './processes/startFunctionsProcess';
import { addRetries } from './crashes/startKillableBackend';

const TIMEOUT_MS = 400_000;
/** Decoding an image of this size takes 1.2 GB or more. */
const OVERSIZED_EDGE_PIXELS = 20_000;
/** The same at one bit for each pixel. */
const EXTREME_EDGE_PIXELS = 100_000;
const MAX_REFUSAL_MEGABYTES = 512;
const { concurrency, memory } = RESOURCE_PROFILES.transfer;
const INSTANCE_MEGABYTES = { '2GiB': 2_048 }[memory];

const { backend, users, units } = await setUpBackend({ triggersJobs: false });

const { server, client } = await startFunctionsProcess(backend);
const instance = { ...backend, ...addRetries(client) };

/** The peak since the process started, so the tests run from the lowest limit to the highest. */
async function getPeakMegabytes(): Promise<number> {
  return (await server.getResourceUsage()).maxRSS / 1024;
}

async function renderThumbnail(content: Buffer) {
  const { uploadId } = await stageUpload(instance, users.clerk, {
    fileName: 'plan.pdf',
    content,
  });
  const { pages } = await instance.call(users.clerk, getPageLinksContract, {
    parentType: 'upload',
    parentId: 'attachment',
    fileId: uploadId,
    size: 'thumbnail',
    pageIndexes: [0],
  });
  return pages[0];
}

async function stageLargestFile() {
  return stageUpload(backend, users.clerk, {
    fileName: 'survey.pdf',
    content: await createLargePdf(MAX_ATTACHMENT_BYTES),
    ocrText: 'Survey',
  });
}

test(
  'files past the pixel and page limits are refused without being decoded',
  { timeout: TIMEOUT_MS },
  async () => {
    const registerFile = (content: Buffer) =>
      getOutcome(
        createMailClient(instance).registerMail(
          users.clerk,
          units.finance.id,
          {},
          [{ fileName: 'scan', content }],
        ),
      );

    expect({
      jpeg: await registerFile(
        await createOversizedJpeg(OVERSIZED_EDGE_PIXELS),
      ),
      png: await registerFile(await createOversizedPng(OVERSIZED_EDGE_PIXELS)),
      tiff: await registerFile(
        await createOversizedTiff(OVERSIZED_EDGE_PIXELS),
      ),
      imageInPdf: await registerFile(
        await createImagePdf(OVERSIZED_EDGE_PIXELS),
      ),
      longPdf: await registerFile(await createPdf(MAX_PAGE_COUNT + 1)),
    }).toEqual({
      jpeg: 'files.tooManyPixels',
      png: 'files.tooManyPixels',
      tiff: 'files.tooManyPixels',
      imageInPdf: 'files.tooManyPixels',
      longPdf: 'files.tooManyPages',
    });
    expect(await getPeakMegabytes()).toBeLessThan(MAX_REFUSAL_MEGABYTES);
  },
);

test(
  'an oversized PDF image that passes the header check gets no preview',
  { timeout: TIMEOUT_MS },
  async () => {
    const content = await createImagePdf(EXTREME_EDGE_PIXELS, {
      hasIndirectSize: true,
      encoding: JBIG2_ENCODING,
    });

    expect(await renderThumbnail(content)).toEqual({
      pageIndex: 0,
      url: null,
    });
    expect(await getPeakMegabytes()).toBeLessThan(MAX_REFUSAL_MEGABYTES);
  },
);

test('a PDF image at the pixel limit gets a preview', async () => {
  const edgePixels = Math.floor(Math.sqrt(MAX_IMAGE_MEGAPIXELS * 1_000_000));

  expect(await renderThumbnail(await createImagePdf(edgePixels))).toEqual({
    pageIndex: 0,
    url: expect.any(String),
  });
});

test(
  'an instance at full concurrency registers the largest files within its memory',
  { timeout: TIMEOUT_MS },
  async () => {
    const input = {
      registration: buildRegistration(units.finance.id),
      uploads: [await stageLargestFile()],
    };

    await Promise.all(
      Array.from({ length: concurrency }, () =>
        instance.call(users.clerk, registerMailContract, input),
      ),
    );

    expect(await getPeakMegabytes()).toBeLessThan(INSTANCE_MEGABYTES);
  },
);

test('a PDF page that renders for too long is interrupted', async () => {
  const content = await createImagePdf(OVERSIZED_EDGE_PIXELS, {
    hasIndirectSize: true,
  });
  const pageTimeoutMs = 20;
  const document = await openPdf(
    { fileName: 'plan.pdf', content },
    pageTimeoutMs,
  );

  expect(await getOutcome(document.renderPage(0, 480))).toBe('files.damaged');
});
