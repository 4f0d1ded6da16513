/** Reads the attachments of a winmail.dat file, as [MS-OXTNEF] specifies it. */
import { decodeText } from './decodeText';
import type { MessagePart } from './parseMessage';

const TNEF_SIGNATURE = Buffer.from('789f3e22', 'hex');
/** The signature and the legacy key. */
const STREAM_HEADER_BYTES = 6;
/** Level (1), id (4) and length (4). */
const ATTRIBUTE_HEADER_BYTES = 9;
const CHECKSUM_BYTES = 2;

const ATTRIBUTE_IDS = {
  attachRendData: 0x00069002,
  attachTitle: 0x00018010,
  attachData: 0x0006800f,
  attachProperties: 0x00069005,
};

/** PidTagAttachLongFilename (0x3707) as a Unicode or 8-bit string, with a value count of one. */
const LONG_NAME_MARKERS = [
  { marker: Buffer.from('1f00073701000000', 'hex'), charset: 'utf-16le' },
  { marker: Buffer.from('1e00073701000000', 'hex'), charset: 'windows-1252' },
];

export function isTnef(content: Buffer): boolean {
  return content.subarray(0, TNEF_SIGNATURE.length).equals(TNEF_SIGNATURE);
}

/** Stops at an attribute that is cut short. */
function* readAttributes(content: Buffer) {
  let offset = STREAM_HEADER_BYTES;
  while (offset + ATTRIBUTE_HEADER_BYTES <= content.length) {
    const dataStart = offset + ATTRIBUTE_HEADER_BYTES;
    const dataEnd = dataStart + content.readUInt32LE(offset + 5);
    if (dataEnd > content.length) {
      return;
    }
    yield {
      id: content.readUInt32LE(offset + 1),
      data: content.subarray(dataStart, dataEnd),
    };
    offset = dataEnd + CHECKSUM_BYTES;
  }
}

async function decodeName(data: Buffer, charset: string) {
  return (await decodeText(data, charset)).split('\0')[0] || null;
}

async function readLongName(properties: Buffer): Promise<string | null> {
  for (const { marker, charset } of LONG_NAME_MARKERS) {
    const markerOffset = properties.indexOf(marker);
    const start = markerOffset + marker.length + 4;
    if (markerOffset >= 0 && start <= properties.length) {
      const end = start + properties.readUInt32LE(start - 4);
      return decodeName(properties.subarray(start, end), charset);
    }
  }
  return null;
}

export async function unpackTnef(content: Buffer): Promise<MessagePart[]> {
  const parts: MessagePart[] = [];
  for (const { id, data } of readAttributes(content)) {
    const part = parts.at(-1);
    if (id === ATTRIBUTE_IDS.attachRendData) {
      parts.push({
        fileName: null,
        mime: 'application/octet-stream',
        isEmbedded: false,
        content: Buffer.alloc(0),
      });
    } else if (part && id === ATTRIBUTE_IDS.attachData) {
      part.content = data;
    } else if (part && id === ATTRIBUTE_IDS.attachTitle) {
      part.fileName ??= await decodeName(data, 'windows-1252');
    } else if (part && id === ATTRIBUTE_IDS.attachProperties) {
      part.fileName = (await readLongName(data)) ?? part.fileName;
    }
  }
  return parts.filter(part => part.content.length > 0);
}
