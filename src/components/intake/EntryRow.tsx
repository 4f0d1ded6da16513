import { useTranslation } from 'react-i18next';
import type { IntakeEntry } from '../../../domain/intake/IntakeEntry';
import { useFormatters } from '../../i18n/useFormatters';
import type { Tone } from '../../theme/theme';
import { CHANNEL_ICONS } from '../mail/mailAppearance';
import {
  Chip,
  Icon,
  Row,
  RowCard,
  Stack,
  Text,
  type RowCardProps,
} from '../ui';
import { useEntryText } from './useEntryText';

function getTone({ status, problem, mark }: IntakeEntry): Tone {
  if (problem || mark?.kind === 'bounce') {
    return 'danger';
  }
  return status === 'setAside' || mark ? 'neutral' : 'info';
}

function EntryChips({ entry }: { entry: IntakeEntry }) {
  const { t } = useTranslation('intake');
  const { files, mark, problem, isAwaitingText } = entry;
  const pageCount = files.reduce((sum, file) => sum + file.pageCount, 0);
  const blankPageCount = entry.scan?.blankPageCount ?? 0;
  if (!problem && !mark && pageCount === 0) {
    return null;
  }
  return (
    <Row wrap gap="xs">
      {problem && (
        <Chip
          tone="danger"
          icon="alert-circle-outline"
          label={t('entry.problem')}
        />
      )}
      {mark && (
        <Chip
          tone={mark.kind === 'bounce' ? 'danger' : 'neutral'}
          icon={
            mark.kind === 'bounce' ? 'email-alert-outline' : 'reply-outline'
          }
          label={t(`mark.${mark.kind}`)}
        />
      )}
      {pageCount > 0 && (
        <Chip icon="paperclip" label={t('pageCount', { count: pageCount })} />
      )}
      {blankPageCount > 0 && (
        <Chip
          tone="warning"
          label={t('entry.blankCount', { count: blankPageCount })}
        />
      )}
      {isAwaitingText && (
        <Chip tone="info" icon="text-recognition" label={t('entry.reading')} />
      )}
    </Row>
  );
}

type EntryRowProps = { entry: IntakeEntry } & Pick<
  RowCardProps,
  'checked' | 'onPress' | 'onLongPress'
>;

export function EntryRow({ entry, ...cardProps }: EntryRowProps) {
  const { t } = useTranslation('mail');
  const { formatShortDate, formatTime } = useFormatters();
  const { getTitle, describeSetAside } = useEntryText();
  const { draft, receivedAt, setAside } = entry;
  return (
    <RowCard tone={getTone(entry)} {...cardProps}>
      <Row gap="xs">
        <Icon
          name={CHANNEL_ICONS[draft.channel]}
          size="sm"
          color="muted"
          label={t(`channel.${draft.channel}`)}
        />
        <Stack fill>
          <Text variant="eyebrow" color="muted" numberOfLines={1}>
            {entry.sourceName}
          </Text>
        </Stack>
        <Text variant="caption" color="muted">
          {`${formatShortDate(receivedAt)}, ${formatTime(receivedAt)}`}
        </Text>
      </Row>
      <Stack gap="xxs">
        <Text variant="bodyStrong" numberOfLines={2}>
          {getTitle(entry)}
        </Text>
        {draft.correspondentName ? (
          <Text variant="bodySmall" color="secondary" numberOfLines={1}>
            {draft.correspondentName}
          </Text>
        ) : null}
        {setAside && (
          <Text variant="bodySmall" color="muted" numberOfLines={2}>
            {describeSetAside(setAside)}
          </Text>
        )}
      </Stack>
      <EntryChips entry={entry} />
    </RowCard>
  );
}
