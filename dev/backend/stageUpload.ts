import { createHash, randomUUID } from 'node:crypto';
import { createUploadLinksContract } from '../../domain/files/contracts';
import type { StagedUpload, UploadKind } from '../../domain/files/StagedUpload';
import type { Caller, FunctionsClient } from './createFunctionsClient';

export interface FileContent {
  fileName: string;
  content: Uint8Array;
  ocrText?: string;
}

/** Puts a file on its staging key, as the app does. */
export async function stageUpload(
  client: FunctionsClient,
  caller: Caller,
  { fileName, content, ocrText }: FileContent,
  kind: UploadKind = 'attachment',
): Promise<StagedUpload> {
  const upload = {
    uploadId: randomUUID(),
    fileName,
    sizeBytes: content.length,
    sha256: createHash('sha256').update(content).digest('hex'),
    ocrText: ocrText ?? null,
  };
  const { links } = await client.call(caller, createUploadLinksContract, {
    kind,
    files: [upload],
  });
  const response = await fetch(String(links[0]?.url), {
    method: 'PUT',
    body: new Uint8Array(content),
  });
  if (!response.ok) {
    throw new Error(
      `Upload failed: fileName=${fileName} status=${response.status}`,
    );
  }
  return upload;
}
