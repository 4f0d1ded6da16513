import { useTranslation } from 'react-i18next';
import type {
  AutomaticMark,
  IntakeEntry,
} from '../../../domain/intake/IntakeEntry';
import { useErrorText } from '../../i18n/useErrorText';
import { Notice, Text } from '../ui';
import { useEntryText } from './useEntryText';

interface EntryNoticesProps {
  entry: IntakeEntry;
  onOpenMail(mailId: string): void;
  onOpenBatch(batchId: string): void;
}

function MarkNotice({
  mark,
  onOpenMail,
}: { mark: AutomaticMark } & Pick<EntryNoticesProps, 'onOpenMail'>) {
  const { t } = useTranslation('intake');
  if (mark.kind === 'autoReply') {
    return (
      <Notice
        tone="neutral"
        icon="reply-outline"
        title={t('mark.autoReply')}
        message={t('mark.autoReplyHint')}
      />
    );
  }
  const { letter, diagnostic } = mark;
  return (
    <Notice
      tone="warning"
      icon="email-alert-outline"
      title={t('mark.bounce')}
      message={
        letter
          ? t('mark.bounceOfLetter', { reference: letter.reference })
          : t('mark.bounceHint')
      }
      action={
        letter
          ? {
              label: t('entry.openMail', { reference: letter.reference }),
              onPress: () => onOpenMail(letter.mailId),
            }
          : undefined
      }
    >
      {diagnostic ? (
        <Text variant="caption" tone="warning" selectable>
          {diagnostic}
        </Text>
      ) : null}
    </Notice>
  );
}

/** What the clerk should know about the entry itself before registering it. */
export function EntryNotices({
  entry,
  onOpenMail,
  onOpenBatch,
}: EntryNoticesProps) {
  const { t } = useTranslation('intake');
  const { describeDetails } = useErrorText();
  const { describeSetAside } = useEntryText();
  const { setAside, problem, mark, scan, forwardedBy } = entry;
  return (
    <>
      {setAside && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          message={describeSetAside(setAside)}
        />
      )}
      {problem && (
        <Notice
          tone="danger"
          title={t('entry.problem')}
          message={describeDetails(problem)}
        />
      )}
      {mark && <MarkNotice mark={mark} onOpenMail={onOpenMail} />}
      {forwardedBy ? (
        <Notice
          tone="neutral"
          icon="share-outline"
          message={t('entry.forwardedBy', { address: forwardedBy })}
        />
      ) : null}
      {entry.isAwaitingText && (
        <Notice icon="text-recognition" message={t('entry.readingHint')} />
      )}
      {scan && scan.blankPageCount > 0 && (
        <Notice
          tone="warning"
          icon="file-hidden"
          message={t('batch.blankPages', { count: scan.blankPageCount })}
          action={{
            label: t('batch.review'),
            onPress: () => onOpenBatch(scan.batchId),
          }}
        />
      )}
    </>
  );
}
