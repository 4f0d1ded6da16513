import { AwsClient } from 'aws4fetch';
import { create as createContentDisposition } from 'content-disposition';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import type { Settings } from '../runtime/settings';
import type { ObjectStore } from './ObjectStore';
import { sendS3Request } from './sendS3Request';

/** S3 checks the expiry when a request starts, so a slow transfer may outlast its link. */
const LINK_LIFETIME_SECONDS = 300;

export type StorageSettings = Pick<
  Settings,
  Extract<keyof Settings, `STORAGE_${string}`>
>;

const xmlParser = new XMLParser({
  parseTagValue: false,
  isArray: tagName => tagName === 'Contents',
});

const listResponseSchema = z.object({
  ListBucketResult: z.object({
    Contents: z
      .array(z.object({ Key: z.string(), LastModified: z.string() }))
      .default([]),
    NextContinuationToken: z.string().optional(),
  }),
});

/** Uses path-style addresses and Signature Version 4. */
export function createS3ObjectStore(settings: StorageSettings): ObjectStore {
  const client = new AwsClient({
    service: 's3',
    region: settings.STORAGE_REGION,
    accessKeyId: settings.STORAGE_ACCESS_KEY_ID,
    secretAccessKey: settings.STORAGE_SECRET_ACCESS_KEY,
    retries: 0,
  });
  const endpoint = settings.STORAGE_ENDPOINT.replace(/\/+$/, '');
  const bucketPath = `/${settings.STORAGE_BUCKET}`;

  function getObjectPath(key: string): string {
    return `${bucketPath}/${key.split('/').map(encodeURIComponent).join('/')}`;
  }

  function buildUrl(path: string, query: Record<string, string> = {}): URL {
    const url = new URL(endpoint + path);
    url.search = new URLSearchParams(query).toString();
    return url;
  }

  function requestObject(method: 'GET' | 'HEAD' | 'DELETE', key: string) {
    return sendS3Request(client, {
      method,
      url: buildUrl(getObjectPath(key)),
      allowMissing: true,
    });
  }

  async function signUrl(
    method: 'GET' | 'PUT',
    key: string,
    {
      query,
      headers,
    }: Partial<Record<'query' | 'headers', Record<string, string>>>,
  ): Promise<string> {
    const url = buildUrl(getObjectPath(key), {
      ...query,
      'X-Amz-Expires': String(LINK_LIFETIME_SECONDS),
    });
    const request = await client.sign(url, {
      method,
      headers,
      aws: { signQuery: true, allHeaders: true },
    });
    return request.url;
  }

  return {
    async getObject(key) {
      const response = await requestObject('GET', key);
      return response.isMissing ? null : response.body;
    },

    async getObjectSize(key) {
      const response = await requestObject('HEAD', key);
      return response.isMissing ? null : response.contentLength;
    },

    async putObject(key, content, mime) {
      await sendS3Request(client, {
        method: 'PUT',
        url: buildUrl(getObjectPath(key)),
        headers: { 'Content-Type': mime },
        body: content,
      });
    },

    async copyObject(sourceKey, targetKey) {
      const response = await sendS3Request(client, {
        method: 'PUT',
        url: buildUrl(getObjectPath(targetKey)),
        headers: { 'X-Amz-Copy-Source': getObjectPath(sourceKey) },
      });
      // S3 reports a copy that fails midway in the body of a 200 response.
      if (!('CopyObjectResult' in xmlParser.parse(response.body))) {
        throw new Error(
          `Storage copy failed: sourceKey=${sourceKey} targetKey=${targetKey}`,
        );
      }
    },

    async deleteObject(key) {
      await requestObject('DELETE', key);
    },

    async *listObjects(prefix) {
      let token: string | undefined;
      do {
        const url = buildUrl(bucketPath, {
          'list-type': '2',
          prefix,
          ...(token && { 'continuation-token': token }),
        });
        const response = await sendS3Request(client, { method: 'GET', url });
        const page = listResponseSchema.parse(
          xmlParser.parse(response.body),
        ).ListBucketResult;
        yield page.Contents.map(entry => ({
          key: entry.Key,
          modifiedAt: Date.parse(entry.LastModified),
        }));
        token = page.NextContinuationToken;
      } while (token);
    },

    createUploadUrl: (key, sizeBytes) =>
      signUrl('PUT', key, { headers: { 'Content-Length': String(sizeBytes) } }),

    createDownloadUrl: (key, fileName) =>
      signUrl('GET', key, {
        query: {
          'response-cache-control': 'no-store',
          ...(fileName && {
            'response-content-disposition': createContentDisposition(fileName),
          }),
        },
      }),
  };
}
