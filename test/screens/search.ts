import type { Page } from '@playwright/test';
import type { Scene, SceneContext } from './runner/Scene';

async function searchFor(
  page: Page,
  text: string,
  expectedText: string,
): Promise<void> {
  await page.getByRole('searchbox').fill(text);
  await page.getByText(expectedText).first().waitFor();
}

async function openDashboard(
  page: Page,
  { translate }: SceneContext,
): Promise<void> {
  await page
    .getByRole('tab', { name: translate('shell:destinations.Dashboard') })
    .click();
}

const SEARCH = { user: 'manager', path: '/search' } as const;
const DASHBOARD = { user: 'director', path: '/dashboard' } as const;

export const scenes: Scene[] = [
  {
    ...SEARCH,
    name: 'results',
    async prepare(page) {
      await searchFor(page, 'road', 'Millbrook Road');
      await page.getByText('Drainage capacity').click();
      await page.getByText('AVW-DS-7734').first().waitFor();
    },
  },
  {
    ...SEARCH,
    name: 'filters',
    async prepare(page, { translate }) {
      await page
        .getByRole('button', { name: translate('common:filters.title') })
        .click();
      await page.getByText(translate('search:filters.unitHint')).waitFor();
    },
  },
  {
    ...SEARCH,
    name: 'no-results',
    prepare: (page, { translate }) =>
      searchFor(page, 'zeppelin', translate('search:empty.title')),
  },
  {
    ...SEARCH,
    name: 'loading',
    state: 'loading',
    async prepare(page, { stallRequests }) {
      await stallRequests('functions');
      await page.getByRole('searchbox').fill('road');
      await page.getByRole('progressbar').first().waitFor();
    },
  },
  {
    ...DASHBOARD,
    name: 'dashboard',
    prepare: (page, { translate }) =>
      page.getByText(translate('search:dashboard.byUnit')).waitFor(),
  },
  {
    ...DASHBOARD,
    name: 'dashboard-weeks',
    prepare: (page, { translate }) =>
      page
        .getByRole('button', {
          name: translate('search:dashboard.week.out', { date: '' }),
        })
        .last()
        .scrollIntoViewIfNeeded(),
  },
  {
    ...DASHBOARD,
    name: 'dashboard-empty',
    state: 'empty',
    prepare: (page, { translate }) =>
      page.getByText(translate('search:dashboard.empty')).waitFor(),
  },
  {
    user: 'director',
    name: 'dashboard-error',
    state: 'error',
    async prepare(page, context) {
      await context.failRequests('functions');
      await openDashboard(page, context);
      await page
        .getByText(context.translate('common:state.loadFailed'))
        .waitFor();
    },
  },
  {
    ...DASHBOARD,
    name: 'figure-list',
    async prepare(page, { translate }) {
      await page
        .getByText(translate('search:dashboard.overdueCaption'))
        .click();
      await page.getByText('Dredging of the ferry berth').waitFor();
    },
  },
];
