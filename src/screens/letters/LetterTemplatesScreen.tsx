import { useTranslation } from 'react-i18next';
import {
  FloatingButton,
  ListRow,
  PagedList,
  Screen,
} from '../../components/ui';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { buildLetterTemplateSearch } from '../../repositories/letterRepository';

export function LetterTemplatesScreen({
  navigation,
}: ScreenProps<'LetterTemplates'>) {
  const { t } = useTranslation(['letters', 'common']);
  const list = usePagedQuery(buildLetterTemplateSearch('').listQuery);
  return (
    <Screen
      title={t('templates.title')}
      scroll={false}
      onBack={navigation.goBack}
    >
      <PagedList
        flush
        hasFloatingButton
        list={{ ...list, items: list.rows }}
        getKey={template => template.id}
        renderItem={({ id, name, language }) => (
          <ListRow
            icon="text-box-outline"
            title={name}
            subtitle={t(`common:languages.${language}`)}
            onPress={() =>
              navigation.navigate('LetterTemplateEditor', { templateId: id })
            }
          />
        )}
        empty={{
          icon: 'text-box-outline',
          title: t('templates.emptyTitle'),
          message: t('templates.emptyMessage'),
        }}
      />
      <FloatingButton
        label={t('templates.new')}
        onPress={() => navigation.navigate('LetterTemplateEditor')}
      />
    </Screen>
  );
}
