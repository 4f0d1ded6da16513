import { useTranslation } from 'react-i18next';
import { useMailOptions } from '../../../components/mail/useMailOptions';
import { ChoiceField } from '../../../components/ui';
import { FilterSheet } from '../../../components/ui/FilterSheet';
import { useSession } from '../../../context/SessionContext';
import {
  NO_INBOX_FILTERS,
  type InboxFilters,
} from '../../../repositories/mailRepository';
import { SiteField } from '../../organisation/SitePicker';

interface InboxFilterSheetProps {
  visible: boolean;
  filters: InboxFilters;
  onChange: (filters: InboxFilters) => void;
  onClose: () => void;
}

export function InboxFilterSheet({
  visible,
  filters,
  onChange,
  onClose,
}: InboxFilterSheetProps) {
  const { t } = useTranslation(['mail', 'common']);
  const { siteIds } = useSession().user;
  const { directions, channels, priorities } = useMailOptions();
  const anyOption = { value: null, label: t('common:filters.any') };
  const updateFilters = (patch: Partial<InboxFilters>) =>
    onChange({ ...filters, ...patch });
  return (
    <FilterSheet
      visible={visible}
      onClose={onClose}
      onReset={() => onChange(NO_INBOX_FILTERS)}
    >
      <ChoiceField
        label={t('fields.direction')}
        options={[anyOption, ...directions]}
        value={filters.direction}
        onChange={direction => updateFilters({ direction })}
      />
      <ChoiceField
        label={t('fields.channel')}
        options={[anyOption, ...channels]}
        value={filters.channel}
        onChange={channel => updateFilters({ channel })}
      />
      <ChoiceField
        label={t('fields.priority')}
        options={[anyOption, ...priorities]}
        value={filters.priority}
        onChange={priority => updateFilters({ priority })}
      />
      {siteIds.length > 1 && (
        <SiteField
          clearable
          label={t('fields.site')}
          placeholder={anyOption.label}
          siteIds={siteIds}
          value={filters.siteId}
          onChange={siteId => updateFilters({ siteId })}
        />
      )}
    </FilterSheet>
  );
}
