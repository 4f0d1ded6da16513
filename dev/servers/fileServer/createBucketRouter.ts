import { Router, type Request, type Response } from 'express';
import { XMLBuilder } from 'fast-xml-parser';
import type { DirectoryBucket, StoredObject } from './DirectoryBucket';
import { S3Error } from './S3Error';
import { getQuery } from './verifySignature';

const MAX_LISTED_KEY_COUNT = 1_000;
const DEFAULT_MIME = 'application/octet-stream';
const OVERRIDE_PREFIX = 'response-';

export function sendXml(response: Response, document: object): void {
  const xml = new XMLBuilder().build(document);
  response
    .type('application/xml')
    .send(`<?xml version="1.0" encoding="UTF-8"?>${xml}`);
}

function getKey(request: Request): string {
  return decodeURIComponent(request.path.slice(1));
}

function describeVersion(object: StoredObject) {
  return {
    LastModified: new Date(object.modifiedAt).toISOString(),
    ETag: object.etag,
  };
}

function listObjects(
  bucket: DirectoryBucket,
  request: Request,
  response: Response,
): void {
  const query = getQuery(request);
  const token = query.get('continuation-token');
  const startAfter = token
    ? Buffer.from(token, 'base64').toString()
    : (query.get('start-after') ?? '');
  const maxKeyCount = Math.min(
    Number(query.get('max-keys') ?? Infinity),
    MAX_LISTED_KEY_COUNT,
  );
  const remainingKeys = bucket
    .listKeys(query.get('prefix') ?? '')
    .filter(key => key > startAfter);
  const keys = remainingKeys.slice(0, maxKeyCount);
  const isTruncated = keys.length < remainingKeys.length;
  sendXml(response, {
    ListBucketResult: {
      KeyCount: keys.length,
      IsTruncated: isTruncated,
      NextContinuationToken: isTruncated
        ? Buffer.from(keys.at(-1) ?? '').toString('base64')
        : undefined,
      Contents: keys.map(key => {
        const object = bucket.getObject(key);
        return { Key: key, ...describeVersion(object), Size: object.sizeBytes };
      }),
    },
  });
}

function sendObject(
  bucket: DirectoryBucket,
  request: Request,
  response: Response,
): void {
  const object = bucket.getObject(getKey(request));
  response.setHeader('Content-Type', object.mime);
  response.setHeader('ETag', object.etag);
  response.setHeader(
    'Last-Modified',
    new Date(object.modifiedAt).toUTCString(),
  );
  for (const [name, value] of getQuery(request)) {
    if (name.startsWith(OVERRIDE_PREFIX)) {
      response.setHeader(name.slice(OVERRIDE_PREFIX.length), value);
    }
  }
  response.sendFile(object.filePath, {
    cacheControl: false,
    dotfiles: 'allow',
  });
}

function writeObject(
  bucket: DirectoryBucket,
  request: Request,
  response: Response,
): void {
  const key = getKey(request);
  const mime = request.get('content-type') ?? DEFAULT_MIME;
  const copySource = request.get('x-amz-copy-source');
  if (!copySource) {
    response.set('ETag', bucket.putObject(key, request.body, mime).etag).end();
    return;
  }
  const sourceKey = decodeURIComponent(copySource).replace(/^\/?[^/]+\//, '');
  const expectedEtag = request.get('x-amz-copy-source-if-match');
  if (expectedEtag && expectedEtag !== bucket.getObject(sourceKey).etag) {
    throw new S3Error(
      412,
      'PreconditionFailed',
      `The source does not have ETag=${expectedEtag}`,
    );
  }
  const replacesMetadata =
    request.get('x-amz-metadata-directive') === 'REPLACE';
  const copy = bucket.copyObject(
    sourceKey,
    key,
    replacesMetadata ? mime : undefined,
  );
  sendXml(response, { CopyObjectResult: describeVersion(copy) });
}

/** ListObjectsV2, GetObject, HeadObject, PutObject, CopyObject and DeleteObject. */
export function createBucketRouter(bucket: DirectoryBucket): Router {
  return Router()
    .get('/', (request, response) => listObjects(bucket, request, response))
    .get('/*key', (request, response) => sendObject(bucket, request, response))
    .put('/*key', (request, response) => writeObject(bucket, request, response))
    .delete('/*key', (request, response) => {
      bucket.deleteObject(getKey(request));
      response.status(204).end();
    });
}
