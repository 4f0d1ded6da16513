/** The step of work at which a child asks to be killed, once it has passed it `hitCount` times. */
export interface CrashPoint {
  name: string;
  hitCount: number;
}

export interface ChildConfig<Options> {
  port: number;
  options: Options;
  crashPoint: CrashPoint | null;
}

export type ChildMessage =
  | { type: 'listening' | 'crashPointReached' }
  | { type: 'usage'; usage: NodeJS.ResourceUsage };

export interface ChildContext<Options> extends ChildConfig<Options> {
  /** Returns at once, unless this is the crash point. Then it blocks the whole process until it is killed. */
  passCrashPoint(name: string): void;
}

function sendToParent(message: ChildMessage): void {
  process.send?.(message);
}

function blockForever(): void {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
}

/** The main function of a script that ServerProcess runs. The process ends with its parent. */
export async function runChildServer<Options>(
  startServer: (context: ChildContext<Options>) => Promise<unknown>,
): Promise<void> {
  const config: ChildConfig<Options> = JSON.parse(String(process.argv[2]));
  let hitCount = 0;

  function passCrashPoint(name: string): void {
    if (name !== config.crashPoint?.name) {
      return;
    }
    hitCount += 1;
    if (hitCount === config.crashPoint.hitCount) {
      sendToParent({ type: 'crashPointReached' });
      blockForever();
    }
  }

  process.on('disconnect', () => process.exit());
  process.on('message', () =>
    sendToParent({ type: 'usage', usage: process.resourceUsage() }),
  );
  await startServer({ ...config, passCrashPoint });
  sendToParent({ type: 'listening' });
}
