import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormRequest } from '../../../../domain/forms/FormRequest';
import { FormRow } from '../../../components/forms/FormRow';
import { FloatingButton, PagedList } from '../../../components/ui';
import { useOwnForms } from '../../../hooks/forms/useOwnForms';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { TemplateSheet } from './TemplateSheet';

export interface FormListProps {
  openFormId: string | null;
  onOpenForm(formId: string): void;
}

export function OwnFormsList({ openFormId, onOpenForm }: FormListProps) {
  const { t } = useTranslation('forms');
  const navigation = useAppNavigation();
  const list = useOwnForms();
  const [isChoosingTemplate, setIsChoosingTemplate] = useState(false);

  function startDraft(templateId: string): void {
    setIsChoosingTemplate(false);
    navigation.navigate('FormEditor', { templateId });
  }

  const renderRow = (form: FormRequest) => (
    <FormRow
      form={form}
      note={list.unsentIds.includes(form.id) ? t('list.queued') : undefined}
      active={form.id === openFormId}
      onPress={() =>
        form.status === 'draft'
          ? navigation.navigate('FormEditor', { formId: form.id })
          : onOpenForm(form.id)
      }
    />
  );

  return (
    <>
      <PagedList
        hasFloatingButton
        list={list}
        getKey={form => form.id}
        renderItem={renderRow}
        empty={{
          icon: 'clipboard-edit-outline',
          title: t('list.emptyTitle'),
          message: t('list.emptyMessage'),
        }}
      />
      <FloatingButton
        label={t('list.add')}
        onPress={() => setIsChoosingTemplate(true)}
      />
      <TemplateSheet
        visible={isChoosingTemplate}
        onSelect={startDraft}
        onClose={() => setIsChoosingTemplate(false)}
      />
    </>
  );
}
