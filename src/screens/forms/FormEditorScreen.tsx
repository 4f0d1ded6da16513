import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useSession } from '../../context/SessionContext';
import { useDraftSource } from '../../hooks/forms/useDraftSource';
import { useFormRequest } from '../../hooks/forms/useFormRequest';
import { useFormTemplate } from '../../hooks/forms/useFormTemplate';
import { useOwnSite } from '../../hooks/forms/useOwnSite';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { PendingScreen } from '../PendingScreen';
import { DraftEditor } from './editor/DraftEditor';
import { FormDetailPane } from './FormDetailPane';

export function FormEditorScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'FormEditor'>) {
  const { t } = useTranslation('forms');
  const { unitId } = useSession().user;
  const [formId] = useState(() => params.formId ?? createUuid());
  const storedForm = useFormRequest(formId).data;
  const { source, ...sourceState } = useDraftSource(params);
  const template = useFormTemplate(source?.templateId ?? null);
  const site = useOwnSite();

  // This covers a submission from another device, and one whose response was lost.
  if (storedForm && storedForm.status !== 'draft') {
    return <FormDetailPane formId={formId} onBack={navigation.goBack} />;
  }
  if (source && template.data && site.data && unitId) {
    return (
      <DraftEditor
        formId={formId}
        unitId={unitId}
        source={source}
        storedFiles={storedForm?.files ?? []}
        template={template.data}
        site={site.data}
      />
    );
  }
  const failure = [sourceState, template, site].find(({ error }) => error);
  return (
    <PendingScreen title={t('editor.title')} source={failure ?? sourceState} />
  );
}
