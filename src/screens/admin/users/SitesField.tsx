import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Site } from '../../../../domain/organisation/Site';
import {
  Button,
  ButtonField,
  Checkbox,
  Row,
  SearchField,
  Sheet,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useSite } from '../../../hooks/organisation/useSite';
import { buildSiteSearch } from '../../../repositories/organisation/siteRepository';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useSearchText } from '../useSearchText';
import { SearchResults } from '../SearchPane';

interface SitesProps {
  value: string[];
  onChange(siteIds: string[]): void;
}

function SiteChecklist({ value, onChange }: SitesProps) {
  const { t } = useTranslation('admin');
  const styles = useStyles();
  const { siteIds } = useSession().user;
  const { searchText, fieldProps } = useSearchText();
  const renderRow = (site: Site) => (
    <View style={styles.row}>
      <Checkbox
        label={site.name}
        description={site.code}
        value={value.includes(site.id)}
        onChange={isChecked =>
          onChange(
            isChecked
              ? [...value, site.id]
              : value.filter(id => id !== site.id),
          )
        }
      />
    </View>
  );
  return (
    <>
      <View style={styles.row}>
        <SearchField label={t('sites.search')} {...fieldProps} />
      </View>
      <SearchResults
        search={buildSiteSearch(
          { siteIds, includesInactive: true },
          searchText,
        )}
        renderRow={renderRow}
      />
    </>
  );
}

/** Chooses among the admin's own sites. It disappears when there is nothing to choose. */
export function SitesField({
  value,
  onChange,
  error,
}: SitesProps & { error?: string }) {
  const { t } = useTranslation(['admin', 'common']);
  const ownSiteIds = useSession().user.siteIds;
  const [isOpen, setIsOpen] = useState(false);
  const [firstSiteId = null, ...otherSiteIds] = value;
  const name = useSite(firstSiteId).data?.name ?? '…';
  if (ownSiteIds.length === 1 && value.every(id => ownSiteIds.includes(id))) {
    return null;
  }
  const valueLabel =
    otherSiteIds.length > 0
      ? t('users.siteSummary', { name, count: otherSiteIds.length })
      : name;
  const closeSheet = () => setIsOpen(false);
  const footer = (
    <Row>
      <Button
        variant="outline"
        label={t('users.selectAllSites')}
        onPress={() => onChange(ownSiteIds)}
      />
      <Button grow label={t('common:actions.done')} onPress={closeSheet} />
    </Row>
  );
  return (
    <>
      <ButtonField
        label={t('fields.sites')}
        hint={t('users.sitesHint')}
        valueLabel={firstSiteId && valueLabel}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('fields.sites')}
        scroll={false}
        onClose={closeSheet}
        footer={footer}
      >
        <SiteChecklist value={value} onChange={onChange} />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
}));
