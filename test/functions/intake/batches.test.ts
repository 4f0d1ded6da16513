import { PDFDocument, PDFName } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { buildScannerMessage } from '../../../dev/intake/buildMessage';
import {
  BLANK_PAGE,
  buildLetterPage,
  buildScanPdf,
  buildScanTiff,
  PLAIN_SEPARATOR,
} from '../../../dev/intake/buildScans';
import { JOBS } from '../../../domain/common/Job';
import {
  getBatchPageLinksContract,
  saveBatchLayoutContract,
} from '../../../domain/intake/contracts';
import type { IntakeEntry } from '../../../domain/intake/IntakeEntry';
import {
  applyPageAction,
  type PageAction,
} from '../../../domain/intake/pageActions';
import { SCAN_BATCHES } from '../../../domain/intake/ScanBatch';
import { readStoredFile } from '../../../functions/src/files/storedFiles';
import { processBatchJob } from '../../../functions/src/intake/batches/processBatchJob';
import { runJob } from '../../../functions/src/jobs/runJob';
import { setUpIntake } from './setUpIntake';

const { backend, intake, listNewEntries, server, sites, units, users } =
  await setUpIntake();
await intake.addSource(server, {
  siteId: sites.hq.id,
  kind: 'scanner',
  mailboxPath: 'Scans',
});

/** Leaves the text recognition jobs queued, because they are slow. */
async function runBatchJobs(): Promise<void> {
  const jobs = await backend.listDocuments(JOBS);
  for (const { id } of jobs.filter(
    ({ kind, status }) => kind === processBatchJob.kind && status === 'queued',
  )) {
    await runJob(backend.services, [processBatchJob], id);
  }
}

function pickBatch(content: Uint8Array): Promise<string> {
  return intake.importBatch(sites.hq.id, { fileName: 'post', content });
}

async function splitBatch(content: Uint8Array) {
  const batchId = await pickBatch(content);
  return { batchId, entries: await listNewEntries(runBatchJobs) };
}

/** `subject` makes the file unique. */
function buildTwoLetters(subject: string): Promise<Buffer> {
  return buildScanPdf([
    buildLetterPage('Acme', subject, 'A-1'),
    PLAIN_SEPARATOR,
    buildLetterPage('Bolt', subject, 'B-2'),
  ]);
}

async function editPage(
  batchId: string,
  pageIndex: number,
  action: PageAction,
  version = 1,
) {
  const { pages } = await backend.getDocument(SCAN_BATCHES, batchId);
  await backend.call(users.clerk, saveBatchLayoutContract, {
    batchId,
    version,
    pages: applyPageAction(pages, pageIndex, action),
  });
  await runBatchJobs();
  return (await intake.listEntries()).filter(
    ({ scan }) => scan?.batchId === batchId,
  );
}

async function readLetterFile(entry: IntakeEntry | undefined): Promise<Buffer> {
  expect.assert(entry?.files[0]);
  return (await readStoredFile(backend.services, entry.files[0])).content;
}

test.each([
  ['PDF', buildScanPdf],
  ['TIFF', buildScanTiff],
])(
  'a %s is split at its separators, and keeps its blank pages',
  async (_name, buildScan) => {
    const pages = [
      ['First letter'],
      BLANK_PAGE,
      PLAIN_SEPARATOR,
      { separatorUnitId: units.legal.id },
      ['', 'Signed'],
    ];

    const { entries } = await splitBatch(await buildScan(pages));

    expect(entries).toMatchObject([
      { files: [{ pageCount: 2 }], scan: { unitId: null, blankPageCount: 1 } },
      {
        files: [{ pageCount: 1 }],
        scan: { unitId: units.legal.id, blankPageCount: 0 },
      },
    ]);
  },
);

test('a scan of one letter keeps its own file', async () => {
  const content = await buildScanPdf([['Only letter']]);

  expect(await readLetterFile((await splitBatch(content)).entries[0])).toEqual(
    content,
  );
});

test('a mailed batch gives its letters alone, without the message that holds them all', async () => {
  await server.deliver(
    'Scans',
    await buildScannerMessage(await buildTwoLetters('Mailed')),
  );

  const entries = await listNewEntries(() =>
    intake.checkSources().then(runBatchJobs),
  );

  expect(entries).toMatchObject([
    { originalMessage: null },
    { originalMessage: null },
  ]);
});

test('a mailed batch that can’t be opened becomes an entry that says why', async () => {
  await server.deliver(
    'Scans',
    await buildScannerMessage(Buffer.from('%PDF-1.4 cut short')),
  );

  expect(await listNewEntries(intake.checkSources)).toMatchObject([
    {
      problem: { code: 'files.damaged' },
      originalMessage: { mime: 'message/rfc822' },
    },
  ]);
});

describe('picking refuses', () => {
  test('a file that was imported before', async () => {
    const content = await buildScanPdf([['Twice']]);
    await splitBatch(content);

    await expect(pickBatch(content)).rejects.toThrow(
      'intake.batchAlreadyImported',
    );
  });

  test('501 pages', async () => {
    await expect(
      pickBatch(await buildScanPdf(Array(501).fill(BLANK_PAGE))),
    ).rejects.toThrow('files.tooManyPages');
  });

  test('another type of file', async () => {
    await expect(pickBatch(Buffer.from('a,b'))).rejects.toThrow(
      'intake.batchWrongType',
    );
  });
});

describe('editing', () => {
  test('replaces two joined letters with one', async () => {
    const { batchId } = await splitBatch(await buildTwoLetters('Join'));

    expect(await editPage(batchId, 2, 'join')).toMatchObject([
      { files: [{ pageCount: 2 }] },
    ]);
  });

  test('rotates a page in the letter’s file', async () => {
    const { batchId } = await splitBatch(await buildScanPdf([['Sideways']]));

    const [entry] = await editPage(batchId, 0, 'rotate');

    const pdf = await PDFDocument.load(await readLetterFile(entry));
    expect(pdf.getPage(0).getRotation().angle).toBe(90);
  });

  test('refuses a stale version', async () => {
    const { batchId } = await splitBatch(await buildScanPdf([['Stale']]));
    await editPage(batchId, 0, 'rotate');

    await expect(editPage(batchId, 0, 'rotate')).rejects.toThrow(
      'intake.batchChanged',
    );
  });

  test('shows no page of a registered letter', async () => {
    const { batchId, entries } = await splitBatch(
      await buildTwoLetters('Restricted'),
    );
    expect.assert(entries[0]);
    await intake.registerEntry(entries[0], {
      subject: 'Private',
      correspondentName: 'Acme',
      ownerUnitId: units.legal.id,
      confidentiality: 'restricted',
    });

    const { pages } = await backend.call(
      users.clerk,
      getBatchPageLinksContract,
      { batchId, size: 'thumbnail', pageIndexes: [0, 2] },
    );

    expect(pages).toMatchObject([{ pageIndex: 2 }]);
  });

  test('puts no image of another letter in a file, if the scanner’s pages share their resources', async () => {
    const pdf = await PDFDocument.create();
    const [firstPage, secondPage] = [
      pdf.addPage([400, 20]),
      pdf.addPage([400, 20]),
    ];
    const image = await sharp({
      create: { width: 16, height: 16, channels: 3, background: 'navy' },
    })
      .jpeg()
      .toBuffer();
    secondPage.drawImage(await pdf.embedJpg(new Uint8Array(image)));
    firstPage.node.set(
      PDFName.Resources,
      secondPage.node.normalizedEntries().Resources,
    );
    const { batchId } = await splitBatch(await pdf.save());

    const [firstLetter] = await editPage(batchId, 1, 'split');

    expect((await readLetterFile(firstLetter)).includes(image)).toBe(false);
  });
});
