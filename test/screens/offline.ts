import type { Page } from '@playwright/test';
import { buildRegistration } from '../../dev/backend/createMailClient';
import type { QueueEntry, QueueRecord } from '../../src/sync/QueueEntry';
import { writeRecord } from '../../src/repositories/storedRecords';
import { createMemoryKeyValueStore } from '../app/offline/memoryStorage';
import type { Scene, SceneContext } from './runner/Scene';

const WAITING_ID = '5b0e77c1-93a4-4f0b-8a55-0d6c1f2e7a01';
const FAILED_ID = 'c41d09e6-27b8-4a13-9c70-3e8f5a6b4d02';
const SENT_ID = '8e6f3a52-d1c9-47e5-b2a4-71905c3d8f03';

function buildRecords(unitId: string): QueueRecord[] {
  const now = Date.now();
  const buildEntry = (
    id: string,
    sequence: number,
    subject: string,
  ): QueueEntry => ({
    id,
    sequence,
    kind: 'registration',
    title: subject,
    payload: buildRegistration(unitId, { subject }),
    files: [],
    status: 'waiting',
    revisionId: id,
    createdAt: now,
    error: null,
    failureCount: 0,
  });
  return [
    {
      status: 'sent',
      id: SENT_ID,
      sequence: 1,
      receipt: {
        mailId: SENT_ID,
        reference: `IN-HQ1-${new Date(now).getFullYear()}-000128`,
        registeredAt: now,
        ownerUnitName: 'Finance',
        canRead: false,
        canAcknowledge: true,
      },
    },
    {
      ...buildEntry(FAILED_ID, 2, 'Petition on the Mill Lane crossing'),
      status: 'failed',
      error: {
        code: 'offline.uploadFailed',
        params: { fileName: 'petition.pdf' },
      },
    },
    buildEntry(WAITING_ID, 3, 'Claim for flood damage at 14 Weir Road'),
  ];
}

/** Opens `path` with a stored queue, on a device that reports no network so that nothing is sent. */
function openWithQueue(path: string): Scene['prepare'] {
  return async (page: Page, { users: { clerk }, translate }: SceneContext) => {
    const values = new Map<string, string>();
    for (const record of buildRecords(clerk.unitId ?? '')) {
      await writeRecord(
        createMemoryKeyValueStore(values),
        `queue/${clerk.id}/${record.id}`,
        record,
      );
    }
    const offlineScript = await page.addInitScript(
      pairs => {
        Object.defineProperty(navigator, 'onLine', { value: false });
        pairs.forEach(([key, value]) => localStorage.setItem(key, value));
      },
      [...values],
    );
    await page.goto(path);
    await offlineScript.dispose();
    await page
      .getByText(translate('offline:statuses.waiting'))
      .filter({ visible: true })
      .waitFor();
  };
}

export const scenes: Scene[] = [
  { name: 'inbox', user: 'clerk', prepare: openWithQueue('/') },
  { name: 'queue', user: 'clerk', prepare: openWithQueue('/queue') },
  {
    name: 'paper-label',
    user: 'clerk',
    prepare: openWithQueue(`/queue/${WAITING_ID}`),
  },
  {
    name: 'queue-empty',
    user: 'clerk',
    state: 'empty',
    path: '/queue',
    prepare: (page, { translate }) =>
      page.getByText(translate('offline:queue.emptyTitle')).waitFor(),
  },
];
