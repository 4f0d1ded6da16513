import type { Firestore } from 'firebase-admin/firestore';
import {
  getCounterId,
  type ReferenceSeries,
} from '../../../domain/common/reference';
import { CounterQueue, type StageWrites } from './CounterQueue';

const queuesByDatabase = new WeakMap<Firestore, Map<string, CounterQueue>>();

/** Commits the writes of `stageWrites` atomically with the next number of `series`. */
export function commitWithReference<Result>(
  firestore: Firestore,
  series: ReferenceSeries,
  stageWrites: StageWrites<Result>,
): Promise<Result> {
  const queuesByCounterId =
    queuesByDatabase.get(firestore) ?? new Map<string, CounterQueue>();
  queuesByDatabase.set(firestore, queuesByCounterId);

  const counterId = getCounterId(series);
  const queue =
    queuesByCounterId.get(counterId) ?? new CounterQueue(firestore, series);
  queuesByCounterId.set(counterId, queue);
  return queue.enqueue(stageWrites);
}
