import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  WriteBatch,
} from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import {
  buildReference,
  COUNTERS,
  getCounterId,
  type Counter,
  type IssuedReference,
  type ReferenceSeries,
} from '../../../domain/common/reference';
import { getDocumentRef } from '../runtime/collections';
import { CONTENTION_BACKOFF, isContentionError } from '../runtime/contention';

const MAX_GROUP_SIZE = 40;

export type StageWrites<Result> = (
  batch: WriteBatch,
  issued: IssuedReference,
) => Result;

interface PendingRequest {
  /** Returns the callback that resolves the request once the batch is committed. */
  stage: StageWrites<() => void>;
  reject(error: unknown): void;
}

interface CounterState {
  next: number;
  /** Undefined while the counter document doesn't exist. */
  updateTime: DocumentSnapshot['updateTime'];
}

/**
 * Issues the numbers of one counter. Requests that arrive during a commit share
 * the next one. Each commit is conditional on the counter's update time, so
 * several server instances can use one counter with no gap and no duplicate.
 */
export class CounterQueue {
  private readonly counterRef: DocumentReference<Counter>;
  private readonly pendingRequests: PendingRequest[] = [];
  private isDraining = false;
  private cachedState: CounterState | null = null;

  constructor(
    private readonly firestore: Firestore,
    private readonly series: ReferenceSeries,
  ) {
    this.counterRef = getDocumentRef(firestore, COUNTERS, getCounterId(series));
  }

  enqueue<Result>(stageWrites: StageWrites<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const stage: PendingRequest['stage'] = (batch, issued) => {
        const result = stageWrites(batch, issued);
        return () => resolve(result);
      };
      this.pendingRequests.push({ stage, reject });
      if (!this.isDraining) {
        this.drainRequests();
      }
    });
  }

  private async drainRequests(): Promise<void> {
    this.isDraining = true;
    while (this.pendingRequests.length > 0) {
      await this.settleGroup(this.pendingRequests.splice(0, MAX_GROUP_SIZE));
    }
    this.isDraining = false;
  }

  /** Never throws. A failed group is split in two until only the request at fault is rejected. */
  private async settleGroup(group: PendingRequest[]): Promise<void> {
    try {
      await pRetry(() => this.commitGroup(group), {
        ...CONTENTION_BACKOFF,
        shouldRetry: async ({ error }) =>
          isContentionError(error) && (await this.refreshState()),
      });
    } catch (error) {
      if (group.length === 1) {
        group[0]?.reject(error);
        return;
      }
      const middleIndex = Math.ceil(group.length / 2);
      await this.settleGroup(group.slice(0, middleIndex));
      await this.settleGroup(group.slice(middleIndex));
    }
  }

  private async commitGroup(group: PendingRequest[]): Promise<void> {
    this.cachedState ??= await this.readState();
    const { next, updateTime } = this.cachedState;
    const counter: Counter = { ...this.series, next: next + group.length };
    const batch = this.firestore.batch();
    if (updateTime) {
      batch.update(
        this.counterRef,
        { next: counter.next },
        { lastUpdateTime: updateTime },
      );
    } else {
      batch.create(this.counterRef, counter);
    }
    const resolvers = group.map((request, index) =>
      request.stage(batch, buildReference(this.series, next + index)),
    );

    const [counterWrite] = await batch.commit();
    this.cachedState = {
      next: counter.next,
      updateTime: counterWrite?.writeTime,
    };
    resolvers.forEach(resolve => resolve());
  }

  /** Returns true, and drops the cached state, if another instance has advanced the counter. */
  private async refreshState(): Promise<boolean> {
    const state = await this.readState();
    const wasStale = state.next !== this.cachedState?.next;
    this.cachedState = wasStale ? null : state;
    return wasStale;
  }

  private async readState(): Promise<CounterState> {
    const snapshot = await this.counterRef.get();
    return {
      next: snapshot.data()?.next ?? 1,
      updateTime: snapshot.updateTime,
    };
  }
}
