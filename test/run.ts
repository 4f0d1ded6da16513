import { findChromium } from '../dev/driver/chromium';
import { runMain } from '../dev/runMain';
import { SetupError } from '../dev/servers/prerequisites';
import { ensureEmulators } from '../dev/servers/startEmulators';
import { startIndexCheck } from './support/indexes/indexUsage';
import {
  runJest,
  runPlaywright,
  runVitest,
  type TestCounts,
} from './support/runners';

interface Suite {
  needsBrowser: boolean;
  run(args: string[]): Promise<TestCounts[]>;
}

/** Turns each leading area name into a filter for test/e2e/AREA*.spec.ts. Options after them pass through. */
function toPlaywrightArgs(args: string[]): string[] {
  const firstOptionIndex = args.findIndex(arg => arg.startsWith('-'));
  const areas =
    firstOptionIndex === -1 ? args : args.slice(0, firstOptionIndex);
  return [
    ...areas.map(area => `test/e2e/${area}`),
    ...args.slice(areas.length),
  ];
}

const SUITES: Record<string, Suite> = {
  all: {
    needsBrowser: true,
    run: async () => [
      await runVitest(['--project=domain', '--project=integration']),
      await runJest(),
      await runPlaywright([]),
    ],
  },
  e2e: {
    needsBrowser: true,
    run: async args => [await runPlaywright(toPlaywrightArgs(args))],
  },
  peers: {
    needsBrowser: false,
    run: async args => [await runVitest(['--project=peers', ...args])],
  },
  faults: {
    needsBrowser: false,
    run: async args => [
      await runVitest(['--project=faults', '--maxWorkers=3', ...args]),
    ],
  },
};

function sumCounts(counts: TestCounts[], key: keyof TestCounts): number {
  return counts.reduce((sum, count) => sum + count[key], 0);
}

runMain(async () => {
  const [suiteName = '', ...args] = process.argv.slice(2);
  const suite = SUITES[suiteName];
  if (!suite) {
    throw new SetupError(
      `Usage: tsx test/run.ts ${Object.keys(SUITES).join('|')}`,
    );
  }
  if (suite.needsBrowser) {
    findChromium();
  }
  // In a short run on few cores, Java's optimising compiler and parallel collector take processor time from the tests.
  process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';
  await ensureEmulators();

  const checkIndexes = startIndexCheck();
  const counts = await suite.run(args);
  const failedCount =
    sumCounts(counts, 'failedCount') + (checkIndexes() ? 0 : 1);
  console.log(
    `${sumCounts(counts, 'passedCount')} passed, ${failedCount} failed`,
  );
  process.exitCode = failedCount === 0 ? 0 : 1;
});
