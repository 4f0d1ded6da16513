/** The time that handlers and the file server see. It follows the real time until it is changed. */
export class Clock {
  private frozenAt: number | null = null;
  private offsetMs = 0;

  readonly getNow = (): number => (this.frozenAt ?? Date.now()) + this.offsetMs;

  /** Moves to `instant` and keeps running. */
  setTime(instant: number): void {
    this.frozenAt = null;
    this.offsetMs = instant - Date.now();
  }

  /** Moves to `instant` and stays there. */
  freezeTime(instant = this.getNow()): void {
    this.frozenAt = instant;
    this.offsetMs = 0;
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  reset(): void {
    this.frozenAt = null;
    this.offsetMs = 0;
  }
}
