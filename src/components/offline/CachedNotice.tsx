import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { Notice } from '../ui';

/** States the age of data that comes from the device cache. Renders nothing for live data. */
export function CachedNotice({ cachedAt }: { cachedAt: number | null }) {
  const { t } = useTranslation('offline');
  const { formatDateTime } = useFormatters();
  return (
    cachedAt !== null && (
      <Notice
        tone="neutral"
        icon="history"
        message={t('cachedAt', { time: formatDateTime(cachedAt) })}
      />
    )
  );
}
