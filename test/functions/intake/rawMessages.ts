/** Builds messages byte by byte, in forms that a well-behaved composer doesn't produce. */
import { OctetString } from 'asn1js';
import { ContentInfo, EncapsulatedContentInfo, SignedData } from 'pkijs';

/** Each character of `lines` is one byte. */
export function joinLines(...lines: string[]): Buffer {
  return Buffer.from(lines.join('\r\n'), 'latin1');
}

export function buildMultipart(
  headers: string[],
  parts: string[][],
  subtype = 'mixed',
): Buffer {
  return joinLines(
    ...headers,
    `Content-Type: multipart/${subtype}; boundary=${subtype}`,
    '',
    ...parts.flatMap(part => [`--${subtype}`, ...part]),
    `--${subtype}--`,
    '',
  );
}

export function buildBinaryPart(
  content: Buffer,
  ...headers: string[]
): string[] {
  return [
    ...headers,
    'Content-Transfer-Encoding: base64',
    '',
    content.toString('base64'),
  ];
}

export function buildDeliveryReport(
  returnedHeaders: string[],
  action = 'failed',
): Buffer {
  return buildMultipart(
    ['From: MAILER-DAEMON@post.example', `Subject: Delivery ${action}`],
    [
      ['', 'This is the mail system.'],
      [
        'Content-Type: message/delivery-status',
        '',
        `Action: ${action}`,
        'Diagnostic-Code: smtp; 550 5.1.1 No such',
        ' user',
      ],
      [
        'Content-Type: message/rfc822',
        '',
        ...returnedHeaders,
        '',
        'Returned text',
      ],
    ],
    'report',
  );
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32LE(value);
  return bytes;
}

export function buildTnef(fileName: string, content: Buffer): Buffer {
  const name = Buffer.from(`${fileName}\0`, 'utf16le');
  const attributes: [number, Buffer][] = [
    [0x00069002, Buffer.alloc(14)],
    [0x00018010, Buffer.from('SHORT~1.PDF\0')],
    [0x0006800f, content],
    [
      0x00069005,
      Buffer.concat([
        ...[1, 0x3707001f, 1, name.length].map(encodeUint32),
        name,
      ]),
    ],
  ];
  return Buffer.concat([
    Buffer.from('789f3e220100', 'hex'),
    ...attributes.flatMap(([id, data]) => [
      Buffer.of(2),
      encodeUint32(id),
      encodeUint32(data.length),
      data,
      Buffer.alloc(2),
    ]),
  ]);
}

/** CMS signed data around `content`, with no signer. */
export function buildSignedData(content: Buffer): Buffer {
  const signedData = new SignedData({
    encapContentInfo: new EncapsulatedContentInfo({
      eContentType: ContentInfo.DATA,
      eContent: new OctetString({ valueHex: new Uint8Array(content) }),
    }),
  });
  const info = new ContentInfo({
    contentType: ContentInfo.SIGNED_DATA,
    content: signedData.toSchema(true),
  });
  return Buffer.from(info.toSchema().toBER());
}
