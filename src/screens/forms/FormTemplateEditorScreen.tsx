import { useTranslation } from 'react-i18next';
import { FORM_KINDS, FORM_TEMPLATES } from '../../../domain/forms/FormTemplate';
import { ErrorState, Screen, SkeletonList } from '../../components/ui';
import { useOwnSite } from '../../hooks/forms/useOwnSite';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { EditorLoader } from '../admin/EditorLoader';
import { TemplateEditor } from './templates/TemplateEditor';

export function FormTemplateEditorScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'FormTemplateEditor'>) {
  const { t } = useTranslation('forms');
  const source = useLiveDocument(FORM_TEMPLATES, params.templateId ?? null);
  const { data: site, error, retry } = useOwnSite();
  const title = t(params.templateId ? 'templates.edit' : 'templates.add');
  const startingKind = FORM_KINDS.find(kind => kind === params.kind) ?? 'other';
  if (!site) {
    return (
      <Screen title={title} onBack={navigation.goBack}>
        {error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <SkeletonList />
        )}
      </Screen>
    );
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
