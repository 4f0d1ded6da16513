import { MAIL_SOURCES } from '../../domain/intake/MailSource';
import { SCAN_BATCHES } from '../../domain/intake/ScanBatch';
import { createIntakeClient } from '../../dev/intake/createIntakeClient';
import type { Scene, SceneData } from './runner/Scene';

function createEntryPath(subjectPart: string) {
  return async ({ backend, users }: SceneData) => {
    const entries = await createIntakeClient(backend, users).listEntries();
    const entry = entries.find(({ draft }) =>
      draft.subject.includes(subjectPart),
    );
    return `/intake/entries/${entry?.id}`;
  };
}

async function getBatchPath({ backend }: SceneData): Promise<string> {
  const [batch] = await backend.listDocuments(SCAN_BATCHES);
  return `/intake/batches/${batch?.id}`;
}

function waitForText(
  key: string,
  params?: Record<string, string | number>,
): Scene['prepare'] {
  return (page, { translate }) =>
    page.getByText(translate(key, params)).first().waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'tray',
    user: 'clerk',
    path: '/intake',
    prepare: page => page.getByText('Invoice for winter road salt').waitFor(),
  },
  {
    name: 'tray-empty',
    user: 'clerk',
    state: 'empty',
    path: '/intake',
    prepare: waitForText('intake:tray.empty.waiting.title'),
  },
  {
    name: 'entry-with-file',
    user: 'clerk',
    path: createEntryPath('road salt'),
    prepare: waitForText('intake:proposal.reason.rule', {
      ruleName: 'Invoices',
    }),
  },
  {
    name: 'entry-with-text',
    user: 'clerk',
    path: createEntryPath('pothole'),
    prepare: waitForText('intake:proposal.reason.rule', {
      ruleName: 'Road defects',
    }),
  },
  {
    name: 'register-many',
    user: 'clerk',
    path: '/intake',
    async prepare(page, { translate }) {
      for (const key of ['tray.select', 'tray.selectAll', 'bulk.action']) {
        await page
          .getByRole('button', {
            name: translate(`intake:${key}`),
            exact: true,
          })
          .click();
      }
      await page.getByText(translate('intake:bulk.review.automatic')).waitFor();
    },
  },
  {
    name: 'batch-editor',
    user: 'clerk',
    path: getBatchPath,
    prepare: page =>
      page
        .getByRole('radio')
        .locator('img')
        .first()
        .waitFor({ state: 'attached' }),
  },
  {
    name: 'blank-pages',
    user: 'clerk',
    path: getBatchPath,
    async prepare(page, { translate }) {
      await page.getByText(translate('intake:batch.reviewBlankPages')).click();
      await page.getByRole('checkbox').first().waitFor();
    },
  },
  {
    name: 'separator-sheet',
    user: 'clerk',
    path: '/intake/separator',
    prepare: waitForText('intake:separator.instructions'),
  },
  {
    name: 'mailboxes',
    user: 'admin',
    path: '/admin/mailboxes',
    prepare: waitForText('intake:sources.health.working'),
  },
  {
    name: 'mailbox-editor',
    user: 'admin',
    async path({ backend }) {
      const sources = await backend.listDocuments(MAIL_SOURCES);
      return `/admin/mailbox?sourceId=${sources.find(({ kind }) => kind === 'email')?.id}`;
    },
    prepare: waitForText('intake:sources.server'),
  },
  {
    name: 'routing-rules',
    user: 'admin',
    path: '/admin/routing-rules',
    prepare: page => page.getByText('Road defects').waitFor(),
  },
  {
    name: 'routing-rule-editor',
    user: 'admin',
    path: '/admin/routing-rules',
    async prepare(page, { translate }) {
      await page.getByText('Road defects').click();
      await page.getByText(translate('intake:rules.phrasesHint')).waitFor();
    },
  },
];
