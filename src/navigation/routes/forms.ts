import type { AreaRoutes } from '../AreaRoutes';

export type FormsDestinationParams = {
  MyForms: undefined;
};

export type FormsStackParams = {
  FormDetail: { formId: string };
  FormEditor: { formId?: string; templateId?: string };
  FormTemplates: undefined;
};

export const formsRoutes: AreaRoutes = {};
