import { useTranslation } from 'react-i18next';
import { getPendingStep } from '../../../../domain/approvals/Approval';
import type { MailRecord } from '../../../../domain/mail/contracts';
import { isRestricted } from '../../../../domain/mail/MailItem';
import { ApprovalTrail } from '../../../components/approvals/ApprovalTrail';
import {
  LinkedMail,
  PendingReplyNotice,
} from '../../../components/mail/LinkedMail';
import { MailHeading } from '../../../components/mail/MailHeading';
import { MailMetadata } from '../../../components/mail/MailMetadata';
import { MailTimeline } from '../../../components/mail/MailTimeline';
import { RoutingNote } from '../../../components/mail/RoutingNote';
import { Columns, Notice, Section, Stack } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { DispatchPanel } from '../../letters/DispatchPanel';
import { MailDocuments } from './MailDocuments';
import { OriginalMail } from './OriginalMail';
import { RecordActions } from './RecordActions';

const MIN_COLUMN_WIDTH = 340;

export function MailDetailContent({ record }: { record: MailRecord }) {
  const { t } = useTranslation('mail');
  const navigation = useAppNavigation();
  const { user } = useSession();
  const now = useNow();
  const { item, events, attachments } = record;
  const openMail = (mailId: string) =>
    navigation.push('MailDetail', { mailId });
  const hasDocuments = Boolean(item.body) || attachments.length > 0;
  const isUnderReview =
    getPendingStep(item.approval) !== null &&
    item.approval?.requesterId !== user.id;
  return (
    <>
      <MailHeading item={item} now={now} />
      {isRestricted(item) && (
        <Notice tone="neutral" icon="lock" message={t('restricted.notice')} />
      )}
      <RoutingNote record={record} readerId={user.id} />
      <PendingReplyNotice record={record} onOpenMail={openMail} />
      <DispatchPanel item={item} attachments={attachments} />
      <Columns minColumnWidth={MIN_COLUMN_WIDTH}>
        <Stack>
          {hasDocuments ? (
            <MailDocuments record={record} />
          ) : (
            <MailMetadata item={item} />
          )}
        </Stack>
        <Stack>
          {isUnderReview && item.pairedMailId !== null && (
            <OriginalMail mailId={item.pairedMailId} />
          )}
          {item.approval && (
            <Section title={t('detail.approval')}>
              <ApprovalTrail approval={item.approval} />
            </Section>
          )}
          {hasDocuments && <MailMetadata item={item} />}
          <LinkedMail record={record} onOpenMail={openMail} />
          <RecordActions item={item} />
          <Section title={t('timeline.title')}>
            <MailTimeline events={events} timeZone={item.timeZone} />
          </Section>
        </Stack>
      </Columns>
    </>
  );
}
