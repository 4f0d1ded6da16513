import pLimit from 'p-limit';
import { DomainError } from '../../../../domain/common/DomainError';
import { MAX_ATTACHMENT_COUNT } from '../../../../domain/files/StagedUpload';
import type {
  OtherPart,
  OtherPartReason,
} from '../../../../domain/intake/IntakeEntry';
import {
  checkDocument,
  detectDocumentMime,
  type FileDescription,
} from '../../files/checkDocument';
import { withDocument } from '../../files/documents/withDocument';
import { isContainer, type UnpackedPart } from './unpackMessage';

/** About 400×400, or an 800×200 banner. A pasted screenshot or photo is larger. */
const MAX_LOGO_PIXEL_COUNT = 160_000;
/** Keeps an entry well under Firestore's document size. The original message holds any further parts. */
const MAX_LISTED_PART_COUNT = 500;

/** Checks that run in turn reuse one PDFium instance. Concurrent ones would each start their own. */
const limitChecks = pLimit(1);

export interface DocumentPart {
  part: UnpackedPart;
  description: FileDescription;
}

export interface ClassifiedParts {
  documents: DocumentPart[];
  otherParts: OtherPart[];
}

async function isSignatureLogo(part: UnpackedPart, mime: string) {
  if (!part.isEmbedded || (mime !== 'image/png' && mime !== 'image/jpeg')) {
    return false;
  }
  const size = await withDocument(
    { ...part, mime },
    async image => image.pixelSize,
  ).catch(() => null);
  return size !== null && size.width * size.height <= MAX_LOGO_PIXEL_COUNT;
}

async function classifyPart(
  part: UnpackedPart,
  documentCount: number,
): Promise<FileDescription | OtherPartReason> {
  const mime = await detectDocumentMime(part.content);
  if (!mime || isContainer(part)) {
    return 'type';
  }
  if (await isSignatureLogo(part, mime)) {
    return 'logo';
  }
  if (documentCount >= MAX_ATTACHMENT_COUNT) {
    return 'count';
  }
  try {
    return await limitChecks(checkDocument, part);
  } catch (error) {
    if (error instanceof DomainError) {
      return 'size';
    }
    throw error;
  }
}

/** Decides by content, whatever type and disposition the sender declared. */
export async function classifyParts(
  parts: UnpackedPart[],
): Promise<ClassifiedParts> {
  const documents: DocumentPart[] = [];
  const otherParts: OtherPart[] = [];
  for (const part of parts) {
    const { partIndex, fileName, content } = part;
    const result = await classifyPart(part, documents.length);
    if (typeof result === 'string') {
      const sizeBytes = content.length;
      otherParts.push({ partIndex, fileName, sizeBytes, reason: result });
    } else {
      documents.push({ part, description: result });
    }
  }
  return { documents, otherParts: otherParts.slice(0, MAX_LISTED_PART_COUNT) };
}
