import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  AuditAction,
  AuditEntry,
} from '../../../../domain/admin/AuditEntry';
import { Button, RowCard, Stack, Text } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import type { Tone } from '../../../theme/theme';
import { useChangeText } from './useChangeText';

const COLLAPSED_LINE_COUNT = 3;
const MAX_UNCOLLAPSED_TEXT_LENGTH = 300;

const ADDITIONS: AuditAction[] = [
  'siteAdded',
  'unitAdded',
  'userAdded',
  'sitesImported',
  'unitsImported',
  'usersImported',
];
const REMOVALS: AuditAction[] = [
  'unitMerged',
  'unitRetired',
  'userDeactivated',
];

function getTone(action: AuditAction): Tone {
  if (ADDITIONS.includes(action)) {
    return 'success';
  }
  return REMOVALS.includes(action) ? 'warning' : 'info';
}

export function AuditCard({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation('admin');
  const { formatDateTime } = useFormatters();
  const { describeChange, describeNewValue } = useChangeText();
  // An id, not a flag, because the list reuses this component for other entries.
  const [expandedEntryId, setExpandedEntryId] = useState<string | null>(null);

  const lines = entry.changes.map(
    ADDITIONS.includes(entry.action) ? describeNewValue : describeChange,
  );
  const isCollapsed =
    expandedEntryId !== entry.id &&
    lines.some(line => line.length > MAX_UNCOLLAPSED_TEXT_LENGTH);
  return (
    <RowCard tone={getTone(entry.action)}>
      <Stack gap="xs">
        <Text variant="caption" color="muted">
          {formatDateTime(entry.at)}
        </Text>
        <Text variant="bodyStrong">
          {t(`audit.actions.${entry.action}`, {
            actor: entry.actorName,
            name: entry.subjectName,
          })}
        </Text>
        {lines.map(line => (
          <Text
            key={line}
            variant="bodySmall"
            color="secondary"
            numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
          >
            {line}
          </Text>
        ))}
        {isCollapsed && (
          <Button
            variant="text"
            label={t('audit.showAll')}
            onPress={() => setExpandedEntryId(entry.id)}
          />
        )}
      </Stack>
    </RowCard>
  );
}
