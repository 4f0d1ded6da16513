import type { FormKind } from '../../../domain/forms/FormTemplate';
import type { AreaRoutes } from '../AreaRoutes';

export type FormsDestinationParams = {
  MyForms: undefined;
};

export type FormsStackParams = {
  FormDetail: { formId: string };
  /** Opens the draft `formId`, or starts one from `templateId` or as a copy of `copyOfId`. */
  FormEditor: { formId?: string; templateId?: string; copyOfId?: string };
  FormTemplates: undefined;
  /** Opens `templateId`, or starts a template from the layout of `kind`. */
  FormTemplateEditor: { templateId?: string; kind?: FormKind };
};

export const formsRoutes: AreaRoutes = {
  destinations: {
    MyForms: {
      path: 'forms',
      isAvailable: () => true,
      load: async () =>
        (await import('../../screens/forms/MyFormsScreen')).MyFormsScreen,
    },
  },
  stack: {
    FormEditor: {
      path: 'form-editor',
      load: async () =>
        (await import('../../screens/forms/FormEditorScreen')).FormEditorScreen,
    },
    FormDetail: {
      path: 'forms/:formId',
      load: async () =>
        (await import('../../screens/forms/FormDetailScreen')).FormDetailScreen,
    },
    FormTemplates: {
      path: 'form-templates',
      load: async () =>
        (await import('../../screens/forms/FormTemplatesScreen'))
          .FormTemplatesScreen,
    },
    FormTemplateEditor: {
      path: 'form-templates/edit',
      load: async () =>
        (await import('../../screens/forms/FormTemplateEditorScreen'))
          .FormTemplateEditorScreen,
    },
  },
};
