import {
  InterceptingCall,
  type CallInvocationTransformer,
  type Interceptor,
} from '@grpc/grpc-js';
import type { Settings } from 'firebase-admin/firestore';

const READ_METHOD_PATTERN =
  /\/(BatchGetDocuments|RunQuery|RunAggregationQuery)$/;

interface FirestoreResponse {
  found?: unknown;
  missing?: string;
  document?: unknown;
  skippedResults?: number;
  writeResults?: unknown[];
}

export interface OperationCounts<Result> {
  result: Result;
  readCount: number;
  writeCount: number;
}

function countDocumentsRead(response: FirestoreResponse): number {
  const hasDocument = response.found || response.missing || response.document;
  return (hasDocument ? 1 : 0) + (response.skippedResults ?? 0);
}

/**
 * Counts the documents that one Firestore client reads and writes, from its
 * gRPC responses. As in billing, a missing document and an empty query each
 * count as one read. An aggregation counts as one, whatever it scans.
 */
export class OperationCounter {
  readCount = 0;
  writeCount = 0;

  /** The settings that attach this counter to a Firestore client. */
  getFirestoreSettings(): Settings {
    const addInterceptor: CallInvocationTransformer = call => ({
      ...call,
      callOptions: { ...call.callOptions, interceptors: [this.interceptCall] },
    });
    return { 'grpc.callInvocationTransformer': addInterceptor };
  }

  /** Counts every operation of the client while `action` runs. */
  async countDuring<Result>(
    action: () => Promise<Result>,
  ): Promise<OperationCounts<Result>> {
    const { readCount, writeCount } = this;
    const result = await action();
    return {
      result,
      readCount: this.readCount - readCount,
      writeCount: this.writeCount - writeCount,
    };
  }

  private readonly interceptCall: Interceptor = (options, nextCall) => {
    const isRead = READ_METHOD_PATTERN.test(options.method_definition.path);
    let documentCount = 0;
    let billedCount = 0;
    const countResponse = (response: FirestoreResponse) => {
      this.writeCount += response.writeResults?.length ?? 0;
      if (isRead) {
        documentCount += countDocumentsRead(response);
        const newBilledCount = Math.max(documentCount, 1);
        this.readCount += newBilledCount - billedCount;
        billedCount = newBilledCount;
      }
    };
    return new InterceptingCall(nextCall(options), {
      start: (metadata, _listener, startNext) =>
        startNext(metadata, {
          onReceiveMessage(response: FirestoreResponse | null, next) {
            if (response) {
              countResponse(response);
            }
            next(response);
          },
        }),
    });
  };
}
