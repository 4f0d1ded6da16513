import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import path from 'node:path';
import pWaitFor from 'p-wait-for';
import which from 'which';
import { SetupError } from './prerequisites';
import { LOOPBACK_HOST } from './startHttpServer';

const START_TIMEOUT_MS = 60_000;

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Runs an installed server, waits until it listens on `port`, and returns a function that stops it. */
export async function startServerProcess(
  command: string,
  args: string[],
  port: number,
): Promise<() => Promise<void>> {
  const searchPath = [process.env.PATH, '/usr/sbin'].join(path.delimiter);
  const executable = which.sync(command, { nothrow: true, path: searchPath });
  if (!executable) {
    throw new SetupError(`${command} is not on PATH. See docs/intake.md.`);
  }
  const server = spawn(executable, args, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(server, 'exit');
  process.once('exit', () => server.kill());
  await pWaitFor(
    () => {
      if (server.exitCode !== null) {
        throw new Error(`${command} ended with exitCode=${server.exitCode}`);
      }
      return isListening(port);
    },
    { timeout: START_TIMEOUT_MS },
  );
  return async () => {
    server.kill();
    await exited;
  };
}
