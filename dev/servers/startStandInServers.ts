import { randomBytes } from 'node:crypto';
import type { Settings } from '../../functions/src/runtime/settings';
import { Clock } from '../backend/Clock';
import {
  BUCKET_NAME,
  startFileServer,
  type FileServer,
} from './fileServer/startFileServer';
import { SmtpCatcher } from './SmtpCatcher';
import { LOOPBACK_HOST } from './startHttpServer';

export type SettingsEnvironment = Partial<Record<keyof Settings, string>>;

export interface StandInServers {
  clock: Clock;
  smtp: SmtpCatcher;
  fileServer: FileServer;
  /** The functions' settings, as environment variables. */
  environment: SettingsEnvironment;
}

/** Starts an SMTP catcher and a file server, and returns the settings that name them. */
export async function startStandInServers(
  fileServerPort?: number,
): Promise<StandInServers> {
  const clock = new Clock();
  const smtp = new SmtpCatcher();
  await smtp.start();
  const fileServer = await startFileServer({
    port: fileServerPort,
    getNow: clock.getNow,
  });
  const environment = {
    SERVER_SECRET: randomBytes(32).toString('hex'),
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(smtp.port),
    MAIL_FROM: 'registry@chancery.example',
    STORAGE_ENDPOINT: fileServer.url,
    STORAGE_BUCKET: BUCKET_NAME,
    STORAGE_ACCESS_KEY_ID: fileServer.credentials.accessKeyId,
    STORAGE_SECRET_ACCESS_KEY: fileServer.credentials.secretAccessKey,
  };
  return { clock, smtp, fileServer, environment };
}
