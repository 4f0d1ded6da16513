// Usage: npx tsx test/samples/documents.ts SAMPLES_DIRECTORY
// Compares the server's reading of each file with SAMPLES_DIRECTORY/documents/expected.json.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import {
  inspectDocument,
  type DocumentReport,
} from '../../dev/tools/inspectDocument';

const sampleSchema = z.object({
  file: z.string(),
  mime: z.string(),
  pages: z.number(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  hasText: z.boolean(),
  password: z.string().optional(),
});

function getExpectedReport({
  mime,
  pages,
  width,
  height,
  hasText,
  password,
}: z.output<typeof sampleSchema>): DocumentReport {
  return password === undefined
    ? { mime, pages, width, height, hasText, needsPassword: false }
    : { mime, pages: null, width, height, hasText: null, needsPassword: true };
}

async function checkSamples(
  samplesDirectory: string | undefined,
): Promise<void> {
  if (!samplesDirectory) {
    throw new Error('Missing argument: SAMPLES_DIRECTORY');
  }
  const directory = path.join(samplesDirectory, 'documents');
  const samples = z
    .array(sampleSchema)
    .parse(
      JSON.parse(await readFile(path.join(directory, 'expected.json'), 'utf8')),
    );
  let matchCount = 0;
  for (const sample of samples) {
    const content = await readFile(path.join(directory, sample.file));
    const actual = await inspectDocument({
      fileName: sample.file,
      content,
    }).catch(String);
    const expected = getExpectedReport(sample);
    if (isDeepStrictEqual(actual, expected)) {
      matchCount += 1;
    } else {
      console.log(JSON.stringify({ file: sample.file, expected, actual }));
    }
  }
  console.log(`${matchCount} of ${samples.length} documents match`);
  process.exitCode = matchCount === samples.length ? 0 : 1;
}

checkSamples(process.argv[2]);
