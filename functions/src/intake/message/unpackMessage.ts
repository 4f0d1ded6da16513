import path from 'node:path';
import libmime from 'libmime';
import { MAX_FILE_NAME_LENGTH } from '../../../../domain/files/StagedUpload';
import { toLine } from '../../../../domain/intake/describeEntry';
import {
  parseMessage,
  type MessagePart,
  type ParsedMessage,
} from './parseMessage';
import { MESSAGE_MIME } from './splitMessage';
import { isTnef, unpackTnef } from './unpackTnef';
import { extractUuencodedFiles } from './uuencode';

const MAX_NESTING_DEPTH = 8;
const MAX_EXTENSION_LENGTH = 16;
const CMS_MIME_PATTERN = /^application\/(x-)?pkcs7-mime$/;

export interface UnpackedPart extends MessagePart {
  partIndex: number;
  fileName: string;
}

/** A message with its containers opened: forwarded messages, signed content, winmail.dat and uuencoded files. */
export interface UnpackedMessage {
  message: ParsedMessage;
  /** Outermost first. */
  attachedMessages: ParsedMessage[];
  text: string;
  /** Each container is listed, followed by its contents. */
  parts: UnpackedPart[];
  isEncrypted: boolean;
}

interface Contents {
  texts: string[];
  parts: MessagePart[];
  attachedMessages: ParsedMessage[];
  isEncrypted: boolean;
}

/** The MIME entity inside S/MIME signed data, or null for encrypted data. The signature isn't verified. */
async function readSignedContent(content: Buffer): Promise<Buffer | null> {
  const { ContentInfo, SignedData } = await import('pkijs');
  const info = ContentInfo.fromBER(new Uint8Array(content));
  if (info.contentType !== ContentInfo.SIGNED_DATA) {
    return null;
  }
  const { eContent } = new SignedData({ schema: info.content })
    .encapContentInfo;
  return Buffer.from(eContent?.getValue() ?? new ArrayBuffer(0));
}

function hasExtension(part: MessagePart, extension: string): boolean {
  return part.fileName?.toLowerCase().endsWith(extension) ?? false;
}

function isAttachedMessage(part: MessagePart): boolean {
  return part.mime === MESSAGE_MIME || hasExtension(part, '.eml');
}

function isCms(part: MessagePart): boolean {
  return CMS_MIME_PATTERN.test(part.mime) || hasExtension(part, '.p7m');
}

/** A container is never a document itself, even if a PDF inside it makes it look like one. */
export function isContainer(part: MessagePart): boolean {
  return isTnef(part.content) || isAttachedMessage(part) || isCms(part);
}

async function collectContainer(
  part: MessagePart,
  contents: Contents,
  depth: number,
): Promise<void> {
  if (isTnef(part.content)) {
    await collectParts(await unpackTnef(part.content), contents, depth);
  } else if (isAttachedMessage(part)) {
    const attached = await parseMessage(part.content);
    const heading = [attached.fromName, attached.fromAddress, attached.subject];
    contents.attachedMessages.push(attached);
    contents.texts.push(`——— ${heading.filter(Boolean).join(' · ')}`);
    await collectMessage(attached, contents, depth);
  } else if (isCms(part)) {
    const signed = await readSignedContent(part.content);
    if (signed) {
      await collectSignedContent(part, signed, contents, depth);
    } else {
      contents.isEncrypted = true;
    }
  } else if (part.mime === 'application/pgp-encrypted') {
    contents.isEncrypted = true;
  }
}

/** "letter.pdf.p7m" wraps a file. "smime.p7m" wraps a MIME entity. */
async function collectSignedContent(
  part: MessagePart,
  content: Buffer,
  contents: Contents,
  depth: number,
): Promise<void> {
  const fileName = /^(.+\.\w+)\.p7m$/i.exec(part.fileName ?? '')?.[1];
  if (fileName) {
    await collectParts([toFilePart({ fileName, content })], contents, depth);
  } else {
    await collectMessage(await parseMessage(content), contents, depth);
  }
}

function toFilePart(file: { fileName: string; content: Buffer }): MessagePart {
  return { ...file, mime: 'application/octet-stream', isEmbedded: false };
}

async function collectParts(
  parts: MessagePart[],
  contents: Contents,
  depth: number,
): Promise<void> {
  for (const part of parts) {
    contents.parts.push(part);
    if (depth < MAX_NESTING_DEPTH) {
      // A damaged container stays listed, so it can still be saved and opened elsewhere.
      await collectContainer(part, contents, depth + 1).catch(() => undefined);
    }
  }
}

function collectMessage(
  message: ParsedMessage,
  contents: Contents,
  depth: number,
): Promise<void> {
  const { files, remainingText } = extractUuencodedFiles(message.text);
  contents.texts.push(remainingText.trim());
  const parts = [...message.parts, ...files.map(toFilePart)];
  return collectParts(parts, contents, depth);
}

/** Drops any directory, and the invisible characters that can disguise an extension. */
function getSafeFileName(part: MessagePart, partIndex: number): string {
  const { name, ext } = path.win32.parse(
    (part.fileName ?? '').replace(/[\p{Cc}\p{Bidi_Control}]/gu, '').trim(),
  );
  const extension = ext.slice(0, MAX_EXTENSION_LENGTH);
  const stem = toLine(name, MAX_FILE_NAME_LENGTH - extension.length);
  return /[^.]/.test(stem)
    ? stem + extension
    : `${partIndex + 1}.${libmime.detectExtension(part.mime)}`;
}

export async function unpackMessage(source: Buffer): Promise<UnpackedMessage> {
  const message = await parseMessage(source);
  const contents: Contents = {
    texts: [],
    parts: [],
    attachedMessages: [],
    isEncrypted: false,
  };
  await collectMessage(message, contents, 0);
  return {
    message,
    attachedMessages: contents.attachedMessages,
    isEncrypted: contents.isEncrypted,
    text: contents.texts.filter(Boolean).join('\n\n'),
    parts: contents.parts.map((part, partIndex) => ({
      ...part,
      partIndex,
      fileName: getSafeFileName(part, partIndex),
    })),
  };
}
