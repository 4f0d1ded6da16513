import type { Page } from '@playwright/test';
import { buildSite, buildUser } from '../../dev/backend/builders';
import { SITES, type Site } from '../../domain/organisation/Site';
import { USERS } from '../../domain/organisation/User';
import { chooseCsvFile } from '../support/chooseCsvFile';
import type { Scene, SceneContext, SceneData } from './runner/Scene';

const USERS_CSV = [
  'email,name,role,unit,sites,active',
  'ines.duarte@wexcombe.example,Inês Duarte,processor,Highways,HQ1,yes',
  'ewan.tait@wexcombe.example,Ewan Tait,employee,Harbour Services,HBR,yes',
  'tom.whitfield@wexcombe.example,Tom Whitfield,processor,Highways,HQ1 HBR,yes',
  'farah.malik@wexcombe,Farah Malik,clerk,Registry,HQ1,yes',
  'george.hale@wexcombe.example,George Hale,processor,Libraries,HQ1,yes',
].join('\n');

const getUnitPath = async ({ units }: SceneData) =>
  `/admin/unit?unitId=${units.planning.id}`;
const getUserPath = async ({ users }: SceneData) =>
  `/admin/user?userId=${users.manager.id}`;

function pressButton(page: Page, { translate }: SceneContext, key: string) {
  return page.getByRole('button', { name: translate(key) }).click();
}

/** An admin with no unit, who is shown the set-up guide. */
async function addNewAdmin({ backend }: SceneData, site?: Site) {
  const admin = buildUser(null, {
    role: 'admin',
    displayName: 'Ada Okafor',
    email: `ada@${site?.code.toLowerCase() ?? 'office'}.example`,
    siteIds: site ? [site.id] : [],
  });
  await backend.putDocuments(USERS, [admin]);
  return admin;
}

/** The site is new, so that no other scene's user has access to it. */
async function addNewAdminWithSite(data: SceneData, code: string) {
  const site = buildSite({ name: 'Head office', code });
  await data.backend.putDocuments(SITES, [site]);
  return addNewAdmin(data, site);
}

export const scenes: Scene[] = [
  {
    name: 'set-up-site',
    user: addNewAdmin,
    state: 'empty',
    path: '/admin',
    prepare: (page, { translate }) =>
      page.getByText(translate('admin:setUp.site.heading')).waitFor(),
  },
  {
    name: 'set-up-unit',
    user: data => addNewAdminWithSite(data, 'NE1'),
    state: 'empty',
    path: '/admin',
    prepare: (page, { translate }) =>
      page.getByText(translate('admin:setUp.unit.heading')).waitFor(),
  },
  {
    name: 'set-up-colleagues',
    user: data => addNewAdminWithSite(data, 'NE2'),
    state: 'empty',
    path: '/admin',
    async prepare(page, context) {
      await pressButton(page, context, 'common:actions.continue');
      await page.getByText('Ada Okafor').waitFor();
    },
  },
  {
    name: 'home',
    user: 'admin',
    path: '/admin',
    prepare: (page, { users }) =>
      page.getByText(users.manager.displayName).waitFor(),
  },
  {
    name: 'users',
    user: 'admin',
    path: '/admin/users',
    device: 'phone',
    prepare: (page, { users }) =>
      page.getByText(users.manager.displayName).waitFor(),
  },
  {
    name: 'user-editor',
    user: 'admin',
    path: getUserPath,
    prepare: (page, { sites }) =>
      page.getByText(sites.countyHall.name).waitFor(),
  },
  {
    name: 'deactivation',
    user: 'admin',
    path: getUserPath,
    async prepare(page, context) {
      await pressButton(page, context, 'admin:deactivation.open');
      await page.getByRole('dialog').getByText(/^\d+$/).nth(2).waitFor();
    },
  },
  {
    name: 'units',
    user: 'admin',
    path: '/admin/units',
    async prepare(page, { translate, units }) {
      await page
        .getByLabel(
          translate('admin:units.childUnits', { name: units.planning.name }),
        )
        .click();
      await page.getByRole('button', { name: units.highways.name }).waitFor();
    },
  },
  {
    name: 'unit-editor',
    user: 'admin',
    path: getUnitPath,
    prepare: (page, context) => pressButton(page, context, 'admin:steps.add'),
  },
  {
    name: 'unit-retirement',
    user: 'admin',
    path: getUnitPath,
    async prepare(page, context) {
      await pressButton(page, context, 'admin:units.retire.label');
      await page
        .getByRole('dialog')
        .getByText(context.units.executive.name)
        .waitFor();
    },
  },
  {
    name: 'sites',
    user: 'admin',
    path: '/admin/sites',
    device: 'phone',
    prepare: (page, { sites }) => page.getByText(sites.harbour.name).waitFor(),
  },
  {
    name: 'site-editor',
    user: 'admin',
    path: async ({ sites }) => `/admin/site?siteId=${sites.countyHall.id}`,
    prepare: (page, { sites }) =>
      page.getByText(sites.countyHall.timeZone).waitFor(),
  },
  {
    name: 'settings',
    user: 'admin',
    path: '/admin/settings',
    prepare: (page, { translate }) =>
      page.getByLabel(translate('admin:fields.archiveDelayDays')).waitFor(),
  },
  {
    name: 'import',
    user: 'admin',
    path: '/admin/import',
    prepare: (page, { translate }) =>
      page.getByText(translate('admin:import.title')).waitFor(),
  },
  {
    name: 'import-preview',
    user: 'admin',
    path: '/admin/import',
    async prepare(page, { translate }) {
      await chooseCsvFile(
        page.getByRole('button', { name: translate('admin:import.choose') }),
        'staff.csv',
        USERS_CSV,
      );
      await page.getByText(translate('admin:import.previewMessage')).waitFor();
    },
  },
  {
    name: 'change-log',
    user: 'admin',
    path: '/admin/log',
    prepare: page => page.getByText('→').first().waitFor(),
  },
];
