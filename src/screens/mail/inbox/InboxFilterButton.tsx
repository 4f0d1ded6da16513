import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createLazyComponent } from '../../../components/createLazyComponent';
import { IconButton } from '../../../components/ui';
import {
  countActiveFilters,
  type InboxFilters,
} from '../../../repositories/mailRepository';

const InboxFilterSheet = createLazyComponent(() =>
  import('./InboxFilterSheet').then(module => module.InboxFilterSheet),
);

interface InboxFilterButtonProps {
  filters: InboxFilters;
  onChange: (filters: InboxFilters) => void;
}

export function InboxFilterButton({
  filters,
  onChange,
}: InboxFilterButtonProps) {
  const { t } = useTranslation();
  // A closed sheet stays mounted, so that it can fade out.
  const [sheetState, setSheetState] = useState<'unused' | 'open' | 'closed'>(
    'unused',
  );
  return (
    <>
      <IconButton
        icon="filter-variant"
        label={t('filters.title')}
        badgeCount={countActiveFilters(filters)}
        onPress={() => setSheetState('open')}
      />
      {sheetState !== 'unused' && (
        <InboxFilterSheet
          visible={sheetState === 'open'}
          filters={filters}
          onChange={onChange}
          onClose={() => setSheetState('closed')}
        />
      )}
    </>
  );
}
