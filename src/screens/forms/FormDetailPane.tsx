import { useTranslation } from 'react-i18next';
import { DomainError } from '../../../domain/common/DomainError';
import { CachedNotice } from '../../components/offline/CachedNotice';
import {
  EmptyState,
  ErrorState,
  Screen,
  SkeletonList,
} from '../../components/ui';
import { useFormRequest } from '../../hooks/forms/useFormRequest';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { FormDetail } from './detail/FormDetail';

interface FormDetailPaneProps {
  formId: string;
  /** Adds a back button. */
  onBack?(): void;
}

/** Form Detail as a screen or as a SplitView pane. */
export function FormDetailPane({ formId, onBack }: FormDetailPaneProps) {
  const { t } = useTranslation(['forms', 'common']);
  const navigation = useAppNavigation();
  const {
    data: form,
    isLive,
    isLoading,
    cachedAt,
    error,
    retry,
  } = useFormRequest(formId);
  if (form && form.status !== 'draft') {
    return (
      <FormDetail
        key={formId}
        form={form}
        isLive={isLive}
        notice={<CachedNotice cachedAt={cachedAt} />}
        onBack={onBack}
      />
    );
  }
  return (
    <Screen compact title={t('editor.title')} onBack={onBack}>
      {form && (
        <EmptyState
          icon="pencil-outline"
          title={t('detail.isDraft')}
          action={{
            label: t('common:actions.edit'),
            onPress: () => navigation.navigate('FormEditor', { formId }),
          }}
        />
      )}
      {!form &&
        (isLoading ? (
          <SkeletonList rowCount={3} />
        ) : (
          <ErrorState
            error={error ?? new DomainError('common.notFound')}
            onRetry={retry}
          />
        ))}
    </Screen>
  );
}
