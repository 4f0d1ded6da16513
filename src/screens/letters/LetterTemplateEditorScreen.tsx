import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LETTER_TEMPLATES,
  type LetterTemplate,
} from '../../../domain/letters/LetterTemplate';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { PendingScreen } from '../PendingScreen';
import { TemplateEditor } from './templates/TemplateEditor';

export function LetterTemplateEditorScreen({
  route,
}: ScreenProps<'LetterTemplateEditor'>) {
  const { t } = useTranslation('letters');
  const templateId = route.params?.templateId ?? null;
  const source = useLiveDocument(LETTER_TEMPLATES, templateId);
  // The edit is based on the version first loaded, until a conflict has been reported.
  const [template, setTemplate] = useState<LetterTemplate | null>(null);
  if (source.data && !template) {
    setTemplate(source.data);
  }
  if (template || !templateId) {
    return (
      <TemplateEditor
        template={template}
        onConflict={() => setTemplate(source.data ?? template)}
      />
    );
  }
  return <PendingScreen title={t('templates.edit')} source={source} />;
}
