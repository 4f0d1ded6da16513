import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FORM_KINDS,
  type FormTemplate,
} from '../../../domain/forms/FormTemplate';
import { KIND_ICONS } from '../../components/forms/formAppearance';
import {
  ActionSheet,
  Chip,
  FloatingButton,
  IconCircle,
  ListRow,
  PagedList,
  Screen,
} from '../../components/ui';
import {
  useAppNavigation,
  type ScreenProps,
} from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { ALL_TEMPLATES_QUERY } from '../../repositories/formsRepository';

export function FormTemplatesPane({ onBack }: { onBack?(): void }) {
  const { t } = useTranslation('forms');
  const navigation = useAppNavigation();
  const result = usePagedQuery(ALL_TEMPLATES_QUERY);
  const [isChoosingLayout, setIsChoosingLayout] = useState(false);

  const renderRow = ({ id, name, kind, fields, active }: FormTemplate) => (
    <ListRow
      title={name}
      subtitle={`${t(`kinds.${kind}`)} · ${t('templates.fieldCount', { count: fields.length })}`}
      leading={
        <IconCircle
          icon={KIND_ICONS[kind]}
          tone={active ? 'brand' : 'neutral'}
        />
      }
      trailing={active ? undefined : <Chip label={t('templates.retired')} />}
      onPress={() =>
        navigation.navigate('FormTemplateEditor', { templateId: id })
      }
    />
  );
  const layoutActions = FORM_KINDS.map(kind => ({
    icon: KIND_ICONS[kind],
    label: t(`layouts.${kind}`),
    description: t(`kindHints.${kind}`),
    onPress: () => navigation.navigate('FormTemplateEditor', { kind }),
  }));

  return (
    <Screen scroll={false} title={t('templates.title')} onBack={onBack}>
      <PagedList
        flush
        readable
        hasFloatingButton
        list={{ ...result, items: result.rows }}
        getKey={template => template.id}
        renderItem={renderRow}
        empty={{
          icon: 'form-select',
          title: t('templates.emptyTitle'),
          message: t('templates.emptyMessage'),
        }}
      />
      <FloatingButton
        label={t('templates.add')}
        onPress={() => setIsChoosingLayout(true)}
      />
      <ActionSheet
        visible={isChoosingLayout}
        title={t('templates.startFrom')}
        actions={layoutActions}
        onClose={() => setIsChoosingLayout(false)}
      />
    </Screen>
  );
}

export function FormTemplatesScreen({
  navigation,
}: ScreenProps<'FormTemplates'>) {
  return <FormTemplatesPane onBack={navigation.goBack} />;
}
