import {
  Splitter,
  type MimeNode,
  type SplitterChunk,
} from '@zone-eu/mailsplit';
import { extractUuencodedFiles } from './uuencode';

export const MESSAGE_MIME = 'message/rfc822';
const UUENCODE_PATTERN = /^(x-)?uue(ncode)?$/;

/** A MIME part with no children. An attached message is one leaf. */
export interface MimeLeaf {
  node: MimeNode;
  mime: string;
  /** With the transfer encoding removed. */
  content: Buffer;
}

async function decodeBody(node: MimeNode, body: Buffer): Promise<Buffer> {
  if (UUENCODE_PATTERN.test(node.encoding || '')) {
    const [file] = extractUuencodedFiles(body.toString('latin1')).files;
    return file?.content ?? body;
  }
  return node.encoding === 'base64' || node.encoding === 'quoted-printable'
    ? Buffer.concat(await node.getDecoder().end(body).toArray())
    : body;
}

function getMime(node: MimeNode): string {
  const isUntypedDigestPart =
    node.parentNode &&
    node.parentNode.multipart === 'digest' &&
    node.headers &&
    !node.headers.hasHeader('content-type');
  if (isUntypedDigestPart) {
    return MESSAGE_MIME;
  }
  // RFC 2045 reads an invalid type as text. So is a multipart whose boundary never occurs.
  return node.contentType && node.contentType.includes('/') && !node.multipart
    ? node.contentType
    : 'text/plain';
}

/** Skips the byte order mark and blank lines that a saved file may have before its first header. */
function skipLeadingPadding(source: Buffer): Buffer {
  const padding = /^(\xef\xbb\xbf)?(\s*\n(?=[\w-]+:|From ))?/.exec(
    source.toString('latin1', 0, 256),
  );
  return source.subarray(padding?.[0].length);
}

/** A file saved with CR line ends would otherwise read as one header line. */
function convertBareCarriageReturns(source: Buffer): Buffer {
  return source.includes('\n')
    ? source
    : Buffer.from(source.toString('latin1').replaceAll('\r', '\n'), 'latin1');
}

/** Throws if the message has over 1,000 parts, or a header block over 1 MiB. */
export async function splitMessage(
  source: Buffer,
): Promise<{ headerBlock: Buffer; leaves: MimeLeaf[] }> {
  const splitter = new Splitter({ ignoreEmbedded: true });
  const chunks: AsyncIterable<SplitterChunk> = splitter;
  splitter.end(skipLeadingPadding(convertBareCarriageReturns(source)));

  let headerBlock: Buffer = Buffer.alloc(0);
  const bodyChunksByLeaf = new Map<MimeNode, Buffer[]>();
  for await (const chunk of chunks) {
    if (chunk.type !== 'node') {
      if (chunk.type === 'body' || chunk.node.multipart) {
        bodyChunksByLeaf.get(chunk.node)?.push(chunk.value);
      }
      continue;
    }
    bodyChunksByLeaf.set(chunk, []);
    if (chunk.parentNode) {
      bodyChunksByLeaf.delete(chunk.parentNode);
    } else {
      headerBlock = chunk.getHeaders();
    }
  }
  const leaves = await Promise.all(
    [...bodyChunksByLeaf].map(async ([node, bodyChunks]) => ({
      node,
      mime: getMime(node),
      content: await decodeBody(node, Buffer.concat(bodyChunks)),
    })),
  );
  return { headerBlock, leaves };
}
