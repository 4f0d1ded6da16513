import { useTranslation } from 'react-i18next';
import { KIND_ICONS } from '../../../components/forms/formAppearance';
import {
  EmptyState,
  ErrorState,
  IconCircle,
  ListRow,
  Section,
  Sheet,
  SkeletonList,
} from '../../../components/ui';
import { useActiveTemplates } from '../../../hooks/forms/useActiveTemplates';

interface TemplateSheetProps {
  visible: boolean;
  onSelect(templateId: string): void;
  onClose(): void;
}

export function TemplateSheet({
  visible,
  onSelect,
  onClose,
}: TemplateSheetProps) {
  const { t } = useTranslation('forms');
  const { data: templates, error, retry } = useActiveTemplates();

  function renderContent() {
    if (!templates) {
      return error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <SkeletonList rowCount={3} />
      );
    }
    if (templates.length === 0) {
      return (
        <EmptyState
          icon="form-select"
          title={t('list.noTemplates')}
          message={t('list.noTemplatesHint')}
        />
      );
    }
    return (
      <Section flush>
        {templates.map(({ id, name, kind }) => (
          <ListRow
            key={id}
            title={name}
            leading={<IconCircle icon={KIND_ICONS[kind]} tone="brand" />}
            onPress={() => onSelect(id)}
          />
        ))}
      </Section>
    );
  }

  return (
    <Sheet visible={visible} title={t('list.add')} onClose={onClose}>
      {renderContent()}
    </Sheet>
  );
}
