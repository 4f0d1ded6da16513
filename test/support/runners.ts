import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { createCacheDirectory } from '../../dev/createCacheDirectory';
import { ROOT_DIRECTORY } from '../../dev/paths';
import { addCleanup } from '../../dev/runMain';

export interface TestCounts {
  passedCount: number;
  failedCount: number;
}

/** Vitest writes the same report as Jest. */
const jestReportSchema = z
  .object({ numPassedTests: z.int(), numFailedTests: z.int() })
  .transform(report => ({
    passedCount: report.numPassedTests,
    failedCount: report.numFailedTests,
  }));

const playwrightReportSchema = z
  .object({ stats: z.object({ expected: z.int(), unexpected: z.int() }) })
  .transform(({ stats }) => ({
    passedCount: stats.expected,
    failedCount: stats.unexpected,
  }));

interface RunnerCommand {
  name: string;
  args: string[];
  environment?: Record<string, string>;
  reportPath: string;
  reportSchema: z.ZodType<TestCounts>;
}

function createReportPath(): string {
  return path.join(createCacheDirectory('report'), 'report.json');
}

/** A runner that exits with an error but reports no failed test counts as one failure. */
async function executeRunner({
  name,
  args,
  environment,
  reportPath,
  reportSchema,
}: RunnerCommand): Promise<TestCounts> {
  const runner = spawn(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin', name),
    args,
    {
      cwd: ROOT_DIRECTORY,
      stdio: 'inherit',
      env: { ...process.env, ...environment },
    },
  );
  const exited = once(runner, 'exit');
  addCleanup(() => {
    runner.kill('SIGINT');
    return exited;
  });
  const [exitCode] = await exited;
  const { passedCount, failedCount } = existsSync(reportPath)
    ? reportSchema.parse(JSON.parse(readFileSync(reportPath, 'utf8')))
    : { passedCount: 0, failedCount: 0 };
  return {
    passedCount,
    failedCount: exitCode === 0 ? failedCount : Math.max(failedCount, 1),
  };
}

export function runVitest(args: string[]): Promise<TestCounts> {
  const reportPath = createReportPath();
  return executeRunner({
    name: 'vitest',
    args: [
      'run',
      '--reporter=default',
      '--reporter=json',
      `--outputFile=${reportPath}`,
      ...args,
    ],
    reportPath,
    reportSchema: jestReportSchema,
  });
}

export function runJest(): Promise<TestCounts> {
  const reportPath = createReportPath();
  return executeRunner({
    name: 'jest',
    args: ['--json', `--outputFile=${reportPath}`],
    reportPath,
    reportSchema: jestReportSchema,
  });
}

export function runPlaywright(args: string[]): Promise<TestCounts> {
  const reportPath = createReportPath();
  return executeRunner({
    name: 'playwright',
    args: ['test', '--reporter=list,json', ...args],
    environment: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
    reportPath,
    reportSchema: playwrightReportSchema,
  });
}
