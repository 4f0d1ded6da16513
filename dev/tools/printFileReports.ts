import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DomainError } from '../../domain/common/DomainError';
import type { NamedContent } from '../../functions/src/files/documents/PagedDocument';

type DescribeFile = (file: NamedContent) => Promise<object>;

async function buildReport(
  file: string,
  describeFile: DescribeFile,
): Promise<object> {
  try {
    // npm runs scripts in the package root, and passes the caller's directory in INIT_CWD.
    const content = await readFile(
      path.resolve(process.env.INIT_CWD ?? '.', file),
    );
    return {
      file,
      ...(await describeFile({ fileName: path.basename(file), content })),
    };
  } catch (error) {
    return {
      file,
      error: error instanceof DomainError ? error.code : String(error),
    };
  }
}

/** Prints one JSON line for each file named on the command line of the npm script `scriptName`. */
export async function printFileReports(
  scriptName: string,
  describeFile: DescribeFile,
): Promise<void> {
  const files = process.argv.slice(2);
  if (files.length === 0) {
    console.error(`Usage: npm run -s ${scriptName} -- FILE...`);
    process.exitCode = 2;
  }
  // libheif reports a damaged file with console.log, and standard output must hold only JSON.
  console.log = console.error;
  for (const file of files) {
    process.stdout.write(
      `${JSON.stringify(await buildReport(file, describeFile))}\n`,
    );
  }
}
