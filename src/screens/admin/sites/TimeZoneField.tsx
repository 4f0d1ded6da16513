import { useTranslation } from 'react-i18next';
import { splitWords } from '../../../../domain/common/text';
import {
  PickerField,
  useFormField,
  type PickerRow,
  type PickerSource,
} from '../../../components/ui';
import type { SiteControl } from './useSiteForm';

export function formatTimeZone(name: string): string {
  return name.replace(/_/g, ' ');
}

const UTC_ZONE = { name: 'UTC', countryName: '', mainCities: [] };

const TIME_ZONE_SOURCE: PickerSource<PickerRow> = {
  queryKey: ['timeZones'],
  async loadPage(searchText) {
    const { rawTimeZones } = await import('@vvo/tzdb');
    const prefixes = splitWords(searchText);
    const items = [...rawTimeZones, UTC_ZONE]
      .map(({ name, countryName, mainCities }): PickerRow => ({
        id: name,
        title: formatTimeZone(name),
        subtitle: [countryName, mainCities.join(', ')]
          .filter(Boolean)
          .join(' · '),
        icon: 'earth',
      }))
      .filter(({ title, subtitle }) => {
        const words = splitWords(`${title} ${subtitle}`);
        return prefixes.every(prefix =>
          words.some(word => word.startsWith(prefix)),
        );
      })
      .sort((a, b) => (a.id < b.id ? -1 : 1));
    return { items, nextCursor: null };
  },
  describeItem: row => row,
};

export function TimeZoneField({ control }: { control: SiteControl }) {
  const { t } = useTranslation('admin');
  const { value, onChange, error } = useFormField({
    control,
    name: 'timeZone',
  });
  return (
    <PickerField
      label={t('fields.timeZone')}
      source={TIME_ZONE_SOURCE}
      selectedId={value}
      valueLabel={formatTimeZone(value)}
      onSelect={({ id }) => onChange(id)}
      error={error}
    />
  );
}
