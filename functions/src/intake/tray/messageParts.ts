import { DomainError } from '../../../../domain/common/DomainError';
import type { FileLocator } from '../../../../domain/files/contracts';
import {
  getMessagePartLinkContract,
  listOtherPartsContract,
} from '../../../../domain/intake/contracts';
import { MAIL_ROLES } from '../../../../domain/organisation/User';
import { detectDocumentMime } from '../../files/checkDocument';
import { loadReadableFile } from '../../files/loadReadableFile';
import {
  createDownloadLink,
  readStoredFile,
  storeTemporaryFile,
} from '../../files/storedFiles';
import { defineCallable } from '../../runtime/Endpoint';
import type { CallContext } from '../../runtime/Services';

async function loadParts(context: CallContext, locator: FileLocator) {
  const file = await loadReadableFile(context, locator);
  const { MESSAGE_MIME } = await import('../message/splitMessage');
  if (file.mime !== MESSAGE_MIME) {
    throw new DomainError('common.notFound');
  }
  const { unpackMessage } = await import('../message/unpackMessage');
  const { content } = await readStoredFile(context, file);
  const unpacked = await unpackMessage(content).catch(() => null);
  return unpacked?.parts ?? [];
}

export const listOtherParts = defineCallable(
  listOtherPartsContract,
  { roles: MAIL_ROLES, profile: 'compute' },
  async (context, locator) => {
    const parts = await loadParts(context, locator);
    const { classifyParts } = await import('../message/classifyParts');
    return (await classifyParts(parts)).otherParts;
  },
);

/** The declared type isn't trusted, so that a part such as an HTML page is only ever a download. */
export const getMessagePartLink = defineCallable(
  getMessagePartLinkContract,
  { roles: MAIL_ROLES, profile: 'compute' },
  async (context, { partIndex, ...locator }) => {
    const part = (await loadParts(context, locator))[partIndex];
    if (!part) {
      throw new DomainError('common.notFound');
    }
    const mime =
      (await detectDocumentMime(part.content)) ?? 'application/octet-stream';
    const file = await storeTemporaryFile(context, { ...part, mime });
    return createDownloadLink(context, file);
  },
);
