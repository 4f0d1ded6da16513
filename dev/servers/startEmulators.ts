import { spawn, type ChildProcess } from 'node:child_process';
import {
  closeSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readFileSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import pWaitFor from 'p-wait-for';
import deployConfig from '../../firebase.json';
import { addCleanup } from '../runMain';
import {
  EMULATOR_PROJECT_ID,
  getAuthEmulatorUrl,
  getFirestoreEmulatorUrl,
  requestEmulator,
} from './emulatorHosts';
import { configureLoopbackEnvironment } from './loopbackEnvironment';
import { checkEmulatorPrerequisites } from './prerequisites';
import { LOOPBACK_HOST } from './startHttpServer';

const READY_MESSAGE = 'All emulators ready';
const POLL_INTERVAL_MS = 200;
const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 30_000;

export interface EmulatorOptions {
  /** Each defaults to a free port. */
  authPort?: number;
  firestorePort?: number;
  /** Also starts the Functions emulator. */
  functions?: { sourceDirectory: string; port: number; runsTriggers: boolean };
  /** Defaults to a temporary file. */
  logPath?: string;
}

export interface Emulators {
  stop(): Promise<void>;
}

export function findFreePort(): Promise<number> {
  return getPort({ host: LOOPBACK_HOST });
}

async function getAddress(port?: number) {
  return { host: LOOPBACK_HOST, port: port ?? (await findFreePort()) };
}

async function buildFirebaseConfig(
  { authPort, firestorePort, functions }: EmulatorOptions,
  directory: string,
) {
  return {
    functions: functions && {
      source: path.relative(directory, functions.sourceDirectory),
      runtime: deployConfig.functions.runtime,
    },
    emulators: {
      auth: await getAddress(authPort),
      firestore: {
        ...(await getAddress(firestorePort)),
        websocketPort: await findFreePort(),
      },
      functions: await getAddress(functions?.port),
      eventarc: await getAddress(),
      tasks: await getAddress(),
      hub: await getAddress(),
      logging: await getAddress(),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** `--inspect-functions` serves all functions from one process, in turn, instead of one process for each. */
async function buildEmulatorArgs({
  functions,
}: EmulatorOptions): Promise<string[]> {
  return functions
    ? [
        '--only=auth,firestore,functions',
        `--inspect-functions=${await findFreePort()}`,
      ]
    : ['--only=auth,firestore'];
}

/** Runs the CLI in `directory`, with no account and none of its online look-ups. */
function spawnFirebaseCli(
  directory: string,
  config: object,
  args: string[],
  logPath: string,
) {
  mkdirSync(path.join(directory, 'configstore'));
  writeFileSync(
    path.join(directory, 'configstore', 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  writeFileSync(path.join(directory, 'firebase.json'), JSON.stringify(config));
  const log = openSync(logPath, 'w');
  const cli = spawn(
    'firebase',
    ['emulators:start', '--project', EMULATOR_PROJECT_ID, ...args],
    {
      cwd: directory,
      // A second SIGINT makes the CLI exit without stopping Java, so it must not also get the terminal's.
      detached: true,
      stdio: ['ignore', log, log],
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
  closeSync(log);
  return cli;
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Returns an idempotent function that stops `cli`. The CLI is also interrupted if this process exits first. */
function registerStop(
  cli: ChildProcess,
  directory: string,
): () => Promise<void> {
  function interruptCli(): void {
    if (!cli.killed) {
      cli.kill('SIGINT');
    }
  }
  async function stop(): Promise<void> {
    interruptCli();
    await pWaitFor(() => hasExited(cli), { timeout: STOP_TIMEOUT_MS });
    rmSync(directory, { recursive: true, force: true });
  }
  process.once('exit', interruptCli);
  return stop;
}

/** Starts emulators, and points this process and its later children at them. `runMain` stops them when it ends. */
export async function startEmulators(
  options: EmulatorOptions = {},
): Promise<Emulators> {
  checkEmulatorPrerequisites();
  await configureLoopbackEnvironment();
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'chancery-')));
  const config = await buildFirebaseConfig(options, directory);
  const { auth, firestore, hub } = config.emulators;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${auth.host}:${auth.port}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${firestore.host}:${firestore.port}`;

  const { logPath = path.join(directory, 'emulators.log') } = options;
  const cli = spawnFirebaseCli(
    directory,
    config,
    await buildEmulatorArgs(options),
    logPath,
  );
  const stop = registerStop(cli, directory);
  const readLog = () => readFileSync(logPath, 'utf8');
  const startEnded = pWaitFor(
    () => hasExited(cli) || readLog().includes(READY_MESSAGE),
    {
      interval: POLL_INTERVAL_MS,
      timeout: START_TIMEOUT_MS,
    },
  );
  // A CLI that is interrupted while it starts can leave Java running.
  addCleanup(() => startEnded.finally(stop));

  await startEnded;
  if (hasExited(cli)) {
    throw new Error(`The emulators exited during start-up:\n${readLog()}`);
  }
  if (options.functions?.runsTriggers === false) {
    await requestEmulator(
      'PUT',
      new URL(
        `http://${hub.host}:${hub.port}/functions/disableBackgroundTriggers`,
      ),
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
    return startEmulators();
  }
  await Promise.all([
    fetch(getFirestoreEmulatorUrl()),
    fetch(getAuthEmulatorUrl()),
  ]);
  return { stop: async () => undefined };
}
