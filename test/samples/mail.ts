/**
 * Compares the message parser with the .eml files of DIRECTORY/mail and their
 * expected.json, in which null at any level means "do not assert".
 * Usage: npx tsx test/samples/mail.ts DIRECTORY
 */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  inspectMessage,
  type MessageReport,
} from '../../dev/tools/inspectMessage';

const MIN_CORRECT_RATIO = 0.96;
const FIELDS = [
  'subject',
  'fromName',
  'fromAddress',
  'date',
  'attachments',
] as const;

type Expectation = { file: string } & {
  [Field in keyof MessageReport]: MessageReport[Field] | null;
};

function isMatch(expected: unknown, actual: unknown): boolean {
  if (expected === null) {
    return true;
  }
  if (typeof expected !== 'object' || typeof actual !== 'object' || !actual) {
    return expected === actual;
  }
  const actualValues = new Map(Object.entries(actual));
  return (
    Object.keys(expected).length === actualValues.size &&
    Object.entries(expected).every(([key, value]) =>
      isMatch(value, actualValues.get(key)),
    )
  );
}

function countMissedParts(expected: Expectation, actual: MessageReport) {
  const fileNames = actual.attachments.map(part => part.fileName);
  return (expected.attachments ?? []).filter(
    ({ fileName }) => fileName !== null && !fileNames.includes(fileName),
  ).length;
}

async function checkSamples(directory: string): Promise<boolean> {
  const expectations: Expectation[] = JSON.parse(
    await readFile(path.join(directory, 'expected.json'), 'utf8'),
  );
  let correctCount = 0;
  let missedPartCount = 0;
  for (const expected of expectations) {
    const source = await readFile(path.join(directory, expected.file));
    const actual = await inspectMessage(source);
    const wrongFields = FIELDS.filter(
      field => !isMatch(expected[field], actual[field]),
    );
    for (const field of wrongFields) {
      console.error(
        `${expected.file} ${field}: expected=${JSON.stringify(expected[field])} actual=${JSON.stringify(actual[field])}`,
      );
    }
    correctCount += wrongFields.length === 0 ? 1 : 0;
    missedPartCount += countMissedParts(expected, actual);
  }
  const messageCount = expectations.length;
  console.log(JSON.stringify({ messageCount, correctCount, missedPartCount }));
  return (
    correctCount / messageCount >= MIN_CORRECT_RATIO && missedPartCount === 0
  );
}

const [directory] = process.argv.slice(2);
if (!directory) {
  throw new Error('Usage: tsx test/samples/mail.ts DIRECTORY');
}
checkSamples(path.join(directory, 'mail')).then(hasPassed => {
  process.exitCode = hasPassed ? 0 : 1;
});
