import type { NetworkMonitor } from '../services/NetworkMonitor';
import { getRetryDelayMs } from './retryPolicy';

/** Resolves to false if the loop should back off. It must not reject. */
type Attempt = (signal: AbortSignal) => Promise<boolean>;

/** Runs one attempt at a time while the device is online. Going offline aborts the attempt. */
export class RetryLoop {
  private runningAttempt: AbortController | null = null;
  private backoffTimer: ReturnType<typeof setTimeout> | null = null;
  private retryIndex = 0;
  private unsubscribeFromNetwork: (() => void) | null = null;

  constructor(
    private readonly network: NetworkMonitor,
    private readonly getNextAttempt: () => Attempt | null,
  ) {}

  start(): void {
    this.unsubscribeFromNetwork = this.network.subscribe(isOnline =>
      isOnline ? this.runNow() : this.abortAttempt(),
    );
  }

  stop(): void {
    this.unsubscribeFromNetwork?.();
    this.unsubscribeFromNetwork = null;
    this.abortAttempt();
  }

  /** Skips the remaining backoff. Does nothing while an attempt runs. */
  runNow(): void {
    this.cancelBackoff();
    const canRun =
      this.unsubscribeFromNetwork &&
      this.network.isOnline() &&
      !this.runningAttempt;
    const attempt = canRun ? this.getNextAttempt() : null;
    if (attempt) {
      this.runAttempt(attempt);
    }
  }

  private async runAttempt(attempt: Attempt): Promise<void> {
    const controller = new AbortController();
    this.runningAttempt = controller;
    const canContinue = await attempt(controller.signal);
    if (controller.signal.aborted) {
      return;
    }
    this.runningAttempt = null;
    if (canContinue) {
      this.retryIndex = 0;
      this.runNow();
    } else {
      this.backoffTimer = setTimeout(
        () => this.runNow(),
        getRetryDelayMs(this.retryIndex),
      );
      this.retryIndex += 1;
    }
  }

  private abortAttempt(): void {
    this.cancelBackoff();
    this.runningAttempt?.abort();
    this.runningAttempt = null;
    this.retryIndex = 0;
  }

  private cancelBackoff(): void {
    if (this.backoffTimer !== null) {
      clearTimeout(this.backoffTimer);
      this.backoffTimer = null;
    }
  }
}
