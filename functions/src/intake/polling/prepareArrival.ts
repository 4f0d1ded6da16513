import {
  DomainError,
  toErrorDetails,
  type ErrorDetails,
} from '../../../../domain/common/DomainError';
import { BYTES_PER_MEGABYTE } from '../../../../domain/files/limits';
import type { StoredFile } from '../../../../domain/files/StoredFile';
import { completeEntry } from '../../../../domain/intake/describeEntry';
import {
  closeEntry,
  createEmptyDraft,
  createEmptyEntry,
  type AutomaticMark,
  type EntryOrigin,
  type IntakeEntry,
  type StoredIntakeEntry,
} from '../../../../domain/intake/IntakeEntry';
import { CHANNELS_BY_SOURCE_KIND } from '../../../../domain/intake/MailSource';
import type { ScanBatch } from '../../../../domain/intake/ScanBatch';
import {
  buildStoredFile,
  storeOpaqueFile,
  type StorageServices,
} from '../../files/storedFiles';
import { storeScanBatch } from '../batches/storeScanBatch';
import {
  isAutoReply,
  readDeliveryReport,
  returnsOwnNotice,
  type DeliveryReport,
} from '../message/automaticMail';
import { classifyParts, type DocumentPart } from '../message/classifyParts';
import {
  describeMessage,
  type DescriptionSettings,
} from '../message/describeMessage';
import { MESSAGE_MIME } from '../message/splitMessage';
import {
  isContainer,
  unpackMessage,
  type UnpackedMessage,
  type UnpackedPart,
} from '../message/unpackMessage';
import type { FetchedMessage } from './Mailbox';

/** Holds a 200 MB batch in base64. */
const MAX_MESSAGE_MEGABYTES = 300;

/** A message whose files are stored, and whose documents are ready to commit. */
export interface Arrival {
  entry: StoredIntakeEntry;
  scanBatches: ScanBatch[];
  report: DeliveryReport | null;
}

export function isOversized({ sizeBytes }: { sizeBytes: number }): boolean {
  return sizeBytes > MAX_MESSAGE_MEGABYTES * BYTES_PER_MEGABYTE;
}

function createProblemArrival(
  entry: IntakeEntry,
  code: ErrorDetails['code'],
  params: ErrorDetails['params'] = {},
): Arrival {
  const draft = { ...entry.draft, body: null };
  return {
    entry: completeEntry({ ...entry, draft, problem: { code, params } }),
    scanBatches: [],
    report: null,
  };
}

function storeOriginal(
  services: StorageServices,
  entryId: string,
  content: Buffer,
): Promise<StoredFile> {
  const file = { fileName: 'message.eml', mime: MESSAGE_MIME, content };
  return storeOpaqueFile(services, entryId, file);
}

async function storeDocumentPart(
  { objectStore }: StorageServices,
  entryId: string,
  { part, description }: DocumentPart,
): Promise<StoredFile> {
  const idSeed = `${entryId}/${part.partIndex}`;
  const file = buildStoredFile(idSeed, part, description);
  await objectStore.putObject(file.storageKey, part.content, file.mime);
  return file;
}

/** Stores each PDF or TIFF part as a batch. One that can't be split stays an ordinary part, and sets `problem`. */
async function extractScanBatches(
  services: StorageServices,
  origin: EntryOrigin,
  parts: UnpackedPart[],
) {
  const scanBatches: ScanBatch[] = [];
  const remainingParts: UnpackedPart[] = [];
  let problem: ErrorDetails | null = null;
  for (const part of parts.filter(candidate => !isContainer(candidate))) {
    try {
      const id = `${origin.id}-${part.partIndex}`;
      scanBatches.push(await storeScanBatch(services, { ...origin, id }, part));
    } catch (error) {
      if (!(error instanceof DomainError) || error.kind === 'unavailable') {
        throw error;
      }
      remainingParts.push(part);
      if (error.code !== 'intake.batchWrongType') {
        problem = toErrorDetails(error);
      }
    }
  }
  return { scanBatches, remainingParts, problem };
}

function getMark(
  { message }: UnpackedMessage,
  report: DeliveryReport | null,
): AutomaticMark | null {
  if (report?.hasFailed) {
    return { kind: 'bounce', diagnostic: report.diagnostic, letter: null };
  }
  return report || isAutoReply(message) ? { kind: 'autoReply' } : null;
}

async function storeContents(
  services: StorageServices,
  entry: IntakeEntry,
  parts: UnpackedPart[],
  source: Buffer | null,
): Promise<IntakeEntry> {
  const { documents, otherParts } = await classifyParts(parts);
  const [originalMessage, files] = await Promise.all([
    source && storeOriginal(services, entry.id, source),
    Promise.all(
      documents.map(document =>
        storeDocumentPart(services, entry.id, document),
      ),
    ),
  ]);
  return completeEntry({ ...entry, files, otherParts, originalMessage });
}

/** A message that holds a batch is attached to no entry: it would show every letter to the readers of one. */
async function prepareScannerArrival(
  services: StorageServices,
  described: IntakeEntry,
  parts: UnpackedPart[],
  source: Buffer,
): Promise<Arrival> {
  const { scanBatches, remainingParts, problem } = await extractScanBatches(
    services,
    described,
    parts,
  );
  const hasBatches = scanBatches.length > 0;
  const entry = await storeContents(
    services,
    { ...described, problem: problem ?? described.problem },
    remainingParts,
    hasBatches ? null : source,
  );
  const isExhausted =
    hasBatches &&
    entry.files.length === 0 &&
    entry.otherParts.every(({ reason }) => reason === 'logo');
  return {
    entry: isExhausted ? closeEntry(entry) : entry,
    scanBatches,
    report: null,
  };
}

function hasContent({ message, text, parts }: UnpackedMessage): boolean {
  return Boolean(message.subject || message.fromAddress || text || parts[0]);
}

/** Idempotent for one `origin.id`. Throws only if storage fails: a bad message becomes an entry with a `problem`. */
export async function prepareArrival(
  services: StorageServices,
  origin: EntryOrigin,
  message: FetchedMessage,
  settings: DescriptionSettings,
): Promise<Arrival> {
  const { source } = message;
  const draft = createEmptyDraft(CHANNELS_BY_SOURCE_KIND[settings.kind]);
  const empty = createEmptyEntry(origin, draft);
  if (!source?.length) {
    return createProblemArrival(empty, 'intake.messageNotServed');
  }
  const unpacked = await unpackMessage(source).catch(() => null);
  const described = unpacked
    ? { ...empty, ...describeMessage(unpacked, settings) }
    : empty;
  if (isOversized(message)) {
    return createProblemArrival(described, 'intake.messageTooLarge', {
      maxMegabytes: MAX_MESSAGE_MEGABYTES,
    });
  }
  if (!unpacked || !hasContent(unpacked)) {
    const originalMessage = await storeOriginal(services, origin.id, source);
    return createProblemArrival(
      { ...empty, originalMessage },
      'intake.messageUnreadable',
    );
  }

  const report = readDeliveryReport(unpacked.message);
  const entry: IntakeEntry = {
    ...described,
    mark: getMark(unpacked, report),
    problem: unpacked.isEncrypted
      ? { code: 'intake.messageEncrypted', params: {} }
      : null,
  };
  if (report && returnsOwnNotice(report, settings.ownAddress)) {
    return { ...createProblemArrival(entry, 'intake.messageWithheld'), report };
  }
  if (settings.kind === 'scanner' && !report) {
    return prepareScannerArrival(services, entry, unpacked.parts, source);
  }
  return {
    entry: await storeContents(services, entry, unpacked.parts, source),
    scanBatches: [],
    report,
  };
}
