/** Prints one JSON line for each image or PDF: `npm run -s read-text -- FILE...`. */
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { detectDocumentMime } from '../../functions/src/files/checkDocument';
import { readFileText } from '../../functions/src/reading/readFileText';

async function describeFile(file: string) {
  // npm runs scripts in the package root, and keeps the caller's directory in INIT_CWD.
  const content = await readFile(resolve(process.env.INIT_CWD ?? '', file));
  const mime = await detectDocumentMime(content);
  if (!mime) {
    throw new Error('Not a PDF, JPEG, PNG, HEIC or TIFF file');
  }
  const { text, suggestions } = await readFileText(content, mime);
  return { file, ...suggestions, text };
}

async function printFiles(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error('Usage: npm run -s read-text -- IMAGE...');
    process.exitCode = 2;
  }
  for (const file of files) {
    try {
      console.log(JSON.stringify(await describeFile(file)));
    } catch (cause) {
      const error = cause instanceof Error ? cause.message : String(cause);
      console.log(JSON.stringify({ file, error }));
      process.exitCode = 1;
    }
  }
}

printFiles(process.argv.slice(2));
