import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_QUERY_LENGTH } from '../../../domain/search/contracts';
import { buildWordTokens } from '../../../domain/search/tokens';
import { FilterPill, Row, SearchField, Stack } from '../../components/ui';
import { useDebouncedText } from '../../components/ui/useDebouncedText';
import { useMailSearch } from '../../hooks/useResultPages';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { ResultSplitView } from './ResultSplitView';
import { NO_SEARCH_FILTERS, SearchFilterButton } from './SearchFilterButton';

export function SearchScreen() {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const [typedText, setTypedText] = useState('');
  const [filters, setFilters] = useState(NO_SEARCH_FILTERS);
  const [includesArchived, setIncludesArchived] = useState(false);
  const text = useDebouncedText(typedText);
  const results = useMailSearch({ ...filters, text, includesArchived });
  const searchArchiveAction = {
    label: t('empty.searchArchive'),
    onPress: () => setIncludesArchived(true),
  };
  return (
    <ResultSplitView
      title={t('title')}
      results={results}
      highlightTokens={buildWordTokens(text)}
      empty={{
        icon: 'text-search',
        title: t('empty.title'),
        message: t('empty.message'),
        action:
          includesArchived || filters.status ? undefined : searchArchiveAction,
      }}
      controls={
        <Stack gap="sm" style={styles.controls}>
          <SearchField
            label={t('fieldLabel')}
            maxLength={MAX_QUERY_LENGTH}
            value={typedText}
            onChangeText={setTypedText}
          />
          <Row wrap>
            <SearchFilterButton filters={filters} onChange={setFilters} />
            <FilterPill
              icon={includesArchived ? 'check' : 'archive-outline'}
              label={t('includeArchived')}
              selected={includesArchived}
              onPress={() => setIncludesArchived(!includesArchived)}
            />
          </Row>
        </Stack>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  controls: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.smd,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
}));
