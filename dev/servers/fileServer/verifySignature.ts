import { createHash, createHmac } from 'node:crypto';
import { parseISO } from 'date-fns';
import type { Request } from 'express';
import { S3Error } from './S3Error';

const ALGORITHM = 'AWS4-HMAC-SHA256';
const UNSIGNED_PAYLOAD = 'UNSIGNED-PAYLOAD';
const AUTHORIZATION_PATTERN =
  /^AWS4-HMAC-SHA256 Credential=(.+?), ?SignedHeaders=(.+?), ?Signature=(\w+)$/;

export interface Credentials {
  accessKeyId: string;
  secretAccessKey: string;
}

interface SignatureFields {
  credential: string;
  signedHeaders: string;
  signature: string;
  timestamp: string;
  payloadHash: string;
  /** Null for a request signed in its headers. */
  expiresAt: number | null;
}

function hashSha256(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

function encodeRfc3986(text: string): string {
  return encodeURIComponent(text).replace(
    /[!'()*]/g,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

export function getQuery(request: Request): URLSearchParams {
  return new URL(request.originalUrl, 'http://localhost').searchParams;
}

function readQueryFields(query: URLSearchParams): SignatureFields {
  const timestamp = query.get('X-Amz-Date') ?? '';
  return {
    credential: query.get('X-Amz-Credential') ?? '',
    signedHeaders: query.get('X-Amz-SignedHeaders') ?? '',
    signature: query.get('X-Amz-Signature') ?? '',
    timestamp,
    payloadHash: UNSIGNED_PAYLOAD,
    expiresAt:
      parseISO(timestamp).getTime() + Number(query.get('X-Amz-Expires')) * 1000,
  };
}

function readHeaderFields(request: Request): SignatureFields {
  const [, credential, signedHeaders, signature] =
    AUTHORIZATION_PATTERN.exec(request.get('authorization') ?? '') ?? [];
  if (!credential || !signedHeaders || !signature) {
    throw new S3Error(403, 'AccessDenied', 'The request is not signed');
  }
  return {
    credential,
    signedHeaders,
    signature,
    timestamp: request.get('x-amz-date') ?? '',
    payloadHash: request.get('x-amz-content-sha256') ?? '',
    expiresAt: null,
  };
}

function buildCanonicalRequest(
  request: Request,
  fields: SignatureFields,
): string {
  const query = getQuery(request);
  query.delete('X-Amz-Signature');
  query.sort();
  return [
    request.method,
    decodeURIComponent(request.path).split('/').map(encodeRfc3986).join('/'),
    [...query].map(pair => pair.map(encodeRfc3986).join('=')).join('&'),
    ...fields.signedHeaders
      .split(';')
      .map(name => `${name}:${request.headers[name] ?? ''}`),
    '',
    fields.signedHeaders,
    fields.payloadHash,
  ].join('\n');
}

function hasValidSignature(
  request: Request,
  fields: SignatureFields,
  credentials: Credentials,
): boolean {
  const [accessKeyId, ...scopeParts] = fields.credential.split('/');
  const stringToSign = [
    ALGORITHM,
    fields.timestamp,
    scopeParts.join('/'),
    hashSha256(buildCanonicalRequest(request, fields)),
  ].join('\n');
  let digest: Buffer = Buffer.from(`AWS4${credentials.secretAccessKey}`);
  for (const part of [...scopeParts, stringToSign]) {
    digest = createHmac('sha256', digest).update(part).digest();
  }
  return (
    accessKeyId === credentials.accessKeyId &&
    digest.toString('hex') === fields.signature
  );
}

/** Throws an S3Error unless `request` has a valid Signature Version 4 that is unexpired at `now`. */
export function verifySignature(
  request: Request,
  body: Buffer,
  credentials: Credentials,
  now: number,
): void {
  const query = getQuery(request);
  const fields = query.has('X-Amz-Signature')
    ? readQueryFields(query)
    : readHeaderFields(request);
  if (!hasValidSignature(request, fields, credentials)) {
    throw new S3Error(403, 'SignatureDoesNotMatch', 'The signature is invalid');
  }
  if (fields.expiresAt !== null && now > fields.expiresAt) {
    throw new S3Error(403, 'AccessDenied', 'Request has expired');
  }
  const signedNames = fields.signedHeaders.split(';');
  const unsignedName = Object.keys(request.headers).find(
    name => name.startsWith('x-amz-') && !signedNames.includes(name),
  );
  if (unsignedName) {
    throw new S3Error(
      403,
      'AccessDenied',
      `Header ${unsignedName} is not signed`,
    );
  }
  if (
    fields.payloadHash !== UNSIGNED_PAYLOAD &&
    fields.payloadHash !== hashSha256(body)
  ) {
    throw new S3Error(
      400,
      'XAmzContentSHA256Mismatch',
      'The body does not match x-amz-content-sha256',
    );
  }
}
