import { spawn, type ChildProcess } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import getPort from 'get-port';
import pWaitFor from 'p-wait-for';
import {
  EMULATOR_PROJECT_ID,
  getAuthEmulatorUrl,
  getFirestoreEmulatorUrl,
} from './emulatorHosts';
import { configureLoopbackEnvironment } from './loopbackEnvironment';
import { checkEmulatorPrerequisites } from './prerequisites';
import { LOOPBACK_HOST } from './startHttpServer';

const READY_MESSAGE = 'All emulators ready';
const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 30_000;

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  firestoreWebsocket: number;
  hub: number;
  logging: number;
}

export interface FunctionsEmulatorOptions {
  sourceDirectory: string;
  ports: { functions: number; eventarc: number; tasks: number };
}

export interface EmulatorOptions {
  ports: EmulatorPorts;
  functions?: FunctionsEmulatorOptions;
  onLogLine?(line: string): void;
}

export interface Emulators {
  stop(): Promise<void>;
}

export function findFreePort(): Promise<number> {
  return getPort({ host: LOOPBACK_HOST });
}

export async function findFreeEmulatorPorts(): Promise<EmulatorPorts> {
  return {
    auth: await findFreePort(),
    firestore: await findFreePort(),
    firestoreWebsocket: await findFreePort(),
    hub: await findFreePort(),
    logging: await findFreePort(),
  };
}

function buildFirebaseConfig(
  { ports, functions }: EmulatorOptions,
  directory: string,
) {
  const { firestoreWebsocket, ...listenPorts } = {
    ...ports,
    ...functions?.ports,
  };
  const addresses = Object.fromEntries(
    Object.entries(listenPorts).map(([name, port]) => [
      name,
      { host: LOOPBACK_HOST, port },
    ]),
  );
  return {
    functions: functions && {
      source: path.relative(directory, functions.sourceDirectory),
    },
    emulators: {
      ...addresses,
      firestore: { ...addresses.firestore, websocketPort: firestoreWebsocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Runs the CLI in `directory`, with no account and none of its online look-ups. */
function spawnFirebaseCli(options: EmulatorOptions, directory: string) {
  mkdirSync(path.join(directory, 'configstore'));
  writeFileSync(
    path.join(directory, 'configstore', 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  writeFileSync(
    path.join(directory, 'firebase.json'),
    JSON.stringify(buildFirebaseConfig(options, directory)),
  );
  const names = options.functions
    ? 'auth,firestore,functions'
    : 'auth,firestore';
  return spawn(
    'firebase',
    ['emulators:start', '--only', names, '--project', EMULATOR_PROJECT_ID],
    {
      cwd: directory,
      // A second SIGINT makes the CLI exit without stopping Java, so it must not also get the terminal's.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        TMPDIR: directory,
        XDG_CONFIG_HOME: directory,
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        NO_UPDATE_NOTIFIER: '1',
        npm_config_offline: 'true',
        npm_config_update_notifier: 'false',
      },
    },
  );
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Starts emulators, and points this process and its later children at them. */
export async function startEmulators(
  options: EmulatorOptions,
): Promise<Emulators> {
  checkEmulatorPrerequisites();
  await configureLoopbackEnvironment();
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${options.ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${options.ports.auth}`;

  const directory = mkdtempSync(path.join(tmpdir(), 'chancery-'));
  const cli = spawnFirebaseCli(options, directory);
  const interruptCli = () => cli.kill('SIGINT');
  process.once('exit', interruptCli);

  const startupLines: string[] = [];
  let isReady = false;
  for (const input of [cli.stdout, cli.stderr]) {
    createInterface({ input }).on('line', line => {
      options.onLogLine?.(line);
      if (!isReady) {
        startupLines.push(line);
        isReady = line.includes(READY_MESSAGE);
      }
    });
  }

  async function stop(): Promise<void> {
    process.off('exit', interruptCli);
    interruptCli();
    await pWaitFor(() => hasExited(cli), { timeout: STOP_TIMEOUT_MS });
    rmSync(directory, { recursive: true, force: true });
  }

  await pWaitFor(() => isReady || hasExited(cli), {
    timeout: START_TIMEOUT_MS,
  });
  if (!isReady) {
    await stop();
    throw new Error(
      `The emulators exited during start-up:\n${startupLines.join('\n')}`,
    );
  }
  return { stop };
}

/** Uses the Auth and Firestore emulators that the environment names, or starts both on free ports. */
export async function ensureEmulators(): Promise<Emulators> {
  if (
    !process.env.FIRESTORE_EMULATOR_HOST &&
    !process.env.FIREBASE_AUTH_EMULATOR_HOST
  ) {
    return startEmulators({ ports: await findFreeEmulatorPorts() });
  }
  await Promise.all([
    fetch(getFirestoreEmulatorUrl()),
    fetch(getAuthEmulatorUrl()),
  ]);
  return { stop: async () => undefined };
}
