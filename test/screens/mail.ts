import type { Page } from '@playwright/test';
import {
  isRestricted,
  MAIL_ITEMS,
  type MailItem,
} from '../../domain/mail/MailItem';
import {
  getButton,
  getSheet,
  getVisibleText,
} from '../../dev/driver/mailSteps';
import type { Scene, SceneData } from './runner/Scene';

const REFERENCE_PATTERN = /-\d{4}-\d{6}/;

/** The path of the first sample item that matches. */
export function findMailPath(
  isMatch: (item: MailItem, data: SceneData) => boolean,
  suffix = '',
) {
  return async (data: SceneData) => {
    const items = await data.backend.listDocuments(MAIL_ITEMS);
    const item = items
      .sort((first, second) => first.createdAt - second.createdAt)
      .find(candidate => isMatch(candidate, data));
    if (!item) {
      throw new Error(`No sample item matches ${isMatch}`);
    }
    return `/mail/${item.id}${suffix}`;
  };
}

function isUnassignedScan(item: MailItem, { users }: SceneData): boolean {
  return (
    item.status === 'registered' &&
    item.ownerUnitId === users.manager.unitId &&
    item.attachmentCount > 0 &&
    !isRestricted(item)
  );
}

function getRows(page: Page, role: 'button' | 'checkbox' = 'button') {
  return page.getByRole(role).filter({ hasText: REFERENCE_PATTERN });
}

function waitForText(key: string): Scene['prepare'] {
  return (page, { translate }) =>
    getVisibleText(page, translate(key)).first().waitFor();
}

/** Opens the sheet whose button and title are both `key`. */
function openSheet(key: string): Scene['prepare'] {
  return async (page, { translate }) => {
    await getButton(page, translate(key)).click();
    await getSheet(page, translate(key)).waitFor();
  };
}

const waitForDetail = waitForText('mail:timeline.title');

const openFirstRow: Scene['prepare'] = async (page, context) => {
  await getRows(page)
    .filter({ hasNotText: context.translate('mail:restricted.title') })
    .first()
    .click();
  await getButton(page, context.translate('common:actions.more'))
    .or(getButton(page, context.translate('mail:actions.approve.label')))
    .first()
    .waitFor();
};

export const scenes: Scene[] = [
  {
    name: 'inbox',
    user: 'processor',
    prepare: page => getRows(page).first().waitFor(),
  },
  {
    name: 'inbox-with-detail',
    user: 'manager',
    device: 'tablet',
    prepare: openFirstRow,
  },
  {
    name: 'inbox-assigned-by-me',
    user: 'clerk',
    prepare: async (page, { translate }) => {
      await page
        .getByRole('tab', { name: translate('mail:inbox.AssignedByMe.label') })
        .click();
      await getRows(page).first().waitFor();
    },
  },
  {
    name: 'inbox-empty',
    user: 'clerk',
    state: 'empty',
    prepare: waitForText('mail:inbox.ToProcess.emptyTitle'),
  },
  {
    name: 'inbox-loading',
    user: 'clerk',
    state: 'loading',
    prepare: async (page, { translate, stallRequests }) => {
      await getRows(page).first().waitFor();
      await stallRequests('firestore');
      await page
        .getByRole('tab', { name: translate('mail:inbox.Closed.label') })
        .click();
      await page.getByLabel(translate('common:state.loading')).waitFor();
    },
  },
  {
    name: 'inbox-filters',
    user: 'admin',
    path: '/inbox',
    prepare: openSheet('common:filters.title'),
  },
  {
    name: 'inbox-selection',
    user: 'manager',
    prepare: async (page, { translate }) => {
      await getButton(page, translate('mail:bulk.select')).click();
      await getRows(page, 'checkbox').nth(1).click();
    },
  },
  {
    name: 'detail',
    user: 'processor',
    path: findMailPath(
      (item, { users }) =>
        item.status === 'in_progress' &&
        item.assigneeId === users.processor.id &&
        item.attachmentCount > 0 &&
        !isRestricted(item),
    ),
    prepare: waitForDetail,
  },
  {
    name: 'detail-restricted',
    user: 'admin',
    path: findMailPath(isRestricted),
    prepare: waitForDetail,
  },
  {
    name: 'detail-denied',
    user: 'clerk',
    state: 'error',
    path: findMailPath(isRestricted),
    prepare: waitForText('mail:detail.unreadable'),
  },
  {
    name: 'detail-menu',
    user: 'manager',
    path: findMailPath(isUnassignedScan),
    prepare: openSheet('common:actions.more'),
  },
  {
    name: 'assign',
    user: 'manager',
    path: findMailPath(isUnassignedScan),
    prepare: openSheet('mail:actions.assign.label'),
  },
  {
    name: 'reject',
    user: 'manager',
    path: findMailPath(
      (item, { users }) =>
        item.letter !== null && item.approverKey === users.manager.id,
    ),
    prepare: openSheet('mail:actions.reject.label'),
  },
  {
    name: 'register',
    user: 'clerk',
    path: '/register-mail',
    prepare: waitForText('mail:fields.targetUnit'),
  },
  {
    name: 'register-invalid',
    user: 'clerk',
    path: '/register-mail',
    state: 'error',
    prepare: async (page, { translate }) => {
      await getButton(page, translate('common:actions.save')).click();
      await getVisibleText(
        page,
        translate('mail:fields.dueDate'),
      ).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'correct',
    user: 'clerk',
    path: findMailPath(isUnassignedScan, '/correct'),
    prepare: waitForText('mail:fields.subject'),
  },
  {
    name: 'approvals',
    user: 'manager',
    path: '/approvals',
    device: 'phone',
    prepare: page => getRows(page).first().waitFor(),
  },
  {
    name: 'approvals-with-detail',
    user: 'manager',
    path: '/approvals',
    device: 'tablet',
    prepare: openFirstRow,
  },
  {
    name: 'approve-form',
    user: 'manager',
    path: '/approvals',
    prepare: async (page, { translate }) => {
      const label = translate('approvals:decision.approved.label');
      await page
        .getByRole('button', { name: `${label} FRM` })
        .first()
        .click();
      // The year of the leave's dates, as a word of its own.
      await getSheet(page, label)
        .getByText(/ \d{4} /)
        .waitFor();
    },
  },
  {
    name: 'deputy',
    user: 'manager',
    path: '/deputy',
    prepare: waitForText('approvals:deputy.heading'),
  },
];
