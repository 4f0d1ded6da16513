import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SITES, type Site } from '../../../domain/organisation/Site';
import { PickerField, type FormBinding } from '../../components/ui';
import { useFirestore } from '../../context/FirebaseContext';
import { useSite } from '../../hooks/organisation/useSite';
import { useSoleSite } from '../../hooks/organisation/useSoleChoice';
import {
  readNamePage,
  type NameCursor,
} from '../../repositories/organisation/nameSearch';
import {
  buildSiteSearch,
  type SiteScope,
} from '../../repositories/organisation/siteRepository';
import {
  useFilteredSource,
  useIdField,
  usePickerFieldProps,
  useSoleSelection,
  type EntityFieldProps,
  type FormBoundProps,
} from './pickerParts';

type SiteFieldProps = EntityFieldProps<Site> & SiteScope;

function useSiteListProps(
  scope: SiteScope,
  isSelectable?: (site: Site) => boolean,
) {
  const { t } = useTranslation('admin');
  const firestore = useFirestore();
  const source = useFilteredSource<Site, NameCursor>(
    {
      queryKey: [SITES.name, scope],
      loadPage: (searchText, cursor) =>
        readNamePage(firestore, buildSiteSearch(scope, searchText), cursor),
      describeItem: site => ({
        id: site.id,
        title: site.name,
        subtitle: site.code,
        icon: 'office-building-outline',
      }),
    },
    isSelectable,
  );
  return { source, emptyMessage: t('picker.noSites') };
}

/** With one possible site the field disappears, and a required one chooses that site. */
export function SiteField({
  siteIds,
  includesInactive,
  isSelectable,
  ...props
}: SiteFieldProps) {
  const scope = { siteIds, includesInactive };
  const listProps = useSiteListProps(scope, isSelectable);
  const fieldProps = usePickerFieldProps(
    props,
    useSite(props.value),
    site => site.name,
  );
  const isHidden = useSoleSelection(useSoleSite(scope), {
    ...props,
    isSelectable,
  });
  return isHidden ? null : <PickerField {...listProps} {...fieldProps} />;
}

export function FormSiteField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & FormBoundProps<SiteFieldProps>) {
  return <SiteField {...useIdField({ control, name })} {...props} />;
}
