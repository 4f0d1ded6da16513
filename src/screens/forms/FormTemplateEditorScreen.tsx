import { useTranslation } from 'react-i18next';
import { FORM_KINDS, FORM_TEMPLATES } from '../../../domain/forms/FormTemplate';
import { useOwnSite } from '../../hooks/forms/useOwnSite';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { EditorLoader } from '../admin/EditorLoader';
import { PendingScreen } from '../PendingScreen';
import { TemplateEditor } from './templates/TemplateEditor';

export function FormTemplateEditorScreen({
  route: { params = {} },
}: ScreenProps<'FormTemplateEditor'>) {
  const { t } = useTranslation('forms');
  const source = useLiveDocument(FORM_TEMPLATES, params.templateId ?? null);
  const { data: site, error, retry } = useOwnSite();
  const title = t(params.templateId ? 'templates.edit' : 'templates.add');
  const startingKind = FORM_KINDS.find(kind => kind === params.kind) ?? 'other';
  if (!site) {
    return <PendingScreen title={title} source={{ error, retry }} />;
  }
  return (
    <EditorLoader
      title={title}
      source={source}
      renderEditor={props => (
        <TemplateEditor
          {...props}
          title={title}
          site={site}
          startingKind={startingKind}
        />
      )}
    />
  );
}
