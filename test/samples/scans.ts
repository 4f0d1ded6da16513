// Usage: npx tsx test/samples/scans.ts SAMPLES_DIRECTORY [FILE_NAME...]
// Scores the reading pipeline against its scans/expected.json. Words are
// lower-case runs of letters and digits, pooled over pages. A subject is right
// when its words equal the expected ones.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { splitWords } from '../../domain/common/text';
import { sumBy } from '../../domain/reading/statistics';
import { readFileText } from '../../functions/src/reading/readFileText';

const TARGET_WORD_F1 = 0.92;
const TARGET_SUBJECT_SHARE = 0.9;

const sampleSchema = z.object({
  file: z.string(),
  kind: z.enum(['subject-line', 'title-field']),
  subject: z.string(),
  words: z.array(z.string()),
});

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

async function scoreScan(
  directory: string,
  sample: z.output<typeof sampleSchema>,
) {
  const content = await readFile(path.join(directory, sample.file));
  const { text, suggestions } = await readFileText(content, 'image/png');
  const actualWords = splitWords(text);
  const expectedWords = splitWords(sample.words.join(' '));
  const isSubjectRight =
    splitWords(suggestions.subject ?? '').join(' ') ===
    splitWords(sample.subject).join(' ');
  if (!isSubjectRight) {
    console.error(
      JSON.stringify({
        file: sample.file,
        expected: sample.subject,
        actual: suggestions.subject,
      }),
    );
  }
  return {
    kind: sample.kind,
    isSubjectRight,
    sharedWordCount: countSharedWords(actualWords, expectedWords),
    totalWordCount: actualWords.length + expectedWords.length,
  };
}

type ScanScore = Awaited<ReturnType<typeof scoreScan>>;

function countSubjects(scores: ScanScore[], kind: ScanScore['kind']) {
  const pages = scores.filter(score => score.kind === kind);
  return {
    rightCount: pages.filter(page => page.isSubjectRight).length,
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
  const directory = path.join(samplesDirectory, 'scans');
  const json = await readFile(path.join(directory, 'expected.json'), 'utf8');
  const scores: ScanScore[] = [];
  for (const sample of z.array(sampleSchema).parse(JSON.parse(json))) {
    if (fileNames.length === 0 || fileNames.includes(sample.file)) {
      scores.push(await scoreScan(directory, sample));
    }
  }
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
