import { AwsClient } from 'aws4fetch';
import type { Settings } from '../runtime/settings';
import type { ObjectStore } from './ObjectStore';

export function createS3ObjectStore(settings: Settings): ObjectStore {
  const client = new AwsClient({
    service: 's3',
    region: settings.STORAGE_REGION,
    accessKeyId: settings.STORAGE_ACCESS_KEY_ID,
    secretAccessKey: settings.STORAGE_SECRET_ACCESS_KEY,
  });

  async function sendRequest(
    key: string,
    init: RequestInit,
  ): Promise<Response> {
    const response = await client.fetch(
      `${settings.STORAGE_ENDPOINT}/${settings.STORAGE_BUCKET}/${key}`,
      init,
    );
    const isMissingObject = response.status === 404 && init.method !== 'PUT';
    if (!response.ok && !isMissingObject) {
      throw new Error(
        `Storage request failed: method=${init.method} key=${key} status=${response.status}`,
      );
    }
    return response;
  }

  return {
    async getObject(key) {
      const response = await sendRequest(key, { method: 'GET' });
      return response.ok ? Buffer.from(await response.arrayBuffer()) : null;
    },
    async putObject(key, content, mime) {
      await sendRequest(key, {
        method: 'PUT',
        body: new Uint8Array(content),
        headers: { 'Content-Type': mime },
      });
    },
    async deleteObject(key) {
      await sendRequest(key, { method: 'DELETE' });
    },
  };
}
