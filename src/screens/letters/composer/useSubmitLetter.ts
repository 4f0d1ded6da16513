import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { v5 as uuidV5 } from 'uuid';
import type { ContractInput } from '../../../../domain/common/contract';
import {
  submitLetterContract,
  type MailState,
} from '../../../../domain/mail/contracts';
import { toMailTarget } from '../../../../domain/mail/MailTarget';
import { TRANSFER_TIMEOUT_MS } from '../../../api/timeouts';
import { showToast } from '../../../components/ui';
import { useApi } from '../../../context/ApiContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSubmitWithUploads } from '../../../hooks/useSubmitWithUploads';
import type { LetterDraft } from '../../../repositories/LetterDraftRepository';
import type { ComposerTarget } from './useComposerSetup';

type SubmitInput = ContractInput<typeof submitLetterContract>;
export type SubmitMode = SubmitInput['mode'];

function toCommandTarget(
  target: ComposerTarget,
  { form, removedAttachmentIds }: LetterDraft,
): SubmitInput['target'] {
  if (target.kind === 'new') {
    return { kind: 'new', ownerUnitId: form.ownerUnitId };
  }
  const mailTarget = toMailTarget(target.record.item);
  return target.kind === 'reply'
    ? { kind: 'reply', ...mailTarget }
    : { kind: 'revision', ...mailTarget, removedAttachmentIds };
}

/**
 * Repeating a submission whose response was lost must not send a second letter, so the id
 * survives a restart and ignores the original's version, which the first submission raised.
 */
function deriveCommandId(
  { id, form, files, removedAttachmentIds }: LetterDraft,
  mode: SubmitMode,
): string {
  const fileUris = files.map(file => file.uri);
  return uuidV5(
    JSON.stringify([form, fileUris, removedAttachmentIds, mode]),
    id,
  );
}

/** Uploads the files, submits the letter and leaves the composer. */
export function useSubmitLetter(
  target: ComposerTarget,
  closeDraft: () => Promise<void>,
) {
  const { t } = useTranslation('letters');
  const navigation = useAppNavigation();
  const submitWithUploads = useSubmitWithUploads();
  const api = useApi();

  function leaveComposer({
    mailId,
    reference,
    dispatchState,
  }: MailState): void {
    const isFinished = dispatchState === null || dispatchState === 'sent';
    if (isFinished) {
      showToast(
        t(dispatchState ? 'result.sent' : 'result.submitted', { reference }),
      );
    }
    const opensLetter =
      target.kind === 'new' || (target.kind === 'reply' && !isFinished);
    if (opensLetter || !navigation.canGoBack()) {
      navigation.replace('MailDetail', { mailId });
    } else {
      navigation.goBack();
    }
  }

  const { mutate, variables, isPending, isSuccess, error } = useMutation({
    mutationFn: ({ draft, mode }: { draft: LetterDraft; mode: SubmitMode }) =>
      submitWithUploads(draft.files, uploads =>
        api.call(
          submitLetterContract,
          {
            commandId: deriveCommandId(draft, mode),
            target: toCommandTarget(target, draft),
            content: draft.form,
            uploads,
            mode,
          },
          { timeoutMs: TRANSFER_TIMEOUT_MS },
        ),
      ),
    onSuccess: closeDraft,
  });

  return {
    // This callback runs only while the composer is still open.
    submitLetter: (draft: LetterDraft, mode: SubmitMode) =>
      mutate({ draft, mode }, { onSuccess: leaveComposer }),
    pendingMode: isPending || isSuccess ? variables.mode : null,
    error,
  };
}
