import { FORM_REQUESTS, type FormStatus } from '../../domain/forms/FormRequest';
import { FORM_TEMPLATES, type FormKind } from '../../domain/forms/FormTemplate';
import type { SampleUserKey } from '../../dev/sample/organisationData';
import { getButton, getVisibleText } from '../../dev/driver/mailSteps';
import type { Scene, SceneData } from './runner/Scene';

function createFormPath(
  prefix: string,
  kind: FormKind,
  status: FormStatus,
  requester: SampleUserKey = 'employee',
) {
  return async ({ backend, users }: SceneData) => {
    const forms = await backend.listDocuments(FORM_REQUESTS);
    return (
      prefix +
      forms.find(
        form =>
          form.kind === kind &&
          form.status === status &&
          form.requesterId === users[requester].id,
      )?.id
    );
  };
}

function createTemplatePath(route: string, kind: FormKind) {
  return async ({ backend }: SceneData) => {
    const templates = await backend.listDocuments(FORM_TEMPLATES);
    return `${route}?templateId=${templates.find(template => template.kind === kind)?.id}`;
  };
}

/** A scene that is ready once it shows the text of `textKey`. */
function buildScene(
  name: string,
  user: SampleUserKey,
  path: Scene['path'],
  textKey: string,
): Scene {
  return {
    name,
    user,
    path,
    prepare: (page, { translate }) =>
      getVisibleText(page, translate(`forms:${textKey}`))
        .first()
        .waitFor(),
  };
}

export const scenes: Scene[] = [
  {
    ...buildScene('list-empty', 'employee', '/forms', 'list.emptyTitle'),
    state: 'empty',
  },
  {
    ...buildScene('list', 'employee', '/forms', 'status.approved'),
    device: 'phone',
  },
  {
    name: 'purchase-detail',
    user: 'employee',
    async prepare(page) {
      await page.getByText('Rugged tablet').click();
      await page.getByText('Meridian quote.pdf').waitFor();
    },
  },
  {
    name: 'new-request',
    user: 'employee',
    async prepare(page, { translate }) {
      await getButton(page, translate('forms:list.add')).click();
      await getButton(page, 'Mission order').waitFor();
    },
  },
  {
    name: 'editor-errors',
    user: 'employee',
    path: createTemplatePath('/form-editor', 'mission'),
    async prepare(page, { translate }) {
      await getButton(page, translate('forms:editor.submit')).click();
      await page.getByText(translate('forms:editor.checkFields')).waitFor();
    },
  },
  buildScene(
    'leave-editor',
    'processor',
    createFormPath('/form-editor?formId=', 'leave', 'draft', 'processor'),
    'leave.ownOverlap',
  ),
  buildScene(
    'purchase-editor',
    'processor',
    createFormPath('/form-editor?formId=', 'purchase', 'draft', 'processor'),
    'purchase.total',
  ),
  buildScene(
    'other-editor',
    'employee',
    createFormPath('/form-editor?formId=', 'other', 'draft'),
    'editor.submit',
  ),
  buildScene(
    'mission-approved',
    'employee',
    createFormPath('/forms/', 'mission', 'approved'),
    'detail.share',
  ),
  buildScene(
    'purchase-rejected',
    'employee',
    createFormPath('/forms/', 'purchase', 'rejected'),
    'detail.copy',
  ),
  buildScene(
    'leave-decision',
    'manager',
    createFormPath('/forms/', 'leave', 'submitted'),
    'status.approved',
  ),
  buildScene(
    'deputy-offer',
    'manager',
    createFormPath('/forms/', 'leave', 'approved', 'manager'),
    'detail.share',
  ),
  {
    name: 'fulfilment',
    user: 'financeProcessor',
    path: '/forms',
    async prepare(page, { translate }) {
      await page
        .getByRole('tab', { name: translate('forms:list.fulfilment') })
        .click();
      await page.getByText('Safety boots').waitFor();
    },
  },
  {
    ...buildScene(
      'templates-empty',
      'admin',
      '/form-templates',
      'templates.emptyTitle',
    ),
    state: 'empty',
  },
  {
    name: 'templates',
    user: 'admin',
    path: '/form-templates',
    prepare: page => page.getByText('Mission order').waitFor(),
  },
  {
    name: 'template-fields',
    user: 'admin',
    path: createTemplatePath('/form-templates/edit', 'mission'),
    prepare: page => page.getByRole('button', { name: /^Transport/ }).click(),
  },
  {
    name: 'template-steps',
    user: 'admin',
    path: createTemplatePath('/form-templates/edit', 'purchase'),
    prepare: (page, { translate }) =>
      getButton(page, translate('admin:steps.add')).scrollIntoViewIfNeeded(),
  },
];
