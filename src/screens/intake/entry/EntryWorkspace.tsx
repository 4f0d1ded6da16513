import { useTranslation } from 'react-i18next';
import type {
  ClosedIntakeEntry,
  IntakeEntry,
} from '../../../../domain/intake/IntakeEntry';
import type { Duplicate } from '../../../../domain/intake/Proposal';
import { EntryNotices } from '../../../components/intake/EntryNotices';
import { ProposalNotices } from '../../../components/intake/ProposalNotices';
import {
  Button,
  ErrorNotice,
  IconButton,
  Row,
  Screen,
  SplitView,
} from '../../../components/ui';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLayout } from '../../../theme/useLayout';
import { InvalidFieldsNotice } from '../../mail/registration/InvalidFieldsNotice';
import { RegistrationFields } from '../../mail/registration/RegistrationFields';
import { RestoreButton } from '../RestoreButton';
import { SetAsideButton } from '../SetAsideButton';
import { ClosedEntryView } from './ClosedEntryView';
import { DocumentPane, DocumentSections } from './EntryDocuments';
import { useEntryRegistration } from './useEntryRegistration';

interface EntryWorkspaceProps {
  entry: IntakeEntry;
  /** Set once `entry` has left the tray. */
  closedEntry: ClosedIntakeEntry | null;
}

function RegisterFooter({
  entryId,
  registration,
}: {
  entryId: string;
  registration: ReturnType<typeof useEntryRegistration>;
}) {
  const { t } = useTranslation('intake');
  const { form, command, proposal, hasNext, leaveEntry, submitForm } =
    registration;
  return (
    <>
      <InvalidFieldsNotice form={form} />
      <ErrorNotice error={command.error} />
      <Row wrap>
        <SetAsideButton entryIds={[entryId]} onDone={leaveEntry} />
        <Button
          grow
          label={t(hasNext ? 'entry.registerAndNext' : 'entry.register')}
          busy={command.isPending}
          // Until the proposal has come, a duplicate warning may still be missing.
          disabled={proposal.isFetching}
          onPress={submitForm}
        />
      </Row>
    </>
  );
}

export function EntryWorkspace({ entry, closedEntry }: EntryWorkspaceProps) {
  const { t } = useTranslation('intake');
  const { formatDateTime } = useFormatters();
  const { isWide } = useLayout();
  const navigation = useAppNavigation();
  const registration = useEntryRegistration(entry, closedEntry !== null);
  const { form, command, proposal } = registration;
  const { scan } = entry;

  if (closedEntry && !command.isPending && !command.isSuccess) {
    return <ClosedEntryView entry={closedEntry} />;
  }

  const openMail = (mailId: string) =>
    navigation.navigate('MailDetail', { mailId });
  const openBatch = (batchId: string) =>
    navigation.navigate('BatchEditor', { batchId });
  const openDuplicate = (duplicate: Duplicate) =>
    duplicate.kind === 'inTray'
      ? navigation.push('IntakeEntry', { entryId: duplicate.entryId })
      : openMail(duplicate.mailId);

  const actions = (
    <>
      {scan && (
        <IconButton
          icon="content-cut"
          label={t('batch.title')}
          onPress={() => openBatch(scan.batchId)}
        />
      )}
      {registration.hasNext && (
        <IconButton
          icon="skip-next-outline"
          label={t('entry.skip')}
          onPress={registration.skipEntry}
        />
      )}
    </>
  );

  const formPane = (
    <Screen
      title={t('entry.title')}
      subtitle={`${entry.sourceName} · ${formatDateTime(entry.receivedAt)}`}
      onBack={navigation.goBack}
      actions={actions}
      footer={
        entry.status === 'waiting' ? (
          <RegisterFooter entryId={entry.id} registration={registration} />
        ) : (
          <RestoreButton entryIds={[entry.id]} />
        )
      }
    >
      <ErrorNotice error={proposal.error} onRetry={proposal.refetch} />
      {proposal.data && (
        <ProposalNotices
          proposal={proposal.data}
          isLinked={Boolean(form.watch('linkedMailId'))}
          onLinkChange={mailId =>
            form.setValue('linkedMailId', mailId, { shouldDirty: true })
          }
          onOpenDuplicate={openDuplicate}
        />
      )}
      <EntryNotices
        entry={entry}
        onOpenMail={openMail}
        onOpenBatch={openBatch}
      />
      {!isWide && <DocumentSections entry={entry} />}
      <RegistrationFields isPrefilled form={form} />
    </Screen>
  );

  return (
    <SplitView
      primaryWidth="48%"
      primary={formPane}
      secondary={<DocumentPane entry={entry} />}
    />
  );
}
