import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import {
  createEmptyLetterForm,
  createReplyForm,
  createRevisionForm,
} from '../../../../domain/letters/LetterForm';
import type { Language } from '../../../../domain/common/Preferences';
import type { MailRecord } from '../../../../domain/mail/contracts';
import { useSession } from '../../../context/SessionContext';
import { useSite } from '../../../hooks/organisation/useSite';
import { useUnit } from '../../../hooks/organisation/useUnit';
import type { StackParams } from '../../../hooks/useAppNavigation';
import { useMailRecord } from '../../../hooks/useMailRecord';
import { useRetainedValue } from '../../../hooks/useRetainedValue';
import { useLanguage } from '../../../i18n/useLanguage';
import {
  LetterDraftRepository,
  type LetterDraft,
} from '../../../repositories/LetterDraftRepository';
import { useAdapters } from '../../../services/AdaptersContext';

/** `record` is the original of a reply, or the letter itself for a revision. */
export type ComposerTarget =
  { kind: 'new' } | { kind: 'reply' | 'revision'; record: MailRecord };

export interface ComposerSetup {
  target: ComposerTarget;
  repository: LetterDraftRepository;
  /** The content before any edit. */
  blankDraft: LetterDraft;
  storedDraft: LetterDraft | null;
}

function createBlankDraft(
  id: string,
  target: ComposerTarget,
  unitId: string | null,
  language: Language,
): LetterDraft {
  const createForm =
    target.kind === 'reply' ? createReplyForm : createRevisionForm;
  const form =
    target.kind === 'new'
      ? createEmptyLetterForm(unitId ?? '', language)
      : createForm(target.record.item, language);
  return { id, form, files: [], removedAttachmentIds: [] };
}

/** Loads the target item and the stored draft. Once `setup` is set it stays set, so a later failure loses no input. */
export function useComposerSetup({
  originalId,
  letterId,
}: NonNullable<StackParams['OutgoingComposer']>) {
  const { user } = useSession();
  const adapters = useAdapters();
  const userLanguage = useLanguage();
  const mailId = letterId ?? originalId ?? null;
  const mail = useMailRecord(mailId);
  const record = useRetainedValue(mail.record);
  const unit = useUnit(mailId ? null : user.unitId);
  const site = useSite(record?.item.siteId ?? unit.data?.siteId ?? null);

  const repository = useMemo(
    () => new LetterDraftRepository(adapters, user.id, mailId ?? 'new'),
    [adapters, user.id, mailId],
  );
  const stored = useQuery({
    queryKey: ['letterDraft', mailId],
    queryFn: () => repository.readDraft(),
    gcTime: 0,
    staleTime: Infinity,
  });

  const target: ComposerTarget = record
    ? { kind: letterId ? 'revision' : 'reply', record }
    : { kind: 'new' };
  const [blankDraft, setBlankDraft] = useState<LetterDraft | null>(null);
  const isLoaded =
    stored.isSuccess &&
    (record || !mailId) &&
    !unit.isLoading &&
    !site.isLoading;
  if (isLoaded && !blankDraft) {
    setBlankDraft(
      createBlankDraft(
        stored.data?.id ?? createUuid(),
        target,
        user.unitId,
        site.data?.language ?? userLanguage,
      ),
    );
  }

  const setup: ComposerSetup | null = blankDraft && {
    target,
    repository,
    blankDraft,
    storedDraft: stored.data ?? null,
  };
  return {
    setup,
    error: mail.error ?? stored.error,
    retry: mail.error ? mail.retry : () => stored.refetch(),
  };
}
