import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPresent } from '../../../domain/common/arrays';
import { MAIL_STATUSES } from '../../../domain/mail/MailItem';
import type { SearchCriteria } from '../../../domain/search/contracts';
import { useMailOptions } from '../../components/mail/useMailOptions';
import {
  ChoiceField,
  Columns,
  DateField,
  FilterPill,
} from '../../components/ui';
import { FilterSheet } from '../../components/ui/FilterSheet';
import { useSession } from '../../context/SessionContext';
import { UnitField } from '../organisation/UnitPicker';

type SearchFilters = Omit<SearchCriteria, 'text' | 'includesArchived'>;

export const NO_SEARCH_FILTERS: SearchFilters = {
  fromDate: null,
  toDate: null,
  direction: null,
  status: null,
  unitId: null,
};

interface SearchFilterButtonProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function SearchFilterButton({
  filters,
  onChange,
}: SearchFilterButtonProps) {
  const { t } = useTranslation(['search', 'mail', 'common']);
  const { siteIds } = useSession().user;
  const { directions } = useMailOptions();
  const [isOpen, setIsOpen] = useState(false);
  const activeCount = Object.values(filters).filter(isPresent).length;
  const anyOption = { value: null, label: t('common:filters.any') };
  const statuses = MAIL_STATUSES.map(value => ({
    value,
    label: t(`mail:status.${value}`),
  }));
  const updateFilters = (patch: Partial<SearchFilters>) =>
    onChange({ ...filters, ...patch });
  return (
    <>
      <FilterPill
        role="button"
        icon="filter-variant"
        selected={activeCount > 0}
        label={
          activeCount > 0
            ? t('filters.active', { count: activeCount })
            : t('common:filters.title')
        }
        onPress={() => setIsOpen(true)}
      />
      <FilterSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        onReset={() => onChange(NO_SEARCH_FILTERS)}
      >
        <Columns>
          <DateField
            clearable
            label={t('filters.fromDate')}
            value={filters.fromDate}
            maximumDate={filters.toDate ?? undefined}
            onChange={fromDate => updateFilters({ fromDate })}
          />
          <DateField
            clearable
            label={t('filters.toDate')}
            value={filters.toDate}
            minimumDate={filters.fromDate ?? undefined}
            onChange={toDate => updateFilters({ toDate })}
          />
        </Columns>
        <ChoiceField
          label={t('mail:fields.direction')}
          options={[anyOption, ...directions]}
          value={filters.direction}
          onChange={direction => updateFilters({ direction })}
        />
        <ChoiceField
          label={t('filters.status')}
          options={[anyOption, ...statuses]}
          value={filters.status}
          onChange={status => updateFilters({ status })}
        />
        <UnitField
          optional
          includesRetired
          label={t('filters.unit')}
          hint={t('filters.unitHint')}
          placeholder={anyOption.label}
          siteIds={siteIds}
          value={filters.unitId}
          onChange={unitId => updateFilters({ unitId })}
        />
      </FilterSheet>
    </>
  );
}
