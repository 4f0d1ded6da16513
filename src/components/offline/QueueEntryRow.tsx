import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { derivePaperLabel } from '../../../domain/offline/paperLabel';
import { useFormatters } from '../../i18n/useFormatters';
import { ReferenceLine } from '../mail/ReferenceLine';
import { Chip, Row, RowCard, Stack, Text } from '../ui';
import { PaperLabelChip } from './PaperLabelChip';

const APPEARANCE_BY_STATUS = {
  waiting: { tone: 'warning', icon: 'clock-outline' },
  sending: { tone: 'info', icon: 'cloud-upload-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

const ICON_BY_KIND = {
  registration: 'email-outline',
  formDraft: 'clipboard-text-outline',
} as const;

interface QueueEntryRowProps {
  entry: {
    id: string;
    kind: keyof typeof ICON_BY_KIND;
    status: 'waiting' | 'failed';
    /** Null for restricted content. */
    title: string | null;
    createdAt: number;
    files: readonly unknown[];
  };
  isSending: boolean;
  onPress?(): void;
  children?: ReactNode;
}

export function QueueEntryRow({
  entry,
  isSending,
  onPress,
  children,
}: QueueEntryRowProps) {
  const { t } = useTranslation(['offline', 'mail']);
  const { formatDateTime } = useFormatters();
  const status = isSending ? 'sending' : entry.status;
  const appearance = APPEARANCE_BY_STATUS[status];
  const isRegistration = entry.kind === 'registration';
  const kindLabel = t(`kinds.${entry.kind}`);
  const details = [
    t('savedAt', { time: formatDateTime(entry.createdAt) }),
    entry.files.length > 0 && t('fileCount', { count: entry.files.length }),
  ];
  return (
    <RowCard tone={appearance.tone} onPress={onPress}>
      <ReferenceLine
        reference={isRegistration ? t('pendingReference') : kindLabel}
        icon={ICON_BY_KIND[entry.kind]}
        iconLabel={kindLabel}
        isRestricted={entry.title === null}
      />
      <Stack gap="xxs">
        <Text variant="bodyStrong" numberOfLines={2}>
          {entry.title ?? t('mail:restricted.title')}
        </Text>
        <Text variant="bodySmall" color="secondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Row wrap gap="xs">
        <Chip {...appearance} label={t(`statuses.${status}`)} />
        {isRegistration && (
          <PaperLabelChip label={derivePaperLabel(entry.id)} />
        )}
      </Row>
      {children}
    </RowCard>
  );
}
