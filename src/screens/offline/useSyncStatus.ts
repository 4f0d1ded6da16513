import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQueueState } from '../../hooks/useQueueState';
import type { Tone } from '../../theme/theme';

/** An entry that is sent within this time never shows a banner, which would move the screen. */
const BANNER_DELAY_MS = 4_000;

export interface SyncStatus {
  tone: Tone;
  icon: IconName;
  text: string;
  hasQueue: boolean;
}

function useHasLasted(isActive: boolean, durationMs: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!isActive) {
      return;
    }
    const timer = setTimeout(() => setHasLasted(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [isActive, durationMs]);
  return hasLasted;
}

/** Null when the device is online and the queue has nothing to report. */
export function useSyncStatus(): SyncStatus | null {
  const { t } = useTranslation('offline');
  const isOnline = useIsOnline();
  const { entries, sentEntries } = useQueueState();
  const waitingEntries = entries.filter(({ status }) => status === 'waiting');
  const isSlow = useHasLasted(waitingEntries.length > 0, BANNER_DELAY_MS);
  const isDelayed =
    isSlow || !isOnline || waitingEntries.some(({ error }) => error);

  // The first part with a count gives the banner its appearance.
  const parts = (
    [
      {
        key: 'failed',
        count: entries.length - waitingEntries.length,
        tone: 'danger',
        icon: 'alert-circle-outline',
      },
      {
        key: 'queued',
        count: isDelayed ? waitingEntries.length : 0,
        tone: 'info',
        icon: 'cloud-upload-outline',
      },
      {
        key: 'sent',
        count: sentEntries.length,
        tone: 'success',
        icon: 'cloud-check-outline',
      },
    ] as const
  ).filter(({ count }) => count > 0);
  const texts = parts.map(({ key, count }) => t(`banner.${key}`, { count }));

  if (!isOnline) {
    return {
      tone: 'warning',
      icon: 'cloud-off-outline',
      text: [t('banner.offline'), ...texts].join(' · '),
      hasQueue: parts.length > 0,
    };
  }
  const [firstPart] = parts;
  return firstPart
    ? {
        tone: firstPart.tone,
        icon: firstPart.icon,
        text: texts.join(' · '),
        hasQueue: true,
      }
    : null;
}
