import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';
import { PagedList } from './PagedList';
import { SearchField } from './SearchField';
import { usePickerItems, type PickerSource } from './usePickerItems';

export interface PickerListProps<Item> {
  source: PickerSource<Item>;
  selectedId?: string | null;
  onSelect: (item: Item) => void;
  /** What to do when the source is empty before any search. */
  emptyMessage?: string;
}

/** A search field above its paged results. It fills its parent. */
export function PickerList<Item>({
  source,
  selectedId,
  onSelect,
  emptyMessage,
}: PickerListProps<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const list = usePickerItems(source, searchText);

  const renderRow = (item: Item) => {
    const { id, title, subtitle, icon } = source.describeItem(item);
    const isSelected = id === selectedId;
    return (
      <ListRow
        title={title}
        subtitle={subtitle}
        active={isSelected}
        leading={icon ? <IconCircle icon={icon} /> : <Avatar name={title} />}
        trailing={
          isSelected ? <Icon name="check" size="lg" color="brand" /> : null
        }
        onPress={() => onSelect(item)}
      />
    );
  };

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('actions.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        flush
        list={list}
        getKey={item => source.describeItem(item).id}
        renderItem={renderRow}
        empty={{
          icon: 'magnify',
          tone: 'neutral',
          title: t('list.noMatches'),
          message: searchText ? t('list.noMatchesHint') : emptyMessage,
        }}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
