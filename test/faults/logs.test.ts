import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeEach, expect, test, vi } from 'vitest';
import { ROOT_DIRECTORY } from '../../dev/paths';
import { DomainError } from '../../domain/common/DomainError';
import {
  logFailure,
  runWithSafeErrors,
} from '../../functions/src/runtime/logFailure';

const CONTENT = 'Disciplinary case of Sam Taylor';

// Hoisted, because firebase-functions captures `console.error` when it loads.
const writeError = vi.hoisted(() => vi.spyOn(console, 'error'));

beforeEach(() => {
  writeError.mockClear();
});

function readLog(): string {
  return JSON.stringify(writeError.mock.calls);
}

test.each([
  ['a message', new Error(`Invalid value: ${CONTENT}`)],
  [
    'a message that imitates a stack frame',
    new Error(`Bad\n    at ${CONTENT}`),
  ],
  ['a cause', new Error('Failed', { cause: new Error(CONTENT) })],
  ['a parameter', new DomainError('files.damaged', { fileName: CONTENT })],
  ['a thrown string', CONTENT],
])('content in %s stays out of the log', (_source, error) => {
  logFailure('Job step failed: jobId=42', error);

  expect(readLog()).toContain('jobId=42');
  expect(readLog()).not.toContain(CONTENT);
});

test('the log has the code and the stack of an error', () => {
  logFailure('Job step failed', new DomainError('files.damaged'));

  expect(readLog()).toMatch(/code=files\.damaged.*logs\.test\.ts/);
});

test('an error that reaches the platform has only the summary', async () => {
  await expect(
    runWithSafeErrors('Schedule failed', () =>
      Promise.reject(new Error(CONTENT)),
    ),
  ).rejects.toEqual(new Error('Schedule failed'));
});

test('no server file passes an error to the logger directly', () => {
  const directory = path.join(ROOT_DIRECTORY, 'functions/src');
  const offendingPaths = readdirSync(directory, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(filePath => filePath.endsWith('.ts'))
    .filter(filePath =>
      /(logger|console)\.(?!write)\w+\([^;]*,\s*(error|cause)\b/.test(
        readFileSync(path.join(directory, filePath), 'utf8'),
      ),
    );

  expect(offendingPaths).toEqual([]);
});
