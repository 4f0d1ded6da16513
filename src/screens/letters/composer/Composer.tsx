import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canSendWithoutApproval } from '../../../../domain/mail/permissions';
import type { RoutingEvent } from '../../../../domain/mail/RoutingEvent';
import {
  IconButton,
  Notice,
  Overlay,
  Screen,
  SplitView,
  useConfirm,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLayout } from '../../../theme/useLayout';
import { ComposerFields } from './ComposerFields';
import { ComposerFooter } from './ComposerFooter';
import { PreviewPane } from './PreviewPane';
import type { ComposerSetup } from './useComposerSetup';
import { useDraftAutosave } from './useDraftAutosave';
import { useLetterForm } from './useLetterForm';
import { useSubmitLetter, type SubmitMode } from './useSubmitLetter';

/** The approver's comment, if the letter's last submission was rejected. */
function RejectionNotice({ events }: { events: RoutingEvent[] }) {
  const { t } = useTranslation('letters');
  const event = events
    .filter(({ type }) => type === 'rejected' || type === 'approval_requested')
    .at(-1);
  if (event?.type !== 'rejected' || !event.comment) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('composer.returnedBy', { name: event.fromUserName })}
      message={event.comment}
    />
  );
}

export function Composer({ setup }: { setup: ComposerSetup }) {
  const { t } = useTranslation(['letters', 'common']);
  const { user } = useSession();
  const { isWide } = useLayout();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  const { target } = setup;
  const state = useLetterForm(setup);
  const { status, closeDraft } = useDraftAutosave(setup, state.draft);
  const { submitLetter, ...submission } = useSubmitLetter(target, closeDraft);

  const targetReference =
    target.kind === 'new' ? undefined : target.record.item.reference;
  const revised = target.kind === 'revision' ? target.record : null;
  const originalId =
    target.kind === 'reply'
      ? target.record.item.id
      : (revised?.item.linkedMailId ?? null);
  const previewProps = {
    state,
    originalId,
    reference: revised?.item.reference ?? null,
  };
  const canSend = state.unit ? canSendWithoutApproval(user, state.unit) : false;

  const submitForm = (mode: SubmitMode) =>
    state.handleSubmit(form => submitLetter({ ...state.draft, form }, mode))();
  const closePreview = () => setIsPreviewOpen(false);

  async function discardDraft(): Promise<void> {
    if (
      await confirm({
        title: t('composer.discardTitle'),
        confirmLabel: t('common:discard.confirm'),
        destructive: true,
      })
    ) {
      await closeDraft();
      navigation.goBack();
    }
  }

  const actions = (
    <>
      {status !== 'unchanged' && (
        <IconButton
          icon="trash-can-outline"
          label={t('composer.discard')}
          onPress={discardDraft}
        />
      )}
      {!isWide && (
        <IconButton
          icon="file-eye-outline"
          label={t('composer.preview')}
          onPress={() => setIsPreviewOpen(true)}
        />
      )}
    </>
  );

  return (
    <SplitView
      primaryWidth="50%"
      primary={
        <Screen
          title={t(`composer.title.${target.kind}`)}
          subtitle={
            status === 'unchanged'
              ? targetReference
              : t(`composer.draft.${status}`)
          }
          actions={actions}
          footer={
            <ComposerFooter
              canSend={canSend}
              onSubmit={submitForm}
              {...submission}
            />
          }
          onBack={navigation.goBack}
        >
          {revised && <RejectionNotice events={revised.events} />}
          <ComposerFields
            state={state}
            isNewLetter={target.kind === 'new'}
            hasOriginal={originalId !== null}
          />
          <Overlay
            visible={isPreviewOpen}
            title={t('composer.preview')}
            onClose={closePreview}
          >
            <PreviewPane {...previewProps} onBack={closePreview} />
          </Overlay>
        </Screen>
      }
      secondary={<PreviewPane {...previewProps} />}
    />
  );
}
