import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DomainError } from '../../../domain/common/DomainError';
import {
  LETTER_TEMPLATES,
  type LetterTemplate,
} from '../../../domain/letters/LetterTemplate';
import { ErrorState, Screen, SkeletonList } from '../../components/ui';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { TemplateEditor } from './templates/TemplateEditor';

export function LetterTemplateEditorScreen({
  navigation,
  route,
}: ScreenProps<'LetterTemplateEditor'>) {
  const { t } = useTranslation('letters');
  const templateId = route.params?.templateId ?? null;
  const { data, isLoading, error, retry } = useLiveDocument(
    LETTER_TEMPLATES,
    templateId,
  );
  // The edit is based on the version first loaded, until a conflict has been reported.
  const [template, setTemplate] = useState<LetterTemplate | null>(null);
  if (data && !template) {
    setTemplate(data);
  }
  if (template || !templateId) {
    return (
      <TemplateEditor
        template={template}
        onConflict={() => setTemplate(data ?? template)}
      />
    );
  }
  return (
    <Screen
      title={t('templates.edit')}
      scroll={false}
      onBack={navigation.goBack}
    >
      {isLoading ? (
        <SkeletonList />
      ) : (
        <ErrorState
          error={error ?? new DomainError('common.notFound')}
          onRetry={retry}
        />
      )}
    </Screen>
  );
}
