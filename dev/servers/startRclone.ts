import { randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import getPort from 'get-port';
import { createCacheDirectory } from '../createCacheDirectory';
import { LOOPBACK_HOST } from './startHttpServer';
import { startServerProcess } from './startServerProcess';

const BUCKET_NAME = 'chancery';

/** Starts `rclone serve s3` on an empty directory, and returns the settings that point at it. */
export async function startRclone() {
  const directory = createCacheDirectory('rclone');
  await mkdir(path.join(directory, BUCKET_NAME));
  const port = await getPort({ host: LOOPBACK_HOST });
  const settings = {
    STORAGE_ENDPOINT: `http://${LOOPBACK_HOST}:${port}`,
    STORAGE_BUCKET: BUCKET_NAME,
    STORAGE_ACCESS_KEY_ID: randomBytes(8).toString('hex'),
    STORAGE_SECRET_ACCESS_KEY: randomBytes(16).toString('hex'),
  };
  const args = [
    'serve',
    's3',
    directory,
    `--addr=${LOOPBACK_HOST}:${port}`,
    `--auth-key=${settings.STORAGE_ACCESS_KEY_ID},${settings.STORAGE_SECRET_ACCESS_KEY}`,
    '--config=',
    '--log-level=ERROR',
  ];
  return { settings, stop: await startServerProcess('rclone', args, port) };
}
