import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ContractInput } from '../../../../domain/common/contract';
import {
  submitLetterContract,
  type MailState,
} from '../../../../domain/mail/contracts';
import { TRANSFER_TIMEOUT_MS } from '../../../api/timeouts';
import { showToast } from '../../../components/ui';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCommand } from '../../../hooks/useCommand';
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
  const { id: mailId, version } = target.record.item;
  return target.kind === 'reply'
    ? { kind: 'reply', mailId, version }
    : { kind: 'revision', mailId, version, removedAttachmentIds };
}

/** Uploads the files, submits the letter and leaves the composer. */
export function useSubmitLetter(
  target: ComposerTarget,
  closeDraft: () => Promise<void>,
) {
  const { t } = useTranslation('letters');
  const navigation = useAppNavigation();
  const submitWithUploads = useSubmitWithUploads();
  const command = useCommand(submitLetterContract, {
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });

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
        command.mutateAsync({
          target: toCommandTarget(target, draft),
          content: draft.form,
          uploads,
          mode,
        }),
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
