import { useTranslation } from 'react-i18next';
import {
  fillMergeFields,
  MERGE_FIELDS,
} from '../../../domain/letters/mergeFields';
import {
  FloatingButton,
  Chip,
  Row,
  RowCard,
  Text,
  PagedList,
  Screen,
} from '../../components/ui';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { buildLetterTemplateSearch } from '../../repositories/letterRepository';

const EXCERPT_LENGTH = 500;

export function LetterTemplatesScreen({
  navigation,
}: ScreenProps<'LetterTemplates'>) {
  const { t } = useTranslation(['letters', 'common']);
  const list = usePagedQuery(buildLetterTemplateSearch('').listQuery);
  const fieldLabels = Object.fromEntries(
    MERGE_FIELDS.map(field => [field, `[${t(`mergeFields.${field}`)}]`]),
  );
  const getExcerpt = (body: string) =>
    fillMergeFields(body, fieldLabels)
      .slice(0, EXCERPT_LENGTH)
      .replace(/\s+/g, ' ');
  return (
    <Screen
      title={t('templates.title')}
      scroll={false}
      onBack={navigation.goBack}
    >
      <PagedList
        readable
        hasFloatingButton
        list={{ ...list, items: list.rows }}
        getKey={template => template.id}
        renderItem={({ id, name, language, body }) => (
          <RowCard
            onPress={() =>
              navigation.navigate('LetterTemplateEditor', { templateId: id })
            }
          >
            <Row wrap gap="sm">
              <Text variant="bodyStrong">{name}</Text>
              <Chip label={t(`common:languages.${language}`)} />
            </Row>
            <Text variant="bodySmall" color="muted" numberOfLines={2}>
              {getExcerpt(body)}
            </Text>
          </RowCard>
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
