import { fork, type ChildProcess } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import getPort, { portNumbers } from 'get-port';
import pWaitFor from 'p-wait-for';
import { LOOPBACK_HOST } from '../../../dev/servers/startHttpServer';
import type { ChildConfig, ChildMessage, CrashPoint } from './childProtocol';

/** Below the ephemeral range, so that the system gives the port to nobody while its server is down. */
const MIN_PORT = 20_000;
const MAX_PORT = 32_000;

/** A server in a child process. It is killed with SIGKILL and restarted at each of its crash points in turn. */
export class ServerProcess<Options = unknown> {
  /** The crash points at which the child has been killed. */
  readonly crashNames: string[] = [];
  onCrash?: () => void;
  private child: ChildProcess;
  private state: 'starting' | 'listening' | 'killed' | 'ended' = 'starting';

  private constructor(
    private readonly scriptName: string,
    readonly port: number,
    private readonly options: Options,
    private readonly crashPoints: CrashPoint[],
  ) {
    this.child = this.spawnChild();
  }

  static async start<Options>(
    scriptName: string,
    options: Options,
    crashPoints: CrashPoint[] = [],
  ): Promise<ServerProcess<Options>> {
    const port = await getPort({
      host: LOOPBACK_HOST,
      port: portNumbers(randomInt(MIN_PORT, MAX_PORT), MAX_PORT),
    });
    const server = new ServerProcess(scriptName, port, options, crashPoints);
    await server.waitUntilListening();
    return server;
  }

  hasPendingCrash(): boolean {
    return this.crashNames.length < this.crashPoints.length;
  }

  /** Throws if the child ended by itself. */
  waitUntilListening(): Promise<void> {
    return pWaitFor(() => {
      if (this.state === 'ended') {
        throw new Error(
          `${this.scriptName} ended with exitCode=${this.child.exitCode}`,
        );
      }
      return this.state === 'listening';
    });
  }

  async getResourceUsage(): Promise<NodeJS.ResourceUsage> {
    this.child.send('usage');
    const [{ usage }] = await once(this.child, 'message');
    return usage;
  }

  async stop(): Promise<void> {
    if (this.state !== 'ended') {
      this.state = 'ended';
      this.child.kill('SIGKILL');
      await once(this.child, 'exit');
    }
  }

  private spawnChild(): ChildProcess {
    const { port, options } = this;
    const crashPoint = this.crashPoints[this.crashNames.length] ?? null;
    const config: ChildConfig<Options> = { port, options, crashPoint };
    const child = fork(
      path.join(__dirname, this.scriptName),
      [JSON.stringify(config)],
      {
        execArgv: ['--import', 'tsx'],
        stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
      },
    );
    child.stderr?.on('data', output => console.error(String(output)));
    child.on('message', (message: ChildMessage) => this.handleMessage(message));
    child.on('exit', () => this.handleExit(crashPoint));
    return child;
  }

  private handleMessage({ type }: ChildMessage): void {
    if (this.state === 'ended') {
      return;
    }
    if (type === 'listening') {
      this.state = 'listening';
    } else if (type === 'crashPointReached') {
      this.state = 'killed';
      this.child.kill('SIGKILL');
    }
  }

  private handleExit(crashPoint: CrashPoint | null): void {
    if (this.state === 'killed' && crashPoint) {
      this.crashNames.push(crashPoint.name);
      this.onCrash?.();
      this.state = 'starting';
      this.child = this.spawnChild();
    } else {
      this.state = 'ended';
    }
  }
}
