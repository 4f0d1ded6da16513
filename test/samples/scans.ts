// Usage: npx tsx test/samples/scans.ts SAMPLES_DIRECTORY [FILE_NAME...]
// Scores `npm run read-text` against scans/expected.json in that directory. Words
// are lower-case runs of letters and digits, pooled over pages. The labels have
// typing errors and omissions, so a subject counts as right from a word F1 of
// 0.8. Exact matches are counted too, and every other subject is printed.
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { z } from 'zod';
import { ROOT_DIRECTORY } from '../../dev/paths';
import { splitIntoChunks, sumBy } from '../../domain/common/arrays';
import { splitWords } from '../../domain/common/text';

const TARGET_WORD_F1 = 0.92;
const TARGET_SUBJECT_SHARE = 0.9;
const MIN_SUBJECT_F1 = 0.8;
const MAX_PROCESS_COUNT = 4;

const sampleSchema = z.object({
  file: z.string(),
  kind: z.enum(['subject-line', 'title-field']),
  subject: z.string(),
  words: z.array(z.string()),
});

const reportSchema = z.object({
  subject: z.string().nullable(),
  text: z.string(),
});

/** Returns the tool's reports in the order of `files`. */
async function runReadText(files: string[]): Promise<unknown[]> {
  const processCount = Math.min(availableParallelism(), MAX_PROCESS_COUNT);
  const outputs = await Promise.all(
    splitIntoChunks(files, Math.ceil(files.length / processCount)).map(chunk =>
      promisify(execFile)('npm', ['run', '-s', 'read-text', '--', ...chunk], {
        cwd: ROOT_DIRECTORY,
      }),
    ),
  );
  return outputs
    .flatMap(({ stdout }) => stdout.trim().split('\n'))
    .map(line => JSON.parse(line));
}

function countSharedWords(
  actualWords: string[],
  expectedWords: string[],
): number {
  const unmatchedWords = [...expectedWords];
  for (const word of actualWords) {
    const index = unmatchedWords.indexOf(word);
    if (index >= 0) {
      unmatchedWords.splice(index, 1);
    }
  }
  return expectedWords.length - unmatchedWords.length;
}

function scoreScan(sample: z.output<typeof sampleSchema>, report: unknown) {
  const { text, subject } = reportSchema.parse(report);
  const actualWords = splitWords(text);
  const expectedWords = splitWords(sample.words.join(' '));
  const subjectWords = splitWords(subject ?? '');
  const expectedSubjectWords = splitWords(sample.subject);
  const subjectF1 =
    (2 * countSharedWords(subjectWords, expectedSubjectWords)) /
    (subjectWords.length + expectedSubjectWords.length);
  if (subjectF1 < 1) {
    console.error(
      JSON.stringify({
        file: sample.file,
        expected: sample.subject,
        actual: subject,
      }),
    );
  }
  return {
    kind: sample.kind,
    subjectF1,
    sharedWordCount: countSharedWords(actualWords, expectedWords),
    totalWordCount: actualWords.length + expectedWords.length,
  };
}

type ScanScore = ReturnType<typeof scoreScan>;

function countSubjects(scores: ScanScore[], kind: ScanScore['kind']) {
  const pages = scores.filter(score => score.kind === kind);
  return {
    rightCount: pages.filter(page => page.subjectF1 >= MIN_SUBJECT_F1).length,
    exactCount: pages.filter(page => page.subjectF1 === 1).length,
    pageCount: pages.length,
  };
}

async function checkScans([
  samplesDirectory,
  ...fileNames
]: string[]): Promise<void> {
  if (!samplesDirectory) {
    throw new Error('Missing argument: SAMPLES_DIRECTORY');
  }
  const directory = path.resolve(samplesDirectory, 'scans');
  const json = await readFile(path.join(directory, 'expected.json'), 'utf8');
  const samples = z
    .array(sampleSchema)
    .parse(JSON.parse(json))
    .filter(({ file }) => fileNames.length === 0 || fileNames.includes(file));
  const reports = await runReadText(
    samples.map(({ file }) => path.join(directory, file)),
  );
  const scores = samples.map((sample, index) =>
    scoreScan(sample, reports[index]),
  );
  const wordF1 =
    (2 * sumBy(scores, score => score.sharedWordCount)) /
    sumBy(scores, score => score.totalWordCount);
  const subjectLines = countSubjects(scores, 'subject-line');
  const titleFields = countSubjects(scores, 'title-field');
  console.log(JSON.stringify({ wordF1, subjectLines, titleFields }));
  const isOnTarget =
    wordF1 >= TARGET_WORD_F1 &&
    subjectLines.rightCount >= TARGET_SUBJECT_SHARE * subjectLines.pageCount;
  process.exitCode = isOnTarget ? 0 : 1;
}

checkScans(process.argv.slice(2));
