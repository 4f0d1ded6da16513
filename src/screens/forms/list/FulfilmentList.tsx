import { useTranslation } from 'react-i18next';
import { FormRow } from '../../../components/forms/FormRow';
import { PagedList } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useFormatters } from '../../../i18n/useFormatters';
import { buildFulfilmentQuery } from '../../../repositories/formsRepository';
import type { FormListProps } from './OwnFormsList';

/** The approved forms that the user's units fulfil, last approved first. */
export function FulfilmentList({ openFormId, onOpenForm }: FormListProps) {
  const { t } = useTranslation('forms');
  const { formatDate } = useFormatters();
  const result = usePagedQuery(buildFulfilmentQuery(useSession().user));
  return (
    <PagedList
      list={{ ...result, items: result.rows }}
      getKey={form => form.id}
      renderItem={form => (
        <FormRow
          form={form}
          note={`${form.requesterName} · ${formatDate(form.updatedAt)}`}
          active={form.id === openFormId}
          onPress={() => onOpenForm(form.id)}
        />
      )}
      empty={{
        icon: 'clipboard-check-outline',
        title: t('fulfilment.emptyTitle'),
        message: t('fulfilment.emptyMessage'),
      }}
    />
  );
}
