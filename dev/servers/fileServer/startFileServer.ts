import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import cors from 'cors';
import express, { type ErrorRequestHandler } from 'express';
import { createCacheDirectory } from '../../createCacheDirectory';
import { startHttpServer, type HttpServer } from '../startHttpServer';
import { createBucketRouter, sendXml } from './createBucketRouter';
import { DirectoryBucket } from './DirectoryBucket';
import { S3Error } from './S3Error';
import { verifySignature, type Credentials } from './verifySignature';

export const BUCKET_NAME = 'chancery';

export interface FileServer extends HttpServer {
  bucket: DirectoryBucket;
  credentials: Credentials;
  /** Stops the server and deletes its files. */
  close(): Promise<void>;
}

interface FileServerOptions {
  port?: number;
  /** The clock for link expiry and modification times. */
  getNow?(): number;
  /** Defaults to a random key. */
  secretAccessKey?: string;
  /** Defaults to a temporary directory. */
  directory?: string;
  bucket?: DirectoryBucket;
}

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  const { status, code, message } =
    error instanceof S3Error
      ? error
      : new S3Error(error.status ?? 500, 'InternalError', error.message);
  sendXml(response.status(status), { Error: { Code: code, Message: message } });
};

/** Serves one bucket over the S3 protocol, path style. */
export async function startFileServer({
  port,
  getNow = Date.now,
  secretAccessKey = randomBytes(20).toString('hex'),
  directory = createCacheDirectory('files'),
  bucket = new DirectoryBucket(directory, getNow),
}: FileServerOptions = {}): Promise<FileServer> {
  const credentials = {
    accessKeyId: 'chancery',
    secretAccessKey,
  };
  const app = express()
    .use(cors({ exposedHeaders: '*', maxAge: 600 }))
    .use(async (request, _response, next) => {
      request.body = Buffer.concat(await request.toArray());
      verifySignature(request, request.body, credentials, getNow());
      next();
    })
    .use(`/${BUCKET_NAME}`, createBucketRouter(bucket))
    .use(sendError);
  const server = await startHttpServer(app, port);

  async function close(): Promise<void> {
    await server.stop();
    await rm(directory, { recursive: true, force: true });
  }

  return { ...server, bucket, credentials, close };
}
