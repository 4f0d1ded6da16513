// Usage: npm run -s inspect -- FILE...
// Prints one JSON line for each file, as the server's own code reads it.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DomainError } from '../../domain/common/DomainError';
import { inspectDocument } from './inspectDocument';
import { inspectMessage } from './inspectMessage';

async function inspectFile(file: string): Promise<object> {
  try {
    // npm runs scripts in the package root, and passes the caller's directory in INIT_CWD.
    const content = await readFile(
      path.resolve(process.env.INIT_CWD ?? '.', file),
    );
    const report =
      path.extname(file).toLowerCase() === '.eml'
        ? await inspectMessage(content)
        : await inspectDocument({ fileName: path.basename(file), content });
    return { file, ...report };
  } catch (error) {
    return {
      file,
      error: error instanceof DomainError ? error.code : String(error),
    };
  }
}

async function printReports(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error('Usage: npm run -s inspect -- FILE...');
    process.exitCode = 2;
  }
  // libheif reports a damaged file with console.log, and standard output must hold only JSON.
  console.log = console.error;
  for (const file of files) {
    process.stdout.write(`${JSON.stringify(await inspectFile(file))}\n`);
  }
}

printReports(process.argv.slice(2));
