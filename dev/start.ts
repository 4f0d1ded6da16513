import './backend/silenceDebugLogs';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { User } from '../domain/organisation/User';
import type { Backend } from './backend/startBackend';
import { startEmulatedBackend } from './backend/startEmulatedBackend';
import { startScheduler } from './backend/startScheduler';
import { createViteConfig } from './browser/viteConfig';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { DEV_PORTS } from './ports';
import { addCleanup, runMain } from './runMain';
import { loadSampleData } from './sample/loadSampleData';
import { createSampleAdmin } from './sample/organisation';
import {
  checkEmulatorPrerequisites,
  checkPortsAreFree,
  SetupError,
} from './servers/prerequisites';
import { startAppServer } from './servers/startAppServer';
import { findFreePort } from './servers/startEmulators';
import { LOOPBACK_HOST } from './servers/startHttpServer';
import { startInboxServer } from './servers/startInboxServer';

const LOG_PATH = path.join(CACHE_DIRECTORY, 'emulators.log');

function parseIsEmpty(args: string[]): boolean {
  if (args.some(arg => arg !== '--empty')) {
    throw new SetupError('Usage: npm run dev [-- --empty]');
  }
  return args.length > 0;
}

async function startViteServer(backend: Backend): Promise<string> {
  const { createServer, mergeConfig } = await import('vite');
  const vite = await createServer(
    mergeConfig(createViteConfig(), {
      server: {
        middlewareMode: true,
        hmr: { host: LOOPBACK_HOST, port: await findFreePort() },
      },
    }),
  );
  addCleanup(() => vite.close());
  const { url } = await startAppServer(
    backend,
    vite.middlewares,
    DEV_PORTS.app,
  );
  return url;
}

async function loadData(backend: Backend, isEmpty: boolean) {
  if (isEmpty) {
    return { accounts: [await createSampleAdmin(backend)], notes: [] };
  }
  console.log('Loading the sample organisation…');
  const { users, notes } = await loadSampleData(backend);
  return { accounts: Object.values(users), notes };
}

function formatAccount({ role, email, unitName }: User): string {
  return `  ${role.padEnd(10)} ${email.padEnd(34)} ${unitName ?? ''}`;
}

runMain(async () => {
  const isEmpty = parseIsEmpty(process.argv.slice(2));
  checkEmulatorPrerequisites();
  await checkPortsAreFree(DEV_PORTS);

  console.log('Starting the emulators…');
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const backend = await startEmulatedBackend({
    jobRunner: 'inProcess',
    ports: DEV_PORTS,
    logPath: LOG_PATH,
  });
  addCleanup(backend.close);

  const [appUrl, inbox, { accounts, notes }] = await Promise.all([
    startViteServer(backend),
    startInboxServer(backend.smtp, DEV_PORTS.inbox),
    loadData(backend.inProcess, isEmpty),
  ]);
  startScheduler(backend);

  const lines = [
    '',
    `Chancery is running at ${appUrl}`,
    '',
    'Sign in with one of these addresses:',
    ...accounts.map(formatAccount),
    '',
    `Read sign-in codes and other e-mails at ${inbox.url}`,
    ...notes,
    `The functions' log is in ${path.relative(ROOT_DIRECTORY, LOG_PATH)}.`,
    'Press Ctrl-C to stop. No data is kept.',
  ];
  console.log(lines.join('\n'));
  await new Promise(() => undefined);
});
