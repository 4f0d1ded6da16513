import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { FirestoreProject } from '../../../dev/backend/FirestoreProject';
import { createCacheDirectory } from '../../../dev/createCacheDirectory';
import { ROOT_DIRECTORY } from '../../../dev/paths';
import { removeDuplicates } from '../../../domain/common/arrays';
import {
  indexConfigSchema,
  indexSchema,
  isQueryServed,
  removeImplicitNameField,
} from './indexCoverage';

const usageSchema = z.object({
  reports: z
    .array(
      z.object({
        index: indexSchema
          .omit({ collectionGroup: true })
          .extend({ name: z.string() }),
      }),
    )
    .default([]),
});

/** Saves the query shapes that the emulator served for `project`, as lines of JSON. */
export async function recordIndexUsage(
  project: FirestoreProject,
): Promise<void> {
  const directory = process.env.INDEX_USAGE_DIRECTORY;
  if (!directory) {
    return;
  }
  const { reports } = usageSchema.parse(await project.getIndexUsage());
  const lines = reports.map(({ index: { name, queryScope, fields } }) => {
    // `name` ends in collectionGroups/COLLECTION/indexes/_.
    const collectionGroup = name.split('/').at(-3) ?? name;
    return JSON.stringify(
      removeImplicitNameField({ collectionGroup, queryScope, fields }),
    );
  });
  writeFileSync(
    path.join(directory, `${randomUUID()}.jsonl`),
    lines.join('\n'),
  );
}

function checkRecordedQueries(directory: string): boolean {
  const config = indexConfigSchema.parse(
    JSON.parse(
      readFileSync(path.join(ROOT_DIRECTORY, 'firestore.indexes.json'), 'utf8'),
    ),
  );
  const shapes = removeDuplicates(
    readdirSync(directory).flatMap(fileName =>
      readFileSync(path.join(directory, fileName), 'utf8').split('\n'),
    ),
  ).filter(Boolean);
  const missingIndexes = shapes
    .filter(shape => !isQueryServed(JSON.parse(shape), config))
    .sort();
  console.log(
    `Index check: ${missingIndexes.length} of ${shapes.length} query shapes lack an index in firestore.indexes.json.`,
  );
  missingIndexes.forEach(index => console.log(index));
  return missingIndexes.length === 0;
}

/**
 * Makes test processes started later record their queries. Returns the check,
 * which prints each missing index and is true if there is none.
 */
export function startIndexCheck(): () => boolean {
  const directory = createCacheDirectory('index-usage');
  process.env.INDEX_USAGE_DIRECTORY = directory;
  return () => checkRecordedQueries(directory);
}
